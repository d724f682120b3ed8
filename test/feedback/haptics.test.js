import {
  changeSettings,
  createCameraOptions,
  markHilight,
  PHOTO_MODE,
  pressShutter,
  selectMode,
} from "../support/actions";
import { advanceTime, launchApp, launchRecordingApp } from "../support/testApp";

function launchPhotoApp() {
  return launchApp(createCameraOptions(PHOTO_MODE));
}

/** Returns a function that lists the haptics played since this call. */
function trackHaptics(app) {
  const previousCount = app.phone.outputs.haptics.length;
  return () => app.phone.outputs.haptics.slice(previousCount);
}

describe.each([
  ["start", launchApp, pressShutter],
  ["stop", launchRecordingApp, pressShutter],
  ["photo", launchPhotoApp, pressShutter],
  ["hilight", launchRecordingApp, markHilight],
])("the %s haptic", (kind, launch, sendCommand) => {
  test("plays once for a confirmed command", async () => {
    const app = await launch();
    const getHaptics = trackHaptics(app);

    await sendCommand(app, 10_000);

    expect(getHaptics()).toEqual([kind]);
  });

  test.each([
    ["before the acknowledgement", { replyDelayMs: 3000 }, 3000],
    ["after a rejection", { rejectsCommands: true }, 10_000],
    ["for an acknowledgement after the timeout", { commandDelayMs: 6000 }, 10_000],
  ])("does not play %s", async (_, faults, waitMs) => {
    const app = await launch();
    const getHaptics = trackHaptics(app);
    app.fakeCamera.setFaults(faults);

    await sendCommand(app, waitMs);

    expect(getHaptics()).toEqual([]);
  });

  test("does not play once Haptics is turned off", async () => {
    const app = await launch();
    const getHaptics = trackHaptics(app);
    changeSettings(app, { haptics: false });

    await sendCommand(app);

    expect(getHaptics()).toEqual([]);
  });
});

test.each([
  ["a start by the camera's button", launchApp, (app) => app.fakeCamera.pressShutterButton()],
  ["a stop by the camera itself", launchRecordingApp, (app) => app.fakeCamera.abortCapture()],
  ["link loss and the reconnect", launchRecordingApp, (app) => app.fakeCamera.dropLink()],
  ["a refused mode change", launchRecordingApp, (app) => selectMode(app, "photo")],
])("no haptic plays for %s", async (_, launch, act) => {
  const app = await launch();
  const getHaptics = trackHaptics(app);

  await act(app);
  await advanceTime(10_000);

  expect(getHaptics()).toEqual([]);
});
