const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');

// Tests that need no React Native run once, in plain Node. All others run under both phone presets.
const NODE_TESTS = '(src/domain|src/storage|contract|server|scripts|test/native|test/catalogs)/';
const TEST_MATCH = ['<rootDir>/**/*.test.{ts,tsx}'];
const SOURCE_PATTERN = '\\.[jt]sx?$';
const IGNORED_PATHS = ['/node_modules/', '<rootDir>/(output|android|ios|dev/dist)/'];

// Packages that are published as ES modules or as source.
const UNTRANSPILED_PACKAGES =
  '@?react-native|@?expo|standard-navigation|phosphor-react-native|@shopify|@formatjs|@noble|ofetch';

function createPhoneProject(
  displayName,
  { haste, moduleFileExtensions, resolver, setupFiles, transform },
) {
  const [, { caller }] = transform[SOURCE_PATTERN];
  return {
    displayName,
    haste,
    moduleFileExtensions,
    resolver,
    modulePathIgnorePatterns: IGNORED_PATHS.slice(1),
    setupFiles: [...setupFiles, 'react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: [
      '@shopify/react-native-skia/jestSetup.js',
      '<rootDir>/test/support/setup-phone.ts',
    ],
    testEnvironment: '<rootDir>/test/support/phone-environment.js',
    testMatch: TEST_MATCH,
    testPathIgnorePatterns: [...IGNORED_PATHS, `<rootDir>/${NODE_TESTS}`],
    transform: {
      ...transform,
      // The app is tested as React Compiler builds it.
      [SOURCE_PATTERN]: ['babel-jest', { caller: { ...caller, supportsReactCompiler: true } }],
      '\\.mjs$': 'babel-jest',
      '\\.po$': '<rootDir>/test/support/catalog-transformer.js',
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES})`,
      '/node_modules/(@react-native/babel-preset|react-native-(reanimated|worklets)/plugin)/',
    ],
  };
}

module.exports = {
  // The first screen test of a file also transforms the app.
  testTimeout: 180_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      displayName: 'node',
      modulePathIgnorePatterns: IGNORED_PATHS.slice(1),
      setupFilesAfterEnv: ['<rootDir>/test/support/setup-node.ts'],
      testRegex: `/${NODE_TESTS}.*\\.test\\.ts$`,
      testPathIgnorePatterns: IGNORED_PATHS,
    },
    createPhoneProject('ios', iosPreset),
    createPhoneProject('android', androidPreset),
  ],
};
