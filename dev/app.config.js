const { expo } = require("../app.json");

// A development build comes from the repository root, so native settings are not needed here.
const { name, slug, version, orientation, userInterfaceStyle, experiments } = expo;

module.exports = {
  name,
  slug,
  version,
  orientation,
  userInterfaceStyle,
  experiments,
  platforms: [...expo.platforms, "web"],
};
