import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import { join, relative, sep } from 'node:path';
import type { Platform } from './platforms';
import { runReactNativeCli } from './runReactNativeCli';

export interface BundledModule {
  /** Relative to the project root, with forward slashes. */
  path: string;
  sourceByteCount: number;
}

export interface ReleaseBundle {
  bytecodeByteCount: number;
  modules: BundledModule[];
}

const HERMESC_PATHS: Record<string, string> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${HERMESC_PATHS[process.platform]}`;
const HERMESC_FLAGS = ['-w', '-O', '-emit-binary', '-output-source-map'];

function readModules(sourceMapPath: string): BundledModule[] {
  const sourceMap: { sources: string[]; sourcesContent: string[] } = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );

  return sourceMap.sources.map((sourcePath, index) => ({
    path: relative('.', sourcePath).replaceAll(sep, '/'),
    sourceByteCount: Buffer.byteLength(sourceMap.sourcesContent[index] ?? ''),
  }));
}

/** Bundles index.js and compiles it to Hermes bytecode with the options of a Gradle build. */
export function buildBundle(platform: Platform, outputDirectory: string): ReleaseBundle {
  const bundlePath = join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = join(outputDirectory, 'index.hbc');

  runReactNativeCli('bundle', {
    platform,
    dev: 'false',
    minify: 'false',
    'entry-file': 'index.js',
    'bundle-output': bundlePath,
    'sourcemap-output': sourceMapPath,
    'assets-dest': outputDirectory,
  });
  execFileSync(HERMESC_PATH, [...HERMESC_FLAGS, '-out', bytecodePath, bundlePath], {
    stdio: 'inherit',
  });

  return { bytecodeByteCount: statSync(bytecodePath).size, modules: readModules(sourceMapPath) };
}
