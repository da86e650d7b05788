/** Loads real Skia (CanvasKit). */
const SKIA_ENVIRONMENT = '@shopify/react-native-skia/jestEnv.js';

/** Packages that publish ES modules or Flow, by the start of their names. */
const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@shopify/react-native-skia',
  '@reduxjs/toolkit',
  'immer',
  'react-redux',
  'standard-navigation',
  'uuid',
];

module.exports = {
  projects: [
    {
      // Everything without a screen.
      displayName: 'logic',
      testEnvironment: SKIA_ENVIRONMENT,
      testMatch: ['<rootDir>/test/**/*.test.ts'],
      transformIgnorePatterns: ['/node_modules/(?!@shopify/react-native-skia/jestEnv)'],
    },
    {
      displayName: 'screens',
      preset: '@react-native/jest-preset',
      testEnvironment: SKIA_ENVIRONMENT,
      // The conditions of the preset's own environment, which Skia's replaces.
      testEnvironmentOptions: { customExportConditions: ['require', 'react-native'] },
      testMatch: ['<rootDir>/test/**/*.test.tsx'],
      resolver: '<rootDir>/test/support/resolver.js',
      setupFiles: [
        'react-native-gesture-handler/jestSetup.js',
        '@shopify/react-native-skia/jestSetup.js',
      ],
      setupFilesAfterEnv: ['<rootDir>/test/support/setupScreens.ts'],
      transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
    },
  ],
};
