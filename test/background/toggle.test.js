import {
  createCameraOptions,
  createRecordingState,
  launchHeadlessApp,
  moveIntoRange,
  moveToForeground,
  PHOTO_MODE,
  pressShutter,
  relaunchApp,
  runQuickAction,
  STATUS_IDS,
  suspendProcess,
} from "../support/actions";
import { countRequests } from "../support/observations";
import {
  advanceTime,
  createTestApp,
  launchApp,
  launchRecordingApp,
  launchSleepingApp,
} from "../support/testApp";

function launchBesideRecordingCamera(faults) {
  return launchHeadlessApp(createCameraOptions({ ...createRecordingState(60), faults }));
}

test("starts a recording from a cold start, before the stored data has loaded", async () => {
  const app = await createTestApp();
  app.launch({ isForeground: false });

  const isConfirmed = await runQuickAction(app, "toggle");

  expect(isConfirmed).toBe(true);
  expect(app.fakeCamera.isRecording()).toBe(true);
});

test("wakes a sleeping camera and records", async () => {
  const app = await launchSleepingApp();
  await relaunchApp(app, { isForeground: false });

  await runQuickAction(app, "toggle");

  expect(app.fakeCamera.isRecording()).toBe(true);
});

test("uses the link that is already open", async () => {
  const app = await launchRecordingApp();

  await runQuickAction(app, "toggle");

  expect(app.fakeCamera.isRecording()).toBe(false);
  expect(app.getConnectTimes()).toHaveLength(1);
});

test("acts on the active camera", async () => {
  const cameras = [{ nickname: "Helmet" }, { nickname: "Chest" }];
  const app = await launchHeadlessApp({ cameras, settings: { activeCameraId: "id-Chest" } });

  await runQuickAction(app, "toggle");

  expect(app.fakeCameras.map((camera) => camera.isRecording())).toEqual([false, true]);
});

describe("decides from the camera's status, not from the cache", () => {
  test("stops a camera that is recording although the cache says idle", async () => {
    const app = await launchBesideRecordingCamera();

    await runQuickAction(app, "toggle");

    expect(app.fakeCamera.isRecording()).toBe(false);
    expect(countRequests(app, "start")).toBe(0);
  });

  test("starts a camera that is idle although the cache says recording", async () => {
    const app = await launchRecordingApp();
    await relaunchApp(app, { isForeground: false });
    app.fakeCamera.abortCapture();

    await runQuickAction(app, "toggle");

    expect(app.fakeCamera.isRecording()).toBe(true);
    expect(countRequests(app, "stop")).toBe(0);
  });

  test("stops an uncertain recording that still runs", async () => {
    const app = await launchRecordingApp();
    await advanceTime(10_000);
    await relaunchApp(app, { isForeground: false });

    await runQuickAction(app, "toggle");

    expect(app.fakeCamera.isRecording()).toBe(false);
  });
});

describe("without an Encoding status", () => {
  const faults = { omittedStatusIds: [STATUS_IDS.encoding] };

  test("stops a recording that this connection started", async () => {
    const app = await launchRecordingApp(createCameraOptions({ faults }));

    await runQuickAction(app, "toggle");

    expect(app.fakeCamera.isRecording()).toBe(false);
  });

  test("sends a start for a recording that an earlier connection started", async () => {
    const app = await launchRecordingApp(createCameraOptions({ faults }));
    await relaunchApp(app, { isForeground: false });

    await runQuickAction(app, "toggle");

    expect(countRequests(app, "start")).toBeGreaterThan(1);
    expect(countRequests(app, "stop")).toBe(0);
  });
});

describe("never stops a recording that began after the request", () => {
  test("while connecting", async () => {
    const app = await launchHeadlessApp(createCameraOptions({ isInRange: false }));
    app.phone.quickActions.request("toggle");
    await advanceTime(500);
    app.fakeCamera.pressShutterButton();
    await advanceTime(8000);

    app.fakeCamera.update({ isInRange: true });
    await advanceTime(20_000);

    expect(countRequests(app, "stop")).toBe(0);
  });

  test("while the request was being delivered", async () => {
    const app = await launchApp();
    const requestedAt = Date.now();
    await pressShutter(app, 5000);

    await runQuickAction(app, "toggle", requestedAt);

    expect(countRequests(app, "stop")).toBe(0);
  });
});

test("takes a photo in Photo mode", async () => {
  const app = await launchHeadlessApp(createCameraOptions(PHOTO_MODE));

  await runQuickAction(app, "toggle");
  await advanceTime(1000);

  expect(app.fakeCamera.state.remainingPhotos).toBe(2317);
});

test.each([
  [10_000, true],
  [10_001, false],
])("a request that is %i ms old is handled: %s", async (ageMs, isHandled) => {
  const app = await launchHeadlessApp();

  await runQuickAction(app, "toggle", Date.now() - ageMs);

  expect(app.getConnectTimes().length > 0).toBe(isHandled);
  expect(app.fakeCamera.isRecording()).toBe(isHandled);
});

describe("a second request", () => {
  test("is dropped while the first runs", async () => {
    const app = await launchHeadlessApp();
    app.phone.quickActions.request("toggle");
    await advanceTime(200);

    const isConfirmed = await runQuickAction(app, "toggle");
    await advanceTime(20_000);

    expect(isConfirmed).toBe(false);
    expect(app.fakeCamera.isRecording()).toBe(true);
  });

  test("is dropped when it was made during the first but delivered after it", async () => {
    const app = await launchBesideRecordingCamera();
    const secondRequestedAt = Date.now() + 200;
    await runQuickAction(app, "toggle");

    await runQuickAction(app, "toggle", secondRequestedAt);

    expect(countRequests(app, "start")).toBe(0);
  });

  test("is handled when it is made after the first", async () => {
    const app = await launchHeadlessApp();
    await runQuickAction(app, "toggle");

    await runQuickAction(app, "toggle");

    expect(countRequests(app, "stop")).toBe(1);
  });
});

test("is not replayed when an unreachable camera returns", async () => {
  const app = await launchHeadlessApp(createCameraOptions({ isInRange: false }));
  await runQuickAction(app, "toggle");

  moveToForeground(app);
  await moveIntoRange(app);

  expect(countRequests(app, "start")).toBe(0);
});

test("never sends a stop that waited in a suspended process", async () => {
  const app = await launchBesideRecordingCamera();
  app.phone.quickActions.request("toggle");
  await advanceTime(700);

  suspendProcess(5 * 60_000);
  await advanceTime(20_000);

  expect(countRequests(app, "stop")).toBe(0);
});
