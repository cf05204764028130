import sharp from 'sharp';

export const PHOTOGRAPH_SETTINGS = { maxSidePx: 1200, quality: 76 };

/** Applies the EXIF orientation and resizes. sharp's output has no metadata, and so no GPS position. */
export function renderPhotograph(
  source: Buffer | string,
  quality: number = PHOTOGRAPH_SETTINGS.quality,
): Promise<Buffer> {
  const { maxSidePx } = PHOTOGRAPH_SETTINGS;
  return sharp(source)
    .autoOrient()
    .resize(maxSidePx, maxSidePx, { fit: 'inside', withoutEnlargement: true })
    .webp({ quality })
    .toBuffer();
}
