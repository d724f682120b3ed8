const assert = require("node:assert/strict");
const fs = require("node:fs");
const path = require("node:path");
const { test } = require("node:test");
const { Language, Parser } = require("web-tree-sitter");
const { REPOSITORY_DIRECTORY } = require("./temporaryProject");

const SOURCE_DIRECTORIES = ["modules", "targets", "ios/Rollcue", "android/app/src"];
const LANGUAGES = [
  { name: "kotlin", pattern: /\.kt$/ },
  { name: "swift", pattern: /\.swift$/ },
];

const KOTLIN_DIRECTORY = "modules/rollcue-background/android/src/main/java/app/rollcue/background";
const SWIFT_DIRECTORY = "modules/rollcue-background/ios";

// Strings that must be equal in files that cannot import each other.
const SHARED_STRINGS = {
  CameraWidget: [
    "app.config.js",
    "widgets/drawWidgets.jsx",
    `${KOTLIN_DIRECTORY}/CameraWidget.kt`,
    "lib/adapters/iosWidget.js",
    "targets/widget/CameraWidget.swift",
  ],
  RollcueConnection: [
    "lib/adapters/backgroundService.js",
    `${KOTLIN_DIRECTORY}/ConnectionService.kt`,
  ],
  RollcueQuickActionRequest: [
    "targets/widget/_shared/QuickActionRequest.swift",
    `${SWIFT_DIRECTORY}/RollcueAppDelegateSubscriber.swift`,
  ],
  TOGGLE_RECORDING: ["widgets/ToggleButton.jsx", `${KOTLIN_DIRECTORY}/CameraWidget.kt`],
  toggleRecording: ["app.config.js", `${SWIFT_DIRECTORY}/RollcueAppDelegateSubscriber.swift`],
  widgetSnapshot: ["lib/adapters/iosWidget.js", "targets/widget/Snapshot.swift"],
};

function readSource(filePath) {
  return fs.readFileSync(path.join(REPOSITORY_DIRECTORY, filePath), "utf8");
}

function findMatches(text, pattern) {
  return [...text.matchAll(pattern)].map((match) => match[1]);
}

function findErrorLines(node) {
  if (node.isError || node.isMissing) {
    return [node.startPosition.row + 1];
  }
  return node.hasError ? node.children.flatMap(findErrorLines) : [];
}

async function checkNativeSources(project) {
  await Parser.init();

  for (const { name, pattern } of LANGUAGES) {
    const parser = new Parser();
    parser.setLanguage(
      await Language.load(
        require.resolve(`@repomix/tree-sitter-wasms/out/tree-sitter-${name}.wasm`),
      ),
    );

    test(`parses every ${name} file`, () => {
      const filePaths = SOURCE_DIRECTORIES.flatMap((directory) =>
        project.listFiles(directory, pattern),
      );

      assert.notEqual(filePaths.length, 0);
      for (const filePath of filePaths) {
        const { rootNode } = parser.parse(project.readFile(filePath));
        assert.ok(
          !rootNode.hasError,
          `Syntax error in ${filePath}, lines ${findErrorLines(rootNode)}`,
        );
      }
    });
  }

  test("defines exactly the native functions that JavaScript calls", () => {
    const calledNames = findMatches(
      readSource("modules/rollcue-background/index.js"),
      /getNativeModule\(\)\.(\w+)/g,
    );
    const nativeSource =
      readSource(`${KOTLIN_DIRECTORY}/RollcueBackgroundModule.kt`) +
      readSource(`${SWIFT_DIRECTORY}/RollcueBackgroundModule.swift`);
    const definedNames = findMatches(nativeSource, /Function(?:<\w+>)?\("(\w+)"\)/g);

    assert.deepEqual(new Set(definedNames), new Set(calledNames));
  });

  test("spells shared strings alike in every language", () => {
    for (const [text, filePaths] of Object.entries(SHARED_STRINGS)) {
      for (const filePath of filePaths) {
        assert.ok(readSource(filePath).includes(`"${text}"`), `${filePath} lacks "${text}"`);
      }
    }
  });

  test("uses only palette colors in the iOS widget", () => {
    const paletteColors = findMatches(readSource("assets/themes/palettes.js"), /"#(\w{6})"/g);
    const widgetColors = findMatches(readSource("targets/widget/Theme.swift"), /hex: 0x(\w{6})/g);

    assert.deepEqual(
      widgetColors.filter((color) => !paletteColors.includes(color)),
      [],
    );
  });
}

module.exports = { checkNativeSources };
