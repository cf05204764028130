import { createHash } from 'node:crypto';

/** Returns the first 16 hexadecimal digits of the SHA-256 of `parts`. */
export function computeHash(...parts: (Buffer | string)[]): string {
  return parts
    .reduce((hash, part) => hash.update(part), createHash('sha256'))
    .digest('hex')
    .slice(0, 16);
}
