const expoPreset = require("jest-expo/jest-preset");

module.exports = {
  preset: "jest-expo",
  roots: ["<rootDir>/test"],
  testMatch: ["**/*.test.{js,jsx}"],
  resolver: "react-native-worklets/jest/resolver",
  setupFiles: ["react-native-gesture-handler/jestSetup"],
  transform: { "\\.mjs$": expoPreset.transform["\\.[jt]sx?$"] },
  // These packages ship untranspiled sources or ES modules only.
  transformIgnorePatterns: [
    "/node_modules/(?!(react-native|@react-native|expo|@expo|standard-navigation|lucide-react-native|pbf))",
  ],
  // The first route test of a file transpiles the whole app.
  testTimeout: 120_000,
};
