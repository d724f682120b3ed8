import { isRecordingConfirmed } from "../../lib/camera/selectors";
import { moveIntoRange, moveOutOfRange, pressShutter, STATUS_IDS } from "../support/actions";
import { countRequests, getNotice, getWriteTimes } from "../support/observations";
import { advanceTime, launchApp, launchRecordingApp, REPLY_MS } from "../support/testApp";

async function launchUncertainApp(options) {
  const app = await launchRecordingApp(options);
  await advanceTime(5000);
  moveOutOfRange(app);
  return app;
}

describe.each([
  ["a disconnect", moveOutOfRange],
  ["Bluetooth turning off", (app) => app.phone.bluetooth.setState("off")],
  ["a revoked Bluetooth permission", (app) => app.phone.bluetooth.setState("unauthorized")],
  ["10 s without a message", (app) => app.fakeCamera.setFaults({ isUnresponsive: true })],
])("link loss by %s", (_, loseLink) => {
  test("makes a recording uncertain", async () => {
    const app = await launchRecordingApp();

    loseLink(app);
    await advanceTime(10_000);

    expect(app.getPhase()).toBe("uncertain");
  });

  test("leaves an idle camera idle and disconnected", async () => {
    const app = await launchApp();

    loseLink(app);
    await advanceTime(10_000);

    expect(app.getRemote().connection).not.toBe("connected");
    expect(app.getPhase()).toBe("idle");
  });

  test("never sends a stop", async () => {
    const app = await launchRecordingApp();

    loseLink(app);
    await advanceTime(120_000);

    expect(getWriteTimes(app, "stop")).toEqual([]);
  });
});

test("no observer sees a confirmed recording without a link", async () => {
  const app = await launchRecordingApp();
  const connections = new Set();
  app.services.remoteStore.subscribe(({ recording, connection }) => {
    if (isRecordingConfirmed(recording)) connections.add(connection);
  });

  moveOutOfRange(app);
  await moveIntoRange(app);

  expect([...connections]).toEqual(["connected"]);
});

describe.each([
  ["start", launchApp],
  ["stop", launchRecordingApp],
])("link loss between a %s and its acknowledgement", (name, launch) => {
  async function interruptCommand() {
    const app = await launch();
    app.fakeCamera.setFaults({ losesReplies: true, ignoresShutter: true });
    await pressShutter(app);
    moveOutOfRange(app);
    return app;
  }

  test("is uncertain", async () => {
    const app = await interruptCommand();

    await advanceTime(30_000);

    expect(app.getPhase()).toBe("uncertain");
  });

  test("does not replay the command on the next link", async () => {
    const app = await interruptCommand();

    await moveIntoRange(app);

    expect(countRequests(app, name)).toBe(1);
  });
});

describe("after a reconnect", () => {
  test("Encoding = 1 resumes the recording with its elapsed time", async () => {
    const app = await launchUncertainApp();
    const { startedAt } = app.getRemote().recording;
    await advanceTime(30_000);

    await moveIntoRange(app);

    expect(app.getPhase()).toBe("recording");
    expect(Math.abs(app.getRemote().recording.startedAt - startedAt)).toBeLessThanOrEqual(1000);
  });

  test("Encoding = 0 ends idle with a notice", async () => {
    const app = await launchUncertainApp();
    app.fakeCamera.abortCapture();

    await moveIntoRange(app);

    expect(app.getPhase()).toBe("idle");
    expect(getNotice(app).title).toBe("Camera stopped recording");
  });
});

describe("the shutter while uncertain without a link", () => {
  async function pressWhileUncertain() {
    const app = await launchRecordingApp({ settings: { autoReconnect: false } });
    app.fakeCamera.dropLink();
    await pressShutter(app, 10_000);
    return app;
  }

  test("reconnects", async () => {
    const app = await pressWhileUncertain();

    expect(app.getRemote().connection).toBe("connected");
  });

  test("sends neither a start nor a stop", async () => {
    const app = await pressWhileUncertain();

    expect(countRequests(app, "start")).toBe(1);
    expect(countRequests(app, "stop")).toBe(0);
  });
});

describe("after a reconnect without an Encoding status", () => {
  async function reconnectWithoutEncoding() {
    const app = await launchUncertainApp();
    app.fakeCamera.setFaults({ omittedStatusIds: [STATUS_IDS.encoding] });
    await moveIntoRange(app);
    return app;
  }

  test("stays uncertain", async () => {
    const app = await reconnectWithoutEncoding();

    await advanceTime(30_000);

    expect(app.getRemote().connection).toBe("connected");
    expect(app.getPhase()).toBe("uncertain");
  });

  test("Stop ends the recording", async () => {
    const app = await reconnectWithoutEncoding();

    app.getSession().submitPress({ canStart: false, canStop: true });
    await advanceTime(REPLY_MS);

    expect(app.getPhase()).toBe("idle");
    expect(app.fakeCamera.isRecording()).toBe(false);
  });

  test.each([
    ["records on an idle camera", { captureStartedAt: null }, "recording"],
    ["stays uncertain when the camera rejects it", {}, "uncertain"],
  ])("Record %s", async (_, cameraChanges, expectedPhase) => {
    const app = await reconnectWithoutEncoding();
    app.fakeCamera.update(cameraChanges);

    app.getSession().submitPress({ canStart: true, canStop: false });
    await advanceTime(REPLY_MS);

    expect(app.getPhase()).toBe(expectedPhase);
  });
});
