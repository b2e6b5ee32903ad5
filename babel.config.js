module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['transform-inline-environment-variables', { include: ['FEEDBACK_URL', 'AD_VIDEO_URL'] }],
    'react-native-worklets/plugin',
  ],
};
