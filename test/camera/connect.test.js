import { GATT_OPERATION_MS } from "../fakes/fakeTransport";
import {
  createCameraOptions,
  launchDisconnectedApp,
  launchHeadlessApp,
  moveIntoRange,
  moveToBackground,
  moveToForeground,
  pressShutter,
  runQuickAction,
  waitUntil,
} from "../support/actions";
import { getIntervals, getOperationNames, getWriteTimes } from "../support/observations";
import { advanceTime, CONNECT_MS, launchApp, WAKE_MS } from "../support/testApp";

/** Returns the GATT operations between the latest connect and the request `name`. */
function getOperationsBefore(app, name) {
  const names = getOperationNames(app);
  return names.slice(names.lastIndexOf("connect") + 1, names.lastIndexOf(name));
}

describe("opening the app", () => {
  test("connects to the active camera", async () => {
    const app = await launchApp();

    expect(app.getRemote().connection).toBe("connected");
  });

  test("connects with auto-reconnect off", async () => {
    const app = await launchApp({ settings: { autoReconnect: false } });

    expect(app.getRemote().connection).toBe("connected");
  });

  test("does not connect while Bluetooth is off", async () => {
    const app = await launchApp({ bluetoothState: "off" });

    await advanceTime(30_000);

    expect(app.getRemote().connection).toBe("disconnected");
    expect(app.fakeCamera.requestLog).toEqual([]);
  });
});

describe("the connect sequence", () => {
  test("subscribes to each channel just before its first request", async () => {
    const app = await launchApp();

    expect(getOperationNames(app)).toEqual([
      "connect",
      "subscribe command",
      "hardwareInfo",
      "subscribe query",
      "registerStatuses",
      "subscribe settings",
      "keepAlive",
      "getPresets",
    ]);
  });

  test("makes 2 GATT operations before a pending start", async () => {
    const app = await launchDisconnectedApp();

    await pressShutter(app, CONNECT_MS);

    expect(getOperationsBefore(app, "start")).toEqual(["subscribe command", "hardwareInfo"]);
  });

  test("makes 4 GATT operations before a pending toggle", async () => {
    const app = await launchHeadlessApp();

    await runQuickAction(app, "toggle");

    expect(getOperationsBefore(app, "start")).toEqual([
      "subscribe command",
      "hardwareInfo",
      "subscribe query",
      "registerStatuses",
    ]);
  });

  test("makes no GATT operation and awaits nothing before a start when connected", async () => {
    const app = await launchApp();
    const startIndex = app.operations.length;

    app.getSession().pressShutter();

    expect(getOperationNames(app, startIndex)).toEqual(["start"]);
  });

  test("does not wait for the shutter's acknowledgement", async () => {
    const app = await launchDisconnectedApp();
    app.fakeCamera.setFaults({ commandDelayMs: 4000 });

    await pressShutter(app, 2000);

    expect(app.getPhase()).toBe("starting");
    expect(app.getRemote()).toMatchObject({ isStatusCurrent: true, presetsState: "current" });
  });

  test("polls a booting camera 250 ms after each completed write", async () => {
    const app = await launchApp(createCameraOptions({ power: "asleep" }));

    const intervals = getIntervals(getWriteTimes(app, "hardwareInfo"));

    expect(intervals.at(-1)).toBe(GATT_OPERATION_MS + 250);
  });

  test("writes the start within 500 ms after the camera has booted", async () => {
    const app = await launchDisconnectedApp();
    app.fakeCamera.update({ power: "asleep" });

    await pressShutter(app, WAKE_MS);

    const delayMs = getWriteTimes(app, "start")[0] - app.fakeCamera.state.bootEndsAt;
    expect(delayMs).toBeGreaterThanOrEqual(0);
    expect(delayMs).toBeLessThanOrEqual(500);
  });
});

describe("a failed connect", () => {
  test.each([
    ["is out of range", { isInRange: false }],
    ["is held by another app", { isHeldByOtherApp: true }],
    ["no longer advertises", { power: "off" }],
    ["never finishes booting", { power: "asleep", faults: { bootDurationMs: 60_000 } }],
  ])("ends with a hint after 15 s when the camera %s", async (_, state) => {
    const app = await launchApp(createCameraOptions(state));

    const waitMs = await waitUntil(() => app.getRemote().connectError === "unreachable");

    expect(CONNECT_MS + waitMs).toBe(15_000);
  });

  test("loses its hint once a connect succeeds", async () => {
    const app = await launchApp(createCameraOptions({ isInRange: false }));
    await advanceTime(15_000);

    await moveIntoRange(app);

    expect(app.getRemote().connectError).toBeNull();
  });
});

describe("a lost bond", () => {
  test("is reported", async () => {
    const app = await launchApp(createCameraOptions({ isBonded: false }));

    expect(app.getRemote()).toMatchObject({ connection: "disconnected", connectError: "bondLost" });
  });

  test("stops the retries, also after a return to the foreground", async () => {
    const app = await launchApp(createCameraOptions({ isBonded: false }));

    moveToBackground(app);
    moveToForeground(app);
    await advanceTime(120_000);

    expect(app.getConnectTimes()).toHaveLength(1);
  });
});
