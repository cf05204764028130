import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStore } from '../services';

/** Names the SQLite database on the device. A different name would hide every saved sighting. */
const DATABASE_NAME = 'nyoka';

// The library's default export is its legacy store, whose multi-key writes are not atomic on iOS.
export const storage: KeyValueStore = createAsyncStorage(DATABASE_NAME);
