import { appendFile, CachesDirectoryPath, writeFile } from '@dr.pogodin/react-native-fs';

/** The library encodes through a JavaScript array with one element per byte, so one large write exhausts memory. */
export const WRITE_CHUNK_LENGTH = 256 * 1024;

export async function writeCacheFile(fileName: string, text: string): Promise<string> {
  const path = `${CachesDirectoryPath}/${fileName}`;
  let start = 0;
  do {
    const end = findChunkEnd(text, start);
    const write = start === 0 ? writeFile : appendFile;
    await write(path, text.slice(start, end), 'utf8');
    start = end;
  } while (start < text.length);
  return path;
}

/** Never splits a surrogate pair, whose halves would each be written as U+FFFD. */
function findChunkEnd(text: string, start: number): number {
  const end = start + WRITE_CHUNK_LENGTH;
  return /[\udc00-\udfff]/.test(text.charAt(end)) ? end + 1 : end;
}
