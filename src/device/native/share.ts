import Share from 'react-native-share';
import type { Device } from '../types';

export const shareText: Device['shareText'] = async ({ title, message }) => {
  // `title` labels Android's chooser; `subject` is what mail apps read.
  await Share.open({ title, subject: title, message, failOnCancel: false });
};
