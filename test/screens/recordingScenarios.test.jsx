// Recording failures that riders have reported with other remotes, replayed on the fake camera.
import { createCameraOptions } from "../support/actions";
import {
  isScreenSolidRed,
  press,
  renderApp,
  renderRecordingApp,
  screen,
  simulate,
  waitMs,
} from "../support/renderApp";

const MINUTE_MS = 60_000;
const UNCERTAIN_TEXT = "Camera may still be recording — reconnecting";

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

test("start and stop play different haptics", async () => {
  const { phone } = await renderRecordingApp();

  await press("Stop recording");

  expect(phone.outputs.haptics).toEqual(["start", "stop"]);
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
