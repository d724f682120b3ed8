import {
  createCameraOptions,
  injectPacket,
  pressShutter,
  STATUS_IDS,
  waitForPhase,
  waitUntil,
} from "../support/actions";
import {
  countRequests,
  getNotice,
  getOperationNames,
  getWriteTimes,
  trackPhases,
} from "../support/observations";
import { advanceTime, launchApp, launchRecordingApp, REPLY_MS } from "../support/testApp";

describe("a confirmed start", () => {
  test("passes from idle through starting to recording", async () => {
    const app = await launchApp();
    const phases = trackPhases(app);

    await pressShutter(app);

    expect(phases).toEqual(["idle", "starting", "recording"]);
  });

  test("stays starting while Encoding = 1 precedes the acknowledgement", async () => {
    const app = await launchApp(createCameraOptions({ faults: { replyDelayMs: 2000 } }));

    await pressShutter(app, 1500);

    expect(app.getRemote().status.isEncoding).toBe(true);
    expect(app.getPhase()).toBe("starting");
  });

  test("accepts an acknowledgement just inside the 5 s timeout", async () => {
    const app = await launchApp(createCameraOptions({ faults: { commandDelayMs: 4700 } }));

    await pressShutter(app, 5500);

    expect(app.getPhase()).toBe("recording");
    expect(getNotice(app)).toBeNull();
  });

  test.each([
    ["the battery level", [STATUS_IDS.battery]],
    ["every status", Array.from({ length: 256 }, (_, id) => id)],
  ])("is not blocked when the camera omits %s", async (_, omittedStatusIds) => {
    const app = await launchApp(createCameraOptions({ faults: { omittedStatusIds } }));

    await pressShutter(app);

    expect(app.getPhase()).toBe("recording");
  });

  test("ignores the shutter while starting", async () => {
    const app = await launchApp(createCameraOptions({ faults: { replyDelayMs: 2000 } }));
    await pressShutter(app);

    await pressShutter(app, 10_000);

    expect(countRequests(app, "start")).toBe(1);
    expect(countRequests(app, "stop")).toBe(0);
  });
});

describe("an unconfirmed start", () => {
  const SLOW_CAMERA = createCameraOptions({
    faults: { commandDelayMs: 6000, ignoresShutter: true },
  });

  test("times out after 5 s", async () => {
    const app = await launchApp(SLOW_CAMERA);

    await pressShutter(app, 0);

    expect(await waitForPhase(app, "idle")).toBe(5000);
  });

  test.each([
    ["times out", { commandDelayMs: 6000, ignoresShutter: true }],
    ["is rejected", { rejectsCommands: true }],
  ])("returns to idle with a notice when it %s", async (_, faults) => {
    const app = await launchApp(createCameraOptions({ faults }));

    await pressShutter(app, 10_000);

    expect(app.getPhase()).toBe("idle");
    expect(getNotice(app).title).toBe("Camera did not confirm");
  });

  test("is not resent after a rejection on a link that was already open", async () => {
    const app = await launchApp(createCameraOptions({ faults: { rejectsCommands: true } }));

    await pressShutter(app, 20_000);

    expect(countRequests(app, "start")).toBe(1);
  });

  test.each(["getStatuses", "hardwareInfo"])("sends %s after the timeout", async (name) => {
    const app = await launchApp(SLOW_CAMERA);
    await pressShutter(app, 4990);
    const startIndex = app.operations.length;

    await advanceTime(REPLY_MS);

    expect(getOperationNames(app, startIndex)).toContain(name);
  });

  test("is not confirmed by its late acknowledgement", async () => {
    const app = await launchApp(SLOW_CAMERA);
    const phases = trackPhases(app);

    await pressShutter(app, 10_000);

    expect(phases).toEqual(["idle", "starting", "idle"]);
  });

  test("loses its notice at the next press", async () => {
    const app = await launchApp(SLOW_CAMERA);
    await pressShutter(app, 10_000);

    await pressShutter(app, 0);

    expect(getNotice(app)).toBeNull();
  });
});

describe("an acknowledged start without Encoding = 1", () => {
  const IGNORING_CAMERA = createCameraOptions({ faults: { ignoresShutter: true } });

  test("queries the status 3 s after the acknowledgement", async () => {
    const app = await launchApp(IGNORING_CAMERA);
    await pressShutter(app, 0);
    await waitForPhase(app, "recording");

    const delayMs = await waitUntil(() => getWriteTimes(app, "getStatuses").length > 0);

    expect(delayMs).toBe(3000);
  });

  test("returns to idle when the query reports Encoding = 0", async () => {
    const app = await launchRecordingApp(IGNORING_CAMERA);

    await advanceTime(3500);

    expect(app.getPhase()).toBe("idle");
    expect(getNotice(app)).toEqual({ title: "Camera is not recording", detail: null });
  });

  test("names the reason that a status gives", async () => {
    const app = await launchRecordingApp(IGNORING_CAMERA);

    app.fakeCamera.update({ card: "full" });
    await advanceTime(3500);

    expect(getNotice(app).detail).toBe("The card is full.");
  });

  test.each([
    ["a capture delay runs", { captureDelayMs: 10_000 }],
    ["the Encoding status is absent", { omittedStatusIds: [STATUS_IDS.encoding] }],
  ])("stays recording while %s", async (_, faults) => {
    const app = await launchRecordingApp(createCameraOptions({ faults }));
    const phases = trackPhases(app);

    await advanceTime(20_000);

    expect(phases).toEqual(["recording"]);
  });

  test("is not cancelled by an Encoding = 0 that predates the acknowledgement", async () => {
    const app = await launchRecordingApp(IGNORING_CAMERA);

    injectPacket(app, "query", "05 93 00 0A 01 00");

    expect(app.getPhase()).toBe("recording");
  });
});
