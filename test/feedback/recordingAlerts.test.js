import {
  createCameraOptions,
  launchHeadlessApp,
  moveIntoRange,
  moveOutOfRange,
  moveToBackground,
  pressShutter,
  runQuickAction,
} from "../support/actions";
import { getNotifications } from "../support/observations";
import { advanceTime, launchApp, launchRecordingApp } from "../support/testApp";

async function launchRecordingInBackground() {
  const app = await launchRecordingApp();
  moveToBackground(app);
  await advanceTime(65_000);
  return app;
}

describe("a camera that stops by itself", () => {
  test("posts one alert in the background", async () => {
    const app = await launchRecordingInBackground();

    app.fakeCamera.abortCapture();
    await advanceTime(60_000);

    expect(app.phone.outputs.notifications).toEqual([
      { kind: "alert", title: "Camera stopped recording after 01:05", body: "Helmet" },
    ]);
  });

  test("names the reason in the alert", async () => {
    const app = await launchRecordingInBackground();

    app.fakeCamera.abortCapture({ isOverheating: true });

    expect(getNotifications(app, "alert")).toContainEqual({
      kind: "alert",
      title: "Camera stopped recording after 01:05",
      body: "Helmet · The camera overheated.",
    });
  });

  test("does not repeat the alert when the reason arrives later", async () => {
    const app = await launchRecordingInBackground();
    app.fakeCamera.abortCapture();

    app.fakeCamera.update({ isOverheating: true });

    const titles = getNotifications(app, "alert").map(({ title }) => title);
    expect(titles).toEqual(["Camera stopped recording after 01:05", "Camera is overheating"]);
  });

  test("is reported when a reconnect finds it stopped", async () => {
    const app = await launchRecordingInBackground();
    moveOutOfRange(app);
    app.fakeCamera.abortCapture();

    await moveIntoRange(app);

    expect(getNotifications(app, "alert").at(-1).title).toBe("Camera stopped recording");
  });

  test("does not block the next start", async () => {
    const app = await launchRecordingApp();
    app.fakeCamera.abortCapture();

    await pressShutter(app);

    expect(app.getPhase()).toBe("recording");
  });
});

test("a start that was confirmed but did not record posts an alert", async () => {
  const app = await launchHeadlessApp(createCameraOptions({ faults: { ignoresShutter: true } }));

  await runQuickAction(app, "toggle");
  await advanceTime(5000);

  expect(getNotifications(app, "alert")).toMatchObject([{ title: "Camera is not recording" }]);
});

test("a stop by the rider posts no alert", async () => {
  const app = await launchRecordingInBackground();

  await runQuickAction(app, "stop");
  await advanceTime(60_000);

  expect(getNotifications(app, "alert")).toEqual([]);
});

describe("link loss", () => {
  test("while recording posts one alert in the background, through every retry", async () => {
    const app = await launchRecordingInBackground();

    moveOutOfRange(app);
    await advanceTime(120_000);

    expect(app.phone.outputs.notifications).toEqual([
      { kind: "alert", title: "Connection lost", body: "Helmet · Camera may still be recording" },
    ]);
  });

  test.each([
    [5000, 1],
    [60_000, 2],
  ])(
    "again %i ms after the reconnect brings the alert count to %i",
    async (waitMs, expectedCount) => {
      const app = await launchRecordingInBackground();
      moveOutOfRange(app);
      await moveIntoRange(app);
      await advanceTime(waitMs);

      moveOutOfRange(app);

      expect(getNotifications(app, "alert")).toHaveLength(expectedCount);
    },
  );

  test("while idle posts nothing", async () => {
    const app = await launchApp();
    moveToBackground(app);

    moveOutOfRange(app);

    expect(app.phone.outputs.notifications).toEqual([]);
  });
});

test.each([
  ["a camera that stops by itself", (app) => app.fakeCamera.abortCapture()],
  ["link loss", moveOutOfRange],
])("%s posts no notification in the foreground", async (_, interrupt) => {
  const app = await launchRecordingApp();

  interrupt(app);

  expect(app.phone.outputs.notifications).toEqual([]);
});
