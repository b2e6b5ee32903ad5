const ES_MODULE_PACKAGES = [
  '@?react-native',
  '@react-navigation',
  'lucide-react-native',
  'nanoid',
  'p-limit',
  'p-timeout',
  'yocto-queue',
];

function createProject(displayName, platform, testExtension) {
  return {
    displayName,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
    resolver: 'react-native-reanimated/jest/resolver',
    testMatch: [`<rootDir>/{src,test,dev,scripts}/**/*.test.${testExtension}`],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [`node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`],
  };
}

/** Runs every `*.test.tsx` file as `platform`, except those named for `otherPlatform`. */
function createComponentProject(platform, otherPlatform) {
  return {
    ...createProject(platform, platform, 'tsx'),
    testPathIgnorePatterns: [`\\.${otherPlatform}\\.test\\.tsx$`],
    setupFilesAfterEnv: ['<rootDir>/test/setUpComponentTests.ts'],
  };
}

module.exports = {
  // The first test of a component suite also transforms the libraries that the app imports.
  testTimeout: 120_000,
  projects: [
    createProject('unit', 'ios', 'ts'),
    createComponentProject('ios', 'android'),
    createComponentProject('android', 'ios'),
  ],
};
