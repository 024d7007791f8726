import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import type { Device } from '../types';
import { configureConnectivity, subscribeToConnectivity } from './connectivity';
import { getAppVersion, getSystemDescription } from './deviceInfo';
import { setKeepAwake } from './keepAwake';
import { keychain } from './keychain';
import { subscribeToMotion } from './motion';
import { pickPhoto } from './photoPicker';
import { captureScreen } from './screenCapture';
import { shareJsonFile, shareText } from './share';
import { storage } from './storage';
import { WebPage } from './WebPage';

/** Call once, from a phone entry point: it configures NetInfo globally. */
export function createNativeDevice(apiUrl: string): Device {
  configureConnectivity(apiUrl);

  return {
    keychain,
    storage,
    subscribeToConnectivity,
    subscribeToMotion,
    setKeepAwake,
    getAppVersion,
    getSystemDescription,
    shareText,
    shareJsonFile,
    pickPhoto,
    captureScreen,
    WebPage,
    SheetTextInput: BottomSheetTextInput,
  };
}
