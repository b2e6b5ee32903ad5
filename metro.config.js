const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { assertReleaseEnvironment } = require('./scripts/release/releaseEnvironment');

const defaultConfig = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaultConfig, {
  // babel.config.js inlines both variables, so their values are part of the transform cache key.
  cacheVersion: JSON.stringify([process.env.FEEDBACK_URL, process.env.AD_VIDEO_URL]),
  resolver: {
    // The app imports react-hook-form and @hookform/resolvers requires it. By default, Metro
    // would bundle both its ES module build and its CommonJS build.
    resolveRequest: (context, moduleName, platform) =>
      context.resolveRequest(
        moduleName === 'react-hook-form' ? { ...context, isESMImport: false } : context,
        moduleName,
        platform,
      ),
  },
  transformer: {
    async getTransformOptions(entryPoints, options, getDependenciesOf) {
      assertReleaseEnvironment(options, process.env);
      return defaultConfig.transformer.getTransformOptions(entryPoints, options, getDependenciesOf);
    },
  },
});
