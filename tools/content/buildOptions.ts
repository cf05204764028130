import type { IllustrationLibrary } from './illustrationLibrary';

export interface ContentLimits {
  speciesCount: number;
  reducedEditionCount: number;
  maxOutputBytes: number;
}

export interface BuildOptions<Design> {
  sourceDirectory: string;
  /** Must already hold the rendered illustrations. */
  outputDirectory: string;
  illustrationLibrary: IllustrationLibrary<Design>;
  limits: ContentLimits;
}
