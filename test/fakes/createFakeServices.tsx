import { TextInput } from 'react-native';
import type { DateTimePickerProps, Services } from '../../src/services/services';
import { createFakeStorage } from './createFakeStorage';

function FakeDateTimePicker({ value, accessibilityLabel, onChange }: DateTimePickerProps) {
  return <TextInput accessibilityLabel={accessibilityLabel} value={value} onChangeText={onChange} />;
}

export function createFakeServices(overrides: Partial<Services> = {}): Services {
  return {
    storage: createFakeStorage(),
    getFix: jest.fn(async () => ({ status: 'unavailable' as const })),
    writeCacheFile: jest.fn(async (fileName: string) => `/cache/${fileName}`),
    sendFile: jest.fn(async () => 'sent' as const),
    pickFile: jest.fn(async () => null),
    openUrl: jest.fn(async () => {}),
    openSettings: jest.fn(async () => {}),
    hideSplashScreen: jest.fn(async () => {}),
    DateTimePicker: FakeDateTimePicker,
    ...overrides,
  };
}
