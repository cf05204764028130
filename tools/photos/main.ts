import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import { importPhotos } from './importPhotos';

const PHOTO_COUNT_CHOICES = ['1', '2', '3', '4'];

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { count: { type: 'string', default: '4' } },
  });
  if (!PHOTO_COUNT_CHOICES.includes(values.count)) {
    throw new Error(`--count is "${values.count}", expected one of ${PHOTO_COUNT_CHOICES.join(', ')}`);
  }
  const { failedSpeciesIds, contactSheetPath } = await importPhotos({
    baseUrl: 'https://api.inaturalist.org/v1',
    sourceDirectory: 'content',
    workDirectory: 'out/photos',
    speciesIds: positionals,
    maxPhotoCount: Number(values.count),
    // iNaturalist asks for at most 60 requests a minute.
    requestPolicy: { intervalMs: 1100, timeoutMs: 30_000, maxAttemptCount: 5, retryDelayMs: 4000, sleep },
    log: console.log,
  });
  console.log(`Review ${contactSheetPath} before you run \`npm run content:build\`.`);
  if (failedSpeciesIds.length > 0) {
    throw new Error(`Failed species: ${failedSpeciesIds.join(' ')}`);
  }
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
