import sharp from 'sharp';
import type { Habitat } from '../../src/species/schema';

/** Filled shapes on an 80 by 60 canvas, from back to front. */
type Scene = [fill: string, path: string][];

const CANVAS = 'M0 0H80V60H0Z';

function drawEllipse(x: number, y: number, radiusX: number, radiusY = radiusX): string {
  return `M${x - radiusX} ${y}a${radiusX} ${radiusY} 0 1 1 ${2 * radiusX} 0a${radiusX} ${radiusY} 0 1 1 ${-2 * radiusX} 0Z`;
}

/** Three blades that fan upwards from (`x`, `y`). */
function drawTuft(x: number, y: number, height: number): string {
  return [-0.45, 0.05, 0.5]
    .map(
      lean =>
        `M${x - 0.9} ${y}q0 ${-height * 0.6} ${lean * height} ${-height}Q${x + 0.6} ${y - height / 2} ${x + 0.9} ${y}Z`,
    )
    .join('');
}

const SCENES: Record<Habitat, Scene> = {
  forest: [
    ['#CFDDC4', CANVAS],
    ['#93B288', drawEllipse(8, 22, 16) + drawEllipse(40, 16, 15) + drawEllipse(72, 24, 16) + 'M0 26H80V60H0Z'],
    ['#5A4630', 'M18 26h4l1 30h-6ZM43 32h3l1 24h-5ZM62 22h4l1 34h-6Z'],
    ['#4C7C4A', drawEllipse(20, 20, 14, 11) + drawEllipse(45, 29, 10, 8) + drawEllipse(65, 15, 15, 12)],
    ['#2F5A39', 'M0 50q10-8 20 0q10-5 20 1q12-9 22-1q10-6 18-1V60H0Z'],
  ],
  savanna: [
    ['#F3E2B8', CANVAS],
    ['#EDB95E', drawEllipse(64, 15, 7)],
    ['#CDAE62', 'M0 43q40-5 80 0V60H0Z'],
    ['#5A4630', 'M28 50l1-12l-10-13h2l9 10l8-11h2l-8 14l1 12ZM63 43v-8h1.5v8Z'],
    ['#6B7F3E', 'M8 25q6-9 22-9t23 8q-22 4-45 1ZM55 36q9-7 18 0Z'],
    ['#A2833C', drawTuft(10, 58, 8) + drawTuft(52, 56, 7) + drawTuft(70, 59, 9)],
  ],
  grassland: [
    ['#D9E6E6', CANVAS],
    ['#B4C48C', 'M0 30q20-12 42-2q20-8 38 0V60H0Z'],
    ['#9DB262', 'M0 44q30-14 80-4V60H0Z'],
    ['#C9BE72', 'M0 50q45-8 80 2V60H0Z'],
    ['#65803C', drawTuft(10, 60, 18) + drawTuft(26, 60, 13) + drawTuft(48, 60, 15) + drawTuft(68, 60, 20)],
  ],
  arid_desert: [
    ['#F6E3C6', CANVAS],
    ['#F0C170', drawEllipse(16, 14, 7)],
    ['#BE9277', 'M34 38l10-14h18l4 7l14 5v6H34Z'],
    ['#E2A765', 'M0 38q18-12 40 0t40 2V60H0Z'],
    ['#C9803F', 'M0 56q30-16 80-6V60H0Z'],
    ['#77704A', drawTuft(60, 56, 7) + drawTuft(18, 46, 5)],
  ],
  fynbos: [
    ['#DCE5E8', CANVAS],
    ['#97A0A8', 'M0 34l12-16h30l8 10l10-12l20 18V60H0Z'],
    ['#8C9B68', 'M0 40q8-7 16-1q10-6 20 0q12-6 22 0q12-6 22 0V60H0Z'],
    ['#566F48', drawEllipse(18, 58, 20, 11) + drawEllipse(62, 58, 22, 12) + drawTuft(40, 60, 17)],
    ['#D9788A', 'M13 40l3 3l2-5l2 5l3-3q0 10-5 10t-5-10ZM58 38l3 3l2-5l2 5l3-3q0 10-5 10t-5-10Z'],
    [
      '#EBCB62',
      drawEllipse(7, 54, 1.6) + drawEllipse(29, 55, 1.6) + drawEllipse(52, 54, 1.6) + drawEllipse(73, 53, 1.6),
    ],
  ],
  wetland_aquatic: [
    ['#DDE9E3', CANVAS],
    ['#93B288', 'M0 28q20-7 40-2t40-1V40H0Z'],
    ['#7FAEBB', 'M0 33q40-4 80 0V60H0Z'],
    ['#BBD8DD', drawEllipse(44, 40, 10, 0.7) + drawEllipse(58, 46, 8, 0.7)],
    ['#4C7C4A', drawTuft(10, 60, 34) + drawTuft(20, 60, 24) + drawTuft(74, 60, 22) + drawEllipse(46, 53, 7, 2.4)],
    ['#6E4A2B', drawEllipse(11, 27, 1.6, 5) + drawEllipse(20.6, 37, 1.4, 4)],
  ],
  rocky: [
    ['#E7E4D8', CANVAS],
    ['#BDB19E', 'M0 44l10-16l14-3l8-14l16-2l10 16l12 4l10 14V60H0Z'],
    ['#9A8B78', 'M42 10l6-1l10 16l12 4l10 14V60H50l-6-28Z'],
    ['#776A5A', 'M2 60l4-14l14-4l12 8l2 10ZM44 60l5-11l14-3l11 14Z'],
    ['#6B7F3E', drawTuft(39, 60, 10)],
  ],
  coastal: [
    ['#DCEAEF', CANVAS],
    ['#5E9DB3', 'M0 24H80V60H0Z'],
    ['#F6F8F4', 'M0 30q26 0 38 9t42 11V60H0Z'],
    ['#E8D3A2', 'M0 32q22 1 34 11t46 12V60H0Z'],
    ['#6F9157', 'M0 38q12-4 18 6q12 2 14 16H0Z' + drawTuft(42, 58, 9)],
  ],
  urban: [
    ['#DFE7E8', CANVAS],
    ['#6F9157', drawEllipse(66, 28, 12) + 'M0 47H80V60H0Z'],
    ['#FBF6E9', 'M12 27H52V50H12Z'],
    ['#B0573C', 'M7 28l10-13h30l10 13Z'],
    ['#5A4630', 'M28 35h8v15h-8ZM65 36h3v14h-3Z'],
    ['#7FAEBB', 'M16 34h8v8h-8ZM40 34h8v8h-8Z'],
    ['#D8CBA8', 'M28 50h8l5 10H23Z'],
  ],
};

export function drawHabitatSvg(habitat: Habitat): string {
  const shapes = SCENES[habitat].map(([fill, path]) => `<path fill="${fill}" d="${path}"/>`);
  return `<svg xmlns="http://www.w3.org/2000/svg" width="480" height="360" viewBox="0 0 80 60">${shapes.join('')}</svg>`;
}

export function renderHabitatPicture(habitat: Habitat): Promise<Buffer> {
  return sharp(Buffer.from(drawHabitatSvg(habitat)))
    .webp({ lossless: true })
    .toBuffer();
}
