const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

config.watchFolders = [path.dirname(__dirname)];
// The server's virtual environment, caches and media hold many files and no app code.
config.resolver.blockList = [config.resolver.blockList, /[\\/]server[\\/](\.venv|\.\w+_cache|var)([\\/]|$)/].flat();

module.exports = config;
