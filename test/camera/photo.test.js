import {
  createCameraOptions,
  launchDisconnectedApp,
  PHOTO_MODE,
  pressShutter,
  waitForPhase,
} from "../support/actions";
import { countRequests, getNotice, trackPhases } from "../support/observations";
import { launchApp } from "../support/testApp";

function launchPhotoApp(faults) {
  return launchApp(createCameraOptions({ ...PHOTO_MODE, faults }));
}

describe("a single photo", () => {
  test("counts one flash at the acknowledgement", async () => {
    const app = await launchPhotoApp();

    await pressShutter(app);

    expect(app.getRemote().photoCount).toBe(1);
  });

  test("counts no flash when the camera rejects it", async () => {
    const app = await launchPhotoApp({ rejectsCommands: true });

    await pressShutter(app);

    expect(app.getRemote().photoCount).toBe(0);
  });

  test("never becomes a recording while Encoding lasts under 2 s", async () => {
    const app = await launchPhotoApp({ photoDurationMs: 1900 });
    const phases = trackPhases(app);

    await pressShutter(app, 10_000);

    expect(phases).toEqual(["idle", "starting", "idle"]);
  });

  test("raises no notice when Encoding is never set", async () => {
    const app = await launchPhotoApp({ ignoresShutter: true });

    await pressShutter(app, 10_000);

    expect(getNotice(app)).toBeNull();
  });

  test("is followed by a second photo, not a stop, on a quick second press", async () => {
    const app = await launchPhotoApp();
    await pressShutter(app);

    await pressShutter(app, 2000);

    expect(app.getRemote().photoCount).toBe(2);
    expect(countRequests(app, "stop")).toBe(0);
  });
});

describe("a long exposure", () => {
  const LONG_EXPOSURE = { photoDurationMs: 10_000 };

  test("counts as recording 2 s after Encoding = 1", async () => {
    const app = await launchPhotoApp(LONG_EXPOSURE);

    app.fakeCamera.pressShutterButton();

    expect(await waitForPhase(app, "recording")).toBe(2000);
  });

  test("can be stopped", async () => {
    const app = await launchPhotoApp(LONG_EXPOSURE);
    await pressShutter(app, 4000);

    await pressShutter(app);

    expect(app.fakeCamera.isRecording()).toBe(false);
  });

  test("ends without a notice", async () => {
    const app = await launchPhotoApp(LONG_EXPOSURE);

    await pressShutter(app, 11_000);

    expect(app.getPhase()).toBe("idle");
    expect(getNotice(app)).toBeNull();
  });
});

describe("a press on a fresh connection", () => {
  const VIDEO_MODE = { groupId: 1000, presetId: 0 };

  async function pressAfterModeChange(cachedMode, actualMode, faults) {
    const app = await launchDisconnectedApp(createCameraOptions({ ...cachedMode, faults }));
    app.fakeCamera.update(actualMode);
    await pressShutter(app, 10_000);
    return app;
  }

  test("uses the cached mode before the camera has reported one", async () => {
    const app = await pressAfterModeChange(PHOTO_MODE, PHOTO_MODE);

    expect(app.phone.outputs.haptics).toEqual(["photo"]);
  });

  test("uses the reported mode when it precedes the acknowledgement", async () => {
    const app = await pressAfterModeChange(VIDEO_MODE, PHOTO_MODE, { commandDelayMs: 1000 });

    expect(app.phone.outputs.haptics).toEqual(["photo"]);
  });

  test.each([
    ["Video", "idle", VIDEO_MODE, PHOTO_MODE],
    ["Photo", "recording", PHOTO_MODE, VIDEO_MODE],
  ])("corrects a stale cached %s mode to %s without a notice", async (_, phase, cached, actual) => {
    const app = await pressAfterModeChange(cached, actual);

    expect(app.getPhase()).toBe(phase);
    expect(getNotice(app)).toBeNull();
  });
});
