import {
  changeSettings,
  moveIntoRange,
  moveOutOfRange,
  moveToBackground,
  pressShutter,
} from "../support/actions";
import { getNotifications } from "../support/observations";
import { advanceTime, launchApp, launchRecordingApp } from "../support/testApp";

const getAlertTitles = (app) => getNotifications(app, "alert").map(({ title }) => title);

test("a second link loss soon after a reconnect is reported once it lasts", async () => {
  const app = await launchRecordingApp();
  moveToBackground(app);
  moveOutOfRange(app);
  await moveIntoRange(app);
  // Without retries, only the alert's own timer can report it.
  changeSettings(app, { autoReconnect: false });

  moveOutOfRange(app);
  await advanceTime(10_000);

  expect(getAlertTitles(app)).toEqual(["Connection lost", "Connection lost"]);
});

test("link loss before a stop is acknowledged is reported", async () => {
  const app = await launchRecordingApp();
  moveToBackground(app);
  await pressShutter(app, 0);

  moveOutOfRange(app);

  expect(getAlertTitles(app)).toEqual(["Connection lost"]);
});

test("link loss before a start is acknowledged is spoken as unconfirmed", async () => {
  const app = await launchApp({ settings: { speech: true } });
  await pressShutter(app, 0);

  moveOutOfRange(app);
  await advanceTime(0);

  expect(app.phone.outputs.speech).toEqual(["Camera did not confirm"]);
});
