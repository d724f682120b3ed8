const { version } = require("./package.json");
const UNUSED_ANDROID_PERMISSIONS = require("./plugins/unusedAndroidPermissions");
const WIDGET_FONT_PATHS = require("./plugins/widgetFonts");

const APPLICATION_ID = "app.rollcue.remote";
const LIGHT_BACKGROUND_COLOR = "#FFFFFF";
const DARK_BACKGROUND_COLOR = "#0D0F13";
const SHUTTER_COLOR = "#E5213B";

module.exports = {
  name: "Rollcue",
  slug: "rollcue",
  scheme: "rollcue",
  version,
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: APPLICATION_ID,
    appleTeamId: process.env.APPLE_TEAM_ID,
    config: { usesNonExemptEncryption: false },
    entitlements: { "com.apple.security.application-groups": [`group.${APPLICATION_ID}`] },
    infoPlist: {
      UIApplicationShortcutItems: [
        {
          UIApplicationShortcutItemType: "toggleRecording",
          UIApplicationShortcutItemTitle: "Toggle Recording",
          UIApplicationShortcutItemIconSymbolName: "record.circle",
        },
      ],
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: [
        {
          NSPrivacyAccessedAPIType: "NSPrivacyAccessedAPICategoryUserDefaults",
          // The app's own defaults, and the App Group's.
          NSPrivacyAccessedAPITypeReasons: ["CA92.1", "1C8F.1"],
        },
      ],
    },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/monochrome-icon.png",
      backgroundColor: DARK_BACKGROUND_COLOR,
    },
    // Without it expo-sensors samples at about 5 Hz, too slowly to detect a double-tap.
    permissions: ["android.permission.HIGH_SAMPLING_RATE_SENSORS"],
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
  },
  plugins: [
    // Mods run in reverse order. These come first because they edit what the libraries generate.
    "./plugins/withAndroidPrivacy",
    "./plugins/withAndroidQuickActions",
    "./plugins/withIosPrivacy",
    "./plugins/withIosAppIntents",
    "./plugins/withIosWidgetFonts",

    ["expo-router", { sitemap: false }],
    "expo-task-manager",
    // Without scene support, an app built with Xcode 27 crashes at launch.
    ["expo-build-properties", { ios: { enableSceneSupport: true } }],
    ["expo-notifications", { icon: "./assets/notification-icon.png", color: SHUTTER_COLOR }],
    ["expo-sensors", { motionPermission: false }],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash-icon.png",
        imageWidth: 160,
        backgroundColor: LIGHT_BACKGROUND_COLOR,
        dark: { image: "./assets/splash-icon-dark.png", backgroundColor: DARK_BACKGROUND_COLOR },
      },
    ],
    [
      "react-native-ble-plx",
      {
        // On Android this option only declares Bluetooth LE as required hardware.
        isBackgroundEnabled: true,
        neverForLocation: true,
        modes: ["central"],
        bluetoothAlwaysPermission: "Rollcue uses Bluetooth to find and control your camera.",
      },
    ],
    [
      "react-native-android-widget",
      {
        fonts: WIDGET_FONT_PATHS,
        widgets: [
          {
            name: "CameraWidget",
            label: "Camera",
            description: "See your camera’s status, and start or stop recording.",
            previewImage: "./assets/widget-preview.png",
            minWidth: "250dp",
            minHeight: "60dp",
            targetCellWidth: 4,
            targetCellHeight: 2,
            resizeMode: "horizontal|vertical",
          },
        ],
      },
    ],
    "@bacons/apple-targets",
  ],
};
