import type { PickedFile } from '../../src/services/services';

export function buildPickedFile(content: string | Buffer): PickedFile {
  const bytes = typeof content === 'string' ? Buffer.from(content, 'utf8') : content;
  return { name: 'sightings.csv', sizeBytes: bytes.length, readText: async () => bytes.toString('utf8') };
}
