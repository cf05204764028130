import chunk from 'lodash/chunk';
import sum from 'lodash/sum';
import { readdirSync, rmSync, statSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import type { Fault } from './fault';
import { readFileIfExists, writeFileAtomically } from './files';
import type { ImageJob } from './imageJobs';
import { formatManifest, MANIFEST_FILE, readCurrentImages } from './imageManifest';
import type { OutputPlan } from './planOutput';

export interface BuildResult {
  /** If there are any, nothing was written or removed. */
  faults: Fault[];
  writtenFiles: string[];
  removedFiles: string[];
}

type OutputFiles = Record<string, Buffer | string>;

export function createFailedResult(faults: Fault[]): BuildResult {
  return { faults, writtenFiles: [], removedFiles: [] };
}

function listChangedFiles(files: OutputFiles, outputDirectory: string): string[] {
  return Object.keys(files).filter(
    file => !readFileIfExists(path.join(outputDirectory, file))?.equals(Buffer.from(files[file])),
  );
}

/** Checks the size that the output directory has once `files` are written and `orphans` removed. */
function validateSize(files: OutputFiles, orphans: string[], outputDirectory: string, maxBytes: number): Fault[] {
  const supersededPaths = new Set([...Object.keys(files), ...orphans].map(file => path.normalize(file)));
  const retainedSizes = readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' })
    .filter(file => !supersededPaths.has(file))
    .map(file => statSync(path.join(outputDirectory, file)))
    .map(stats => (stats.isFile() ? stats.size : 0));
  const byteCount = sum([...retainedSizes, ...Object.values(files).map(contents => Buffer.byteLength(contents))]);
  const message = `the output totals ${byteCount} bytes, which exceeds the limit of ${maxBytes}`;
  return byteCount > maxBytes ? [{ file: outputDirectory, message }] : [];
}

async function renderOutdatedImages(
  jobs: ImageJob[],
  outputDirectory: string,
): Promise<{ images: { job: ImageJob; contents: Buffer }[]; faults: Fault[] }> {
  const images = [];
  const faults = [];
  for (const batch of chunk(readCurrentImages(jobs, outputDirectory), availableParallelism())) {
    const results = await Promise.allSettled(batch.map(({ job, contents }) => contents ?? job.render()));
    for (const [index, result] of results.entries()) {
      const { job } = batch[index];
      if (result.status === 'fulfilled') {
        images.push({ job, contents: result.value });
      } else {
        faults.push({ file: job.asset, message: `failed to render: ${result.reason}` });
      }
    }
  }
  return { images, faults };
}

/** Writes the files that differ from `plan`, and removes orphans. */
export async function writeOutput(plan: OutputPlan, outputDirectory: string, maxBytes: number): Promise<BuildResult> {
  const { images, faults } = await renderOutdatedImages(plan.imageJobs, outputDirectory);
  // Images come first, so that a running bundler never sees a module that imports a missing file.
  const files: OutputFiles = {
    ...Object.fromEntries(images.map(({ job, contents }) => [job.asset, contents])),
    [MANIFEST_FILE]: formatManifest(images),
    ...plan.textFiles,
  };
  faults.push(...validateSize(files, plan.orphans, outputDirectory, maxBytes));
  if (faults.length > 0) {
    return createFailedResult(faults);
  }
  const writtenFiles = listChangedFiles(files, outputDirectory);
  writtenFiles.forEach(file => writeFileAtomically(path.join(outputDirectory, file), files[file]));
  plan.orphans.forEach(asset => rmSync(path.join(outputDirectory, asset)));
  return { faults, writtenFiles, removedFiles: plan.orphans };
}

/** Returns a fault for each difference between the output directory and `plan`. */
export function checkOutput(plan: OutputPlan, outputDirectory: string, maxBytes: number): Fault[] {
  const outdatedFiles = [
    ...readCurrentImages(plan.imageJobs, outputDirectory).flatMap(({ job, contents }) => (contents ? [] : job.asset)),
    ...listChangedFiles(plan.textFiles, outputDirectory),
  ];
  return [
    ...outdatedFiles.map(file => ({ file, message: 'is missing or stale; run `npm run content:build`' })),
    ...plan.orphans.map(file => ({ file, message: 'is an orphan; run `npm run content:build`' })),
    ...validateSize({}, [], outputDirectory, maxBytes),
  ];
}
