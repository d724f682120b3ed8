import { ALERT_MESSAGES } from "../../lib/text/messages";
import {
  createCameraOptions,
  moveIntoRange,
  moveOutOfRange,
  moveToBackground,
  PHOTO_MODE,
  pressShutter,
  relaunchApp,
  STATUS_IDS,
} from "../support/actions";
import { countRequests, getNotifications } from "../support/observations";
import { advanceTime, launchApp } from "../support/testApp";

const HEALTHY_STATE = {
  batteryPercent: 82,
  card: "ok",
  isCardSlow: false,
  isOverheating: false,
  isTooCold: false,
  remainingVideoSec: 6450,
};

function getBannerTitles(app) {
  return app.getRemote().alertIds.map((id) => ALERT_MESSAGES[id].title);
}

function getAlertTitles(app) {
  return getNotifications(app, "alert").map(({ title }) => title);
}

async function launchInBackground() {
  const app = await launchApp();
  moveToBackground(app);
  return app;
}

async function reportValues(app, field, values) {
  for (const value of values) {
    app.fakeCamera.update({ [field]: value });
    await advanceTime(40_000);
  }
}

describe.each([
  ["Camera is overheating", { isOverheating: true }],
  ["Camera is too cold", { isTooCold: true }],
  ["Battery is low", { batteryPercent: 20 }],
  ["Battery is almost empty", { batteryPercent: 10 }],
  ["Under 5 minutes of video left", { remainingVideoSec: 299 }],
  ["No card in the camera", { card: "missing" }],
  ["Card is full", { card: "full" }],
  ["Card error", { card: "error" }],
  ["Card is too slow", { isCardSlow: true }],
])("the alert %j", (title, condition) => {
  test("is a banner and no notification in the foreground", async () => {
    const app = await launchApp();

    app.fakeCamera.update(condition);

    expect(getBannerTitles(app)).toEqual([title]);
    expect(app.phone.outputs.notifications).toEqual([]);
  });

  test("is one notification in the background while the condition lasts", async () => {
    const app = await launchInBackground();

    app.fakeCamera.update(condition);
    await advanceTime(120_000);

    expect(getAlertTitles(app)).toEqual([title]);
  });

  test("does not fire again when the status flickers", async () => {
    const app = await launchInBackground();

    for (const state of [condition, HEALTHY_STATE, condition, HEALTHY_STATE, condition]) {
      app.fakeCamera.update(state);
      await advanceTime(2000);
    }

    expect(getAlertTitles(app)).toEqual([title]);
  });

  test("fires again after a lasting recovery", async () => {
    const app = await launchInBackground();

    for (const state of [condition, HEALTHY_STATE, condition]) {
      app.fakeCamera.update(state);
      await advanceTime(60_000);
    }

    expect(getAlertTitles(app)).toEqual([title, title]);
  });

  test("does not fire again after a reconnect", async () => {
    const app = await launchApp({ ...createCameraOptions(condition), settings: { speech: true } });

    moveOutOfRange(app);
    await advanceTime(60_000);
    await moveIntoRange(app);

    expect(app.phone.outputs.speech).toEqual([title]);
  });

  test("loses its banner when the condition ends", async () => {
    const app = await launchApp(createCameraOptions(condition));

    app.fakeCamera.update(HEALTHY_STATE);

    expect(getBannerTitles(app)).toEqual([]);
  });

  test("does not block the shutter", async () => {
    const app = await launchApp(createCameraOptions(condition));

    await pressShutter(app);

    expect(countRequests(app, "start")).toBe(1);
  });

  test("plays no haptic", async () => {
    const app = await launchApp();

    app.fakeCamera.update(condition);

    expect(app.phone.outputs.haptics).toEqual([]);
  });
});

test.each([
  ["a battery at 21 %", { batteryPercent: 21 }],
  ["a camera on USB power without a battery", { batteryPercent: null }],
  ["exactly 5 minutes of video", { remainingVideoSec: 300 }],
  ["little video time in Photo mode", { ...PHOTO_MODE, remainingVideoSec: 10 }],
  ["an unknown card status", { card: "unknown" }],
  ["an absent status", { batteryPercent: 5, faults: { omittedStatusIds: [STATUS_IDS.battery] } }],
])("raises no alert for %s", async (_, state) => {
  const app = await launchApp(createCameraOptions(state));

  expect(getBannerTitles(app)).toEqual([]);
});

test("a draining battery alerts once at 20 % and once at 10 %", async () => {
  const app = await launchInBackground();

  await reportValues(app, "batteryPercent", [21, 20, 19, 11, 10, 9]);

  expect(getAlertTitles(app)).toEqual(["Battery is low", "Battery is almost empty"]);
});

test.each([
  ["batteryPercent", [20, 22, 20, 21, 19]],
  ["batteryPercent", [10, 12, 10, 11, 9]],
  ["remainingVideoSec", [299, 330, 290, 310, 280]],
])("%s that wavers around its threshold as %j alerts once", async (field, values) => {
  const app = await launchInBackground();

  await reportValues(app, field, values);

  expect(getAlertTitles(app)).toHaveLength(1);
});

test("a cached status raises no alert", async () => {
  const app = await launchApp(createCameraOptions({ batteryPercent: 5 }));

  await relaunchApp(app);
  moveOutOfRange(app);
  await advanceTime(60_000);

  expect(getBannerTitles(app)).toEqual([]);
});

test("a dismissed banner stays hidden while its condition lasts", async () => {
  const app = await launchApp(createCameraOptions({ batteryPercent: 20 }));

  app.getSession().dismissAlert("batteryLow");
  await reportValues(app, "batteryPercent", [19, 18]);

  expect(getBannerTitles(app)).toEqual([]);
});
