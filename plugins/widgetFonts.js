/** The font files of both widgets. targets/widget/Info.plist lists the same file names. */
module.exports = [
  require.resolve("@expo-google-fonts/outfit/500Medium/Outfit_500Medium.ttf"),
  require.resolve("@expo-google-fonts/outfit/700Bold/Outfit_700Bold.ttf"),
];
