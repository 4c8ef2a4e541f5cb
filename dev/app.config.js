const { name, slug, version, orientation, userInterfaceStyle } = require('@desktide/frontend/app.json').expo;

module.exports = {
  name,
  slug,
  version,
  orientation,
  userInterfaceStyle,
  web: { favicon: '../apps/frontend/assets/favicon.png' },
};
