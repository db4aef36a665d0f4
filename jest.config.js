const packagesToTransform = [
  '@exodus',
  '@react-native',
  '@react-navigation',
  'nativewind',
  'react-native',
  'standard-navigation',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-worklets/jest/resolver',
  testMatch: ['<rootDir>/{src,dev,test}/**/*.test.{ts,tsx}'],
  globalSetup: './test/support/compileStyles.js',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['./test/support/setUpJest.js'],
  moduleNameMapper: {
    // Metro loads these packages from source, through their "react-native" field.
    '^(react-native-paper|react-native-draggable-flatlist)$': '$1/src/index.tsx',
  },
  transform: { '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js' },
  transformIgnorePatterns: [`node_modules/(?!(${packagesToTransform.join('|')}))`],
  maxWorkers: '100%',
  testTimeout: 120000,
};
