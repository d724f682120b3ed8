const expoConfig = require("eslint-config-expo/flat");
const { defineConfig, globalIgnores } = require("eslint/config");
const globals = require("globals");

const SHIPPED_PATHS = ["index.js", "app", "components", "lib", "widgets", "assets", "modules"];
const REACT_PACKAGES = ["react", "react/*", "react-native*", "@react-native*", "expo*", "@expo*"];
const DEVICE_PACKAGES = [
  "@bacons/apple-targets",
  "@react-native-async-storage/async-storage",
  "expo-crypto",
  "expo-haptics",
  "expo-keep-awake",
  "expo-notifications",
  "expo-sensors",
  "expo-speech",
  "expo-sqlite",
  "expo-task-manager",
  "react-native-ble-plx",
  "react-native-volume-manager",
];

const IMPORT_ZONES = [
  {
    target: SHIPPED_PATHS,
    from: ["dev", "test", "scripts"],
    message: "Shipped code must not import development tooling.",
  },
  {
    target: "lib/protocol",
    from: ".",
    except: ["lib/protocol", "node_modules"],
    message: "lib/protocol must not import other project modules.",
  },
  {
    target: ["app/**", "components/**", "widgets/**", "lib/*.js", "lib/!(adapters)/**"],
    from: "lib/adapters/**",
    message: "Only entry files import lib/adapters. Receive the adapter as a parameter.",
  },
  {
    target: ["lib/*.js", "lib/!(adapters)/**"],
    from: ["app/**", "components/**", "widgets/**"],
    message: "lib must not import user interface code.",
  },
  {
    target: "lib/storage",
    from: "lib/camera",
    message: "lib/storage must not import lib/camera.",
  },
];

function restrictPackages(group, message) {
  return { "no-restricted-imports": ["error", { patterns: [{ group, message }] }] };
}

module.exports = defineConfig([
  globalIgnores(["android", "ios", "dist", "coverage", "**/.expo"]),
  expoConfig,
  {
    rules: {
      "import/named": "error",
      "import/no-restricted-paths": ["error", { basePath: __dirname, zones: IMPORT_ZONES }],
      "no-empty": "error",
      "no-shadow": "error",
      "no-unused-vars": ["error", { ignoreRestSiblings: true }],
      "prefer-const": "error",
    },
  },
  {
    files: ["app/**", "components/**"],
    rules: restrictPackages(DEVICE_PACKAGES, "Only lib/adapters imports a device library."),
  },
  {
    files: ["lib/**"],
    ignores: ["lib/adapters/**"],
    rules: restrictPackages(REACT_PACKAGES, "lib runs without React; use an adapter."),
  },
  {
    files: ["*.config.js", "dev/*.config.js", "plugins/**", "scripts/**", "targets/**", "test/**"],
    languageOptions: { globals: globals.node },
  },
  { files: ["test/**"], languageOptions: { globals: globals.jest } },
]);
