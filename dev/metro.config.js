const { getDefaultConfig } = require("expo/metro-config");
const path = require("node:path");

const releaseConfig = require("../metro.config");

const config = getDefaultConfig(module.path);
config.watchFolders = [path.dirname(module.path)];
config.transformer.getTransformOptions = releaseConfig.transformer.getTransformOptions;

module.exports = config;
