import { checkAutolinking, checkCodegenOutput, checkXcodeVersion } from './nativeProjectChecks';

describe('checkAutolinking', () => {
  const config = {
    dependencies: { 'trundle-pedometer': { platforms: { android: {}, ios: null } } },
  };

  test('accepts a linked package', () => {
    expect(checkAutolinking('android', config, ['trundle-pedometer'])).toEqual([]);
  });

  test('rejects a package that is linked on the other platform only', () => {
    expect(checkAutolinking('ios', config, ['trundle-pedometer'])).toEqual([
      'trundle-pedometer is not autolinked',
    ]);
  });

  test('rejects a package that is absent from the config', () => {
    expect(checkAutolinking('android', config, ['react-native-mmkv'])).toEqual([
      'react-native-mmkv is not autolinked',
    ]);
  });
});

describe('checkCodegenOutput', () => {
  test('accepts output that contains the pedometer spec', () => {
    expect(checkCodegenOutput('android', ['abstract class NativePedometerSpec {}'])).toEqual([]);
  });

  test('rejects output that lacks the pedometer spec', () => {
    expect(checkCodegenOutput('ios', ['#define TrundlePedometerSpec_H'])).toEqual([
      'codegen did not generate @protocol NativePedometerSpec',
    ]);
  });
});

describe('checkXcodeVersion', () => {
  test('accepts configurations that have the package version', () => {
    const pbxproj = 'MARKETING_VERSION = 1.2.0;\nMARKETING_VERSION = 1.2.0;';

    expect(checkXcodeVersion(pbxproj, '1.2.0')).toEqual([]);
  });

  test('rejects one configuration with another version', () => {
    const pbxproj = 'MARKETING_VERSION = 1.2.0;\nMARKETING_VERSION = 1.1.0;';

    expect(checkXcodeVersion(pbxproj, '1.2.0')).toEqual([
      'MARKETING_VERSION is [1.2.0, 1.1.0], but package.json has 1.2.0',
    ]);
  });

  test('rejects a project without a version', () => {
    expect(checkXcodeVersion('PRODUCT_NAME = Trundle;', '1.2.0')).toEqual([
      'MARKETING_VERSION is [], but package.json has 1.2.0',
    ]);
  });
});
