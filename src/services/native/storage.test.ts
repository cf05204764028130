import { NativeModules } from 'react-native';
import { storage } from './storage';

jest.mock('@react-native-async-storage/async-storage', () => {
  require('react-native').NativeModules.RNAsyncStorage = { getValues: jest.fn(), setValues: jest.fn() };
  return jest.requireActual('@react-native-async-storage/async-storage');
});

const { getValues, setValues } = NativeModules.RNAsyncStorage;

test('writes several keys to the nyoka database in one native call', async () => {
  await storage.setMany({ sightings: '[]', settings: '{}' });

  const expectedEntries = [
    { key: 'sightings', value: '[]' },
    { key: 'settings', value: '{}' },
  ];
  expect(setValues.mock.calls).toEqual([['nyoka', expectedEntries]]);
});

test('reads a missing key as null', async () => {
  getValues.mockResolvedValueOnce([{ key: 'sightings', value: null }]);

  expect(await storage.getItem('sightings')).toBeNull();
});

test('rejects a failed read instead of reporting a missing key', async () => {
  getValues.mockRejectedValueOnce(new Error('Row too big to fit into CursorWindow'));

  await expect(storage.getItem('sightings')).rejects.toThrow('Row too big');
});

test('rejects a failed write', async () => {
  setValues.mockRejectedValueOnce(new Error('database or disk is full'));

  await expect(storage.setMany({ sightings: '[]' })).rejects.toThrow('disk is full');
});
