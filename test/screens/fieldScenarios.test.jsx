// Failures that riders have reported with other remotes, replayed on the fake camera.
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

describe("a camera that stops by itself after 27 minutes", () => {
  async function stopAfter27Minutes() {
    const captureStartedAt = Date.now() - 27 * MINUTE_MS;
    const { fakeCamera } = await renderApp(createCameraOptions({ captureStartedAt }));
    await simulate(() => fakeCamera.abortCapture());
  }

  test("ends the red screen at once", async () => {
    await stopAfter27Minutes();

    expect(isScreenSolidRed()).toBe(false);
  });

  test("leaves a notice that stays", async () => {
    await stopAfter27Minutes();

    await waitMs(MINUTE_MS);

    expect(screen.getByText(/^Camera stopped recording after 27:0\d$/)).toBeOnTheScreen();
  });
});

describe("a camera that overheats, stops and drops the link", () => {
  test("warns before the stop", async () => {
    const { fakeCamera } = await renderRecordingApp();

    await simulate(() => fakeCamera.update({ isOverheating: true }));

    expect(screen.getByText("Camera is overheating")).toBeOnTheScreen();
    expect(isScreenSolidRed()).toBe(true);
  });

  test("names the heat in the notice, with no stop sent", async () => {
    const { fakeCamera } = await renderRecordingApp();
    await simulate(() => fakeCamera.update({ isOverheating: true }), 1000);

    await simulate(() => fakeCamera.abortCapture(), 1000);
    await simulate(() => fakeCamera.update({ power: "off" }), 20_000);

    expect(screen.getByText("The camera overheated.")).toBeOnTheScreen();
    expect(fakeCamera.getRequests("stop")).toEqual([]);
  });
});

describe("a battery that falls through 20% before the link drops", () => {
  async function drainBattery() {
    const app = await renderRecordingApp({ settings: { speech: true } });
    for (const batteryPercent of [21, 20, 19]) {
      await simulate(() => app.fakeCamera.update({ batteryPercent }), 1000);
    }
    await simulate(() => app.fakeCamera.update({ isInRange: false }));
    return app;
  }

  test("warns once", async () => {
    const { phone } = await drainBattery();

    expect(phone.outputs.speech.filter((text) => text === "Battery is low")).toHaveLength(1);
  });

  test("keeps the last battery value on the uncertain screen", async () => {
    await drainBattery();

    expect(screen.getByText(UNCERTAIN_TEXT)).toBeOnTheScreen();
    expect(screen.getByLabelText("Battery: 19%")).toBeOnTheScreen();
  });
});

test("a card error that ends the recording is named in the notice", async () => {
  const { fakeCamera } = await renderRecordingApp();

  await simulate(() => fakeCamera.abortCapture({ card: "error" }));

  expect(screen.getByText(/^Camera stopped recording after/)).toBeOnTheScreen();
  expect(screen.getByText("The card has an error.")).toBeOnTheScreen();
});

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

test("start and stop play different haptics", async () => {
  const { phone } = await renderRecordingApp();

  await press("Stop recording");

  expect(phone.outputs.haptics).toEqual(["start", "stop"]);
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

describe("a camera already 754 s into a recording at connect", () => {
  function renderLateApp() {
    return renderApp(createCameraOptions({ captureStartedAt: Date.now() - 754_000 }));
  }

  test("shows 12:34", async () => {
    await renderLateApp();

    expect(screen.getByRole("timer")).toHaveTextContent("12:34");
  });

  test("accepts HiLight", async () => {
    const { phone } = await renderLateApp();

    await press("HiLight");

    expect(phone.outputs.haptics).toEqual(["hilight"]);
  });

  test("accepts stop", async () => {
    const { fakeCamera } = await renderLateApp();
    await waitMs(1000);

    await press("Stop recording");

    expect(fakeCamera.isRecording()).toBe(false);
  });
});

test("a save that takes 8 s shows Saving…, with no error and no return to red", async () => {
  await renderRecordingApp(createCameraOptions({ faults: { saveDurationMs: 8000 } }));
  await press("Stop recording");

  const samples = [];
  for (let second = 0; second < 9; second += 1) {
    const isSaving = screen.queryByText("Saving…") !== null;
    samples.push({
      isSaving,
      isRed: isScreenSolidRed(),
      hasError: screen.queryByText(/^Camera /) !== null,
    });
    await waitMs(1000);
  }

  const savingSample = { isSaving: true, isRed: false, hasError: false };
  expect(samples).toEqual([...Array(8).fill(savingSample), { ...savingSample, isSaving: false }]);
});

test("a custom preset name split across packets is shown whole", async () => {
  const customName = "Schnée 雪山滑雪 🏔️ día";
  const presets = [{ id: 0, groupId: 1000, titleId: 94, customName, settings: [] }];

  await renderApp(createCameraOptions({ presets }));

  expect(screen.getByText(customName)).toBeOnTheScreen();
});

test("a refused preset query mismatches no reply, and the shutter works", async () => {
  await renderRecordingApp(
    createCameraOptions({ modelId: 57, faults: { refusesPresetQuery: true } }),
  );

  expect(screen.getByLabelText("Battery: 82%")).toBeOnTheScreen();
  expect(isScreenSolidRed()).toBe(true);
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
