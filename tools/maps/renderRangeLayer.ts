import { curveCatmullRomClosed, curveLinearClosed } from 'd3-shape';
import clamp from 'lodash/clamp';
import memoize from 'lodash/memoize';
import sharp from 'sharp';
import type { Ring } from '../../src/species/schema';
import { densifyRing } from './geometry';
import { getLandMasses } from './landMasses';
import { drawLocatorRings } from './locatorRings';
import type { Surface } from './rangeCoverage';
import { createLinePath, createPolygonPath, createSvg, getCanvasSize } from './svg';

/** One pixel is about 2.7 km. */
const SIZE = getCanvasSize(1020);
const LAYER_COLOR = '#A5231C';
const FILL_OPACITY = 0.36;
const OUTLINE_OPACITY = 0.92;

/** Limits how far the spline can bulge from a long authored edge. */
const MAX_SPLINE_EDGE_KM = 220;
/** The range is dilated by half of this before the blur, so that sharp corners stay above `OUTER_EDGE_LEVEL`. */
const DILATION_STROKE_PX = 5;
const BLUR_SIGMA_PX = 4;
/** A wider blur rounds concave corners. Along a straight edge, it has `FILLET_EDGE_LEVEL` at the outline. */
const FILLET_SIGMA_PX = 14;
const FILLET_EDGE_LEVEL = 110;
/** The outline is the band between two levels of the blurred mask (0 to 255). */
const OUTER_EDGE_LEVEL = 72;
const INNER_EDGE_LEVEL = 140;
/** The change in level across one pixel at an edge, over which the edge is antialiased. */
const LEVELS_PER_PIXEL = 24;
/** A range that covers fewer pixels (about 30,000 km²) is easily missed, and gets locator rings. */
const TINY_RANGE_PIXEL_COUNT = 4000;

/** Returns one byte a pixel: 255 where `elements` are white, and 0 elsewhere. */
function rasterizeMask(elements: string[], blurSigma: number | false = false): Promise<Buffer> {
  const svg = createSvg(SIZE, ['<rect width="100%" height="100%" fill="black"/>', ...elements]);
  return sharp(svg).removeAlpha().blur(blurSigma).extractChannel(0).raw().toBuffer();
}

const rasterizeSurface = memoize((surface: Surface): Promise<Buffer> => {
  const { regionLand, allLand } = getLandMasses();
  return rasterizeMask(
    surface === 'land'
      ? [`<path d="${createPolygonPath(regionLand, SIZE)}" fill="white"/>`]
      : [
          '<rect width="100%" height="100%" fill="white"/>',
          `<path d="${createPolygonPath(allLand, SIZE)}" fill="black"/>`,
        ],
  );
});

/** Draws both the authored polygon and a spline through its positions, so that smoothing only ever adds area. */
async function rasterizeBlurredRange(range: Ring[]): Promise<Uint8Array> {
  const paths = range.flatMap(ring => [
    createLinePath([ring], SIZE, curveLinearClosed),
    createLinePath([densifyRing(ring, MAX_SPLINE_EDGE_KM)], SIZE, curveCatmullRomClosed),
  ]);
  const elements = paths.map(
    path => `<path d="${path}" fill="white" stroke="white" stroke-width="${DILATION_STROKE_PX}"/>`,
  );
  const [levels, filletLevels] = await Promise.all([
    rasterizeMask(elements, BLUR_SIGMA_PX),
    rasterizeMask(elements, FILLET_SIGMA_PX),
  ]);
  return levels.map((level, index) => {
    const rescaledLevel =
      OUTER_EDGE_LEVEL + ((filletLevels[index] - FILLET_EDGE_LEVEL) * FILLET_SIGMA_PX) / BLUR_SIGMA_PX;
    return clamp(rescaledLevel, level, 255);
  });
}

function getCoverage(level: number, edgeLevel: number): number {
  return clamp((level - edgeLevel) / LEVELS_PER_PIXEL + 0.5, 0, 1);
}

const OPACITY_BY_LEVEL = Array.from(
  { length: 256 },
  (_, level) =>
    getCoverage(level, OUTER_EDGE_LEVEL) * OUTLINE_OPACITY -
    getCoverage(level, INNER_EDGE_LEVEL) * (OUTLINE_OPACITY - FILL_OPACITY),
);

/** Returns a WebP of one color, with the range in its alpha channel. */
export async function renderRangeLayer(range: Ring[], surface: Surface): Promise<Buffer> {
  const [levels, surfaceMask] = await Promise.all([rasterizeBlurredRange(range), rasterizeSurface(surface)]);
  let alpha = levels.map((level, index) => Math.round(OPACITY_BY_LEVEL[level] * surfaceMask[index]));

  const visiblePixelCount = alpha.reduce((count, value) => count + (value > 0 ? 1 : 0), 0);
  if (visiblePixelCount < TINY_RANGE_PIXEL_COUNT) {
    const locatorMask = await rasterizeMask(drawLocatorRings(range, surface, SIZE));
    alpha = alpha.map((value, index) => Math.max(value, locatorMask[index] * OUTLINE_OPACITY));
  }

  return sharp({ create: { ...SIZE, channels: 3, background: LAYER_COLOR } })
    .joinChannel(Buffer.from(alpha), { raw: { ...SIZE, channels: 1 } })
    .webp({ lossless: true, exact: true })
    .toBuffer();
}
