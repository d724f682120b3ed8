const { execFileSync } = require("node:child_process");
const fs = require("node:fs");
const os = require("node:os");
const path = require("node:path");

const PROJECT_DIRECTORY = path.resolve(__dirname, "..");
const PLATFORMS = ["android", "ios"];

function readBundle(outputDirectory, bundlePath) {
  const filePath = path.join(outputDirectory, bundlePath);
  const { sources } = JSON.parse(fs.readFileSync(`${filePath}.map`, "utf8"));
  return { byteCount: fs.statSync(filePath).size, sources };
}

/**
 * Runs `expo export` on the production entry. Returns `{ byteCount, sources }` by platform: the size
 * of the Hermes bytecode, and the paths of its modules, such as "/lib/createServices.js".
 */
function exportBundles() {
  const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), "rollcue-export-"));
  const platformOptions = PLATFORMS.flatMap((platform) => ["--platform", platform]);
  try {
    execFileSync(
      process.execPath,
      [
        require.resolve("expo/bin/cli"),
        "export",
        ...platformOptions,
        "--source-maps",
        "--output-dir",
        outputDirectory,
      ],
      {
        cwd: PROJECT_DIRECTORY,
        env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
        stdio: "pipe",
      },
    );
    const { fileMetadata } = JSON.parse(
      fs.readFileSync(path.join(outputDirectory, "metadata.json"), "utf8"),
    );
    return Object.fromEntries(
      PLATFORMS.map((platform) => [
        platform,
        readBundle(outputDirectory, fileMetadata[platform].bundle),
      ]),
    );
  } finally {
    fs.rmSync(outputDirectory, { recursive: true });
  }
}

module.exports = { exportBundles, PLATFORMS };
