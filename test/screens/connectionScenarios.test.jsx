// Connection failures that riders have reported with other remotes, replayed on the fake camera.
import { createCameraOptions, suspendProcess } from "../support/actions";
import {
  isScreenSolidRed,
  press,
  renderApp,
  renderRecordingApp,
  screen,
  selectNearbyCamera,
  simulate,
  waitMs,
} from "../support/renderApp";
import { CONNECT_MS, REPLY_MS, WAKE_MS } from "../support/testApp";

const MINUTE_MS = 60_000;
const UNCERTAIN_TEXT = "Camera may still be recording — reconnecting";

function getRequestNames(fakeCamera) {
  return fakeCamera.requestLog.map(({ name }) => name);
}

describe("a link that stays up while replies stop", () => {
  test("is uncertain within 10 s", async () => {
    const { fakeCamera } = await renderRecordingApp();

    await simulate(() => fakeCamera.setFaults({ isUnresponsive: true }), 10_000);

    expect(screen.getByText(UNCERTAIN_TEXT)).toBeOnTheScreen();
  });

  test("is closed and retried", async () => {
    const app = await renderRecordingApp();

    await simulate(() => app.fakeCamera.setFaults({ isUnresponsive: true }), 12_000);

    expect(app.getConnectTimes()).toHaveLength(2);
  });
});

describe("a camera that rejects commands while booting", () => {
  async function wakeAndRecord() {
    const { fakeCamera } = await renderApp();
    await press("Sleep");
    fakeCamera.setFaults({ commandReadyDelayMs: 2000 });
    fakeCamera.requestLog.length = 0;
    await press("Start recording", { durationMs: WAKE_MS + 3000 });
    return fakeCamera;
  }

  test("accepts exactly one start", async () => {
    const fakeCamera = await wakeAndRecord();

    expect(fakeCamera.getRequests("start").filter(({ isAccepted }) => isAccepted)).toHaveLength(1);
  });

  test("accepts it before presets load", async () => {
    const names = getRequestNames(await wakeAndRecord());

    expect(names.lastIndexOf("start")).toBeLessThan(names.indexOf("getPresets"));
  });
});

describe("a HERO13 whose first connection after waking drops", () => {
  async function wakeAndRecord() {
    const app = await renderApp(createCameraOptions({ modelId: 65 }));
    await press("Sleep");
    app.fakeCamera.setFaults({ droppedConnectionCount: 1 });
    await press("Start recording", { durationMs: 15_000 });
    return app;
  }

  test("records from the same press", async () => {
    await wakeAndRecord();

    expect(isScreenSolidRed()).toBe(true);
  });

  test("is never subscribed to network management", async () => {
    const { operations } = await wakeAndRecord();

    expect(operations.filter(({ channel }) => channel === "network")).toEqual([]);
  });
});

test("a camera held by another app gets a hint that names Quik", async () => {
  await renderApp(createCameraOptions({ isHeldByOtherApp: true }));

  await waitMs(15_000);

  expect(screen.getByText(/close the Quik app/)).toBeOnTheScreen();
});

describe("a bond lost to a factory reset", () => {
  const RESET_CAMERA = createCameraOptions({ isBonded: false, isPairingMode: true });

  test("stops the retries", async () => {
    const app = await renderApp(RESET_CAMERA);

    await waitMs(MINUTE_MS);

    expect(app.getConnectTimes()).toHaveLength(1);
  });

  test("keeps the nickname when paired again", async () => {
    await renderApp(RESET_CAMERA);

    await press("Pair again");
    await selectNearbyCamera(/^GoPro 4821/);
    await press("Save", { durationMs: CONNECT_MS });

    expect(screen.getByRole("button", { name: "Helmet, Connected. Cameras" })).toBeOnTheScreen();
  });
});

describe("a camera asleep for over 8 hours", () => {
  async function pressShutterInVain() {
    const { fakeCamera } = await renderApp();
    await press("Sleep");
    fakeCamera.update({ power: "off" });
    await press("Start recording", { durationMs: 15_000 });
    return fakeCamera;
  }

  test("gets a hint that names the power button", async () => {
    await pressShutterInVain();

    expect(screen.getByText(/power button/)).toBeOnTheScreen();
  });

  test("does not record once it is turned on", async () => {
    const fakeCamera = await pressShutterInVain();

    await simulate(fakeCamera.pressPowerButton, 20_000);

    expect(screen.getByText("Connected")).toBeOnTheScreen();
    expect(fakeCamera.getRequests("start")).toEqual([]);
  });
});

describe("timers that freeze for 5 minutes", () => {
  const freezeTimers = () => suspendProcess(5 * MINUTE_MS);

  test("send one probe on resume and keep the link", async () => {
    const { fakeCamera } = await renderApp();
    fakeCamera.requestLog.length = 0;

    await simulate(freezeTimers, 3000 + REPLY_MS);

    expect(getRequestNames(fakeCamera)).toEqual(["keepAlive"]);
    expect(screen.getByText("Connected")).toBeOnTheScreen();
  });

  test("send no stale start", async () => {
    const { fakeCamera } = await renderApp();
    await press("Sleep");
    await press("Start recording");

    await simulate(freezeTimers, 20_000);

    expect(fakeCamera.getRequests("start")).toEqual([]);
  });
});
