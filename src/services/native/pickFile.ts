import { stat } from '@dr.pogodin/react-native-fs';
import { errorCodes, isErrorWithCode, keepLocalCopy, pick, types } from '@react-native-documents/picker';
import once from 'lodash/once';
import type { PickedFile } from '../services';
import { readTextFile } from './readTextFile';

const LOCAL_FILE_NAME = 'import.csv';
/** The `copyError` with which `keepLocalCopy` refuses an empty file on Android. */
const EMPTY_FILE_ERROR = 'No data was copied to the destination file';

export async function pickFile(): Promise<PickedFile | null> {
  try {
    // Providers report CSV as text/csv, text/plain, application/vnd.ms-excel, application/octet-stream and more.
    // A type filter would disable some valid backups, so the importer judges the contents instead.
    const [{ uri, name, size }] = await pick({ mode: 'import', type: types.allFiles });
    return await createPickedFile(uri, name ?? LOCAL_FILE_NAME, size);
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

/** Defers the copy when the provider reports a size, so that an oversized file is refused without being copied. */
async function createPickedFile(uri: string, name: string, reportedSizeBytes: number | null): Promise<PickedFile> {
  const getLocalPath = once(() => copyToCache(uri));

  async function measureSizeBytes(): Promise<number> {
    const path = await getLocalPath();
    return path === null ? 0 : (await stat(path)).size;
  }

  async function readText(): Promise<string> {
    const path = await getLocalPath();
    return path === null ? '' : readTextFile(path);
  }

  // A provider that does not know the size reports null or 0.
  return { name, sizeBytes: reportedSizeBytes || (await measureSizeBytes()), readText };
}

/** Resolves to the path of the copy, or to `null` when the file is empty and no copy exists. */
async function copyToCache(uri: string): Promise<string | null> {
  const [copy] = await keepLocalCopy({ files: [{ uri, fileName: LOCAL_FILE_NAME }], destination: 'cachesDirectory' });
  if (copy.status === 'success') {
    return decodeURIComponent(copy.localUri.replace('file://', ''));
  }
  if (copy.copyError === EMPTY_FILE_ERROR) {
    return null;
  }
  throw new Error(`Copying ${uri} to the cache directory failed: ${copy.copyError}`);
}
