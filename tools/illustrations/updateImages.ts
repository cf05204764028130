import { existsSync, readdirSync, rmSync } from 'node:fs';
import path from 'node:path';
import type { AssetPath } from '../../src/species/schema';
import { findStaleJobs, hashJob, readManifest, writeManifest } from './manifest';
import type { RenderJob } from './renderJobs';
import type { RenderTask } from './renderWorker';

/** The directories that hold nothing but this renderer's output. */
const OUTPUT_SUBDIRECTORIES = ['images', 'thumbnails', 'traits'];

export interface Progress {
  renderedCount: number;
  staleCount: number;
  meanMilliseconds: number;
}

/** Renders the stale `jobs`. Each hash is recorded as its file is finished, so that an interrupted run resumes. */
export async function updateImages(
  jobs: RenderJob[],
  outputDirectory: string,
  render: (task: RenderTask) => Promise<number>,
  onProgress: (progress: Progress) => void,
): Promise<AssetPath[]> {
  const staleJobs = findStaleJobs(jobs, outputDirectory);
  let renderedCount = 0;
  let totalMilliseconds = 0;
  await Promise.all(
    staleJobs.map(async job => {
      const milliseconds = await render({ job, outputDirectory });
      writeManifest(outputDirectory, { ...readManifest(outputDirectory), [job.asset]: hashJob(job) });
      renderedCount++;
      totalMilliseconds += milliseconds;
      onProgress({ renderedCount, staleCount: staleJobs.length, meanMilliseconds: totalMilliseconds / renderedCount });
    }),
  );
  return staleJobs.map(job => job.asset);
}

/** Deletes the WebP files and hashes that none of `jobs` produces, and returns the deleted files. */
export function removeOrphans(jobs: RenderJob[], outputDirectory: string): AssetPath[] {
  const assets = new Set(jobs.map(job => job.asset));
  const orphans = OUTPUT_SUBDIRECTORIES.filter(name => existsSync(path.join(outputDirectory, name)))
    .flatMap(name => readdirSync(path.join(outputDirectory, name)).map(fileName => `${name}/${fileName}`))
    .filter(asset => asset.endsWith('.webp') && !assets.has(asset));
  orphans.forEach(asset => rmSync(path.join(outputDirectory, asset)));
  const entries = Object.entries(readManifest(outputDirectory)).filter(([asset]) => assets.has(asset));
  writeManifest(outputDirectory, Object.fromEntries(entries));
  return orphans;
}
