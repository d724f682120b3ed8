// The main flows in Chromium, against `npm run dev`, with real timers and real expo-sqlite.
const assert = require("node:assert/strict");
const { after, before, test } = require("node:test");
const { launchChromium } = require("../../scripts/chromium");
const { startDevServer } = require("../../scripts/preview/devServer");
const { openPreview } = require("../../scripts/preview/openPreview");

const RECORDING_COLOR = "rgb(200, 16, 46)";

let browser = null;
let server = null;

before(async () => {
  browser = await launchChromium();
  server = await startDevServer();
});

after(async () => {
  server?.stop();
  await browser?.close();
});

/** Runs `flow` on a freshly paired camera, and fails on any console error. */
function testFlow(name, flow) {
  test(name, async (context) => {
    const app = await openPreview(browser, server.url);
    context.after(app.close);
    await app.pairFirstCamera();
    await flow(app);
    assert.deepEqual(app.consoleErrors, []);
  });
}

function getBackgroundColor({ page }) {
  return page
    .getByTestId("remote")
    .evaluate((element) => getComputedStyle(element).backgroundColor);
}

async function dragMouse({ page }, from, offsetX, holdMs = 0) {
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(from.x + offsetX, from.y, { steps: 8 });
  await page.waitForTimeout(holdMs);
  await page.mouse.up();
}

async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: Math.round(x + width / 2), y: Math.round(y + height / 2) };
}

testFlow("records, marks two HiLights and stops", async (app) => {
  await app.startRecording();
  await app.press("HiLight");
  await app.waitForElapsed(3);
  await app.press("HiLight");
  await app.waitForText("2");
  assert.equal(await getBackgroundColor(app), RECORDING_COLOR);

  await app.press("Stop recording");
  await app.findControl("Start recording").waitFor();

  assert.equal(await app.readPanel("log-Haptics"), "start, hilight, hilight, stop");
});

testFlow("returns to idle when the acknowledgement takes 6 s", async (app) => {
  await app.simulate("Delay acknowledgement 6 s");

  await app.press("Start recording");
  await app.waitForText("Camera did not confirm");

  assert.equal(await app.readPanel("log-Haptics"), "none");
});

testFlow("resumes a recording after link loss, with no stop sent", async (app) => {
  await app.startRecording();

  await app.simulate("In range");
  await app.waitForText("Camera may still be recording — reconnecting");
  await app.simulate("In range");
  await app.findControl("Stop recording").waitFor();

  assert.doesNotMatch(await app.readPanel("log-Commands"), /stop/);
});

testFlow("returns to a running recording after a restart", async (app) => {
  await app.startRecording();

  await app.relaunch("Restart app");
  await app.findControl("Stop recording").waitFor();

  assert.equal(await getBackgroundColor(app), RECORDING_COLOR);
});

testFlow("wakes a sleeping camera without recording", async (app) => {
  await app.press("Sleep");
  await app.waitForText("Asleep");

  await app.press("Wake");
  await app.waitForText("Connected");

  assert.equal(await app.readPanel("camera-state"), "GoPro 4821: on, linked, not recording");
});

testFlow("wakes and records with one press", async (app) => {
  await app.press("Sleep");
  await app.waitForText("Asleep");

  await app.startRecording();

  assert.equal(await app.readPanel("camera-state"), "GoPro 4821: on, linked, recording");
});

testFlow("swipes to Photo and lists its presets", async (app) => {
  await app.waitForText("Standard");

  await dragMouse(app, await getCenter(app.findControl("Time Lapse", "radio")), -50);
  await app.waitForText("2,318");
  await app.press("Presets");

  await app.waitForText("Photo presets");
  assert.equal(await app.page.getByRole("radio").count(), 3);
});

testFlow("disables Presets while recording", async (app) => {
  await app.startRecording();

  await app.press("Presets");
  await app.waitForText("Stop recording first");

  assert.equal(await app.findControl(/^Cinematic/, "radio").isDisabled(), true);
});

testFlow("disconnects the previous camera on a switch", async (app) => {
  await app.pairNextCamera("Handlebar", "GoPro 0937");
  await app.press(/\. Cameras$/);

  await app.press("Set active: Helmet");
  await app.findControl("Helmet, Connected. Cameras").waitFor();

  await app.simulate("MAX 2");
  assert.match(await app.readPanel("camera-state"), /no link/);
});

testFlow("shows Bluetooth off on the chip and the widget", async (app) => {
  await app.simulate("Bluetooth off");

  await app.findControl("Helmet, Not connected. Cameras").waitFor();

  assert.match(await app.readPanel("widget"), /Not connected/);
});

testFlow("records without a battery status", async (app) => {
  await app.simulate("Omit battery");
  await app.page.getByLabel("Battery: unknown").waitFor();

  await app.startRecording();

  assert.equal(await getBackgroundColor(app), RECORDING_COLOR);
});

testFlow("confirms a background toggle with a notification", async (app) => {
  await app.simulate("App in background");

  await app.press("Widget toggle");
  await app.waitForText("Recording?");

  assert.equal(
    await app.readPanel("log-Notifications"),
    "confirmation, vibrates: Recording (Helmet)",
  );
});

testFlow("unlocks after a hold, without pressing what appears under the finger", async (app) => {
  await app.startRecording();
  await app.press("Lock screen");

  await dragMouse(app, await getCenter(app.findControl("Hold to unlock")), 0, 1500);
  await app.findControl("HiLight").waitFor();

  assert.doesNotMatch(await app.readPanel("log-Commands"), /hilight/);
});

testFlow("keeps the shutter in one position in every state", async (app) => {
  const getShutterCenter = () => getCenter(app.page.getByTestId("shutter"));
  const centers = [await getShutterCenter()];

  for (const label of ["Shutter button", "Overheat", "Bluetooth off"]) {
    await app.simulate(label);
    centers.push(await getShutterCenter());
  }

  assert.deepEqual(centers, Array(4).fill(centers[0]));
});
