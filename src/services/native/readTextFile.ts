import { read, stat } from '@dr.pogodin/react-native-fs';

/** The library's `readFile` holds a file as Base64 and as an array of code points, which exhausts memory at 100 MB. */
export const READ_CHUNK_BYTES = 256 * 1024;
const MAX_CONTINUATION_BYTES = 3;

/** Decodes the file at `path` as UTF-8. A byte-order mark is kept, and each invalid byte becomes U+FFFD. */
export async function readTextFile(path: string): Promise<string> {
  const { size } = await stat(path);
  const chunks: string[] = [];
  let start = 0;
  while (start < size) {
    const end = await findChunkEnd(path, start, size);
    chunks.push(await read(path, end - start, start, 'utf8'));
    start = end;
  }
  return chunks.join('');
}

/** Never splits a multi-byte character. */
async function findChunkEnd(path: string, start: number, sizeBytes: number): Promise<number> {
  const end = start + READ_CHUNK_BYTES;
  if (end >= sizeBytes) {
    return sizeBytes;
  }
  // The library's 'ascii' encoding maps each byte to the character with the same code.
  const nextBytes = await read(path, MAX_CONTINUATION_BYTES, end, 'ascii');
  const continuationByteCount = nextBytes.search(/[^\x80-\xbf]|$/);
  return end + continuationByteCount;
}
