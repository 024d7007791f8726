import type { ComponentType } from 'react';
import type { TextInputProps } from 'react-native';

export type Unsubscribe = () => void;

/** Stores one secret in the keychain or keystore. */
export interface Keychain {
  getSecret(): Promise<string | null>;
  setSecret(secret: string): Promise<void>;
  clearSecret(): Promise<void>;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

/** Acceleration in multiples of g, gravity included. */
export interface MotionSample {
  x: number;
  y: number;
  z: number;
  timestampMs: number;
}

export interface WebPageProps {
  url: string;
  onLoad: () => void;
  onError: () => void;
}

/** The platform services. An entry point passes an implementation to `App`. */
export interface Device {
  keychain: Keychain;
  storage: KeyValueStorage;
  /** Calls `listener` with the current state and on every change. */
  subscribeToConnectivity(listener: (isOnline: boolean) => void): Unsubscribe;
  /** Delivers no samples when the sensor is missing or access is refused. */
  subscribeToMotion(listener: (sample: MotionSample) => void): Unsubscribe;
  setKeepAwake(isEnabled: boolean): void;
  getAppVersion(): string;
  /** Operating system, its version and the phone model. */
  getSystemDescription(): string;
  /** Resolves when the share sheet closes, also when it is cancelled. */
  shareText(content: { title: string; message: string }): Promise<void>;
  /** Shares `json` as the file `<baseName>.json`. */
  shareJsonFile(baseName: string, json: string): Promise<void>;
  /** Resolves to an image data URI, or to null when the picker is cancelled. */
  pickPhoto(): Promise<string | null>;
  /** Resolves to an image data URI of the visible screen. */
  captureScreen(): Promise<string>;
  WebPage: ComponentType<WebPageProps>;
  /** The text input that keeps a bottom sheet above the keyboard. */
  SheetTextInput: ComponentType<TextInputProps>;
  /** For platforms whose window does not report the system's text size. */
  fontScale?: number;
  /** For platforms whose `Pressable` delays the pressed state by default. */
  pressableProps?: object;
  /** For platforms whose scrolling would cancel a drag that is in progress. */
  setDragActive?(isActive: boolean): void;
}
