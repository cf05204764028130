import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { renderScene } from './render/renderScene';
import type { RenderJob } from './renderJobs';
import { createScene } from './scenes';

export interface RenderTask {
  job: RenderJob;
  outputDirectory: string;
}

// The worker pool already uses every core.
sharp.concurrency(1);

/** Renders one file and returns the elapsed milliseconds. */
export async function renderFile({ job, outputDirectory }: RenderTask): Promise<number> {
  const startTime = performance.now();
  const filePath = path.join(outputDirectory, job.asset);
  const image = await renderScene(job.specimen, createScene(job.specimen, job.scene), job.size);
  await mkdir(path.dirname(filePath), { recursive: true });
  await image.webp({ quality: 70, alphaQuality: 75, effort: 3 }).toFile(filePath);
  return performance.now() - startTime;
}
