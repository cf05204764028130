import { existsSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import type { AssetPath } from '../../src/species/schema';
import { computeHash } from '../content/computeHash';
import type { RenderJob } from './renderJobs';

/** Increase this after a change to the drawing code, to render every image again. Presets are part of each hash. */
const RENDERER_VERSION = 2;
const MANIFEST_FILE_NAME = 'illustrationHashes.json';

/** The input hash of each rendered file. */
export type Manifest = Record<AssetPath, string>;

export function hashJob(job: RenderJob): string {
  return computeHash(JSON.stringify([RENDERER_VERSION, job]));
}

export function readManifest(outputDirectory: string): Manifest {
  const filePath = path.join(outputDirectory, MANIFEST_FILE_NAME);
  return existsSync(filePath) ? z.record(z.string(), z.string()).parse(JSON.parse(readFileSync(filePath, 'utf8'))) : {};
}

/** Replaces the file atomically, so that an interrupted run leaves a valid manifest. */
export function writeManifest(outputDirectory: string, manifest: Manifest): void {
  const filePath = path.join(outputDirectory, MANIFEST_FILE_NAME);
  const temporaryPath = `${filePath}.${process.pid}`;
  writeFileSync(temporaryPath, `${JSON.stringify(manifest, Object.keys(manifest).sort(), 2)}\n`);
  renameSync(temporaryPath, filePath);
}

export function findStaleJobs(jobs: RenderJob[], outputDirectory: string): RenderJob[] {
  const manifest = readManifest(outputDirectory);
  return jobs.filter(job => manifest[job.asset] !== hashJob(job) || !existsSync(path.join(outputDirectory, job.asset)));
}
