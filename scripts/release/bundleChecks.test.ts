import { checkBundledModules, checkBytecodeSize } from './bundleChecks';

describe('checkBundledModules', () => {
  test('rejects a module from dev/', () => {
    expect(checkBundledModules(['index.js', 'dev/fakeAd.ts'])).toEqual([
      'bundle contains the development module dev/fakeAd.ts',
    ]);
  });

  test('rejects a module from test/', () => {
    expect(checkBundledModules(['test/fakeClient.ts'])).toEqual([
      'bundle contains the development module test/fakeClient.ts',
    ]);
  });

  test('rejects a module from react-native-web', () => {
    expect(checkBundledModules(['node_modules/react-native-web/dist/index.js'])).toEqual([
      'bundle contains the development module node_modules/react-native-web/dist/index.js',
    ]);
  });

  test("accepts a library's own dev directory", () => {
    expect(checkBundledModules(['node_modules/library/dev/index.js'])).toEqual([]);
  });

  test('accepts a package whose name only starts with react-native-web', () => {
    expect(checkBundledModules(['node_modules/react-native-webview/index.js'])).toEqual([]);
  });
});

describe('checkBytecodeSize', () => {
  test('accepts Android bytecode at the limit', () => {
    expect(checkBytecodeSize('android', 4_000_000)).toEqual([]);
  });

  test('rejects Android bytecode one byte above the limit', () => {
    expect(checkBytecodeSize('android', 4_000_001)).toEqual([
      'bytecode is 4000001 bytes, above the limit of 4000000',
    ]);
  });

  test('does not limit iOS bytecode', () => {
    expect(checkBytecodeSize('ios', 4_000_001)).toEqual([]);
  });
});
