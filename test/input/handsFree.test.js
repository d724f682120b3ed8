import {
  createDoubleTapTrace,
  createSingleTapTrace,
  createTrailVibrationTrace,
  createWalkingTrace,
} from "../fakes/motionTraces";
import { changeSettings, createCameraOptions, moveToBackground } from "../support/actions";
import { countRequests, getTransientText } from "../support/observations";
import {
  advanceTime,
  launchApp,
  launchRecordingApp,
  launchSleepingApp,
  REPLY_MS,
  WAKE_MS,
} from "../support/testApp";

async function showRemote(launch, settings, cameraState) {
  const app = await launch({ ...createCameraOptions(cameraState), settings });
  app.services.setRemoteVisible(true);
  return app;
}

function pressVolumeKey(app, direction) {
  app.phone.volumeKeys.emit(direction);
  return advanceTime(REPLY_MS);
}

function playTrace(app, samples) {
  samples.forEach(app.phone.accelerometer.emit);
  return advanceTime(WAKE_MS);
}

describe("volume keys by default", () => {
  test.each([
    [["up"], "photo"],
    [["up", "up"], "timelapse"],
    [["up", "up", "up"], "video"],
    [["down"], "timelapse"],
    [["up", "down"], "video"],
  ])("%j from Video selects %s", async (directions, expectedMode) => {
    const app = await showRemote(launchApp);

    for (const direction of directions) await pressVolumeKey(app, direction);

    expect(app.getRemote().status.mode).toBe(expectedMode);
  });

  test("are refused while recording", async () => {
    const app = await showRemote(launchRecordingApp);

    await pressVolumeKey(app, "up");

    expect(getTransientText(app)).toBe("Stop recording first");
    expect(app.getPhase()).toBe("recording");
  });

  test("send nothing to a camera with a single mode", async () => {
    const app = await showRemote(launchApp, {}, { modelId: 60 });

    await pressVolumeKey(app, "up");

    expect(countRequests(app, "loadGroup")).toBe(0);
  });
});

describe("volume keys set to Record and HiLight", () => {
  const SETTINGS = { volumeKeys: "record" };

  test.each([
    ["starts", launchApp, "recording"],
    ["stops", launchRecordingApp, "idle"],
  ])("up %s the recording", async (_, launch, expectedPhase) => {
    const app = await showRemote(launch, SETTINGS);

    await pressVolumeKey(app, "up");

    expect(app.getPhase()).toBe(expectedPhase);
  });

  test("down marks a HiLight", async () => {
    const app = await showRemote(launchRecordingApp, SETTINGS);

    await pressVolumeKey(app, "down");

    expect(app.getRemote().recording).toMatchObject({ phase: "recording", hilightCount: 1 });
  });

  test("up does not stop while the touch lock is on", async () => {
    const app = await showRemote(launchRecordingApp, SETTINGS);
    app.getSession().setTouchLock(true);

    await pressVolumeKey(app, "up");

    expect(app.getPhase()).toBe("recording");
  });

  test("take effect as soon as the setting changes", async () => {
    const app = await showRemote(launchApp);
    changeSettings(app, SETTINGS);

    await pressVolumeKey(app, "up");

    expect(app.getPhase()).toBe("recording");
  });
});

describe("double-tap", () => {
  const SETTINGS = { doubleTap: true };

  test("is off by default", async () => {
    const app = await showRemote(launchApp);

    expect(app.phone.accelerometer.getListenerCount()).toBe(0);
  });

  test.each([
    ["an idle", launchApp],
    ["a sleeping", launchSleepingApp],
  ])("starts %s camera", async (_, launch) => {
    const app = await showRemote(launch, SETTINGS);

    await playTrace(app, createDoubleTapTrace());

    expect(app.getPhase()).toBe("recording");
  });

  test("never stops a recording", async () => {
    const app = await showRemote(launchRecordingApp, SETTINGS);

    await playTrace(app, createDoubleTapTrace());

    expect(countRequests(app, "stop")).toBe(0);
  });

  test("never stops an uncertain recording", async () => {
    const app = await showRemote(launchRecordingApp, SETTINGS);
    app.fakeCamera.dropLink();

    await playTrace(app, createDoubleTapTrace());

    expect(countRequests(app, "stop")).toBe(0);
  });

  test.each([
    ["a single tap", createSingleTapTrace],
    ["walking", createWalkingTrace],
    ["trail vibration", createTrailVibrationTrace],
  ])("does not start on %s", async (_, createTrace) => {
    const app = await showRemote(launchApp, SETTINGS);

    await playTrace(app, createTrace());

    expect(countRequests(app, "start")).toBe(0);
  });
});

describe.each([
  ["volumeKeys", { volumeKeys: "off" }],
  ["accelerometer", { doubleTap: false }],
])("the %s listener", (adapterName, offSettings) => {
  const SETTINGS = { volumeKeys: "mode", doubleTap: true };

  test("is not registered before Remote is shown", async () => {
    const app = await launchApp({ settings: SETTINGS });

    expect(app.phone[adapterName].getListenerCount()).toBe(0);
  });

  test("is registered once when Remote is shown again", async () => {
    const app = await showRemote(launchApp, SETTINGS);

    [false, true, true].forEach(app.services.setRemoteVisible);

    expect(app.phone[adapterName].getListenerCount()).toBe(1);
  });

  test.each([
    ["its setting is off", (app) => changeSettings(app, offSettings)],
    ["Remote is hidden", (app) => app.services.setRemoteVisible(false)],
    ["the app leaves the foreground", moveToBackground],
  ])("is released when %s", async (_, act) => {
    const app = await showRemote(launchApp, SETTINGS);

    act(app);

    expect(app.phone[adapterName].getListenerCount()).toBe(0);
  });
});
