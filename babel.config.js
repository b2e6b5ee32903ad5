const { version: babelRuntimeVersion } = require('@babel/runtime/package.json');

module.exports = api => ({
  presets: [
    [
      'module:@react-native/babel-preset',
      {
        // Without a version, each module gets its own copy of every helper newer than 7.0.0.
        enableBabelRuntime: babelRuntimeVersion,
        // Metro compiles import and export itself: see `experimentalImportSupport` in its config.
        disableImportExportTransform: api.caller(caller => caller?.name === 'metro'),
      },
    ],
  ],
  plugins: [
    ['transform-inline-environment-variables', { include: ['FEEDBACK_URL', 'AD_VIDEO_URL'] }],
    'react-native-worklets/plugin',
  ],
});
