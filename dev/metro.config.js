const os = require('node:os');
const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];
// Metro's default is a single worker on a two-core machine.
config.maxWorkers = os.availableParallelism();

module.exports = config;
