import { existsSync, mkdirSync, readdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';

/** Returns the sorted names in `directory`, without dotfiles. A missing directory has none. */
export function listDirectory(directory: string): string[] {
  const names = existsSync(directory) ? readdirSync(directory) : [];
  return names.filter(name => !name.startsWith('.')).sort();
}

export function readFileIfExists(filePath: string): Buffer | null {
  return existsSync(filePath) ? readFileSync(filePath) : null;
}

/** Writes through a temporary file, so that an interrupted run never leaves `filePath` truncated. */
export function writeFileAtomically(filePath: string, contents: Buffer | string): void {
  const temporaryPath = path.join(path.dirname(filePath), `.${path.basename(filePath)}.tmp`);
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(temporaryPath, contents);
  renameSync(temporaryPath, filePath);
}
