import path from 'node:path';
import sharp from 'sharp';
import type { AssetPath } from '../../src/species/schema';

const BACKDROP_COLOR = '#EFE8D8';
const SHEET_WIDTH = 1920;
const LABEL_HEIGHT = 22;
const MAXIMUM_COLUMN_COUNT = 4;
const IMAGES_PER_SHEET = 16;

async function writeSheet(assets: AssetPath[], outputDirectory: string, sheetPath: string): Promise<void> {
  const columnCount = Math.min(MAXIMUM_COLUMN_COUNT, Math.ceil(Math.sqrt(assets.length)));
  const cellWidth = Math.min(1200, SHEET_WIDTH / columnCount);
  const cellHeight = cellWidth * 0.75 + LABEL_HEIGHT;
  const cells = await Promise.all(
    assets.map(async (asset, index) => {
      const left = (index % columnCount) * cellWidth;
      const top = Math.floor(index / columnCount) * cellHeight;
      const image = await sharp(path.join(outputDirectory, asset)).resize(cellWidth).png().toBuffer();
      const label = `<svg width="${cellWidth}" height="${LABEL_HEIGHT}"><text x="50%" y="15" text-anchor="middle" font-family="sans-serif" font-size="16">${path.parse(asset).name}</text></svg>`;
      return [
        { input: image, left, top },
        { input: Buffer.from(label), left, top: top + cellHeight - LABEL_HEIGHT },
      ];
    }),
  );
  const height = Math.ceil(assets.length / columnCount) * cellHeight;
  await sharp({ create: { width: cellWidth * columnCount, height, channels: 3, background: BACKDROP_COLOR } })
    .composite(cells.flat())
    .toFile(sheetPath);
}

/** Writes labeled contact sheets, named sheet_1.png onward, into `sheetDirectory` and returns their paths. */
export async function writeContactSheets(
  assets: AssetPath[],
  outputDirectory: string,
  sheetDirectory: string,
): Promise<string[]> {
  const sheetPaths: string[] = [];
  for (let start = 0; start < assets.length; start += IMAGES_PER_SHEET) {
    const sheetPath = path.join(sheetDirectory, `sheet_${sheetPaths.length + 1}.png`);
    await writeSheet(assets.slice(start, start + IMAGES_PER_SHEET), outputDirectory, sheetPath);
    sheetPaths.push(sheetPath);
  }
  return sheetPaths;
}
