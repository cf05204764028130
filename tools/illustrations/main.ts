import { mkdirSync, readdirSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { Piscina } from 'piscina';
import { writeContactSheets } from './contactSheet';
import { readIllustration } from './readIllustration';
import { DRAFT_SIZE, FULL_SIZE, listImageJobs, listSpeciesJobs, listTraitJobs, type RenderJob } from './renderJobs';
import { removeOrphans, updateImages, type Progress } from './updateImages';

const SPECIES_DIRECTORY = 'content/species';
const ASSET_DIRECTORY = 'assets/content';
const SHEET_DIRECTORY = 'out/illustrations';

const OPTIONS = {
  output: { type: 'string' },
  draft: { type: 'boolean', default: false },
  views: { type: 'string' },
  sheet: { type: 'boolean', default: false },
  threads: { type: 'string', default: String(availableParallelism()) },
} as const;

function listSpeciesFiles(): string[] {
  const fileNames = readdirSync(SPECIES_DIRECTORY).filter(name => name.endsWith('.yaml'));
  return fileNames.sort().map(name => path.join(SPECIES_DIRECTORY, name));
}

/** `target` is a species ID, the path of a YAML file, or `traits`. Trial renders have no thumbnails. */
function listTargetJobs(target: string, isTrial: boolean, isDraft: boolean): RenderJob[] {
  if (target === 'traits') {
    return listTraitJobs();
  }
  const filePath = target.endsWith('.yaml') ? target : path.join(SPECIES_DIRECTORY, `${target}.yaml`);
  const [speciesId, illustration] = [path.parse(filePath).name, readIllustration(filePath)];
  return isTrial
    ? listImageJobs(speciesId, illustration, isDraft ? DRAFT_SIZE : FULL_SIZE)
    : listSpeciesJobs(speciesId, illustration);
}

function printProgress({ renderedCount, staleCount, meanMilliseconds }: Progress): void {
  const line = `Rendered ${renderedCount} of ${staleCount}, mean ${(meanMilliseconds / 1000).toFixed(2)} s an image`;
  if (renderedCount === staleCount) {
    console.log(`\r${line}`);
  } else if (process.stdout.isTTY) {
    process.stdout.write(`\r${line}`);
  } else if (renderedCount % 25 === 0) {
    console.log(line);
  }
}

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({ options: OPTIONS, allowPositionals: true });
  const threadCount = Number(values.threads);
  if (!Number.isInteger(threadCount) || threadCount < 1) {
    throw new Error(`--threads must be a positive integer, received "${values.threads}"`);
  }
  if (values.draft && !values.output) {
    throw new Error(`--draft requires --output, so that drafts do not replace the images in ${ASSET_DIRECTORY}`);
  }
  const outputDirectory = values.output ?? ASSET_DIRECTORY;
  const views = values.views?.split(',');
  const targets = positionals.length > 0 ? positionals : [...listSpeciesFiles(), 'traits'];
  const jobs = targets
    .flatMap(target => listTargetJobs(target, Boolean(values.output), values.draft))
    .filter(job => !views || views.includes(job.scene));
  if (jobs.length === 0) {
    throw new Error(`No image matches --views "${values.views}"`);
  }

  const pool = new Piscina({
    filename: new URL('renderWorker.ts', import.meta.url).href,
    name: 'renderFile',
    execArgv: ['--import', new URL('registerLoader.mjs', import.meta.url).href],
    minThreads: 0,
    maxThreads: threadCount,
    idleTimeout: 5000,
  });
  try {
    const rendered = await updateImages(jobs, outputDirectory, task => pool.run(task), printProgress);
    console.log(`${jobs.length - rendered.length} of ${jobs.length} files were up to date`);
  } finally {
    await pool.destroy();
  }
  if (positionals.length === 0 && !views && !values.output) {
    removeOrphans(jobs, outputDirectory).forEach(asset => console.log(`Removed ${asset}`));
  }
  if (values.sheet) {
    const sheetDirectory = values.output ?? SHEET_DIRECTORY;
    const assets = jobs.map(job => job.asset).filter(asset => !asset.startsWith('thumbnails/'));
    mkdirSync(sheetDirectory, { recursive: true });
    (await writeContactSheets(assets, outputDirectory, sheetDirectory)).forEach(file => console.log(`Wrote ${file}`));
  }
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
