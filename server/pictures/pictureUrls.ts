const PICTURE_URL_PATTERN = /^\/pictures\/([\w-]+)\/full\.webp$/;

/** Returns paths relative to the API's base URL. */
export function getPictureUrls(pictureId: string | null) {
  return {
    imageUrl: pictureId && `/pictures/${pictureId}/full.webp`,
    thumbnailUrl: pictureId && `/pictures/${pictureId}/card.webp`,
  };
}

export function parsePictureId(imageUrl: string | null): string | null {
  return PICTURE_URL_PATTERN.exec(imageUrl ?? '')?.[1] ?? null;
}
