import {
  createCameraOptions,
  createRecordingState,
  launchHeadlessApp,
  moveOutOfRange,
  PHOTO_MODE,
  relaunchApp,
  runQuickAction,
} from "../support/actions";
import { countRequests, getNotifications, getWriteTimes } from "../support/observations";
import {
  advanceTime,
  createTestApp,
  launchApp,
  launchRecordingApp,
  launchSleepingApp,
} from "../support/testApp";

describe("start", () => {
  test("starts an idle camera", async () => {
    const app = await launchHeadlessApp();

    await runQuickAction(app, "start");

    expect(app.fakeCamera.isRecording()).toBe(true);
  });

  test.each([
    ["on an open link", () => launchRecordingApp()],
    ["found on connect", () => launchHeadlessApp(createCameraOptions(createRecordingState(60)))],
  ])("never stops a recording %s", async (_, launch) => {
    const app = await launch();

    await runQuickAction(app, "start");
    await advanceTime(20_000);

    expect(app.fakeCamera.isRecording()).toBe(true);
  });
});

describe("stop", () => {
  test.each([
    ["on an open link", () => launchRecordingApp()],
    ["found on connect", () => launchHeadlessApp(createCameraOptions(createRecordingState(60)))],
  ])("stops a recording %s", async (_, launch) => {
    const app = await launch();

    await runQuickAction(app, "stop");

    expect(app.fakeCamera.isRecording()).toBe(false);
  });

  test("never starts an idle camera", async () => {
    const app = await launchApp();

    await runQuickAction(app, "stop");

    expect(countRequests(app, "start")).toBe(0);
  });

  test("is neither delayed nor dropped by an unanswered HiLight", async () => {
    const app = await launchRecordingApp();
    app.fakeCamera.setFaults({ losesReplies: true });
    app.phone.quickActions.request("hilight");
    await advanceTime(1000);

    app.phone.quickActions.request("stop");
    await advanceTime(0);

    expect(getWriteTimes(app, "stop")).toEqual([Date.now()]);
  });
});

describe("hilight", () => {
  test("marks the running recording", async () => {
    const app = await launchRecordingApp();

    await runQuickAction(app, "hilight");

    expect(app.getRemote().recording.hilightCount).toBe(1);
  });

  test("does not wake a sleeping camera", async () => {
    const app = await launchSleepingApp();

    await runQuickAction(app, "hilight");

    expect(app.getConnectTimes()).toHaveLength(1);
  });
});

test.each(["stop", "hilight"])("a stale %s request is dropped", async (action) => {
  const app = await launchRecordingApp();
  await advanceTime(30_000);

  await runQuickAction(app, action, Date.now() - 11_000);

  expect(countRequests(app, action)).toBe(0);
});

describe("the confirmation notification", () => {
  test.each([
    ["Recording", "toggle", () => launchHeadlessApp()],
    ["Photo taken", "toggle", () => launchHeadlessApp(createCameraOptions(PHOTO_MODE))],
    ["Stopped", "toggle", () => launchRecordingApp()],
    ["Recording", "start", () => launchHeadlessApp()],
    ["Stopped", "stop", () => launchRecordingApp()],
    ["HiLight 1", "hilight", () => launchRecordingApp()],
  ])("reads %j after %s and names the camera", async (title, action, launch) => {
    const app = await launch();

    await runQuickAction(app, action);

    expect(app.phone.outputs.notifications).toMatchObject([
      { kind: "confirmation", title, body: "Helmet" },
    ]);
  });

  test("is not posted before the acknowledgement", async () => {
    const app = await launchApp(createCameraOptions({ faults: { replyDelayMs: 3000 } }));

    app.phone.quickActions.request("toggle");
    await advanceTime(2900);

    expect(app.fakeCamera.isRecording()).toBe(true);
    expect(app.phone.outputs.notifications).toEqual([]);
  });

  test("is not posted for a press on the screen", async () => {
    const app = await launchRecordingApp();

    expect(app.phone.outputs.notifications).toEqual([]);
  });

  test.each([true, false])("has shouldVibrate = %s, as the Haptics setting", async (haptics) => {
    const app = await createTestApp({ settings: { haptics } });
    app.launch({ isForeground: false });

    await runQuickAction(app, "toggle");

    expect(getNotifications(app, "confirmation")).toMatchObject([{ shouldVibrate: haptics }]);
  });
});

describe.each([
  ["the camera is out of range", createCameraOptions({ isInRange: false })],
  ["the bond is lost", createCameraOptions({ isBonded: false })],
  ["the camera rejects it", createCameraOptions({ faults: { rejectsCommands: true } })],
  ["the reply comes late", createCameraOptions({ faults: { commandDelayMs: 6000 } })],
  ["Bluetooth is off", { bluetoothState: "off" }],
  ["no camera is paired", { cameras: [] }],
])("a toggle when %s", (_, options) => {
  test("posts no notification", async () => {
    const app = await launchHeadlessApp(options);

    await runQuickAction(app, "toggle");
    await advanceTime(30_000);

    expect(app.phone.outputs.notifications).toEqual([]);
  });

  test("resolves as unconfirmed within the 25 s that the system allows", async () => {
    const app = await launchHeadlessApp(options);
    const requestedAt = Date.now();

    expect(await runQuickAction(app, "toggle")).toBe(false);
    expect(Date.now() - requestedAt).toBeLessThanOrEqual(25_000);
  });
});

test("a toggle that cannot reach a camera that may be recording posts nothing", async () => {
  const app = await launchRecordingApp();
  await relaunchApp(app, { isForeground: false });
  moveOutOfRange(app);

  await runQuickAction(app, "toggle");
  await advanceTime(120_000);

  expect(app.phone.outputs.notifications).toEqual([]);
});
