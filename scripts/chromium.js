const fs = require("node:fs");
const path = require("node:path");
const { chromium } = require("playwright-core");

const EXECUTABLE_NAMES = ["chromium", "chromium-browser"];
// Chromium otherwise contacts its update and sync servers on every launch.
const OFFLINE_FLAGS = [
  "--disable-background-networking",
  "--disable-component-update",
  "--disable-sync",
  "--disable-quic",
  "--no-first-run",
];

function findChromiumPath() {
  const configuredPath = process.env.CHROMIUM_PATH;
  if (configuredPath) {
    if (!fs.existsSync(configuredPath)) {
      throw new Error(`CHROMIUM_PATH is "${configuredPath}", which does not exist.`);
    }
    return configuredPath;
  }

  const executablePath = (process.env.PATH ?? "")
    .split(path.delimiter)
    .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)))
    .find((candidatePath) => fs.existsSync(candidatePath));
  if (!executablePath) {
    throw new Error(
      `No ${EXECUTABLE_NAMES.join(" or ")} on PATH. Install Chromium, or set CHROMIUM_PATH to its executable.`,
    );
  }
  return executablePath;
}

/** Launches the installed Chromium headless and resolves to a Playwright `Browser`. */
async function launchChromium() {
  return chromium.launch({ executablePath: findChromiumPath(), args: OFFLINE_FLAGS });
}

module.exports = { launchChromium };
