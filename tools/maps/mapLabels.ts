import path from 'node:path';
import sharp, { type OverlayOptions } from 'sharp';
import type { Position } from '../../src/species/schema';
import { projectToPixel, type CanvasSize } from './svg';

const FONT_DIRECTORY = path.join(__dirname, '../../assets/fonts');

/** Sizes are pixels of the 1800 px map. Shown 350 points wide, 46 px is 9 points. */
const TEXT_STYLES = {
  country: { file: 'Inter-SemiBold.ttf', font: 'Inter SemiBold', size: 45, spacing: 5, color: '#6B6553' },
  smallCountry: { file: 'Inter-SemiBold.ttf', font: 'Inter SemiBold', size: 38, spacing: 1, color: '#6B6553' },
  neighbor: { file: 'Inter-Regular.ttf', font: 'Inter', size: 40, spacing: 5, color: '#62605A' },
  city: { file: 'Inter-Regular.ttf', font: 'Inter', size: 46, spacing: 0, color: '#23251F' },
  ocean: { file: 'Inter-Italic.ttf', font: 'Inter Italic', size: 46, spacing: 3, color: '#466B78' },
};
const CITY_LABEL_GAP_PX = 20;

interface Label {
  text: string;
  position: Position;
  style: keyof typeof TEXT_STYLES;
  /** The side of `position` on which the text lies. The default is centered. */
  side?: 'left' | 'right' | 'below';
  /** Clockwise rotation. */
  angleDegrees?: number;
}

export const CITY_LABELS: Label[] = [
  { text: 'Windhoek', position: [17.08, -22.56], style: 'city', side: 'below' },
  { text: 'Harare', position: [31.05, -17.83], style: 'city', side: 'left' },
  { text: 'Beira', position: [34.85, -19.83], style: 'city', side: 'right' },
  { text: 'Gaborone', position: [25.92, -24.63], style: 'city', side: 'left' },
  { text: 'Johannesburg', position: [28.05, -26.2], style: 'city', side: 'left' },
  { text: 'Maputo', position: [32.58, -25.96], style: 'city', side: 'right' },
  { text: 'Durban', position: [31.02, -29.86], style: 'city', side: 'right' },
  { text: 'Gqeberha', position: [25.6, -33.96], style: 'city', side: 'below' },
  { text: 'Cape Town', position: [18.42, -33.93], style: 'city', side: 'left' },
];

const AREA_LABELS: Label[] = [
  { text: 'NAMIBIA', position: [17.2, -20.9], style: 'country' },
  { text: 'BOTSWANA', position: [24.1, -22.3], style: 'country' },
  { text: 'ZIMBABWE', position: [29.85, -19.4], style: 'country' },
  { text: 'MOZAMBIQUE', position: [33.55, -21.7], style: 'country', angleDegrees: -76 },
  { text: 'SOUTH AFRICA', position: [21.9, -30.6], style: 'country' },
  { text: 'LESOTHO', position: [28.25, -29.55], style: 'smallCountry' },
  { text: 'ESWATINI', position: [31.3, -26.75], style: 'smallCountry' },
  { text: 'ANGOLA', position: [16.5, -16.1], style: 'neighbor' },
  { text: 'ZAMBIA', position: [25.4, -16.1], style: 'neighbor' },
  { text: 'Atlantic\nOcean', position: [13, -29.6], style: 'ocean' },
  { text: 'Indian\nOcean', position: [34.6, -32.6], style: 'ocean' },
];

async function renderLabel(label: Label, canvasSize: CanvasSize): Promise<OverlayOptions> {
  const { text, position, style, side = 'center', angleDegrees = 0 } = label;
  const { file, font, size, spacing, color } = TEXT_STYLES[style];
  const { data, info } = await sharp({
    text: {
      // Pango measures letter spacing in 1024ths of a point.
      text: `<span foreground="${color}" letter_spacing="${spacing * 1024}">${text}</span>`,
      font: `${font} ${size}`,
      fontfile: path.join(FONT_DIRECTORY, file),
      align: 'center',
      rgba: true,
    },
  })
    .rotate(angleDegrees, { background: 'transparent' })
    .png()
    .toBuffer({ resolveWithObject: true });
  const [x, y] = projectToPixel(position, canvasSize);
  const [offsetX, offsetY] = {
    center: [-info.width / 2, -info.height / 2],
    left: [-info.width - CITY_LABEL_GAP_PX, -info.height / 2],
    right: [CITY_LABEL_GAP_PX, -info.height / 2],
    below: [-info.width / 2, CITY_LABEL_GAP_PX],
  }[side];
  return { input: data, left: Math.round(x + offsetX), top: Math.round(y + offsetY) };
}

export function renderLabels(canvasSize: CanvasSize): Promise<OverlayOptions[]> {
  return Promise.all([...AREA_LABELS, ...CITY_LABELS].map(label => renderLabel(label, canvasSize)));
}
