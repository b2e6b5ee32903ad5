import type { Platform } from './platforms';

const CROSS_PLATFORM_PACKAGES = [
  '@react-native-community/datetimepicker',
  'react-native-background-fetch',
  'react-native-bootsplash',
  'react-native-device-info',
  'react-native-gesture-handler',
  'react-native-haptic-feedback',
  'react-native-keyboard-controller',
  'react-native-linear-gradient',
  'react-native-mmkv',
  'react-native-nitro-modules',
  'react-native-notify-kit',
  'react-native-reanimated',
  'react-native-safe-area-context',
  'react-native-screens',
  'react-native-svg',
  'react-native-video',
  'react-native-worklets',
  'trundle-pedometer',
];

/** The packages whose native code the app needs at run time. */
export const NATIVE_PACKAGES: Record<Platform, string[]> = {
  android: [...CROSS_PLATFORM_PACKAGES, 'react-native-health-connect'],
  ios: CROSS_PLATFORM_PACKAGES,
};
