import once from 'lodash/once';
import round from 'lodash/round';
import polygonClipping, { type MultiPolygon, type Polygon } from 'polygon-clipping';
import { KM_PER_DEGREE } from '../../src/species/ringDistance';
import type { Area, Geography, Position, Ring } from '../../src/species/schema';
import { densifyRing, getDistanceKm, getLongitudeScale, listEdges } from './geometry';
import { getLandMasses } from './landMasses';
import { loadSourceData } from './sourceData';

const COASTAL_WATERS_KM = 25;
/** The buffer follows the coast at this spacing, so it is at least `COASTAL_WATERS_KM` minus this wide. */
const COAST_SAMPLE_SPACING_KM = 15;
const SEMICIRCLE_STEP_COUNT = 4;
/** Three decimals of a degree are about 100 m. */
const COORDINATE_DECIMALS = 3;

/** Keeps the first position, and each position that lies `spacingKm` or more from the last one kept. */
function thinRing(ring: Ring, spacingKm: number): Ring {
  const kept = [ring[0]];
  for (const position of ring) {
    if (getDistanceKm(kept[kept.length - 1], position) >= spacingKm) {
      kept.push(position);
    }
  }
  return kept;
}

function createSemicircle([longitude, latitude]: Position, startAngle: number): Position[] {
  const radiusDegrees = COASTAL_WATERS_KM / KM_PER_DEGREE;
  return Array.from({ length: SEMICIRCLE_STEP_COUNT + 1 }, (_, step) => {
    const angle = startAngle + (Math.PI * step) / SEMICIRCLE_STEP_COUNT;
    return roundPosition([
      longitude + (Math.cos(angle) * radiusDegrees) / getLongitudeScale(latitude),
      latitude + Math.sin(angle) * radiusDegrees,
    ]);
  });
}

function bufferEdge([start, end]: [Position, Position]): Polygon {
  const angle = Math.atan2(end[1] - start[1], (end[0] - start[0]) * getLongitudeScale(start[1]));
  return [[...createSemicircle(start, angle + Math.PI / 2), ...createSemicircle(end, angle - Math.PI / 2)]];
}

/** Extends the region's land out to sea, but not across a land border. */
function addCoastalWaters(regionLand: MultiPolygon, allLand: MultiPolygon): MultiPolygon {
  const buffers = regionLand
    .flatMap(([outerRing]) => listEdges(thinRing(densifyRing(outerRing, 50), COAST_SAMPLE_SPACING_KM)))
    .map(bufferEdge);
  return polygonClipping.union(regionLand, polygonClipping.difference(buffers, allLand));
}

function roundPosition([longitude, latitude]: Position): Position {
  return [round(longitude, COORDINATE_DECIMALS), round(latitude, COORDINATE_DECIMALS)];
}

/** Drops holes, closing positions, and islands that simplification has collapsed. */
function getOuterRings(polygons: MultiPolygon): Ring[] {
  return polygons.map(([outerRing]) => outerRing.slice(0, -1).map(roundPosition)).filter(ring => ring.length >= 3);
}

export const buildGeography = once((): Geography => {
  const { countries, provinces } = loadSourceData();
  const { southernMozambique, regionLand, allLand } = getLandMasses();
  const countryAreas = countries.map(({ code, name, polygons }): Area => {
    const rings = getOuterRings(code === 'MZ' ? southernMozambique : polygons);
    return { id: code, name, kind: 'country', countryCode: code, rings };
  });
  const provinceAreas = provinces.map(({ id, name, polygons }): Area => {
    return { id, name, kind: 'province', countryCode: 'ZA', rings: getOuterRings(polygons) };
  });
  return { region: getOuterRings(addCoastalWaters(regionLand, allLand)), areas: [...countryAreas, ...provinceAreas] };
});
