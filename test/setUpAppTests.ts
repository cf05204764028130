import { setUpTests as setUpReanimated } from 'react-native-reanimated';

jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

setUpReanimated();

// A test that expects an error or a warning replaces these with its own spy.
beforeEach(() => {
  for (const method of ['error', 'warn'] as const) {
    jest.spyOn(console, method).mockImplementation((...messages) => {
      throw new Error(`Unexpected console.${method}: ${messages.join(' ')}`);
    });
  }
});
