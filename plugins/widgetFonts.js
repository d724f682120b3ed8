/**
 * The font files of both widgets; targets/widget/Info.plist lists the same file names. The paths
 * are relative to the project because the app config, with its plugin options, ships in the app.
 */
module.exports = [
  "./node_modules/@expo-google-fonts/outfit/500Medium/Outfit_500Medium.ttf",
  "./node_modules/@expo-google-fonts/outfit/700Bold/Outfit_700Bold.ttf",
];
