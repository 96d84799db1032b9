const path = require('node:path');

const { getConfig } = require('expo/config');

const { exp: productionConfig } = getConfig(path.join(__dirname, '..'), { skipPlugins: true });

// Native settings (icons, permissions, plugins) apply when the root project is built, so they are not needed here.
const { name, slug, version, scheme, orientation, userInterfaceStyle, platforms } = productionConfig;

module.exports = {
  name,
  slug,
  version,
  scheme,
  orientation,
  userInterfaceStyle,
  platforms: [...platforms, 'web'],
};
