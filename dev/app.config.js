const { expo } = require('../app.json');

// Asset paths in the root configuration are relative to the repository root.
const rootConfig = JSON.parse(JSON.stringify(expo).replaceAll('"./assets/', '"../assets/'));

module.exports = { ...rootConfig, platforms: [...rootConfig.platforms, 'web'] };
