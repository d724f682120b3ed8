const { name, slug, scheme, version, userInterfaceStyle } = require("../app.config");

// The native project comes from the root config. This one only serves JavaScript.
module.exports = {
  name,
  slug,
  scheme,
  version,
  userInterfaceStyle,
  platforms: ["ios", "android", "web"],
  web: { bundler: "metro", output: "single", favicon: "../assets/icon.png" },
  extra: { router: { sitemap: false } },
};
