const path = require('node:path');
const resolveReactNative = require('@react-native/jest-preset/jest/resolver');
const resolveReanimated = require('react-native-reanimated/jest/resolver');

const SKIA_HEADLESS_DIRECTORY = path.join('react-native-skia', 'lib', 'commonjs');

/**
 * Jest takes one resolver, and React Native and Reanimated each need theirs. Skia's headless entry
 * runs on CanvasKit, so it must not resolve to the library's `.native` files.
 */
module.exports = (request, options) =>
  resolveReanimated(request, {
    ...options,
    extensions: options.basedir.includes(SKIA_HEADLESS_DIRECTORY) ? ['.js'] : options.extensions,
    defaultResolver: (innerRequest, innerOptions) =>
      resolveReactNative(innerRequest, {
        ...innerOptions,
        defaultResolver: options.defaultResolver,
      }),
  });
