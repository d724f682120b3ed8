import { formatElapsed } from "../../lib/text/time";
import {
  createCameraOptions,
  createRecordingState,
  launchHeadlessApp,
  moveToForeground,
  pressShutter,
  STATUS_IDS,
  waitForPhase,
} from "../support/actions";
import { countRequests, getElapsedSec, getNotice } from "../support/observations";
import { advanceTime, launchApp, launchRecordingApp } from "../support/testApp";

describe("Encoding = 1 while idle", () => {
  const LATE_CAMERA = createCameraOptions({ faults: { commandDelayMs: 6000 } });

  test("follows a start by the camera's own button", async () => {
    const app = await launchApp();

    app.fakeCamera.pressShutterButton();

    expect(app.getPhase()).toBe("recording");
  });

  test("follows a camera that is already recording on connect", async () => {
    const app = await launchApp(createCameraOptions(createRecordingState(60)));

    expect(app.getPhase()).toBe("recording");
  });

  test("follows a late start and replaces the notice", async () => {
    const app = await launchApp(LATE_CAMERA);

    await pressShutter(app, 6500);

    expect(app.getPhase()).toBe("recording");
    expect(getNotice(app).title).toBe("Camera started late");
  });

  test("follows a start whose acknowledgement was lost", async () => {
    const app = await launchApp(createCameraOptions({ faults: { losesReplies: true } }));

    await pressShutter(app, 5500);

    expect(app.getPhase()).toBe("recording");
  });

  test("ignores the shutter for 1 s", async () => {
    const app = await launchApp();
    app.fakeCamera.pressShutterButton();
    await advanceTime(990);

    await pressShutter(app, 10_000);

    expect(countRequests(app, "stop")).toBe(0);
  });

  test("accepts the shutter after 1 s", async () => {
    const app = await launchApp();
    app.fakeCamera.pressShutterButton();
    await advanceTime(1000);

    await pressShutter(app);

    expect(app.getPhase()).toBe("idle");
  });

  test("is recovered from the running duration when its notification was lost", async () => {
    const app = await launchApp();
    app.fakeCamera.setFaults({ lostPacketCount: 1 });

    app.fakeCamera.pressShutterButton();
    await advanceTime(3000);

    expect(app.getPhase()).toBe("recording");
  });
});

describe("the elapsed time", () => {
  test("starts from the duration that the camera reports", async () => {
    const app = await launchHeadlessApp(createCameraOptions(createRecordingState(752)));

    moveToForeground(app);
    await waitForPhase(app, "recording");

    expect(formatElapsed(getElapsedSec(app))).toBe("12:34");
  });

  test("follows a later duration that differs", async () => {
    const app = await launchRecordingApp();
    await advanceTime(5000);

    app.fakeCamera.update(createRecordingState(100));

    expect(getElapsedSec(app)).toBe(100);
  });

  test("is not reset by durations that differ only by rounding", async () => {
    const app = await launchRecordingApp();
    const { startedAt } = app.getRemote().recording;

    await advanceTime(30_000);

    expect(app.getRemote().recording.startedAt).toBe(startedAt);
  });

  test("ticks locally when the camera reports no duration", async () => {
    const faults = { omittedStatusIds: [STATUS_IDS.duration] };
    const app = await launchRecordingApp(createCameraOptions({ faults }));

    await advanceTime(30_000);

    expect(getElapsedSec(app)).toBe(30);
  });
});

describe("Encoding from 1 to 0 without a stop", () => {
  test("ends idle with the duration in a notice", async () => {
    const app = await launchRecordingApp();
    await advanceTime(754_000);

    app.fakeCamera.abortCapture();

    expect(app.getPhase()).toBe("idle");
    expect(getNotice(app)).toEqual({ title: "Camera stopped recording after 12:34", detail: null });
  });

  test.each([
    [{ card: "full" }, "The card is full."],
    [{ card: "missing" }, "There is no card in the camera."],
    [{ card: "error" }, "The card has an error."],
    [{ isCardSlow: true }, "The card is too slow."],
    [{ isOverheating: true }, "The camera overheated."],
    [{ isTooCold: true }, "The camera is too cold."],
    [{ batteryPercent: 0 }, "The battery is empty."],
  ])("gives the reason for the status %j", async (changes, expectedDetail) => {
    const app = await launchRecordingApp();

    app.fakeCamera.abortCapture(changes);

    expect(getNotice(app).detail).toBe(expectedDetail);
  });

  test("ends idle when both changes precede the start acknowledgement", async () => {
    const app = await launchApp(createCameraOptions({ faults: { replyDelayMs: 2000 } }));
    await pressShutter(app, 1000);

    app.fakeCamera.abortCapture({ card: "error" });
    await advanceTime(5000);

    expect(app.getPhase()).toBe("idle");
    expect(getNotice(app).detail).toBe("The card has an error.");
  });

  test("adds a reason that arrives just after the end", async () => {
    const app = await launchRecordingApp();
    app.fakeCamera.abortCapture();
    await advanceTime(1000);

    app.fakeCamera.update({ isOverheating: true });

    expect(getNotice(app).detail).toBe("The camera overheated.");
  });

  test("keeps the notice over time and across a reconnect", async () => {
    const app = await launchRecordingApp();
    app.fakeCamera.abortCapture();

    app.fakeCamera.dropLink();
    await advanceTime(120_000);

    expect(getNotice(app).title).toBe("Camera stopped recording after 00:00");
  });

  test("removes the notice when the rider dismisses it", async () => {
    const app = await launchRecordingApp();
    app.fakeCamera.abortCapture();

    app.getSession().dismissNotice();

    expect(getNotice(app)).toBeNull();
  });

  test("is recovered by a query when its notification was lost", async () => {
    const app = await launchRecordingApp();
    app.fakeCamera.setFaults({ lostPacketCount: 1 });

    app.fakeCamera.abortCapture();
    await advanceTime(10_000);

    expect(app.getPhase()).toBe("idle");
  });
});
