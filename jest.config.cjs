// The screens' tests run twice: as iOS and as Android.

const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@sayem314',
  '@noble',
  '@reduxjs',
  'react-redux',
  'immer',
  'uuid',
  'p-limit',
  'yocto-queue',
  'birpc',
];

const project = platform => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: {defaultPlatform: platform, platforms: ['android', 'ios', 'native']},
  testMatch: ['<rootDir>/__tests__/app/**/*.test.{js,jsx}'],
  modulePathIgnorePatterns: ['<rootDir>/(dist|.tools|android|ios)/'],
  resolver: 'react-native-reanimated/jest/resolver',
  transform: {
    '\\.(js|jsx|mjs|ts|tsx)$': 'babel-jest',
    '\\.(ttf|png)$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [
    `node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`,
  ],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/jest.setup.js'],
});

module.exports = {
  projects: ['ios', 'android'].map(project),
  // The first test in a file also pays for compiling React Native.
  testTimeout: 180000,
};
