import {
  changeSettings,
  launchHeadlessApp,
  moveOutOfRange,
  moveToBackground,
  moveToForeground,
  pressShutter,
  runQuickAction,
} from "../support/actions";
import { launchApp, launchRecordingApp } from "../support/testApp";

test("lets the screen sleep while idle", async () => {
  const app = await launchApp();

  expect(app.phone.outputs.isScreenKeptAwake).toBe(false);
});

test("keeps the screen on while recording, by default", async () => {
  const app = await launchRecordingApp();

  expect(app.phone.outputs.isScreenKeptAwake).toBe(true);
});

test("keeps the screen on while the recording is uncertain", async () => {
  const app = await launchRecordingApp();

  moveOutOfRange(app);

  expect(app.phone.outputs.isScreenKeptAwake).toBe(true);
});

test.each([
  ["the rider stops", (app) => pressShutter(app)],
  ["the camera stops by itself", (app) => app.fakeCamera.abortCapture()],
  ["the setting is turned off", (app) => changeSettings(app, { keepAwake: false })],
  ["the app leaves the foreground", moveToBackground],
  ["the camera is forgotten", (app) => app.services.registry.forgetCamera("id-Helmet")],
])("releases the screen when %s", async (_, act) => {
  const app = await launchRecordingApp();

  await act(app);

  expect(app.phone.outputs.isScreenKeptAwake).toBe(false);
});

test("keeps the screen on when the app opens during a recording", async () => {
  const app = await launchHeadlessApp();
  await runQuickAction(app, "toggle");

  moveToForeground(app);

  expect(app.phone.outputs.isScreenKeptAwake).toBe(true);
});
