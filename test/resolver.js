const resolveWithPreset = require('@react-native/jest-preset/jest/resolver');
const resolveWithWorklets = require('react-native-worklets/jest/resolver');

// Jest accepts one resolver, and both the preset and react-native-worklets supply one.
module.exports = (request, options) =>
  resolveWithWorklets(request, {
    ...options,
    defaultResolver: (path, workletOptions) =>
      resolveWithPreset(path, { ...workletOptions, defaultResolver: options.defaultResolver }),
  });
