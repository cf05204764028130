// Renders assets/brand/mark.svg into the launcher icons and splash logos of both platforms.
import { mkdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import sharp, { type Sharp } from 'sharp';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Nyoka/Images.xcassets';
const BRAND_COLOR = '#24503A';
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const IOS_SCALES = [1, 2, 3];

/** Lengths are in points. The tile is the colored square behind the mark; all three shapes are concentric. */
interface Layout {
  canvasSize: number;
  markSize: number;
  tile?: { size: number; cornerRadius: number };
}

const IOS_ICON: Layout = { canvasSize: 1024, markSize: 940, tile: { size: 1024, cornerRadius: 0 } };
const ROUNDED_ICON: Layout = { canvasSize: 128, markSize: 117, tile: { size: 128, cornerRadius: 29 } };
const ANDROID_LEGACY_ICON: Layout = { canvasSize: 48, markSize: 38, tile: { size: 44, cornerRadius: 22 } };
/** Launchers may crop anything outside the central 66 points. */
const ANDROID_ADAPTIVE_FOREGROUND: Layout = { canvasSize: 108, markSize: 62 };
/** Android draws a splash logo on a 288-point canvas, cropped to a circle of 192 points. */
const ANDROID_SPLASH_LOGO: Layout = { ...ROUNDED_ICON, canvasSize: 288 };

function renderLayout(markSvg: string, { canvasSize, markSize, tile }: Layout, scale: number): Sharp {
  const formatBounds = (size: number): string => {
    const offset = (canvasSize - size) / 2;
    return `x="${offset}" y="${offset}" width="${size}" height="${size}"`;
  };
  const pixelSize = canvasSize * scale;
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${pixelSize}" height="${pixelSize}" viewBox="0 0 ${canvasSize} ${canvasSize}">
      ${tile ? `<rect ${formatBounds(tile.size)} rx="${tile.cornerRadius}" fill="${BRAND_COLOR}" />` : ''}
      ${markSvg.replace('<svg ', `<svg ${formatBounds(markSize)} `)}
    </svg>`;
  return sharp(Buffer.from(svg));
}

async function writePng(relativePath: string, image: Sharp): Promise<void> {
  const outputPath = path.join(PROJECT_DIRECTORY, relativePath);
  await mkdir(path.dirname(outputPath), { recursive: true });
  await image.png({ compressionLevel: 9 }).toFile(outputPath);
}

async function writeBrandImages(): Promise<void> {
  const markSvg = await readFile(path.join(PROJECT_DIRECTORY, 'assets/brand/mark.svg'), 'utf8');
  const render = (layout: Layout, scale: number): Sharp => renderLayout(markSvg, layout, scale);

  await writePng('assets/brand/icon.png', render(ROUNDED_ICON, 2));
  // App Store Connect rejects an icon that has an alpha channel.
  await writePng(`${IOS_ASSETS}/AppIcon.appiconset/icon.png`, render(IOS_ICON, 1).removeAlpha());
  for (const scale of IOS_SCALES) {
    await writePng(`${IOS_ASSETS}/SplashLogo.imageset/logo@${scale}x.png`, render(ROUNDED_ICON, scale));
  }
  for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
    const mipmapDirectory = `${ANDROID_RESOURCES}/mipmap-${density}`;
    await writePng(`${mipmapDirectory}/ic_launcher.png`, render(ANDROID_LEGACY_ICON, scale));
    await writePng(`${mipmapDirectory}/ic_launcher_foreground.png`, render(ANDROID_ADAPTIVE_FOREGROUND, scale));
    await writePng(`${ANDROID_RESOURCES}/drawable-${density}/splash_logo.png`, render(ANDROID_SPLASH_LOGO, scale));
  }
}

writeBrandImages();
