const { AndroidConfig, withAndroidManifest, withPlugins } = require("expo/config-plugins");
const withAndroidXmlFile = require("./withAndroidXmlFile");

const MODULE_PACKAGE = "app.rollcue.background";
const GENERATED_PROVIDER_NAME = ".widget.CameraWidget";
const SHORTCUTS_METADATA_NAME = "android.app.shortcuts";

// The provider that react-native-android-widget generates cannot intercept the toggle button.
function withWidgetProvider(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    const receiver = application.receiver?.find(
      (candidate) => candidate.$["android:name"] === GENERATED_PROVIDER_NAME,
    );
    if (!receiver) {
      throw new Error(
        `No receiver ${GENERATED_PROVIDER_NAME}: list withAndroidQuickActions before react-native-android-widget`,
      );
    }
    receiver.$["android:name"] = `${MODULE_PACKAGE}.CameraWidget`;
    return modConfig;
  });
}

// The module cannot hold this resource: targetPackage must be the literal application id.
function withShortcutResource(config) {
  const shortcut = {
    $: {
      "android:shortcutId": "toggleRecording",
      "android:icon": "@drawable/rollcue_shortcut",
      "android:shortcutShortLabel": "@string/rollcue_toggle_recording",
    },
    intent: {
      $: {
        "android:action": "android.intent.action.VIEW",
        "android:targetPackage": config.android.package,
        "android:targetClass": `${MODULE_PACKAGE}.ToggleActivity`,
      },
    },
  };
  const namespaces = { "xmlns:android": "http://schemas.android.com/apk/res/android" };
  return withAndroidXmlFile(config, {
    filePath: "main/res/xml/shortcuts.xml",
    xml: { shortcuts: { $: namespaces, shortcut } },
  });
}

function withShortcutMetadata(config) {
  return withAndroidManifest(config, (modConfig) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults);
    activity["meta-data"] = [
      ...(activity["meta-data"] ?? []),
      { $: { "android:name": SHORTCUTS_METADATA_NAME, "android:resource": "@xml/shortcuts" } },
    ];
    return modConfig;
  });
}

/** Connects the widget's button and the launcher shortcut to the rollcue-background module. */
module.exports = function withAndroidQuickActions(config) {
  return withPlugins(config, [withWidgetProvider, withShortcutResource, withShortcutMetadata]);
};
