const { readFileSync } = require('node:fs');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { assertReleaseEnvironment } = require('./scripts/release/releaseEnvironment');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // The default transform cache key covers neither babel.config.js nor the variables it inlines.
  cacheVersion: JSON.stringify([
    readFileSync(require.resolve('./babel.config.js'), 'utf8'),
    process.env.FEEDBACK_URL,
    process.env.AD_VIDEO_URL,
  ]),
  // Without `module`, @hookform/resolvers/zod resolves to CommonJS, which bundles the CommonJS
  // build of react-hook-form beside the ES module build that the app imports.
  resolver: { resolverMainFields: ['react-native', 'browser', 'module', 'main'] },
  transformer: {
    async getTransformOptions(_entryPoints, options) {
      assertReleaseEnvironment(options, process.env);
      // Metro's import transform drops imports that only `__DEV__` or the other platform uses.
      return { transform: { experimentalImportSupport: true, inlineRequires: true } };
    },
  },
});
