import { Linking } from 'react-native';
import { openUrl } from './openUrl';

test('hands the URL to the system', async () => {
  await openUrl('tel:112');

  expect(Linking.openURL).toHaveBeenCalledWith('tel:112');
});

test('rejects when no app handles the URL', async () => {
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('Unable to open URL: tel:112'));

  await expect(openUrl('tel:112')).rejects.toThrow('Unable to open URL');
});
