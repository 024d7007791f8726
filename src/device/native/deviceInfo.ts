import DeviceInfo from 'react-native-device-info';

export function getAppVersion(): string {
  return DeviceInfo.getVersion();
}

/** For example "iOS 18.2, iPhone 15". */
export function getSystemDescription(): string {
  const system = `${DeviceInfo.getSystemName()} ${DeviceInfo.getSystemVersion()}`;
  return `${system}, ${DeviceInfo.getModel()}`;
}
