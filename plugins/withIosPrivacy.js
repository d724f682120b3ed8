const {
  withEntitlementsPlist,
  withInfoPlist,
  withPlugins,
  withXcodeProject,
} = require("expo/config-plugins");

const EMBED_PHASE_NAME = "Embed Foundation Extensions";
const STRIP_PHASE_NAME = "[Expo Dev Launcher] Strip Local Network Keys for Release";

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

// Xcode writes the app's Info.plist after it has embedded the widget. expo-dev-launcher puts its
// strip phase before that, where a clean build has no Info.plist to edit.
function withStripPhaseAfterInfoPlist(config) {
  return withXcodeProject(config, (modConfig) => {
    const project = modConfig.modResults;
    const {
      uuid: targetId,
      firstTarget: { buildPhases },
    } = project.getFirstTarget();
    const stripIndex = buildPhases.findIndex(({ comment }) => comment === STRIP_PHASE_NAME);
    if (stripIndex === -1) {
      throw new Error(`The app target has no build phase "${STRIP_PHASE_NAME}"`);
    }
    const [stripReference] = buildPhases.splice(stripIndex, 1);
    // @bacons/apple-targets runs later and reuses the phase of this name. Embedding after a script
    // that has Info.plist as an input would be a dependency cycle.
    project.addBuildPhase(
      [],
      "PBXCopyFilesBuildPhase",
      EMBED_PHASE_NAME,
      targetId,
      "app_extension",
    );
    buildPhases.push(stripReference);
    const stripPhase = project.hash.project.objects.PBXShellScriptBuildPhase[stripReference.value];
    stripPhase.inputPaths = ['"$(TARGET_BUILD_DIR)/$(INFOPLIST_PATH)"'];
    return modConfig;
  });
}

module.exports = function withIosPrivacy(config) {
  return withPlugins(config, [
    withoutPushEntitlement,
    withoutBackgroundFetch,
    withStripPhaseAfterInfoPlist,
  ]);
};
