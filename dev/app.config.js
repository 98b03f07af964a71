const { expo } = require('../app.json');

// Asset and plugin paths in the root configuration are relative to the repository root.
const rootConfig = JSON.parse(JSON.stringify(expo).replaceAll('"./', '"../'));

module.exports = { ...rootConfig, platforms: [...rootConfig.platforms, 'web'] };
