const PHONE_VIEWPORT = { width: 390, height: 844 };
// The first request waits for Metro to build the bundle.
const LOAD_TIMEOUT_MS = 300_000;
const ACTION_TIMEOUT_MS = 45_000;

/** Opens a fresh install of the preview at phone size, and returns the functions that drive it. */
async function openPreview(browser, url, contextOptions = {}) {
  const context = await browser.newContext({ viewport: PHONE_VIEWPORT, ...contextOptions });
  const page = await context.newPage();
  const consoleErrors = [];
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  page.on("pageerror", (error) => consoleErrors.push(error.message));
  page.on("console", (message) => message.type() === "error" && consoleErrors.push(message.text()));

  const findControl = (name, role = "button") => page.getByRole(role, { name, exact: true }).last();
  const press = (name, role) => findControl(name, role).click();

  function waitForText(text) {
    return page.getByText(text, { exact: true }).filter({ visible: true }).first().waitFor();
  }

  // Waiting for one exact timer text could miss its second on a slow machine.
  function waitForElapsed(elapsedSec) {
    return page.waitForFunction((minimumSec) => {
      const [minutes, seconds] = globalThis.document
        .querySelector("[role=timer]")
        .textContent.split(":");
      return 60 * Number(minutes) + Number(seconds) >= minimumSec;
    }, elapsedSec);
  }

  async function runInPanel(callback) {
    await press("Simulator");
    const result = await callback(page.getByTestId("simulator-panel"));
    await press("Simulator");
    return result;
  }

  /** Presses the simulator controls named in `labels`, in order. */
  function simulate(...labels) {
    return runInPanel(async (panel) => {
      for (const label of labels) await panel.getByText(label, { exact: true }).first().click();
    });
  }

  /** Presses a simulator control that reloads the page. */
  async function relaunch(label) {
    await press("Simulator");
    const load = page.waitForEvent("load");
    await page.getByText(label, { exact: true }).click();
    await load;
  }

  function readPanel(testId) {
    return runInPanel((panel) => panel.getByTestId(testId).innerText());
  }

  /** Starts on the pairing screen and ends on a connected Remote. */
  async function pairCamera(nickname, deviceName) {
    await press(new RegExp(`^${deviceName}`));
    await page.getByLabel("Nickname").fill(nickname);
    await press("Save");
    await findControl(`${nickname}, Connected. Cameras`).waitFor();
    await waitForText("updated 0s ago");
  }

  async function pairFirstCamera(nickname = "Helmet", deviceName = "GoPro 4821") {
    await press("Pair camera");
    await pairCamera(nickname, deviceName);
  }

  async function pairNextCamera(nickname, deviceName) {
    await press(/\. Cameras$/);
    await press("Pair new");
    await pairCamera(nickname, deviceName);
  }

  async function startRecording() {
    await press("Start recording");
    await findControl("Stop recording").waitFor();
  }

  await page.goto(url, { timeout: LOAD_TIMEOUT_MS });
  await waitForText("No cameras paired");

  return {
    page,
    consoleErrors,
    findControl,
    press,
    waitForText,
    waitForElapsed,
    simulate,
    relaunch,
    readPanel,
    pairFirstCamera,
    pairNextCamera,
    startRecording,
    close: () => context.close(),
  };
}

module.exports = { openPreview };
