const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const appConfig = require('../metro.config');

const config = getDefaultConfig(__dirname);
config.transformer.getTransformOptions = appConfig.transformer.getTransformOptions;
config.watchFolders.push(
  path.resolve(__dirname, '..'),
  path.resolve(__dirname, '../../../node_modules'),
);

module.exports = config;
