import once from 'lodash/once';
import polygonClipping, { type MultiPolygon, type Polygon } from 'polygon-clipping';
import type { Position } from '../../src/species/schema';
import { getDistanceKm } from './geometry';
import { loadSourceData } from './sourceData';

/** The rivers in the source data have no names, so the lower Zambezi is identified by the ends of its reaches. */
const ZAMBEZI_NODES: Position[] = [
  [28.75, -16.53], // Kariba Dam
  [30.8, -15.63], // Head of Lake Cahora Bassa
  [32.71, -15.58], // Cahora Bassa Dam
  [36.02, -18.33], // Head of the delta
  [36.49, -18.57], // Chinde mouth
];
const NODE_TOLERANCE_KM = 2;
/** The river's line errs by a few kilometres. This offset keeps south-bank towns such as Tete inside the region. */
const ZAMBEZI_NORTHWARD_OFFSET_DEGREES = 0.04;

function findReach(rivers: Position[][], start: Position, end: Position): Position[] {
  const reach = rivers
    .flatMap(line => [line, line.toReversed()])
    .find(
      line =>
        getDistanceKm(line[0], start) < NODE_TOLERANCE_KM &&
        getDistanceKm(line[line.length - 1], end) < NODE_TOLERANCE_KM,
    );
  if (!reach) {
    throw new Error(`The river data has no line from [${start}] to [${end}]`);
  }
  return reach;
}

function createPolygonSouthOfZambezi(rivers: Position[][]): Polygon {
  const river = ZAMBEZI_NODES.slice(1)
    .flatMap((end, index) => findReach(rivers, ZAMBEZI_NODES[index], end))
    .map(([longitude, latitude]): Position => [longitude, latitude + ZAMBEZI_NORTHWARD_OFFSET_DEGREES]);
  return [[...river, [40, -20], [40, -30], [28, -30]]];
}

export interface LandMasses {
  /** Mozambique south of the Zambezi. */
  southernMozambique: MultiPolygon;
  /** The land that the guide covers. */
  regionLand: MultiPolygon;
  /** `regionLand` and the neighboring land. */
  allLand: MultiPolygon;
}

export const getLandMasses = once((): LandMasses => {
  const { countries, neighbors, rivers } = loadSourceData();
  const mozambique = countries.filter(({ code }) => code === 'MZ').flatMap(({ polygons }) => polygons);
  const otherCountries = countries.filter(({ code }) => code !== 'MZ').flatMap(({ polygons }) => polygons);
  const southernMozambique = polygonClipping.intersection(mozambique, createPolygonSouthOfZambezi(rivers));
  return {
    southernMozambique,
    regionLand: polygonClipping.union(otherCountries, southernMozambique),
    allLand: polygonClipping.union(otherCountries, mozambique, neighbors),
  };
});
