const {getDefaultConfig} = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// React Native's own module transform. Expo's makes every export a getter, which slows each step of a drag.
config.transformer.getTransformOptions = async () => ({
  transform: {experimentalImportSupport: false, inlineRequires: false},
});

module.exports = config;
