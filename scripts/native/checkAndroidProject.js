const assert = require("node:assert/strict");
const { test } = require("node:test");
const { XML } = require("expo/config-plugins");

const SOURCE_DIRECTORY = "android/app/src";
const MODULE_DIRECTORY = "modules/rollcue-background/android/src/main";

// docs/privacy.md gives the reason for each.
const EXPECTED_RELEASE_PERMISSIONS = [
  "ACCESS_COARSE_LOCATION",
  "ACCESS_FINE_LOCATION",
  "BLUETOOTH",
  "BLUETOOTH_ADMIN",
  "BLUETOOTH_CONNECT",
  "BLUETOOTH_SCAN",
  "FOREGROUND_SERVICE",
  "FOREGROUND_SERVICE_CONNECTED_DEVICE",
  "HIGH_SAMPLING_RATE_SENSORS",
  "POST_NOTIFICATIONS",
  "VIBRATE",
  "WAKE_LOCK",
];

function getPermissions(manifest) {
  const elements = [manifest["uses-permission"], manifest["uses-permission-sdk-23"]].flat();
  return elements.filter(Boolean).map(({ $ }) => ({
    name: $["android:name"].replace("android.permission.", ""),
    maxSdkVersion: $["android:maxSdkVersion"],
    flags: $["android:usesPermissionFlags"],
    isRemoved: $["tools:node"] === "remove",
  }));
}

// Approximates Gradle's merge. It cannot see the manifests of Maven dependencies.
function mergePermissionNames(manifests) {
  const permissions = manifests.flatMap(getPermissions);
  const names = new Set(permissions.map(({ name }) => name));
  permissions.filter(({ isRemoved }) => isRemoved).forEach(({ name }) => names.delete(name));
  return [...names].sort();
}

function getComponents(manifest) {
  const { activity = [], service = [], receiver = [], provider = [] } = manifest.application[0];
  return [...activity, ...service, ...receiver, ...provider];
}

async function checkAndroidProject(project) {
  const readXml = (filePath) => XML.parseXMLAsync(project.readFile(filePath));
  const readManifest = async (directory) =>
    (await readXml(`${directory}/AndroidManifest.xml`)).manifest;

  const expoProjects = project
    .runAutolinking("resolve", "android")
    .modules.flatMap((linkedModule) => linkedModule.projects);
  const { dependencies } = project.runAutolinking("react-native-config", "android");
  const libraryDirectories = [
    ...expoProjects,
    ...Object.values(dependencies).map(({ platforms }) => platforms.android),
  ]
    .map(({ sourceDir }) => `${sourceDir}/src/main`)
    .filter((directory) => project.hasFile(`${directory}/AndroidManifest.xml`));
  const libraryManifests = await Promise.all(libraryDirectories.map(readManifest));
  const mainManifest = await readManifest(`${SOURCE_DIRECTORY}/main`);
  const releaseManifest = await readManifest(`${SOURCE_DIRECTORY}/release`);
  const moduleManifest = await readManifest(MODULE_DIRECTORY);
  const components = [mainManifest, moduleManifest].flatMap(getComponents);

  function findComponent(className) {
    const component = components.find(({ $ }) => $["android:name"].endsWith(`.${className}`));
    assert.ok(component, `No manifest declares ${className}`);
    return component;
  }

  test("autolinks the local module and the widget library that it depends on", () => {
    const localProject = expoProjects.find(({ name }) => name === "rollcue-background");

    assert.equal(
      localProject?.modules[0].classifier,
      "app.rollcue.background.RollcueBackgroundModule",
    );
    assert.ok(dependencies["react-native-android-widget"]);
  });

  test("requests only the expected permissions in a release build", () => {
    const names = mergePermissionNames([releaseManifest, mainManifest, ...libraryManifests]);

    assert.deepEqual(names, EXPECTED_RELEASE_PERMISSIONS);
  });

  test("keeps INTERNET in a debug build, for Metro", () => {
    assert.ok(mergePermissionNames([mainManifest]).includes("INTERNET"));
  });

  test("requests location and legacy Bluetooth only up to API 30", () => {
    const limitedNames = getPermissions(mainManifest)
      .filter(({ maxSdkVersion }) => maxSdkVersion === "30")
      .map(({ name }) => name);

    assert.deepEqual(limitedNames.sort(), [
      "ACCESS_COARSE_LOCATION",
      "ACCESS_FINE_LOCATION",
      "BLUETOOTH",
      "BLUETOOTH_ADMIN",
    ]);
  });

  test("declares that scans never derive a location", () => {
    const permission = getPermissions(mainManifest).find(({ name }) => name === "BLUETOOTH_SCAN");

    assert.equal(permission.flags, "neverForLocation");
  });

  test("disables cloud backup and device transfer", async () => {
    const application = mainManifest.application[0].$;
    const document = await readXml(`${SOURCE_DIRECTORY}/main/res/xml/data_extraction_rules.xml`);

    assert.equal(application["android:allowBackup"], "false");
    assert.equal(application["android:dataExtractionRules"], "@xml/data_extraction_rules");
    for (const section of ["cloud-backup", "device-transfer"]) {
      const domains = document["data-extraction-rules"][section][0].exclude.map(
        ({ $ }) => $.domain,
      );
      assert.deepEqual(domains, ["root", "file", "database", "sharedpref", "external"]);
    }
  });

  test("exports only the main activity and the tile", () => {
    const exportedNames = components
      .filter(({ $ }) => $["android:exported"] === "true")
      .map(({ $ }) => $["android:name"]);

    assert.deepEqual(exportedNames, [".MainActivity", "app.rollcue.background.ToggleTileService"]);
  });

  test("lets only the system bind the tile", () => {
    const permission = findComponent("ToggleTileService").$["android:permission"];

    assert.equal(permission, "android.permission.BIND_QUICK_SETTINGS_TILE");
  });

  test("declares the foreground service as connectedDevice", () => {
    assert.equal(
      findComponent("ConnectionService").$["android:foregroundServiceType"],
      "connectedDevice",
    );
  });

  test("has a Kotlin class for each component of the local module", () => {
    const classNames = components
      .map(({ $ }) => $["android:name"])
      .filter((name) => name.startsWith("app.rollcue."));

    for (const className of classNames) {
      const filePath = `${MODULE_DIRECTORY}/java/${className.replaceAll(".", "/")}.kt`;
      assert.ok(project.hasFile(filePath), `${filePath} does not exist`);
    }
  });

  test("uses the local module's widget provider", () => {
    assert.equal(
      findComponent("CameraWidget").$["android:name"],
      "app.rollcue.background.CameraWidget",
    );
  });

  test("bundles the widget's preview and fonts", () => {
    for (const filePath of [
      "res/drawable/camerawidget_preview.png",
      "assets/fonts/Outfit_500Medium.ttf",
      "assets/fonts/Outfit_700Bold.ttf",
    ]) {
      assert.ok(project.hasFile(`${SOURCE_DIRECTORY}/main/${filePath}`), `${filePath} is missing`);
    }
  });

  test("points the launcher shortcut at the toggle activity", async () => {
    const { shortcuts } = await readXml(`${SOURCE_DIRECTORY}/main/res/xml/shortcuts.xml`);
    const [metadata] = findComponent("MainActivity")["meta-data"];

    assert.equal(metadata.$["android:resource"], "@xml/shortcuts");
    assert.equal(
      shortcuts.shortcut[0].intent[0].$["android:targetClass"],
      findComponent("ToggleActivity").$["android:name"],
    );
  });
}

module.exports = { checkAndroidProject };
