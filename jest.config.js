module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  moduleNameMapper: {'^@/(.*)$': '<rootDir>/src/$1'},
  transform: {
    '\\.(mjs|[jt]sx?)$': 'babel-jest',
    '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@react-navigation|@?expo|@gorhom|@notifee|@shopify|lucide-react-native|standard-navigation|uqr|fast-check|pure-rand|d3-|internmap))',
  ],
  testTimeout: 60_000,
  watchman: false,
};
