import { NativeModules } from 'react-native';
import { WRITE_CHUNK_LENGTH, writeCacheFile } from './writeCacheFile';

// The library's JavaScript runs unmodified, with the `buffer` package that Metro bundles in place of Node's.
jest.mock('buffer', () => jest.requireActual('buffer/'));
jest.mock('@dr.pogodin/react-native-fs', () => {
  require('react-native').NativeModules.ReactNativeFs = { getConstants: () => ({ CachesDirectoryPath: '/cache' }) };
  return jest.requireActual('@dr.pogodin/react-native-fs');
});

const nativeFs = NativeModules.ReactNativeFs;
const files = new Map();

beforeEach(() => {
  files.clear();
  nativeFs.writeFile = async (path, base64) => files.set(path, Buffer.from(base64, 'base64'));
  nativeFs.appendFile = async (path, base64) =>
    files.set(path, Buffer.concat([files.get(path), Buffer.from(base64, 'base64')]));
});

test('resolves to a path in the cache directory', async () => {
  expect(await writeCacheFile('list.csv', 'a')).toBe('/cache/list.csv');
});

test('writes a byte-order mark, a click letter and an emoji as UTF-8', async () => {
  const path = await writeCacheFile('list.csv', '\ufeffǀ🐍');

  expect(files.get(path).toString('hex')).toBe('efbbbf' + 'c780' + 'f09f908d');
});

test.each([0, 1, 2])('keeps an emoji that starts %i code units before a chunk boundary', async offset => {
  const text = `${'a'.repeat(WRITE_CHUNK_LENGTH - offset)}🐍end`;

  const path = await writeCacheFile('list.csv', text);

  expect(files.get(path).equals(Buffer.from(text))).toBe(true);
});

test('replaces an earlier file of the same name', async () => {
  await writeCacheFile('list.csv', 'earlier export');

  const path = await writeCacheFile('list.csv', '');

  expect(files.get(path)).toHaveLength(0);
});

test('rejects when a later chunk cannot be written', async () => {
  nativeFs.appendFile = () => Promise.reject(new Error('ENOSPC'));

  await expect(writeCacheFile('list.csv', 'a'.repeat(WRITE_CHUNK_LENGTH + 1))).rejects.toThrow('ENOSPC');
});
