import sharp from 'sharp';
import { HttpError } from '../http/errors';

const MAX_INPUT_PIXELS = 50_000_000;
const FULL_SIZE_PIXELS = 1280;
const THUMBNAIL_SIZE_PIXELS = 400;

// Uploads are untrusted, so only the decoders for photographs are enabled.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: [
    'VipsForeignLoadJpegBuffer',
    'VipsForeignLoadPngBuffer',
    'VipsForeignLoadWebpBuffer',
  ],
});
// Each picture is processed once, so libvips' cache would only hold memory.
sharp.cache(false);

export function decodeDataUri(dataUri: string): Buffer {
  return Buffer.from(dataUri.slice(dataUri.indexOf(',') + 1), 'base64');
}

/** Re-encodes `source` as upright WebP without metadata. */
export async function encodePicture(source: Buffer): Promise<Buffer> {
  try {
    return await sharp(source, { limitInputPixels: MAX_INPUT_PIXELS })
      .autoOrient()
      .resize(FULL_SIZE_PIXELS, FULL_SIZE_PIXELS, {
        fit: 'inside',
        withoutEnlargement: true,
      })
      .webp()
      .toBuffer();
  } catch {
    throw new HttpError(
      'invalid_picture',
      `The picture must be a JPEG, PNG or WebP of at most ${MAX_INPUT_PIXELS} pixels`,
    );
  }
}

export function encodeThumbnail(full: Buffer): Promise<Buffer> {
  return sharp(full)
    .resize(THUMBNAIL_SIZE_PIXELS, THUMBNAIL_SIZE_PIXELS)
    .webp({ quality: 72, effort: 2 })
    .toBuffer();
}
