import {
  changeSettings,
  launchDisconnectedApp,
  moveIntoRange,
  moveOutOfRange,
  moveToBackground,
  moveToForeground,
} from "../support/actions";
import { advanceTime, CONNECT_MS, launchApp, launchRecordingApp } from "../support/testApp";

const ATTEMPT_DURATION_MS = 15_000;

/** Loses the link, and resolves to the delay before each attempt made within `durationMs`. */
async function measureRetryDelays(app, durationMs) {
  const lostAt = Date.now();
  const previousCount = app.getConnectTimes().length;
  moveOutOfRange(app);
  await advanceTime(durationMs);
  const times = app.getConnectTimes().slice(previousCount);
  const failureTimes = [lostAt, ...times.map((time) => time + ATTEMPT_DURATION_MS)];
  return times.map((time, index) => time - failureTimes[index]);
}

/** Resolves during the 8 s delay that follows the second failed attempt. */
async function launchAppAwaitingRetry() {
  const app = await launchApp();
  await measureRetryDelays(app, 37_000);
  return app;
}

describe("in the foreground", () => {
  test.each([
    ["idle", launchApp],
    ["uncertain", launchRecordingApp],
  ])("retries after 2, 4, 8 and then every 15 s while %s", async (_, launch) => {
    const app = await launch();

    const delays = await measureRetryDelays(app, 140_000);

    expect(delays).toEqual([2000, 4000, 8000, 15_000, 15_000, 15_000]);
  });

  test("restarts the backoff after a successful reconnect", async () => {
    const app = await launchAppAwaitingRetry();
    await moveIntoRange(app);

    expect(await measureRetryDelays(app, 3000)).toEqual([2000]);
  });

  test("Reconnect does not wait for the backoff", async () => {
    const app = await launchAppAwaitingRetry();

    app.getSession().connect();

    expect(app.getConnectTimes().at(-1)).toBe(Date.now());
  });
});

describe("in the background", () => {
  test("makes only the 2, 4 and 8 s attempts while uncertain", async () => {
    const app = await launchRecordingApp();
    moveToBackground(app);

    expect(await measureRetryDelays(app, 300_000)).toEqual([2000, 4000, 8000]);
  });

  test("makes no attempt while idle", async () => {
    const app = await launchApp();
    moveToBackground(app);

    expect(await measureRetryDelays(app, 300_000)).toEqual([]);
  });

  test("cancels a retry that was scheduled in the foreground while idle", async () => {
    const app = await launchApp();
    moveOutOfRange(app);

    moveToBackground(app);
    await advanceTime(60_000);

    expect(app.getConnectTimes()).toHaveLength(1);
  });
});

test("retries at once on a return to the foreground", async () => {
  const app = await launchAppAwaitingRetry();
  moveToBackground(app);

  moveToForeground(app);

  expect(app.getConnectTimes().at(-1)).toBe(Date.now());
});

describe("Bluetooth", () => {
  test("turning off disconnects at once", async () => {
    const app = await launchApp();

    app.phone.bluetooth.setState("off");

    expect(app.getRemote().connection).toBe("disconnected");
  });

  test("being off suspends the retries", async () => {
    const app = await launchApp();

    app.phone.bluetooth.setState("off");
    await advanceTime(60_000);

    expect(app.getConnectTimes()).toHaveLength(1);
  });

  test.each([
    ["in the foreground", true],
    ["in the background while uncertain", false],
  ])("turning on retries at once %s", async (_, isForeground) => {
    const app = await launchRecordingApp();
    app.phone.appState.setForeground(isForeground);
    app.phone.bluetooth.setState("off");
    await advanceTime(60_000);

    app.phone.bluetooth.setState("on");

    expect(app.getConnectTimes().at(-1)).toBe(Date.now());
  });
});

describe("auto-reconnect", () => {
  test("off makes no attempt, even while uncertain", async () => {
    const app = await launchRecordingApp({ settings: { autoReconnect: false } });

    expect(await measureRetryDelays(app, 120_000)).toEqual([]);
  });

  test("turned off cancels the scheduled retry", async () => {
    const app = await launchApp();
    moveOutOfRange(app);

    changeSettings(app, { autoReconnect: false });
    await advanceTime(60_000);

    expect(app.getConnectTimes()).toHaveLength(1);
  });

  test("turned on resumes the retries", async () => {
    const app = await launchDisconnectedApp();

    changeSettings(app, { autoReconnect: true });
    await advanceTime(2000 + CONNECT_MS);

    expect(app.getRemote().connection).toBe("connected");
  });
});
