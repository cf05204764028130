import { NativeModules } from 'react-native';
import { hideSplashScreen } from './hideSplashScreen';

jest.mock('react-native-bootsplash', () => {
  require('react-native').NativeModules.RNBootSplash = { hide: jest.fn(async () => true) };
  return jest.requireActual('react-native-bootsplash');
});

test('fades the splash screen out', async () => {
  await hideSplashScreen();

  expect(NativeModules.RNBootSplash.hide).toHaveBeenCalledWith(true);
});
