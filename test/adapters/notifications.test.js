import * as Notifications from "expo-notifications";
import { createNotifications } from "../../lib/adapters/notifications";
import { installFakeTimers, setPlatform, spyOnWarnings } from "./helpers";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { DEFAULT: 5, HIGH: 6 },
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const TEXT = { title: "Recording", body: "Helmet" };

installFakeTimers();
beforeEach(() => {
  jest.resetAllMocks();
});

function getPostedRequests() {
  return Notifications.scheduleNotificationAsync.mock.calls.map(([request]) => request);
}

function getPostedChannel() {
  const channels = Object.fromEntries(Notifications.setNotificationChannelAsync.mock.calls);
  return channels[getPostedRequests()[0].trigger.channelId];
}

test.each([true, false])(
  "on Android, a confirmation's channel follows shouldVibrate %s",
  async (shouldVibrate) => {
    setPlatform("android");

    await createNotifications().postConfirmation({ ...TEXT, shouldVibrate });

    expect(getPostedChannel()).toMatchObject({ enableVibrate: shouldVibrate, sound: null });
  },
);

test("on Android, an alert's channel has sound and no vibration", async () => {
  setPlatform("android");

  await createNotifications().postAlert(TEXT);

  expect(getPostedChannel().enableVibrate).toBe(false);
  expect(getPostedChannel()).not.toHaveProperty("sound", null);
});

test.each([true, false])(
  "on iOS, a confirmation's sound follows shouldVibrate %s",
  async (shouldVibrate) => {
    await createNotifications().postConfirmation({ ...TEXT, shouldVibrate });

    expect(getPostedRequests()[0].content).toMatchObject({ ...TEXT, sound: shouldVibrate });
  },
);

test("a confirmation replaces the previous confirmation, but not an alert", async () => {
  const notifications = createNotifications();

  await notifications.postConfirmation({ ...TEXT, shouldVibrate: true });
  await notifications.postAlert(TEXT);
  await notifications.postConfirmation({ ...TEXT, shouldVibrate: false });

  const identifiers = getPostedRequests().map(({ identifier }) => identifier);
  expect(identifiers).toEqual(["confirmation", undefined, "confirmation"]);
});

test("shows a banner in the foreground", async () => {
  await createNotifications().postAlert(TEXT);

  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true });
});

test.each([
  [{ granted: false, canAskAgain: true }, 1],
  [{ granted: false, canAskAgain: false }, 0],
  [{ granted: true, canAskAgain: true }, 0],
])("with permission %j, prompts %i times", async (permission, expectedCount) => {
  Notifications.getPermissionsAsync.mockResolvedValue(permission);

  await createNotifications().requestPermission();

  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(expectedCount);
});

test("logs a refused notification", async () => {
  const warn = spyOnWarnings();
  Notifications.scheduleNotificationAsync.mockRejectedValue(new Error("Not authorized"));

  await createNotifications().postAlert(TEXT);

  expect(warn).toHaveBeenCalledWith(expect.stringContaining("Recording"), expect.any(Error));
});
