// Generates both native projects and checks what can be checked without Xcode or the Android SDK.
const { describe } = require("node:test");
const { checkAndroidProject } = require("./native/checkAndroidProject");
const { checkIosProject } = require("./native/checkIosProject");
const { checkNativeSources } = require("./native/checkNativeSources");
const { createTemporaryProject } = require("./native/temporaryProject");

const project = createTemporaryProject();
process.on("exit", project.removeDirectory);
project.runPrebuild();

describe("Android project", () => checkAndroidProject(project));
describe("iOS project", () => checkIosProject(project));
describe("native sources", () => checkNativeSources(project));
