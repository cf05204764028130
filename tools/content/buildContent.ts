import type { BuildOptions } from './buildOptions';
import type { Fault } from './fault';
import { loadContent } from './loadContent';
import { planOutput } from './planOutput';
import { checkOutput, createFailedResult, writeOutput, type BuildResult } from './syncOutput';

/** Validates the content and brings the output directory up to date. Changes nothing if there is any fault. */
export async function buildContent<Design>(options: BuildOptions<Design>): Promise<BuildResult> {
  const { sourceDirectory, outputDirectory, limits } = options;
  const { content, faults } = await loadContent(options);
  if (faults.length > 0) {
    return createFailedResult(faults);
  }
  return writeOutput(planOutput(content, sourceDirectory, outputDirectory), outputDirectory, limits.maxOutputBytes);
}

/** Validates the content and compares it with the output directory, without rendering or writing. */
export async function checkContent<Design>(options: BuildOptions<Design>): Promise<Fault[]> {
  const { sourceDirectory, outputDirectory, limits } = options;
  const { content, faults } = await loadContent(options);
  if (faults.length > 0) {
    return faults;
  }
  return checkOutput(planOutput(content, sourceDirectory, outputDirectory), outputDirectory, limits.maxOutputBytes);
}
