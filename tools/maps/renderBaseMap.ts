import { curveCatmullRom } from 'd3-shape';
import sharp from 'sharp';
import { getLandMasses } from './landMasses';
import { CITY_LABELS, renderLabels } from './mapLabels';
import { loadSourceData } from './sourceData';
import { createLinePath, createPolygonPath, createSvg, getCanvasSize, projectToPixel } from './svg';

const SIZE = getCanvasSize(1800);
const COLORS = {
  sea: '#DAE7EA',
  shallows: '#BBD4DB',
  coast: '#6F929D',
  river: '#8DB8C8',
  region: '#FBF7EC',
  neighbor: '#E3E0D6',
  countryBorder: '#8C8571',
  provinceBorder: '#BDB59E',
  city: '#23251F',
};
const SHALLOWS_STROKE_WIDTHS_PX = [84, 52, 28, 12];

function drawGeography(): Buffer {
  const { countryBorders, provinceBorders, rivers, lakes } = loadSourceData();
  const { allLand, regionLand } = getLandMasses();
  const landPath = createPolygonPath(allLand, SIZE);
  return createSvg(SIZE, [
    `<rect width="100%" height="100%" fill="${COLORS.sea}"/>`,
    ...SHALLOWS_STROKE_WIDTHS_PX.map(
      width => `<path d="${landPath}" stroke="${COLORS.shallows}" stroke-opacity="0.2" stroke-width="${width}"/>`,
    ),
    `<path d="${landPath}" fill="${COLORS.neighbor}"/>`,
    `<path d="${createPolygonPath(regionLand, SIZE)}" fill="${COLORS.region}"/>`,
    `<path d="${createLinePath(provinceBorders, SIZE)}" stroke="${COLORS.provinceBorder}" stroke-width="2.5"/>`,
    `<path d="${createLinePath(rivers, SIZE, curveCatmullRom)}" stroke="${COLORS.river}" stroke-width="4"/>`,
    `<path d="${createPolygonPath(lakes, SIZE)}" fill="${COLORS.river}"/>`,
    `<path d="${createLinePath(countryBorders, SIZE)}" stroke="${COLORS.countryBorder}" stroke-width="3.2"/>`,
    `<path d="${landPath}" stroke="${COLORS.coast}" stroke-width="3"/>`,
  ]);
}

function drawCityDots(): Buffer {
  const dots = CITY_LABELS.map(({ position }) => {
    const [x, y] = projectToPixel(position, SIZE);
    return `<circle cx="${x}" cy="${y}" r="10" fill="${COLORS.city}" stroke="${COLORS.region}" stroke-width="2.5"/>`;
  });
  return createSvg(SIZE, dots);
}

/** Returns a paper-colored outline of `labelLayer` within the region, which hides the lines that pass under text. */
async function renderHalo(labelLayer: Buffer): Promise<Buffer> {
  const blurredAlpha = await sharp(labelLayer).extractChannel('alpha').blur(3).png().toBuffer();
  const haloAlpha = await sharp(blurredAlpha).linear(6, 0).toColorspace('b-w').png().toBuffer();
  const halo = await sharp({ create: { ...SIZE, channels: 3, background: COLORS.region } })
    .joinChannel(haloAlpha)
    .png()
    .toBuffer();
  const regionMask = createSvg(SIZE, [
    `<path d="${createPolygonPath(getLandMasses().regionLand, SIZE)}" fill="white"/>`,
  ]);
  return sharp(halo)
    .composite([{ input: regionMask, blend: 'dest-in' }])
    .toBuffer();
}

export async function renderBaseMap(): Promise<Buffer> {
  const labelLayer = await sharp(createSvg(SIZE, []))
    .composite(await renderLabels(SIZE))
    .png()
    .toBuffer();
  return sharp(drawGeography())
    .composite([{ input: await renderHalo(labelLayer) }, { input: labelLayer }, { input: drawCityDots() }])
    .removeAlpha()
    .webp({ quality: 92, smartSubsample: true })
    .toBuffer();
}
