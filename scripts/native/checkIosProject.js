const assert = require("node:assert/strict");
const { test } = require("node:test");
const plist = require("@expo/plist").default;
const { bundleIdentifier } = require("../../app.config").ios;

function checkIosProject(project) {
  const readPlist = (filePath) => ({ ...plist.parse(project.readFile(filePath)) });
  const infoPlist = readPlist("ios/Rollcue/Info.plist");
  const xcodeProject = project.readFile("ios/Rollcue.xcodeproj/project.pbxproj");
  const expectedEntitlements = {
    "com.apple.security.application-groups": [`group.${bundleIdentifier}`],
  };

  function assertProjectContains(text) {
    assert.ok(xcodeProject.includes(text), `project.pbxproj does not contain "${text}"`);
  }

  test("autolinks the local module and its app delegate subscriber", () => {
    const { modules } = project.runAutolinking("resolve", "apple");
    const localModule = modules.find(({ packageName }) => packageName === "rollcue-background");

    assert.equal(localModule?.modules[0].class, "RollcueBackgroundModule");
    assert.deepEqual(localModule.appDelegateSubscribers, ["RollcueAppDelegateSubscriber"]);
  });

  test("has bluetooth-central as its only background mode", () => {
    assert.deepEqual(infoPlist.UIBackgroundModes, ["bluetooth-central"]);
  });

  test("has usage descriptions only for Bluetooth and the dev launcher", () => {
    const keys = Object.keys(infoPlist).filter((key) => key.endsWith("UsageDescription"));

    assert.deepEqual(keys.sort(), [
      "NSBluetoothAlwaysUsageDescription",
      "NSLocalNetworkUsageDescription",
    ]);
  });

  test("strips the dev launcher's usage description from a release build", () => {
    // The build phase deletes the description only if it has this text.
    assert.match(infoPlist.NSLocalNetworkUsageDescription, /Expo Dev Launcher/);
    assertProjectContains("Strip Local Network Keys for Release");
  });

  test("runs the strip phase after Xcode has embedded the widget and written Info.plist", () => {
    const [, appPhases] = xcodeProject.match(/buildPhases = \(([^)]*Strip Local Network[^)]*)\)/);
    const phaseNames = appPhases.match(/Embed Foundation Extensions|Strip Local Network Keys/g);

    assert.deepEqual(phaseNames, ["Embed Foundation Extensions", "Strip Local Network Keys"]);
    assert.match(xcodeProject, /inputPaths = \(\s*"\$\(TARGET_BUILD_DIR\)\/\$\(INFOPLIST_PATH\)"/);
  });

  test("gives the app the App Group and no push entitlement", () => {
    assert.deepEqual(readPlist("ios/Rollcue/Rollcue.entitlements"), expectedEntitlements);
  });

  test("gives the widget the same App Group", () => {
    assert.deepEqual(
      readPlist("ios/.targets/RollcueWidget/generated.entitlements"),
      expectedEntitlements,
    );
  });

  test("embeds the widget extension", () => {
    assertProjectContains("RollcueWidget.appex in Embed Foundation Extensions");
    assertProjectContains(`PRODUCT_BUNDLE_IDENTIFIER = ${bundleIdentifier}.widget;`);
  });

  test("bundles each font that the widget declares", () => {
    const fontNames = readPlist("targets/widget/Info.plist").UIAppFonts;

    assert.deepEqual(
      project.listFiles("targets/widget/fonts", /\.ttf$/).sort(),
      fontNames.map((fontName) => `targets/widget/fonts/${fontName}`),
    );
  });

  test("compiles the intents and their shortcuts into the app", () => {
    assertProjectContains("_shared/QuickActionRequest.swift");
    assertProjectContains("_shared/RecordingIntents.swift");
    assertProjectContains("RollcueShortcuts.swift in Sources");
  });

  test("adopts the scene life cycle", () => {
    assert.ok(infoPlist.UIApplicationSceneManifest);
  });

  test("starts JavaScript for an intent in a background launch", () => {
    assertProjectContains("BackgroundLaunch.swift in Sources");
    assert.match(project.readFile("ios/Rollcue/AppDelegate.swift"), /BackgroundLaunch\.shared/);
  });

  test("declares the Home Screen quick action", () => {
    const types = infoPlist.UIApplicationShortcutItems.map(
      (item) => item.UIApplicationShortcutItemType,
    );

    assert.deepEqual(types, ["toggleRecording"]);
  });
}

module.exports = { checkIosProject };
