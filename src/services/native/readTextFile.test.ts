import { NativeModules } from 'react-native';
import { READ_CHUNK_BYTES, readTextFile } from './readTextFile';

// The library's JavaScript runs unmodified, with the `buffer` package that Metro bundles in place of Node's.
jest.mock('buffer', () => jest.requireActual('buffer/'));
jest.mock('@dr.pogodin/react-native-fs', () => {
  require('react-native').NativeModules.ReactNativeFs = { getConstants: () => ({}) };
  return jest.requireActual('@dr.pogodin/react-native-fs');
});

function readBytesAsText(bytes) {
  NativeModules.ReactNativeFs.stat = async () => ({ size: bytes.length });
  NativeModules.ReactNativeFs.read = async (_path, length, position) => {
    if (position >= bytes.length) {
      throw new Error('Android rejects a read at the end of a file');
    }
    return bytes.subarray(position, position + length).toString('base64');
  };
  return readTextFile('/cache/import.csv');
}

test('keeps the byte-order mark and emoji', async () => {
  expect(await readBytesAsText(Buffer.from('\ufeffMôrester 🐍'))).toBe('\ufeffMôrester 🐍');
});

test('replaces a Windows-1252 byte with U+FFFD', async () => {
  expect(await readBytesAsText(Buffer.from('Môrester', 'latin1'))).toBe('M\ufffdrester');
});

test('reads an empty file', async () => {
  expect(await readBytesAsText(Buffer.alloc(0))).toBe('');
});

test.each([0, 1, 2, 3, 4])('keeps an emoji that starts %i bytes before a chunk boundary', async offset => {
  const prefixLength = READ_CHUNK_BYTES - offset;

  const text = await readBytesAsText(Buffer.from(`${'a'.repeat(prefixLength)}🐍`));

  expect(text.slice(prefixLength - 1)).toBe('a🐍');
});
