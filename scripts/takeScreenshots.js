// Drives the preview into every state and saves it at two sizes in both themes.
// Usage: npm run screenshots [-- <scenario name> ...]
const path = require("node:path");
const { launchChromium } = require("./chromium");
const { startDevServer } = require("./preview/devServer");
const { openPreview } = require("./preview/openPreview");
const listScenarios = require("./screenshots/listScenarios");
const remoteScenarios = require("./screenshots/remoteScenarios");
const setupScenarios = require("./screenshots/setupScenarios");

const SCENARIOS = { ...setupScenarios, ...remoteScenarios, ...listScenarios };
const OUTPUT_DIRECTORY = path.resolve(__dirname, "../screenshots");
const WORKER_COUNT = 2;
const ANIMATION_MS = 300;
const THEME_CHANGE_MS = 100;

// The last one is the size at which scenarios run.
const DEVICES = [
  { width: 320, height: 568, insets: { top: 20, bottom: 0 } },
  { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
];
// The simulator's handle and Expo's error overlay are not part of the app.
const HIDDEN_TOOLING_CSS = `
  [data-testid="simulator-handle"] { opacity: 0; }
  #error-overlay, #error-toast { display: none; }`;

async function captureState(page, cdpSession, stateName) {
  for (const { width, height, insets } of DEVICES) {
    await cdpSession.send("Emulation.setSafeAreaInsetsOverride", { insets });
    await page.setViewportSize({ width, height });
    await page.waitForTimeout(ANIMATION_MS);
    for (const colorScheme of ["light", "dark"]) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(THEME_CHANGE_MS);
      const filePath = path.join(
        OUTPUT_DIRECTORY,
        `${width}x${height}-${colorScheme}`,
        `${stateName}.png`,
      );
      await page.screenshot({ path: filePath, style: HIDDEN_TOOLING_CSS });
    }
  }
}

async function runScenario(browser, url, name) {
  const app = await openPreview(browser, url, { colorScheme: "dark" });
  const cdpSession = await app.page.context().newCDPSession(app.page);
  await SCENARIOS[name](app, (stateName) => captureState(app.page, cdpSession, stateName));
  await app.close();
  console.log(`Captured ${name}`);
}

async function takeScreenshots(requestedNames) {
  const names = requestedNames.length > 0 ? requestedNames : Object.keys(SCENARIOS);
  const unknownName = names.find((name) => !(name in SCENARIOS));
  if (unknownName) {
    throw new Error(
      `Unknown scenario "${unknownName}". Known: ${Object.keys(SCENARIOS).join(", ")}`,
    );
  }

  const browser = await launchChromium();
  const server = await startDevServer();
  async function runWorker() {
    while (names.length > 0) await runScenario(browser, server.url, names.shift());
  }
  try {
    await Promise.all(Array.from({ length: WORKER_COUNT }, runWorker));
    console.log(`Saved to ${OUTPUT_DIRECTORY}`);
  } finally {
    server.stop();
    await browser.close();
  }
}

takeScreenshots(process.argv.slice(2));
