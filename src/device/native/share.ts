import { fromByteArray } from 'base64-js';
import { Platform } from 'react-native';
import Share from 'react-native-share';
import type { Device } from '../types';

export const shareText: Device['shareText'] = async ({ title, message }) => {
  // `title` labels Android's chooser; `subject` is what mail apps read.
  await Share.open({ title, subject: title, message, failOnCancel: false });
};

// A file, because Android drops a shared text of more than about 500 kB.
export const shareJsonFile: Device['shareJsonFile'] = async (
  baseName,
  json,
) => {
  const base64 = fromByteArray(new TextEncoder().encode(json));
  await Share.open({
    url: `data:application/json;base64,${base64}`,
    type: 'application/json',
    // Android appends the extension of the MIME type; iOS takes the name as given.
    filename: Platform.OS === 'ios' ? `${baseName}.json` : baseName,
    useInternalStorage: true,
    failOnCancel: false,
  });
};
