module.exports = {
  projects: [
    {
      // Everything without a screen. The environment loads real Skia (CanvasKit).
      displayName: 'logic',
      testEnvironment: '@shopify/react-native-skia/jestEnv.js',
      testMatch: ['<rootDir>/test/**/*.test.ts'],
      transformIgnorePatterns: ['/node_modules/(?!@shopify/react-native-skia/jestEnv)'],
    },
  ],
};
