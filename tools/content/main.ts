import { parseArgs } from 'node:util';
import { findStaleImages } from '../illustrations/findStaleImages';
import { illustrationSchema } from '../illustrations/illustrationSchema';
import { getThumbnailAsset, listSpeciesImages, listTraitAssets } from '../illustrations/listImages';
import { buildContent, checkContent } from './buildContent';
import { formatFault, type Fault } from './fault';

const BUILD_OPTIONS = {
  sourceDirectory: 'content',
  outputDirectory: 'assets/content',
  illustrationLibrary: { illustrationSchema, listSpeciesImages, getThumbnailAsset, listTraitAssets, findStaleImages },
  limits: { speciesCount: 151, reducedEditionCount: 20, maxOutputBytes: 50_000_000 },
};

function reportResult(faults: Fault[], successMessage: string): void {
  if (faults.length === 0) {
    console.log(successMessage);
    return;
  }
  console.error([...faults.map(formatFault), `Faults: ${faults.length}. Nothing was written.`].join('\n'));
  process.exitCode = 1;
}

async function main(): Promise<void> {
  const { values } = parseArgs({ options: { check: { type: 'boolean' } } });
  if (values.check) {
    reportResult(await checkContent(BUILD_OPTIONS), `${BUILD_OPTIONS.outputDirectory} is current.`);
  } else {
    const { faults, writtenFiles, removedFiles } = await buildContent(BUILD_OPTIONS);
    reportResult(faults, `Files written: ${writtenFiles.length}. Orphans removed: ${removedFiles.length}.`);
  }
}

main().catch((error: Error) => {
  console.error(error);
  process.exitCode = 1;
});
