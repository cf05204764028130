import path from 'node:path';
import { computeHash } from './computeHash';
import { readFileIfExists } from './files';
import type { ImageJob } from './imageJobs';

export const MANIFEST_FILE = 'buildHashes.txt';

/** Binds an image's bytes to the input that they were rendered from. */
function formatEntry({ asset, inputHash }: ImageJob, contents: Buffer): string {
  return `${asset} ${inputHash} ${computeHash(contents)}`;
}

export function formatManifest(images: { job: ImageJob; contents: Buffer }[]): string {
  return images.map(({ job, contents }) => `${formatEntry(job, contents)}\n`).join('');
}

/** Pairs each job with its existing output, or with `null` if that is missing, altered or from other input. */
export function readCurrentImages(
  jobs: ImageJob[],
  outputDirectory: string,
): { job: ImageJob; contents: Buffer | null }[] {
  const entries = new Set(readFileIfExists(path.join(outputDirectory, MANIFEST_FILE))?.toString().split('\n'));
  return jobs.map(job => {
    const contents = readFileIfExists(path.join(outputDirectory, job.asset));
    return { job, contents: contents && entries.has(formatEntry(job, contents)) ? contents : null };
  });
}
