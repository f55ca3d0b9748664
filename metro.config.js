const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(module.path);
// A module is evaluated at its first use, so start-up skips the editor, the artwork and the inactive catalogues.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
