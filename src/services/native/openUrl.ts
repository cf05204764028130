import { Linking } from 'react-native';

/** `openURL` rejects when no app handles `url`. A `canOpenURL` check could only add false negatives. */
export async function openUrl(url: string): Promise<void> {
  await Linking.openURL(url);
}
