import { MAX_IMAGE_BASE64_LENGTH } from './imageLimits';

const JPEG_BASE64_SIGNATURE = '/9j/';
const PNG_BASE64_SIGNATURE = 'iVBORw0KGgo';

// The picker's own `type` is unreliable: iOS reports "image/jpg", and Android
// still reports "image/heic" after it has re-encoded the file as JPEG.
function detectMimeType(base64: string): string {
  if (base64.startsWith(JPEG_BASE64_SIGNATURE)) {
    return 'image/jpeg';
  }
  if (base64.startsWith(PNG_BASE64_SIGNATURE)) {
    return 'image/png';
  }
  throw new Error('Image data is neither JPEG nor PNG');
}

/** Throws unless `base64` is a JPEG or PNG within MAX_IMAGE_BASE64_LENGTH. */
export function createImageDataUri(base64: string): string {
  if (base64.length > MAX_IMAGE_BASE64_LENGTH) {
    throw new Error(
      `Image base64 length ${base64.length} exceeds ${MAX_IMAGE_BASE64_LENGTH}`,
    );
  }
  return `data:${detectMimeType(base64)};base64,${base64}`;
}
