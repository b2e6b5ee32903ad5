import { readdirSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { version as packageVersion } from '../../package.json';
import { buildBundle, type BundledModule } from './buildBundle';
import { checkBundledModules, checkBytecodeSize } from './bundleChecks';
import { NATIVE_PACKAGES } from './nativePackages';
import {
  type AutolinkingConfig,
  checkAutolinking,
  checkCodegenOutput,
  checkXcodeVersion,
} from './nativeProjectChecks';
import { calculatePackageSizes } from './packageSizes';
import { type Platform, PLATFORMS } from './platforms';
import { runReactNativeCli } from './runReactNativeCli';

const OUTPUT_DIRECTORY = 'build/release';
const PBXPROJ_PATH = 'ios/Trundle.xcodeproj/project.pbxproj';
const PRINTED_PACKAGE_COUNT = 15;

function printSize(byteCount: number, label: string): void {
  console.log(`${byteCount.toLocaleString('en-US').padStart(11)} bytes  ${label}`);
}

function printLargestPackages(modules: BundledModule[]): void {
  console.log('\nLargest packages in the Android bundle, by source size including comments:');
  calculatePackageSizes(modules)
    .slice(0, PRINTED_PACKAGE_COUNT)
    .forEach(({ name, sourceByteCount }) => printSize(sourceByteCount, name));
}

/** Runs codegen and returns the contents of the generated files. */
function runCodegen(platform: Platform): string[] {
  const outputPath = join(OUTPUT_DIRECTORY, 'codegen', platform);
  runReactNativeCli('codegen', { platform, outputPath });

  return readdirSync(outputPath, { recursive: true, withFileTypes: true })
    .filter(entry => entry.isFile())
    .map(entry => readFileSync(join(entry.parentPath, entry.name), 'utf8'));
}

rmSync(OUTPUT_DIRECTORY, { force: true, recursive: true });

console.log(`Building the release bundles in ${OUTPUT_DIRECTORY}`);
const bundles = {
  android: buildBundle('android', join(OUTPUT_DIRECTORY, 'android')),
  ios: buildBundle('ios', join(OUTPUT_DIRECTORY, 'ios')),
};
printSize(bundles.android.bytecodeByteCount, 'Android bytecode');
printSize(bundles.ios.bytecodeByteCount, 'iOS bytecode');
printLargestPackages(bundles.android.modules);

const autolinkingConfig: AutolinkingConfig = JSON.parse(runReactNativeCli('config'));
const errors = [
  ...PLATFORMS.flatMap(platform =>
    [
      ...checkBytecodeSize(platform, bundles[platform].bytecodeByteCount),
      ...checkBundledModules(bundles[platform].modules.map(({ path }) => path)),
      ...checkAutolinking(platform, autolinkingConfig, NATIVE_PACKAGES[platform]),
      ...checkCodegenOutput(platform, runCodegen(platform)),
    ].map(error => `${platform}: ${error}`),
  ),
  // Gradle reads its version from package.json.
  ...checkXcodeVersion(readFileSync(PBXPROJ_PATH, 'utf8'), packageVersion),
];

if (errors.length > 0) {
  console.error(`\nRelease checks failed:\n${errors.join('\n')}`);
  process.exitCode = 1;
} else {
  console.log('\nRelease checks passed: size, bundled modules, autolinking, codegen and version.');
}
