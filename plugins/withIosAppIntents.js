const fs = require("node:fs");
const { IOSConfig, withAppDelegate, withPlugins } = require("expo/config-plugins");

// These belong to the app target alone: not to the widget extension, and not to a pod, whose
// App Shortcuts the system does not find.
const SOURCE_FILE_NAMES = ["BackgroundLaunch.swift", "RollcueShortcuts.swift"];
const FACTORY_STATEMENT = "    reactNativeFactory = factory\n";
const OBSERVER_STATEMENT = "    BackgroundLaunch.shared.observeRequests(factory: factory)\n";

function withSourceFile(config, fileName) {
  return IOSConfig.XcodeProjectFile.withBuildSourceFile(config, {
    filePath: fileName,
    contents: fs.readFileSync(require.resolve(`./ios/${fileName}`), "utf8"),
    overwrite: true,
  });
}

function withBackgroundLaunch(config) {
  return withAppDelegate(config, (modConfig) => {
    const { contents } = modConfig.modResults;
    if (!contents.includes(FACTORY_STATEMENT)) {
      throw new Error(`AppDelegate.swift has no statement "${FACTORY_STATEMENT.trim()}"`);
    }
    if (!contents.includes(OBSERVER_STATEMENT)) {
      modConfig.modResults.contents = contents.replace(
        FACTORY_STATEMENT,
        FACTORY_STATEMENT + OBSERVER_STATEMENT,
      );
    }
    return modConfig;
  });
}

/** Publishes the App Shortcuts, and lets an App Intent start JavaScript in the background. */
module.exports = function withIosAppIntents(config) {
  const sourceFilePlugins = SOURCE_FILE_NAMES.map((fileName) => [withSourceFile, fileName]);
  return withPlugins(config, [...sourceFilePlugins, withBackgroundLaunch]);
};
