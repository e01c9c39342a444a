const ES_MODULE_PACKAGES = ['d3-', 'internmap'];
const REACT_NATIVE_PACKAGES = ['@?react-native', '@?expo', '@react-navigation', '@shopify'];

const PATH_ALIASES = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@(dev|tests)/(.*)$': '<rootDir>/$1/$2',
};

/** Services, models and tools, in plain Node. */
const nodeProject = {
  displayName: 'node',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/**/*.test.ts'],
  testPathIgnorePatterns: [
    '/node_modules/',
    '<rootDir>/src/platform/android/',
    '<rootDir>/tests/(android|interop)/',
  ],
  moduleNameMapper: PATH_ALIASES,
  transform: { '\\.m?[jt]s$': 'babel-jest' },
  transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`],
};

/** Screens, the whole app and the Android adapters, as Metro resolves them for Android. */
const androidProject = {
  displayName: 'android',
  preset: 'jest-expo/android',
  testEnvironment: '<rootDir>/tests/support/SkiaEnvironment.js',
  testMatch: ['<rootDir>/**/*.test.tsx', '<rootDir>/src/platform/android/**/*.test.ts'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/react-native-skia/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/tests/support/setUpAndroidTests.ts'],
  moduleNameMapper: {
    ...PATH_ALIASES,
    // The prebuilt copy mixes worklet and plain callbacks, which the library itself rejects.
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      '<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `/node_modules/(?!${[...REACT_NATIVE_PACKAGES, ...ES_MODULE_PACKAGES].join('|')})`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
};

module.exports = {
  projects: [nodeProject, androidProject],
  // The first whole-app test of a file also transforms the app when the cache is cold.
  testTimeout: 120_000,
};
