import { Platform } from 'react-native';
import DeviceInfo from 'react-native-device-info';

const DEV_SERVER_PORT = 3000;
/** The Android emulator's alias for the loopback interface of its host. */
const ANDROID_EMULATOR_HOST = '10.0.2.2';

/**
 * The dev server listens on loopback only. The iOS simulator shares that
 * interface; an Android phone needs `adb reverse tcp:3000 tcp:3000`.
 */
export function getDevServerUrl(): string {
  const isAndroidEmulator =
    Platform.OS === 'android' && DeviceInfo.isEmulatorSync();
  const host = isAndroidEmulator ? ANDROID_EMULATOR_HOST : 'localhost';
  return `http://${host}:${DEV_SERVER_PORT}`;
}
