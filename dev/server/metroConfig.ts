import path from 'node:path';
import { loadConfig, mergeConfig } from 'metro';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');

/** Extends the phone's configuration, so that both share one transform pipeline. */
export async function loadPreviewConfig(): ReturnType<typeof loadConfig> {
  const phoneConfig = await loadConfig({ cwd: PROJECT_ROOT });

  return mergeConfig(phoneConfig, {
    reporter: { update: () => {} },
    resolver: {
      platforms: [...phoneConfig.resolver.platforms, 'web'],
      assetExts: [...phoneConfig.resolver.assetExts, 'css'],
      resolveRequest: (context, moduleName, platform) =>
        context.resolveRequest(
          {
            ...context,
            preferNativePlatform: false,
            mainFields: ['browser', 'module', 'main'],
            unstable_conditionNames: ['browser'],
          },
          moduleName === 'react-native' ? 'react-native-web' : moduleName,
          platform,
        ),
    },
    transformer: { assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry' },
  });
}
