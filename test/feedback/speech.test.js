import {
  changeSettings,
  createCameraOptions,
  markHilight,
  moveOutOfRange,
  PHOTO_MODE,
  pressShutter,
  selectMode,
} from "../support/actions";
import { advanceTime, launchApp, launchRecordingApp } from "../support/testApp";

function launchSpeakingApp(state) {
  return launchApp({ ...createCameraOptions(state), settings: { speech: true } });
}

test("is off by default", async () => {
  const app = await launchRecordingApp();

  app.fakeCamera.abortCapture({ isOverheating: true });

  expect(app.phone.outputs.speech).toEqual([]);
});

test("confirms a start, each HiLight with its count, and a stop", async () => {
  const app = await launchSpeakingApp();

  await pressShutter(app);
  await markHilight(app, 2000);
  await markHilight(app, 2000);
  await pressShutter(app);

  expect(app.phone.outputs.speech).toEqual(["Recording", "HiLight 1", "HiLight 2", "Stopped"]);
});

test("confirms a photo", async () => {
  const app = await launchSpeakingApp(PHOTO_MODE);

  await pressShutter(app);

  expect(app.phone.outputs.speech).toEqual(["Photo taken"]);
});

test("names each confirmed mode", async () => {
  const app = await launchSpeakingApp();

  for (const mode of ["photo", "timelapse", "video"]) await selectMode(app, mode);

  expect(app.phone.outputs.speech).toEqual(["Photo", "Time Lapse", "Video"]);
});

test("says nothing before the acknowledgement", async () => {
  const app = await launchSpeakingApp({ faults: { replyDelayMs: 3000 } });

  await pressShutter(app, 3000);

  expect(app.phone.outputs.speech).toEqual([]);
});

test.each([
  [["Camera did not confirm"], { faults: { rejectsCommands: true } }],
  [["Camera did not confirm"], { faults: { losesReplies: true, ignoresShutter: true } }],
  [["Camera did not confirm", "Camera started late"], { faults: { commandDelayMs: 6000 } }],
  [["Recording", "Camera is not recording"], { faults: { ignoresShutter: true } }],
  [["Not connected"], { isInRange: false }],
])("says %j for a start on a camera with %j", async (expectedTexts, state) => {
  const app = await launchSpeakingApp(state);

  await pressShutter(app, 60_000);

  expect(app.phone.outputs.speech).toEqual(expectedTexts);
});

test.each([
  ["Camera stopped recording after 00:00", (app) => app.fakeCamera.abortCapture()],
  ["Connection lost", moveOutOfRange],
  ["Battery is low", (app) => app.fakeCamera.update({ batteryPercent: 20 })],
  ["Stop recording first", (app) => selectMode(app, "photo")],
])("says %j once during a recording", async (expectedText, act) => {
  const app = await launchSpeakingApp();
  await pressShutter(app);

  await act(app);
  await advanceTime(60_000);

  expect(app.phone.outputs.speech).toEqual(["Recording", expectedText]);
});

test.each([
  ["its setting is turned off", (app) => changeSettings(app, { speech: false })],
  ["Remote is hidden", (app) => app.services.setRemoteVisible(false)],
])("stops the current utterance when %s", async (_, act) => {
  const app = await launchSpeakingApp();
  app.services.setRemoteVisible(true);

  act(app);

  expect(app.phone.outputs.speechStopCount).toBe(1);
});

test("does not use the speech engine when Remote is hidden with the setting off", async () => {
  const app = await launchApp();
  app.services.setRemoteVisible(true);

  app.services.setRemoteVisible(false);

  expect(app.phone.outputs.speechStopCount).toBe(0);
});
