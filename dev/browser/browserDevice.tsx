import { TextInput } from 'react-native';
import type { Device, MotionSample, WebPageProps } from '@/device/types';
import packageJson from '../../package.json';
import { pickImageFile } from './pickImageFile';
import { generateShakeTrace } from './shakeTrace';

const KEYCHAIN_KEY = 'keychain';
const FRAME_STYLE = { flex: 1, border: 0 };

const motionListeners = new Set<(sample: MotionSample) => void>();

export function simulateShake(): void {
  for (const sample of generateShakeTrace(Date.now())) {
    motionListeners.forEach(listener => listener(sample));
  }
}

function WebPage({ url, onLoad }: WebPageProps) {
  return (
    <iframe
      title={url}
      src={url}
      sandbox="allow-scripts"
      onLoad={onLoad}
      style={FRAME_STYLE}
    />
  );
}

async function saveTextFile(fileName: string, text: string) {
  const link = document.createElement('a');
  link.href = `data:application/octet-stream,${encodeURIComponent(text)}`;
  link.download = fileName;
  link.click();
}

function isOnScreen(node: HTMLElement): boolean {
  // Inactive screens stay in the document, hidden from assistive technology.
  return !(
    node.ariaHidden === 'true' && node.offsetHeight > window.innerHeight / 2
  );
}

/** Browser stand-ins for the phone's native modules. */
export function createBrowserDevice(phoneElement: HTMLElement): Device {
  const { localStorage, navigator } = window;
  let wakeLock: Promise<WakeLockSentinel | undefined> | undefined;
  let isDragActive = false;
  // Without this, the browser scrolls and cancels a drag by touch.
  document.addEventListener(
    'touchmove',
    event => isDragActive && event.preventDefault(),
    { passive: false },
  );

  return {
    keychain: {
      getSecret: async () => localStorage.getItem(KEYCHAIN_KEY),
      setSecret: async secret => localStorage.setItem(KEYCHAIN_KEY, secret),
      clearSecret: async () => localStorage.removeItem(KEYCHAIN_KEY),
    },
    storage: {
      getItem: async key => localStorage.getItem(key),
      setItem: async (key, value) => localStorage.setItem(key, value),
      removeItem: async key => localStorage.removeItem(key),
      getAllKeys: async () => Object.keys(localStorage),
    },
    subscribeToConnectivity(listener) {
      const controller = new AbortController();
      const reportState = () => listener(navigator.onLine);
      window.addEventListener('online', reportState, {
        signal: controller.signal,
      });
      window.addEventListener('offline', reportState, {
        signal: controller.signal,
      });
      reportState();
      return () => controller.abort();
    },
    subscribeToMotion(listener) {
      motionListeners.add(listener);
      return () => motionListeners.delete(listener);
    },
    setKeepAwake(isEnabled) {
      void wakeLock?.then(lock => lock?.release());
      wakeLock = isEnabled
        ? navigator.wakeLock?.request().catch(() => undefined)
        : undefined;
    },
    getAppVersion: () => packageJson.version,
    getSystemDescription: () => 'Browser preview',
    shareText: ({ title, message }) => saveTextFile(`${title}.txt`, message),
    shareJsonFile: (baseName, json) => saveTextFile(`${baseName}.json`, json),
    pickPhoto: pickImageFile,
    async captureScreen() {
      // A seventh of the bundle, which the start does not need.
      const { toJpeg } = await import('html-to-image');
      return toJpeg(phoneElement, {
        quality: 0.8,
        pixelRatio: 1,
        filter: isOnScreen,
      });
    },
    WebPage,
    SheetTextInput: TextInput,
    pressableProps: { delayPressIn: 0 },
    setDragActive(isActive) {
      isDragActive = isActive;
    },
  };
}
