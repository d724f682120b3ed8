const APP_GROUPS_KEY = "com.apple.security.application-groups";

module.exports = (config) => ({
  type: "widget",
  name: "RollcueWidget",
  displayName: config.name,
  bundleIdentifier: ".widget",
  // Widget buttons need iOS 17. The app itself also runs on 16.4.
  deploymentTarget: "17.0",
  entitlements: { [APP_GROUPS_KEY]: config.ios.entitlements[APP_GROUPS_KEY] },
});
