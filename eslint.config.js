const { readdirSync } = require('node:fs');
const reactNativeConfig = require('@react-native/eslint-config/flat');
const importPlugin = require('eslint-plugin-import');
const globals = require('globals');

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/*.spec.ts', 'test/**', 'server/test/**'];
const LEAVES = ['routes.ts', 'theme', 'i18n', 'assets'];

/** For each directory of src/, the other directories that it may import. */
const ALLOWED_IMPORTS = {
  app: ['navigation', 'features', 'components', 'store', 'services', 'domain', ...LEAVES],
  navigation: ['features', 'components', 'store', 'services', 'domain', ...LEAVES],
  platform: ['components', 'store/persistence', 'services', 'domain', ...LEAVES],
  components: ['services', 'domain', ...LEAVES],
  store: ['services', 'domain', 'i18n'],
  services: ['domain'],
  domain: [],
  theme: [],
  i18n: [],
  'routes.ts': ['domain'],
  ...Object.fromEntries(
    readdirSync(`${__dirname}/src/features`).map(feature => [
      `features/${feature}`,
      ['components', 'store', 'services', 'domain', ...LEAVES],
    ]),
  ),
};

const importZones = [
  ...Object.entries(ALLOWED_IMPORTS).map(([directory, allowedDirectories]) => ({
    target: `src/${directory}`,
    from: 'src',
    except: [directory, ...allowedDirectories],
  })),
  { target: ['src', 'index.js'], from: ['dev', 'test', 'e2e', 'server', 'scripts', 'benchmark'] },
  { target: 'server', from: 'src', except: ['domain/feedbackSchema.ts'] },
];

// Metro does not remove unused exports, so a package's root import bundles the whole package.
const rootImports = [
  { name: 'lodash', message: 'Import one function: lodash/<name>.' },
  { name: 'zod', message: 'Import zod/v3.' },
  {
    name: 'lucide-react-native',
    message: 'Import one icon: lucide-react-native/icons/<name>.',
    allowTypeImports: true,
  },
];

const HERMES_MESSAGE = 'Hermes does not implement this API.';
const LOCAL_DATE_ACCESSORS = ['FullYear', 'Month', 'Date', 'Day', 'Hours', 'Minutes'].join('|');

module.exports = [
  { ignores: ['android', 'ios', '**/build', 'coverage', 'test-results'] },
  ...reactNativeConfig,
  { files: ['**/*.config.js'], languageOptions: { globals: globals.node } },
  { files: TEST_FILES, languageOptions: { globals: { ...globals.node, ...globals.jest } } },
  { files: ['**/*.test.{ts,tsx}'], rules: { 'jest/expect-expect': 'error' } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['index.js', 'src/**/*.{ts,tsx}', 'server/**/*.ts'],
    ignores: TEST_FILES,
    plugins: { import: importPlugin },
    settings: { 'import/resolver': { node: { extensions: ['.js', '.ts', '.tsx'] } } },
    rules: { 'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }] },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': ['error', { paths: rootImports }],
      'no-restricted-globals': [
        'error',
        { name: 'crypto', message: HERMES_MESSAGE },
        { name: 'structuredClone', message: HERMES_MESSAGE },
      ],
      'no-restricted-properties': [
        'error',
        { object: 'AbortSignal', property: 'timeout', message: HERMES_MESSAGE },
        { object: 'Intl', property: 'PluralRules', message: HERMES_MESSAGE },
        { property: 'formatToParts', message: HERMES_MESSAGE },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: `MemberExpression[property.name=/^([gs]et(${LOCAL_DATE_ACCESSORS})|getTimezoneOffset)$/]`,
          message: 'Hermes caches the time zone. Use Clock.getUtcOffsetMinutes and UTC accessors.',
        },
      ],
    },
  },
  {
    files: ['src/domain/**/*.ts'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['react', 'react-*', '@react-*'] }] },
  },
];
