import {
  changeSettings,
  createCameraOptions,
  moveIntoRange,
  moveOutOfRange,
  moveToBackground,
  relaunchApp,
} from "../support/actions";
import { countRequests, trackPhases } from "../support/observations";
import {
  advanceTime,
  launchApp,
  launchRecordingApp,
  launchSleepingApp,
  WAKE_MS,
} from "../support/testApp";

describe("Sleep", () => {
  test("disconnects and shows Asleep after the acknowledgement", async () => {
    const app = await launchSleepingApp();

    expect(app.getRemote().connection).toBe("asleep");
    expect(app.fakeCamera.isLinked()).toBe(false);
  });

  test("counts a disconnect without the acknowledgement as Asleep", async () => {
    const app = await launchSleepingApp(createCameraOptions({ faults: { losesReplies: true } }));

    await advanceTime(1000);

    expect(app.getRemote().connection).toBe("asleep");
  });

  test("stays connected when the camera rejects it", async () => {
    const app = await launchSleepingApp(createCameraOptions({ faults: { rejectsCommands: true } }));

    expect(app.getRemote().connection).toBe("connected");
  });

  test("does not count a disconnect after a rejection as Asleep", async () => {
    const app = await launchSleepingApp(createCameraOptions({ faults: { rejectsCommands: true } }));

    app.fakeCamera.dropLink();

    expect(app.getRemote().connection).toBe("disconnected");
  });
});

describe("a sleeping camera", () => {
  test.each([
    ["time passing", () => advanceTime(60_000)],
    ["a relaunch", relaunchApp],
    [
      "a return to the foreground",
      (app) => [false, true].forEach(app.phone.appState.setForeground),
    ],
    ["Bluetooth turning on", (app) => ["off", "on"].forEach(app.phone.bluetooth.setState)],
    [
      "turning auto-reconnect on",
      (app) => [false, true].forEach((autoReconnect) => changeSettings(app, { autoReconnect })),
    ],
  ])("is not woken by %s", async (_, trigger) => {
    const app = await launchSleepingApp();

    await trigger(app);
    await advanceTime(60_000);

    expect(app.getRemote().connection).toBe("asleep");
    expect(app.getConnectTimes()).toHaveLength(1);
  });

  test("is woken without recording by the sleep button", async () => {
    const app = await launchSleepingApp();

    app.getSession().connect();
    await advanceTime(WAKE_MS);

    expect(app.getRemote().connection).toBe("connected");
    expect(countRequests(app, "start")).toBe(0);
  });

  test("is not woken later by a wake attempt that failed", async () => {
    const app = await launchSleepingApp();
    moveOutOfRange(app);
    app.getSession().connect();
    await advanceTime(20_000);

    app.fakeCamera.update({ isInRange: true });
    await advanceTime(60_000);

    expect(app.fakeCamera.state.power).toBe("asleep");
  });
});

describe("the advertisement scan", () => {
  async function launchAppAwaitingRetry() {
    const app = await launchApp();
    moveOutOfRange(app);
    return app;
  }

  describe.each([
    ["asleep", launchSleepingApp],
    ["awaiting a retry", launchAppAwaitingRetry],
  ])("while the camera is %s", (_, launch) => {
    test("is one low-power scan", async () => {
      const app = await launch();

      expect(app.transport.getActiveScans()).toMatchObject([{ isLowPower: true }]);
    });

    test("stops in the background", async () => {
      const app = await launch();

      moveToBackground(app);

      expect(app.transport.getActiveScans()).toEqual([]);
    });
  });

  test("does not run while connected", async () => {
    const app = await launchAppAwaitingRetry();

    await moveIntoRange(app);

    expect(app.transport.getActiveScans()).toEqual([]);
  });

  test("shows Asleep and skips the retries after the camera's power button", async () => {
    const app = await launchApp();

    app.fakeCamera.pressPowerButton();
    await advanceTime(60_000);

    expect(app.getRemote().connection).toBe("asleep");
    expect(app.getConnectTimes()).toHaveLength(1);
  });

  test("resolves uncertain to idle when the camera advertises asleep", async () => {
    const app = await launchRecordingApp();
    const phases = trackPhases(app);

    app.fakeCamera.pressPowerButton();
    await advanceTime(1000);

    expect(phases).toEqual(["recording", "uncertain", "idle"]);
  });

  test("connects when the sleeping camera advertises awake", async () => {
    const app = await launchSleepingApp();
    await advanceTime(10_000);

    app.fakeCamera.pressPowerButton();
    await advanceTime(WAKE_MS);

    expect(app.getRemote().connection).toBe("connected");
  });

  test("ignores an awake advertisement within 10 s after Sleep", async () => {
    const app = await launchSleepingApp();

    app.fakeCamera.update({ power: "on" });
    await advanceTime(9500);

    expect(app.getConnectTimes()).toHaveLength(1);
  });

  test("ignores the advertisement of another camera", async () => {
    const app = await launchSleepingApp({ cameras: [{ nickname: "Helmet" }, { nickname: "Bar" }] });

    await advanceTime(30_000);

    expect(app.getConnectTimes()).toHaveLength(1);
  });
});

test("a camera that was turned on but drops each link is retried with backoff", async () => {
  const app = await launchSleepingApp();
  await advanceTime(10_000);
  app.fakeCamera.setFaults({ droppedConnectionCount: Infinity, bootDurationMs: 120_000 });
  app.operations.length = 0;

  app.fakeCamera.pressPowerButton();
  await advanceTime(30_000);

  expect(app.getConnectTimes()).toHaveLength(4);
});
