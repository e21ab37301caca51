// Packages that publish only ES modules or untranspiled source.
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  '@gorhom',
  '@shopify',
  '@maplibre',
  '@mapbox',
  '@exodus',
  '@notifee',
  'saxen',
  'encoding-sniffer',
  'd3-',
  'internmap',
  'fast-png',
  'iobuffer',
  'standard-navigation',
];
const transformIgnorePatterns = [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`];
const NODE_TEST_DIRECTORIES = ['lib', 'db', 'i18n', 'native', 'network'].map((name) => `<rootDir>/test/${name}/`);

module.exports = {
  globalSetup: '<rootDir>/test/support/globalSetup.js',
  globalTeardown: '<rootDir>/test/support/globalTeardown.js',
  testTimeout: 300_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: NODE_TEST_DIRECTORIES.map((directory) => `${directory}**/*.test.ts`),
      transformIgnorePatterns,
    },
    {
      displayName: 'app',
      preset: 'jest-expo',
      testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
      testPathIgnorePatterns: NODE_TEST_DIRECTORIES,
      resolver: '<rootDir>/test/support/resolver.js',
      setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/support/loadDecoders.js'],
      setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
      transformIgnorePatterns,
    },
  ],
};
