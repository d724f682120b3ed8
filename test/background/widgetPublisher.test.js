import {
  createCameraOptions,
  launchHeadlessApp,
  moveOutOfRange,
  moveToBackground,
  pressShutter,
  relaunchApp,
  runQuickAction,
} from "../support/actions";
import {
  advanceTime,
  createTestApp,
  launchApp,
  launchRecordingApp,
  launchSleepingApp,
} from "../support/testApp";

function getSnapshot(app) {
  return app.phone.outputs.widgetSnapshot;
}

describe("publishing", () => {
  test("shows the connected camera with its battery", async () => {
    const app = await launchApp();

    expect(getSnapshot(app)).toMatchObject({
      nickname: "Helmet",
      label: "Connected",
      detail: "82% · as of 09:41",
    });
  });

  test.each([
    ["Not connected", "a disconnect", launchApp, moveOutOfRange],
    ["Not connected", "Bluetooth off", launchApp, (app) => app.phone.bluetooth.setState("off")],
    ["Recording", "a start", launchApp, (app) => pressShutter(app)],
    ["Connected", "a stop", launchRecordingApp, (app) => pressShutter(app)],
    ["Recording?", "link loss", launchRecordingApp, moveOutOfRange],
    ["Recording?", "leaving the foreground", launchRecordingApp, moveToBackground],
    ["Asleep", "Sleep", launchSleepingApp, () => advanceTime(0)],
  ])("shows %j at once after %s", async (label, _, launch, act) => {
    const app = await launch();

    await act(app);

    expect(getSnapshot(app).label).toBe(label);
  });

  test("follows the battery level", async () => {
    const app = await launchApp();

    app.fakeCamera.update({ batteryPercent: 81 });

    expect(getSnapshot(app).detail).toMatch(/^81%/);
  });

  test("follows a rename", async () => {
    const app = await launchApp();

    await app.services.registry.renameCamera("id-Helmet", "Chest");

    expect(getSnapshot(app).nickname).toBe("Chest");
  });

  test("removes a forgotten camera", async () => {
    const app = await launchApp();

    await app.services.registry.forgetCamera("id-Helmet");

    expect(getSnapshot(app).label).toBe("No cameras paired");
  });

  test("shows no empty state while the stored cameras load", async () => {
    const app = await createTestApp();

    app.launch();

    expect(getSnapshot(app)).toBeNull();
  });

  test("renews a connected snapshot before it expires", async () => {
    const app = await launchApp();

    await advanceTime(6 * 60_000);

    expect(getSnapshot(app).expiresAt).toBeGreaterThan(Date.now() + 3 * 60_000);
  });

  test("happens at most once a minute during a steady recording", async () => {
    const app = await launchRecordingApp();
    const publish = jest.spyOn(app.phone.widget, "publish");

    await advanceTime(3 * 60_000);

    expect(publish.mock.calls.length).toBeLessThanOrEqual(3);
  });

  test.each([
    ["Not connected", "could not connect", { isInRange: false }],
    ["Connected", "was rejected", { faults: { rejectsCommands: true } }],
    ["Recording?", "started a recording", {}],
  ])("shows %j after a background toggle that %s", async (label, _, state) => {
    const app = await launchHeadlessApp(createCameraOptions(state));

    await runQuickAction(app, "toggle");

    expect(getSnapshot(app).label).toBe(label);
  });
});

describe("drawing in a new process", () => {
  test.each([
    ["Not connected", launchApp],
    ["Recording?", launchRecordingApp],
    ["Asleep", launchSleepingApp],
  ])("shows %j from the stored state", async (label, launch) => {
    const app = await launch();
    app.launch({ isForeground: false });

    const snapshot = await app.phone.widget.draw();

    expect(snapshot).toMatchObject({ nickname: "Helmet", label, detail: "82% · as of 09:41" });
  });

  test.each([
    ["idle", launchApp],
    ["recording", launchRecordingApp],
  ])("never connects to a camera that was %s", async (_, launch) => {
    const app = await launch();
    await relaunchApp(app, { isForeground: false });

    await app.phone.widget.draw();
    await advanceTime(60_000);

    expect(app.getConnectTimes()).toHaveLength(1);
  });
});
