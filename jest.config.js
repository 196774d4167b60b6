const ES_MODULE_PACKAGES = [
  '@dr.pogodin',
  '@exodus',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'bpmn-moddle',
  'expo',
  'flatbush',
  'flatqueue',
  'immer',
  'min-dash',
  'moddle',
  'react-native',
  'react-redux',
  'saxen',
  'standard-navigation',
  'uuid',
];
const CORE_TEST_PATTERN =
  '/test/(diagram|formats|database|i18n)/.*\\.test\\.js$';

const sharedOptions = {
  modulePathIgnorePatterns: ['<rootDir>/dist/'],
  transformIgnorePatterns: [`node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`],
};

module.exports = {
  testTimeout: 60000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'core',
      testRegex: CORE_TEST_PATTERN,
    },
    {
      ...sharedOptions,
      displayName: 'app',
      preset: '@react-native/jest-preset',
      setupFilesAfterEnv: ['<rootDir>/test/helpers/setUpJest.js'],
      testMatch: ['<rootDir>/test/**/*.test.js'],
      testPathIgnorePatterns: [CORE_TEST_PATTERN],
    },
  ],
};
