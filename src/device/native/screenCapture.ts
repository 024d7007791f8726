import { Dimensions, Platform } from 'react-native';
import { captureScreen as captureNativeScreen } from 'react-native-view-shot';
import { createImageDataUri } from './imageDataUri';
import { JPEG_QUALITY, MAX_IMAGE_SIDE_PX } from './imageLimits';

/** view-shot takes the output size in points on iOS and in pixels on Android. */
function getOutputSize(): { width: number; height: number } {
  const { width, height, scale } = Dimensions.get('window');
  const pixelsPerPoint = Math.min(
    scale,
    MAX_IMAGE_SIDE_PX / Math.max(width, height),
  );
  const sizeFactor =
    Platform.OS === 'ios' ? pixelsPerPoint / scale : pixelsPerPoint;
  return {
    width: Math.floor(width * sizeFactor),
    height: Math.floor(height * sizeFactor),
  };
}

export async function captureScreen(): Promise<string> {
  const base64 = await captureNativeScreen({
    ...getOutputSize(),
    format: 'jpg',
    quality: JPEG_QUALITY,
    result: 'base64',
  });
  return createImageDataUri(base64);
}
