import { existsSync, mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { findStaleImages } from './findStaleImages';
import { listTraitAssets } from './listImages';
import { listAllJobs, listTraitJobs } from './renderJobs';
import { createTestIllustration, MINIMAL_ILLUSTRATION } from './testIllustration';
import { removeOrphans, updateImages } from './updateImages';

let directory: string;

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'illustrations-'));
});
afterEach(() => rmSync(directory, { recursive: true }));

function createCatalog(overrides = {}) {
  return new Map([
    ['mole-snake', createTestIllustration(overrides)],
    ['olive-snake', createTestIllustration()],
  ]);
}

async function writeEmptyFile({ job, outputDirectory }) {
  const filePath = path.join(outputDirectory, job.asset);
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, '');
  return 1;
}

function updateCatalog(catalog, render = writeEmptyFile) {
  return updateImages(listAllJobs(catalog), directory, render, () => {});
}

test('renders every trait picture that the app expects', () => {
  expect(listTraitJobs().map(job => job.asset)).toEqual(listTraitAssets());
});

test('finds nothing stale after an update', async () => {
  await updateCatalog(createCatalog());

  expect(findStaleImages(createCatalog(), directory)).toEqual([]);
});

test('renders only the species whose appearance changed', async () => {
  await updateCatalog(createCatalog());

  expect(await updateCatalog(createCatalog({ color: '#112233' }))).toEqual([
    'images/mole_snake_body.webp',
    'images/mole_snake_head.webp',
    'images/mole_snake_scales.webp',
    'thumbnails/mole_snake.webp',
  ]);
});

test('renders nothing when only captions change', async () => {
  await updateCatalog(createCatalog());
  const images = MINIMAL_ILLUSTRATION.images.map(image => ({ ...image, caption: 'Another caption.' }));

  expect(await updateCatalog(createCatalog({ images }))).toEqual([]);
});

test('reports a deleted file as stale', async () => {
  await updateCatalog(createCatalog());
  rmSync(path.join(directory, 'images/olive_snake_head.webp'));

  expect(findStaleImages(createCatalog(), directory)).toEqual(['images/olive_snake_head.webp']);
});

test('keeps the finished files when one render fails', async () => {
  const failedAsset = 'traits/pattern_chevron.webp';
  const render = task =>
    task.job.asset === failedAsset ? Promise.reject(new Error('Disk full')) : writeEmptyFile(task);

  await expect(updateCatalog(createCatalog(), render)).rejects.toThrow('Disk full');

  expect(findStaleImages(createCatalog(), directory)).toEqual([failedAsset]);
});

test("removes a deleted species' files and no others", async () => {
  const catalog = createCatalog();
  await updateCatalog(catalog);
  await writeEmptyFile({ job: { asset: 'maps/olive_snake.webp' }, outputDirectory: directory });
  catalog.delete('olive-snake');

  removeOrphans(listAllJobs(catalog), directory);

  expect(existsSync(path.join(directory, 'images/olive_snake_body.webp'))).toBe(false);
  expect(existsSync(path.join(directory, 'maps/olive_snake.webp'))).toBe(true);
  expect(findStaleImages(catalog, directory)).toEqual([]);
});
