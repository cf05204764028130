import { Linking } from 'react-native';

export async function openSettings(): Promise<void> {
  await Linking.openSettings();
}
