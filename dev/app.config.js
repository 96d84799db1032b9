const { expo: baseConfig } = require('../app.json');

// Native settings (icons, permissions, plugins) apply when the root project is built, so they are not needed here.
module.exports = { ...baseConfig, platforms: [...baseConfig.platforms, 'web'] };
