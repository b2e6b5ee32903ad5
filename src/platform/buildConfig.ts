import type { ReactVideoSource } from 'react-native-video';

// Babel replaces each `process.env` expression with its value at bundle time.
declare const process: { env: { FEEDBACK_URL?: string; AD_VIDEO_URL?: string } };

/** Only a debug bundle can lack the URL. Its requests fail, so feedback stays in the outbox. */
export function getFeedbackUrl(): string {
  return process.env.FEEDBACK_URL ?? '';
}

export function getAdVideoSource(): ReactVideoSource {
  // The player resolves an asset id in `uri` to a raw resource on Android and to a file on iOS.
  return { uri: process.env.AD_VIDEO_URL || require('../assets/video/walking-tip.mp4') };
}
