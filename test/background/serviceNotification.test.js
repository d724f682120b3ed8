import {
  createCameraOptions,
  launchHeadlessApp,
  moveIntoRange,
  moveOutOfRange,
  moveToBackground,
  moveToForeground,
  PHOTO_MODE,
  runQuickAction,
} from "../support/actions";
import {
  advanceTime,
  CONNECT_MS,
  launchApp,
  launchRecordingApp,
  REPLY_MS,
} from "../support/testApp";

function getContent(app) {
  return app.phone.outputs.serviceContent;
}

describe("the notification", () => {
  test("offers Record while idle", async () => {
    const app = await launchApp();

    expect(getContent(app)).toEqual({
      title: "Helmet",
      text: "Connected · 82%",
      actions: [{ action: "start", label: "Record" }],
    });
  });

  test("offers Stop and HiLight while recording", async () => {
    const app = await launchRecordingApp();

    expect(getContent(app)).toEqual({
      title: "Helmet",
      text: "Recording · 82%",
      actions: [
        { action: "stop", label: "Stop" },
        { action: "hilight", label: "HiLight" },
      ],
    });
  });

  test("offers a photo in Photo mode", async () => {
    const app = await launchApp(createCameraOptions(PHOTO_MODE));

    expect(getContent(app).actions).toEqual([{ action: "start", label: "Take photo" }]);
  });

  test("shows the uncertainty, without a cached battery level or a button", async () => {
    const app = await launchRecordingApp();

    moveOutOfRange(app);
    await advanceTime(0);

    expect(getContent(app)).toMatchObject({ text: "Camera may still be recording", actions: [] });
  });

  test("is not updated during a steady recording", async () => {
    const app = await launchRecordingApp();
    const update = jest.spyOn(app.phone.backgroundService, "update");

    await advanceTime(60_000);

    expect(update).not.toHaveBeenCalled();
  });
});

describe("the service", () => {
  test("does not run for a background launch alone", async () => {
    const app = await launchHeadlessApp();

    expect(getContent(app)).toBeNull();
  });

  test("runs while a quick action connects", async () => {
    const app = await launchHeadlessApp();

    app.phone.quickActions.request("toggle");
    await advanceTime(100);

    expect(getContent(app).text).toBe("Connecting");
  });

  test("keeps running after a quick action has started a recording", async () => {
    const app = await launchHeadlessApp();

    await runQuickAction(app, "toggle");
    await advanceTime(60_000);

    expect(app.phone.outputs.serviceStopCount).toBe(0);
  });

  test("runs without interruption through link loss and the reconnect", async () => {
    const app = await launchRecordingApp();
    moveToBackground(app);

    moveOutOfRange(app);
    await advanceTime(20_000);
    await moveIntoRange(app);

    expect(app.phone.outputs.serviceStopCount).toBe(0);
  });

  test("is started again on a return to the foreground", async () => {
    const app = await launchHeadlessApp();
    await runQuickAction(app, "toggle");
    await advanceTime(CONNECT_MS);
    const update = jest.spyOn(app.phone.backgroundService, "update");

    moveToForeground(app);
    await advanceTime(0);

    expect(update).toHaveBeenCalledTimes(1);
  });

  test.each([
    ["Sleep", (app) => app.getSession().sleep(), REPLY_MS],
    ["Bluetooth off", (app) => app.phone.bluetooth.setState("off"), 0],
    ["forgetting the camera", (app) => app.services.registry.forgetCamera("id-Helmet"), 0],
    ["5 idle minutes in the background", moveToBackground, 5 * 60_000],
  ])("stops after %s", async (_, act, waitMs) => {
    const app = await launchApp();

    act(app);
    await advanceTime(waitMs);

    expect(getContent(app)).toBeNull();
  });

  test("stops after the last background retry", async () => {
    const app = await launchRecordingApp();
    moveToBackground(app);

    moveOutOfRange(app);
    await advanceTime(60_000);

    expect(getContent(app)).toBeNull();
  });

  test.each([
    ["could not connect", createCameraOptions({ isInRange: false }), 0],
    ["was stale", {}, 11_000],
    ["found no paired camera", { cameras: [] }, 0],
  ])("that a request started is stopped when the request %s", async (_, options, ageMs) => {
    const app = await launchHeadlessApp(options);

    await runQuickAction(app, "toggle", Date.now() - ageMs);

    expect(app.phone.outputs.serviceStopCount).toBe(1);
    expect(getContent(app)).toBeNull();
  });
});
