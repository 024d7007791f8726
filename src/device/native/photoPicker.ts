import { launchImageLibrary } from 'react-native-image-picker';
import { createImageDataUri } from './imageDataUri';
import { JPEG_QUALITY, MAX_IMAGE_SIDE_PX } from './imageLimits';

/**
 * Opens the system photo picker, which needs no permission. Rejects for an
 * image that the picker cannot convert: an oversized PNG, or a GIF on iOS.
 */
export async function pickPhoto(): Promise<string | null> {
  const response = await launchImageLibrary({
    mediaType: 'photo',
    maxWidth: MAX_IMAGE_SIDE_PX,
    maxHeight: MAX_IMAGE_SIDE_PX,
    quality: JPEG_QUALITY,
    assetRepresentationMode: 'compatible',
    includeBase64: true,
  });
  if (response.didCancel) {
    return null;
  }

  const base64 = response.assets?.[0]?.base64;
  if (!base64) {
    throw new Error(
      `Photo picker returned no image: errorCode=${response.errorCode}, errorMessage=${response.errorMessage}`,
    );
  }
  return createImageDataUri(base64);
}
