import type { Platform } from './platforms';

/** The part of the output of `react-native config` that describes autolinking. */
export interface AutolinkingConfig {
  dependencies: Record<string, { platforms: Partial<Record<Platform, object | null>> }>;
}

const PEDOMETER_SPEC_DECLARATIONS: Record<Platform, string> = {
  android: 'class NativePedometerSpec',
  ios: '@protocol NativePedometerSpec',
};

/** Returns one error for each of `packageNames` that `config` does not link on `platform`. */
export function checkAutolinking(
  platform: Platform,
  config: AutolinkingConfig,
  packageNames: string[],
): string[] {
  return packageNames
    .filter(packageName => !config.dependencies[packageName]?.platforms[platform])
    .map(packageName => `${packageName} is not autolinked`);
}

/** Returns an error if `generatedSources` lacks the spec that modules/pedometer implements. */
export function checkCodegenOutput(platform: Platform, generatedSources: string[]): string[] {
  const expectedDeclaration = PEDOMETER_SPEC_DECLARATIONS[platform];

  return generatedSources.some(source => source.includes(expectedDeclaration))
    ? []
    : [`codegen did not generate ${expectedDeclaration}`];
}

/** Returns an error unless every MARKETING_VERSION in `pbxproj` equals `packageVersion`. */
export function checkXcodeVersion(pbxproj: string, packageVersion: string): string[] {
  const versions = [...pbxproj.matchAll(/MARKETING_VERSION = (.+?);/g)].map(match => match[1]);

  return versions.length > 0 && versions.every(version => version === packageVersion)
    ? []
    : [`MARKETING_VERSION is [${versions.join(', ')}], but package.json has ${packageVersion}`];
}
