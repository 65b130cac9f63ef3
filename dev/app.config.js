const { expo } = require('../app.json');

// Native builds are made from the root. This project only serves the dev entry.
module.exports = {
  name: expo.name,
  slug: expo.slug,
  version: expo.version,
  scheme: expo.scheme,
  orientation: expo.orientation,
  userInterfaceStyle: expo.userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
  web: { favicon: `../${expo.icon}` },
};
