const { expo } = require('../app.json');

// Native builds start from the repository root, so this entry omits the native settings.
const { name, slug, scheme, version, orientation, userInterfaceStyle, experiments } = expo;

module.exports = {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  experiments,
  icon: `../${expo.icon}`,
  platforms: [...expo.platforms, 'web'],
};
