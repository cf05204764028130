import { readFileSync } from 'node:fs';
import path from 'node:path';
import { MAP_ASPECT_RATIO, projectToMap } from '../../src/species/mapProjection';
import { HABITATS, type AssetPath } from '../../src/species/schema';
import { getSurface } from '../maps/rangeCoverage';
import { renderBaseMap } from '../maps/renderBaseMap';
import { renderRangeLayer } from '../maps/renderRangeLayer';
import { loadSourceData } from '../maps/sourceData';
import { BASE_MAP_ASSET, getHabitatAsset, getMapAsset } from './assetPaths';
import { computeHash } from './computeHash';
import type { Content } from './content';
import { listDirectory } from './files';
import { drawHabitatSvg, renderHabitatPicture } from './habitatPictures';
import { PHOTOGRAPH_SETTINGS, renderPhotograph } from './renderPhotograph';

const MAP_RENDERER_DIRECTORY = path.join(__dirname, '../maps');

/** An image that the build renders. Encoded bytes vary between CPUs, so `inputHash` decides whether it is current. */
export interface ImageJob {
  asset: AssetPath;
  inputHash: string;
  render: () => Promise<Buffer>;
}

/** Covers the map renderer's code, its geographic data and the projection. */
function computeMapRendererHash(): string {
  const modules = listDirectory(MAP_RENDERER_DIRECTORY)
    .filter(fileName => !fileName.endsWith('.test.ts'))
    .map(fileName => readFileSync(path.join(MAP_RENDERER_DIRECTORY, fileName)));
  return computeHash(...modules, JSON.stringify([loadSourceData(), MAP_ASPECT_RATIO, projectToMap([0, 0])]));
}

export function listImageJobs(content: Content, sourceDirectory: string): ImageJob[] {
  const mapRendererHash = computeMapRendererHash();
  const rangeJobs = content.species.map(({ speciesId, account: { range } }) => ({
    asset: getMapAsset(speciesId),
    inputHash: computeHash(mapRendererHash, JSON.stringify(range)),
    render: () => renderRangeLayer(range, getSurface(speciesId)),
  }));
  const habitatJobs = HABITATS.map(habitat => ({
    asset: getHabitatAsset(habitat),
    inputHash: computeHash(drawHabitatSvg(habitat)),
    render: () => renderHabitatPicture(habitat),
  }));
  const photographJobs = content.photographs.map(({ asset, file }) => ({
    asset,
    inputHash: computeHash(JSON.stringify(PHOTOGRAPH_SETTINGS), readFileSync(path.join(sourceDirectory, file))),
    render: () => renderPhotograph(path.join(sourceDirectory, file)),
  }));
  return [
    { asset: BASE_MAP_ASSET, inputHash: mapRendererHash, render: renderBaseMap },
    ...rangeJobs,
    ...habitatJobs,
    ...photographJobs,
  ];
}
