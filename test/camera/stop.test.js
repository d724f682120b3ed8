import { mayBeRecording } from "../../lib/camera/selectors";
import { DEFAULT_FAULTS } from "../fakes/fakeCamera";
import {
  injectPacket,
  markHilight,
  pressShutter,
  runQuickAction,
  waitForPhase,
  waitUntil,
} from "../support/actions";
import { countRequests, getNotice, getWriteTimes, trackPhases } from "../support/observations";
import { advanceTime, launchRecordingApp } from "../support/testApp";

async function launchRecordingAppWithFaults(faults) {
  const app = await launchRecordingApp();
  app.fakeCamera.setFaults(faults);
  return app;
}

describe("a confirmed stop", () => {
  test("stays stopping until the acknowledgement", async () => {
    const app = await launchRecordingAppWithFaults({ commandDelayMs: 2000 });

    await pressShutter(app, 1900);

    expect(app.getPhase()).toBe("stopping");
  });

  test.each([
    ["follows", {}],
    ["precedes", { replyDelayMs: 1000 }],
  ])("ends idle without a notice when Encoding = 0 %s the acknowledgement", async (_, faults) => {
    const app = await launchRecordingAppWithFaults(faults);

    await pressShutter(app, 2000);

    expect(app.getPhase()).toBe("idle");
    expect(getNotice(app)).toBeNull();
  });

  test("ignores the shutter while stopping", async () => {
    const app = await launchRecordingAppWithFaults({ commandDelayMs: 2000 });
    await pressShutter(app);

    await pressShutter(app, 10_000);

    expect(countRequests(app, "stop")).toBe(1);
    expect(countRequests(app, "start")).toBe(1);
  });

  test("is written at once while a HiLight is unanswered", async () => {
    const app = await launchRecordingAppWithFaults({ losesReplies: true });
    await markHilight(app);

    await pressShutter(app, 0);

    expect(getWriteTimes(app, "stop")).toEqual([Date.now()]);
  });
});

describe.each([
  ["rejected", { rejectsCommands: true }],
  ["timed-out", { losesReplies: true, ignoresShutter: true }],
])("a %s stop", (_, faults) => {
  test("stays recording with a notice", async () => {
    const app = await launchRecordingAppWithFaults(faults);

    await pressShutter(app, 6000);

    expect(app.getPhase()).toBe("recording");
    expect(getNotice(app).title).toBe("Camera did not confirm");
  });

  test("is never retried", async () => {
    const app = await launchRecordingAppWithFaults(faults);

    await pressShutter(app, 60_000);

    expect(countRequests(app, "stop")).toBe(1);
  });

  test("can be repeated by the rider", async () => {
    const app = await launchRecordingAppWithFaults(faults);
    await pressShutter(app, 6000);
    app.fakeCamera.setFaults(DEFAULT_FAULTS);

    await pressShutter(app);

    expect(app.getPhase()).toBe("idle");
  });
});

test("a stop queries the status after its 5 s timeout", async () => {
  const app = await launchRecordingAppWithFaults({ losesReplies: true, ignoresShutter: true });
  const pressedAt = Date.now();

  await pressShutter(app, 6000);

  expect(getWriteTimes(app, "getStatuses")).toEqual([pressedAt + 5000]);
});

test("a stop that takes effect after its timeout ends idle without a notice", async () => {
  const app = await launchRecordingAppWithFaults({ commandDelayMs: 6000 });

  await pressShutter(app, 7000);

  expect(app.getPhase()).toBe("idle");
  expect(getNotice(app)).toBeNull();
});

describe("a stop that is acknowledged while Encoding is still 1", () => {
  async function launchSavingApp(saveDurationMs) {
    const app = await launchRecordingAppWithFaults({ saveDurationMs });
    await pressShutter(app);
    return app;
  }

  test("is saving, which does not count as recording", async () => {
    const app = await launchSavingApp(8000);

    expect(app.getPhase()).toBe("saving");
    expect(mayBeRecording(app.getRemote().recording)).toBe(false);
  });

  test("ignores Encoding = 1 and ends idle at Encoding = 0", async () => {
    const app = await launchSavingApp(8000);
    const phases = trackPhases(app);

    injectPacket(app, "query", "05 93 00 0A 01 01");
    await advanceTime(20_000);

    expect(phases).toEqual(["saving", "idle"]);
    expect(getNotice(app)).toBeNull();
  });

  test("holds back a start until Encoding = 0", async () => {
    const app = await launchSavingApp(8000);

    await pressShutter(app, 7000);

    expect(countRequests(app, "start")).toBe(1);
  });

  test("sends the waiting start at Encoding = 0", async () => {
    const app = await launchSavingApp(8000);

    await pressShutter(app, 9000);

    expect(app.getPhase()).toBe("recording");
    expect(app.fakeCamera.isRecording()).toBe(true);
  });

  test("queries the status after 15 s", async () => {
    const app = await launchRecordingAppWithFaults({ ignoresShutter: true });
    await pressShutter(app, 0);
    await waitForPhase(app, "saving");

    const delayMs = await waitUntil(() => getWriteTimes(app, "getStatuses").length > 0);

    expect(delayMs).toBe(15_000);
  });

  test("returns to recording with a notice when Encoding is still 1 after 15 s", async () => {
    const app = await launchRecordingAppWithFaults({ ignoresShutter: true });

    await pressShutter(app, 16_000);

    expect(app.getPhase()).toBe("recording");
    expect(getNotice(app).title).toBe("Camera is still recording");
  });

  test("ends idle when only the Encoding = 0 notification was lost", async () => {
    const app = await launchSavingApp(60_000);
    app.fakeCamera.setFaults({ lostPacketCount: 1 });

    app.fakeCamera.abortCapture();
    await advanceTime(16_000);

    expect(app.getPhase()).toBe("idle");
    expect(getNotice(app)).toBeNull();
  });

  test.each([
    ["press", (app) => pressShutter(app, 30_000)],
    ["toggle", (app) => runQuickAction(app, "toggle")],
  ])("never turns a waiting %s into a stop", async (_, requestStart) => {
    const app = await launchRecordingAppWithFaults({ ignoresShutter: true });
    await pressShutter(app, 5000);

    await requestStart(app);

    expect(countRequests(app, "stop")).toBe(1);
  });
});
