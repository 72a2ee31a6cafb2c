const {getDefaultConfig} = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// With Expo's default, every read of an imported name calls a getter, which slows each step of a drag.
config.transformer.getTransformOptions = async () => ({
  transform: {experimentalImportSupport: false, inlineRequires: false},
});

module.exports = config;
