import {
  createCameraOptions,
  moveToBackground,
  moveToForeground,
  suspendProcess,
  waitForConnection,
} from "../support/actions";
import { getIntervals, getOperationNames, getWriteTimes } from "../support/observations";
import { advanceTime, CONNECT_MS, launchApp, launchRecordingApp } from "../support/testApp";

const SUSPENSION_MS = 5 * 60_000;
// Suspensions that begin at each point of the 10 s inactivity period.
const SUSPENSION_OFFSETS_MS = [0, 3000, 6000, 9000];

test("sends a keep-alive every 3 s", async () => {
  const app = await launchApp();

  await advanceTime(12_000);

  expect(getIntervals(getWriteTimes(app, "keepAlive"))).toEqual([3000, 3000, 3000, 3000]);
});

test("writes nothing but 20 keep-alives in an idle minute", async () => {
  const app = await launchApp();
  const startIndex = app.operations.length;

  await advanceTime(60_000);

  expect(getOperationNames(app, startIndex)).toEqual(new Array(20).fill("keepAlive"));
});

test("keeps the 3 s interval after a lost reply", async () => {
  const app = await launchApp();

  app.fakeCamera.setFaults({ lostPacketCount: 1 });
  await advanceTime(12_000);

  expect(getIntervals(getWriteTimes(app, "keepAlive"))).toEqual([3000, 3000, 3000, 3000]);
});

test("declares link loss 10 s after the last message", async () => {
  const app = await launchApp();
  app.fakeCamera.update({ batteryPercent: 81 });

  app.fakeCamera.setFaults({ isUnresponsive: true });

  expect(await waitForConnection(app, "disconnected")).toBe(10_000);
});

test("closes the silent link", async () => {
  const app = await launchApp();

  app.fakeCamera.setFaults({ isUnresponsive: true });
  await waitForConnection(app, "disconnected");

  expect(app.fakeCamera.isLinked()).toBe(false);
});

test("does not start the inactivity timeout before the keep-alive", async () => {
  const app = await launchApp(createCameraOptions({ faults: { isUnresponsive: true } }));
  await advanceTime(11_000);

  app.fakeCamera.setFaults({ isUnresponsive: false });
  await advanceTime(CONNECT_MS);

  expect(app.getRemote().connection).toBe("connected");
  expect(app.getConnectTimes()).toHaveLength(1);
});

describe.each(SUSPENSION_OFFSETS_MS)("after a suspension that began at %i ms", (offsetMs) => {
  test("keeps the link when the camera answers", async () => {
    const app = await launchApp();
    await advanceTime(offsetMs);

    suspendProcess(SUSPENSION_MS);
    await advanceTime(30_000);

    expect(app.getRemote().connection).toBe("connected");
    expect(app.getConnectTimes()).toHaveLength(1);
  });

  test("probes a silent camera before declaring link loss", async () => {
    const app = await launchApp();
    await advanceTime(offsetMs);
    app.fakeCamera.setFaults({ isUnresponsive: true });
    const startIndex = app.operations.length;

    suspendProcess(SUSPENSION_MS);
    await waitForConnection(app, "disconnected");

    expect(getOperationNames(app, startIndex)).toContain("keepAlive");
  });
});

describe("in the background", () => {
  test("disconnects after 5 idle minutes", async () => {
    const app = await launchApp();

    moveToBackground(app);
    await advanceTime(299_000);

    expect(await waitForConnection(app, "disconnected")).toBe(1000);
  });

  test("does not reconnect after that disconnect", async () => {
    const app = await launchApp();

    moveToBackground(app);
    await advanceTime(10 * 60_000);

    expect(app.getConnectTimes()).toHaveLength(1);
  });

  test("never disconnects while recording", async () => {
    const app = await launchRecordingApp();

    moveToBackground(app);
    await advanceTime(6 * 60_000);

    expect(app.getRemote().connection).toBe("connected");
  });

  test("counts the 5 minutes from the end of a recording", async () => {
    const app = await launchRecordingApp();
    moveToBackground(app);
    await advanceTime(120_000);

    app.fakeCamera.pressShutterButton();
    await advanceTime(299_000);

    expect(await waitForConnection(app, "disconnected")).toBe(1000);
  });
});

test("stays connected while idle in the foreground", async () => {
  const app = await launchApp();
  moveToBackground(app);
  moveToForeground(app);

  await advanceTime(6 * 60_000);

  expect(app.getConnectTimes()).toHaveLength(1);
  expect(app.getRemote().connection).toBe("connected");
});
