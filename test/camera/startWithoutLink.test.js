import {
  createRecordingState,
  launchDisconnectedApp,
  moveIntoRange,
  moveOutOfRange,
  pressShutter,
  suspendProcess,
  waitForConnection,
  waitForPhase,
} from "../support/actions";
import { countRequests, getNotice, getWriteTimes } from "../support/observations";
import { advanceTime, launchApp, launchSleepingApp } from "../support/testApp";

async function launchBootingApp(faults) {
  const app = await launchSleepingApp();
  await advanceTime(1000);
  app.fakeCamera.setFaults(faults);
  return app;
}

describe("one press", () => {
  test.each([
    ["disconnected", launchDisconnectedApp],
    ["sleeping", launchSleepingApp],
  ])("connects to a %s camera and records", async (_, launch) => {
    const app = await launch();

    await pressShutter(app, 5000);

    expect(app.getPhase()).toBe("recording");
    expect(app.fakeCamera.isRecording()).toBe(true);
  });

  test("made while Sleep is pending wakes the camera again and records", async () => {
    const app = await launchApp();
    app.getSession().sleep();

    await pressShutter(app, 10_000);

    expect(app.fakeCamera.isRecording()).toBe(true);
  });

  test("connects again when a waking camera drops the first link", async () => {
    const app = await launchBootingApp({ droppedConnectionCount: 1 });

    await pressShutter(app, 15_000);

    expect(app.getPhase()).toBe("recording");
  });

  test("adopts a recording that already runs, without stopping it", async () => {
    const app = await launchDisconnectedApp();
    app.fakeCamera.pressShutterButton();

    await pressShutter(app, 20_000);

    expect(app.getPhase()).toBe("recording");
    expect(countRequests(app, "stop")).toBe(0);
  });
});

describe("while connecting for a start", () => {
  test("ignores the shutter", async () => {
    const app = await launchBootingApp();
    await pressShutter(app);

    await pressShutter(app, 10_000);

    expect(countRequests(app, "start")).toBe(1);
    expect(countRequests(app, "stop")).toBe(0);
  });

  test("reports the press as pending, so that Cancel can be offered", async () => {
    const app = await launchBootingApp();

    await pressShutter(app);

    expect(app.getRemote()).toMatchObject({ connection: "connecting", isPressPending: true });
  });

  test("Cancel discards the start", async () => {
    const app = await launchBootingApp();
    await pressShutter(app);

    app.getSession().cancelPress();
    await advanceTime(30_000);

    expect(app.getRemote().isPressPending).toBe(false);
    expect(countRequests(app, "start")).toBe(0);
  });

  test("gives up after 15 s", async () => {
    const app = await launchDisconnectedApp();
    moveOutOfRange(app);

    await pressShutter(app, 0);

    expect(await waitForConnection(app, "disconnected")).toBe(15_000);
  });

  test("never sends a start that could not connect on a later link", async () => {
    const app = await launchApp();
    moveOutOfRange(app);
    await pressShutter(app, 16_000);

    await moveIntoRange(app);

    expect(countRequests(app, "start")).toBe(0);
  });

  test("never sends a start that waited in a suspended process", async () => {
    const app = await launchBootingApp();
    await pressShutter(app);

    suspendProcess(5 * 60_000);
    await advanceTime(20_000);

    expect(countRequests(app, "start")).toBe(0);
  });

  test("discards the start when Bluetooth is off", async () => {
    const app = await launchApp();
    app.phone.bluetooth.setState("off");
    await pressShutter(app);

    app.phone.bluetooth.setState("on");
    await advanceTime(20_000);

    expect(countRequests(app, "start")).toBe(0);
  });
});

describe("when the woken camera rejects the start", () => {
  test("resends until exactly one start is accepted", async () => {
    const app = await launchBootingApp({ commandReadyDelayMs: 3000 });

    await pressShutter(app, 15_000);

    const starts = app.fakeCamera.getRequests("start");
    expect(starts.length).toBeGreaterThan(1);
    expect(starts.filter(({ isAccepted }) => isAccepted)).toEqual([starts.at(-1)]);
  });

  test("resends 500 ms after each rejection", async () => {
    const app = await launchBootingApp({ rejectsCommands: true });

    await pressShutter(app, 0);
    await waitForPhase(app, "starting");
    await waitForPhase(app, "idle");

    expect(await waitForPhase(app, "starting")).toBe(500);
  });

  test("stops resending at the 15 s limit", async () => {
    const app = await launchBootingApp({ rejectsCommands: true });
    const pressedAt = Date.now();

    await pressShutter(app, 30_000);

    const lastDelayMs = getWriteTimes(app, "start").at(-1) - pressedAt;
    expect(lastDelayMs).toBeGreaterThan(14_000);
    expect(lastDelayMs).toBeLessThanOrEqual(15_000);
    expect(getNotice(app).title).toBe("Camera did not confirm");
  });

  test.each([
    ["Encoding = 1", () => createRecordingState(60)],
    ["a missing card", () => ({ card: "missing" })],
    ["a full card", () => ({ card: "full" })],
    ["a card error", () => ({ card: "error" })],
  ])("does not resend when %s explains the rejection", async (_, createState) => {
    const app = await launchDisconnectedApp();
    app.fakeCamera.update(createState());

    await pressShutter(app, 20_000);

    expect(countRequests(app, "start")).toBe(1);
  });

  test("never resends after a timeout", async () => {
    const app = await launchBootingApp({ losesReplies: true, ignoresShutter: true });

    await pressShutter(app, 30_000);

    expect(countRequests(app, "start")).toBe(1);
  });
});
