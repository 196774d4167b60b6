const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

config.transformer.getTransformOptions = async () => ({
  transform: {
    experimentalImportSupport: true,
    // A module is evaluated when one of its exports is first used, so start-up
    // skips the editor, the file formats, the icon library and the examples.
    inlineRequires: true,
  },
});

module.exports = config;
