const { AndroidConfig, withAndroidManifest, withPlugins } = require("expo/config-plugins");
const withAndroidXmlFile = require("./withAndroidXmlFile");

// A debug build needs these to reach Metro, so android.blockedPermissions cannot list them.
const NETWORK_PERMISSIONS = [
  "android.permission.INTERNET",
  "android.permission.ACCESS_NETWORK_STATE",
];
const LEGACY_BLUETOOTH_PERMISSIONS = [
  "android.permission.BLUETOOTH",
  "android.permission.BLUETOOTH_ADMIN",
];
const BACKUP_DOMAINS = ["root", "file", "database", "sharedpref", "external"];

function withoutReleaseNetworkAccess(config) {
  const manifest = {
    $: {
      "xmlns:android": "http://schemas.android.com/apk/res/android",
      "xmlns:tools": "http://schemas.android.com/tools",
    },
    "uses-permission": NETWORK_PERMISSIONS.map((name) => ({
      $: { "android:name": name, "tools:node": "remove" },
    })),
  };
  return withAndroidXmlFile(config, { filePath: "release/AndroidManifest.xml", xml: { manifest } });
}

// From Android 12, device-to-device transfer ignores allowBackup and follows only these rules.
function withoutDataExtraction(config) {
  const exclusions = { exclude: BACKUP_DOMAINS.map((domain) => ({ $: { domain, path: "." } })) };
  const configWithRules = withAndroidXmlFile(config, {
    filePath: "main/res/xml/data_extraction_rules.xml",
    xml: { "data-extraction-rules": { "cloud-backup": exclusions, "device-transfer": exclusions } },
  });
  return withAndroidManifest(configWithRules, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$["android:dataExtractionRules"] = "@xml/data_extraction_rules";
    return modConfig;
  });
}

// react-native-ble-plx requests these on every version. Android 12 (API 31) replaced them.
function withLegacyBluetoothLimit(config) {
  return withAndroidManifest(config, (modConfig) => {
    for (const permission of modConfig.modResults.manifest["uses-permission"]) {
      if (LEGACY_BLUETOOTH_PERMISSIONS.includes(permission.$["android:name"])) {
        permission.$["android:maxSdkVersion"] = "30";
      }
    }
    return modConfig;
  });
}

module.exports = function withAndroidPrivacy(config) {
  return withPlugins(config, [
    withoutReleaseNetworkAccess,
    withoutDataExtraction,
    withLegacyBluetoothLimit,
  ]);
};
