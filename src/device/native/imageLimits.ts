export const MAX_IMAGE_SIDE_PX = 1600;

/** Must stay below 1, or the picker returns small HEIC files unconverted. */
export const JPEG_QUALITY = 0.8;

export const MAX_IMAGE_BASE64_LENGTH = 4 * 1024 * 1024;
