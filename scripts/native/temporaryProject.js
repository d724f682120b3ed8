const { execFileSync } = require("node:child_process");
const fs = require("node:fs");
const os = require("node:os");
const path = require("node:path");

const REPOSITORY_DIRECTORY = path.join(__dirname, "..", "..");
const PREBUILD_INPUTS = [
  "app.config.js",
  "package.json",
  "assets",
  "modules",
  "plugins",
  "targets",
];

function runNodeScript(projectDirectory, scriptPath, args) {
  return execFileSync(process.execPath, [require.resolve(scriptPath), ...args], {
    cwd: projectDirectory,
    env: { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    encoding: "utf8",
    stdio: "pipe",
  });
}

/** Prebuild rewrites package.json and adds files to targets/, so it runs on a copy. */
function createTemporaryProject() {
  const projectDirectory = fs.realpathSync(fs.mkdtempSync(path.join(os.tmpdir(), "rollcue-")));
  for (const name of PREBUILD_INPUTS) {
    fs.cpSync(path.join(REPOSITORY_DIRECTORY, name), path.join(projectDirectory, name), {
      recursive: true,
    });
  }
  const dependencyDirectory = path.join(REPOSITORY_DIRECTORY, "node_modules");
  fs.symlinkSync(dependencyDirectory, path.join(projectDirectory, "node_modules"), "junction");

  function resolvePath(filePath) {
    return path.resolve(projectDirectory, filePath);
  }

  return {
    readFile: (filePath) => fs.readFileSync(resolvePath(filePath), "utf8"),
    hasFile: (filePath) => fs.existsSync(resolvePath(filePath)),
    listFiles: (directory, pattern) =>
      fs
        .readdirSync(resolvePath(directory), { recursive: true })
        .filter((filePath) => pattern.test(filePath))
        .map((filePath) => path.join(directory, filePath)),
    runPrebuild: () =>
      runNodeScript(projectDirectory, "expo/bin/cli", ["prebuild", "--no-install"]),
    runAutolinking: (command, platform) =>
      JSON.parse(
        runNodeScript(projectDirectory, "expo/bin/autolinking", [
          command,
          "-p",
          platform,
          "--json",
        ]),
      ),
    removeDirectory: () => fs.rmSync(projectDirectory, { recursive: true }),
  };
}

module.exports = { createTemporaryProject, REPOSITORY_DIRECTORY };
