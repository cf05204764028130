import { stat } from '@dr.pogodin/react-native-fs';
import { NativeModules } from 'react-native';
import { pickFile } from './pickFile';

jest.mock('@react-native-documents/picker', () => {
  require('react-native').NativeModules.RNDocumentPicker = {};
  return jest.requireActual('@react-native-documents/picker');
});
jest.mock('@dr.pogodin/react-native-fs', () => ({ stat: jest.fn() }));
jest.mock('./readTextFile', () => ({ readTextFile: async path => `contents of ${path}` }));

const nativePicker = NativeModules.RNDocumentPicker;

function mockPickedDocument(overrides) {
  const document = { uri: 'content://downloads/7', name: 'list.csv', size: 120, type: 'application/octet-stream' };
  nativePicker.pick = jest.fn(async () => [{ ...document, ...overrides }]);
}

function mockCopyError(copyError) {
  nativePicker.keepLocalCopy.mockResolvedValue([{ status: 'error', copyError }]);
}

beforeEach(() => {
  mockPickedDocument({});
  nativePicker.keepLocalCopy = jest.fn(async () => [{ status: 'success', localUri: 'file:///My%20Cache/import.csv' }]);
});

test('offers files of every type', async () => {
  await pickFile();

  expect(nativePicker.pick).toHaveBeenCalledWith(expect.objectContaining({ type: ['public.item'] }));
});

test('reports the name and size without copying the file', async () => {
  expect(await pickFile()).toMatchObject({ name: 'list.csv', sizeBytes: 120 });
  expect(nativePicker.keepLocalCopy).not.toHaveBeenCalled();
});

test('reads the local copy at its decoded path', async () => {
  const file = await pickFile();

  expect(await file.readText()).toBe('contents of /My Cache/import.csv');
});

test.each([null, 0])('measures a copy, made once, when the provider reports a size of %s', async size => {
  mockPickedDocument({ size });
  jest.mocked(stat).mockResolvedValue({ size: 4096 });

  const file = await pickFile();
  await file.readText();

  expect(file.sizeBytes).toBe(4096);
  expect(nativePicker.keepLocalCopy).toHaveBeenCalledTimes(1);
});

test('reads an empty file, which Android refuses to copy', async () => {
  mockPickedDocument({ size: 0 });
  mockCopyError('No data was copied to the destination file');

  const file = await pickFile();

  expect([file.sizeBytes, await file.readText()]).toEqual([0, '']);
});

test('rejects the read when the copy fails', async () => {
  mockCopyError('ENOSPC');

  const file = await pickFile();

  await expect(file.readText()).rejects.toThrow('ENOSPC');
});

test('resolves to null when the user cancels', async () => {
  nativePicker.pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await pickFile()).toBeNull();
});

test('rejects when the picker cannot open', async () => {
  nativePicker.pick.mockRejectedValue({ code: 'NULL_PRESENTER' });

  await expect(pickFile()).rejects.toEqual({ code: 'NULL_PRESENTER' });
});
