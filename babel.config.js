module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // zod's module build uses `export * as name`, which the preset does not transform.
  // The worklets plugin must be last.
  plugins: ['@babel/plugin-transform-export-namespace-from', 'react-native-worklets/plugin'],
};
