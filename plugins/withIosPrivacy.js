const { withEntitlementsPlist, withInfoPlist, withPlugins } = require("expo/config-plugins");

// expo-notifications adds this entitlement, which local notifications do not need.
function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults["aps-environment"];
    return modConfig;
  });
}

// expo-task-manager adds this mode, and the quick action task does not use it.
function withoutBackgroundFetch(config) {
  return withInfoPlist(config, (modConfig) => {
    const modes = modConfig.modResults.UIBackgroundModes ?? [];
    modConfig.modResults.UIBackgroundModes = modes.filter((mode) => mode !== "fetch");
    return modConfig;
  });
}

module.exports = function withIosPrivacy(config) {
  return withPlugins(config, [withoutPushEntitlement, withoutBackgroundFetch]);
};
