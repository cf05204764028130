import { createHash } from 'node:crypto';
import sharp from 'sharp';
import { renderPhotograph } from '../content/renderPhotograph';
import { HttpStatusError, type HttpGet } from './httpClient';
import { MIN_LONG_SIDE_PX } from './listCandidates';

/** Higher than the build's quality, because the build encodes the stored file again. */
const STORED_QUALITY = 90;

type Download = { image: Buffer; sha256: string } | { skipReason: string };

async function decodePhoto(body: Buffer): Promise<Download> {
  try {
    const { width, height } = await sharp(body).metadata();
    if (Math.max(width, height) < MIN_LONG_SIDE_PX) {
      return { skipReason: `it measures only ${width}x${height} px` };
    }
    return {
      image: await renderPhotograph(body, STORED_QUALITY),
      sha256: createHash('sha256').update(body).digest('hex'),
    };
  } catch (error) {
    return { skipReason: `decoding failed: ${(error as Error).message}` };
  }
}

/** Returns the photo as WebP without metadata, so that no GPS position enters the repository. */
export async function downloadPhoto(httpGet: HttpGet, url: string): Promise<Download> {
  try {
    const { contentType, body } = await httpGet(url);
    return contentType.startsWith('image/')
      ? decodePhoto(body)
      : { skipReason: `its content type is "${contentType}"` };
  } catch (error) {
    if (error instanceof HttpStatusError && [403, 404].includes(error.status)) {
      return { skipReason: error.message };
    }
    throw error;
  }
}
