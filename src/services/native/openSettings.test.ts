import { Linking } from 'react-native';
import { openSettings } from './openSettings';

test('opens the system settings page of the app', async () => {
  await openSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
