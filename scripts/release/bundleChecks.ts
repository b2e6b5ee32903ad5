import type { Platform } from './platforms';

const MAX_ANDROID_BYTECODE_BYTE_COUNT = 4_000_000;
const FORBIDDEN_MODULE_PATTERN = /^(dev|test)\/|(^|\/)node_modules\/react-native-web\//;

/** Returns one error for each path in `modulePaths` that a release must not contain. */
export function checkBundledModules(modulePaths: string[]): string[] {
  return modulePaths
    .filter(modulePath => FORBIDDEN_MODULE_PATTERN.test(modulePath))
    .map(modulePath => `bundle contains the development module ${modulePath}`);
}

/** Returns an error if `byteCount` exceeds the limit, which applies to Android only. */
export function checkBytecodeSize(platform: Platform, byteCount: number): string[] {
  return platform === 'android' && byteCount > MAX_ANDROID_BYTECODE_BYTE_COUNT
    ? [`bytecode is ${byteCount} bytes, above the limit of ${MAX_ANDROID_BYTECODE_BYTE_COUNT}`]
    : [];
}
