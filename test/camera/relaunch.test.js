import { moveOutOfRange, pressShutter, relaunchApp, waitForPhase } from "../support/actions";
import { countRequests } from "../support/observations";
import {
  advanceTime,
  CONNECT_MS,
  launchApp,
  launchRecordingApp,
  REPLY_MS,
} from "../support/testApp";

const UNANSWERED = { losesReplies: true, ignoresShutter: true };

test.each([
  ["starting", launchApp, (app) => pressShutter(app)],
  ["recording", launchRecordingApp, () => advanceTime(REPLY_MS)],
  ["stopping", launchRecordingApp, (app) => pressShutter(app)],
  ["uncertain", launchRecordingApp, moveOutOfRange],
])("a process killed while %s launches as uncertain", async (phase, launch, enterPhase) => {
  const app = await launch();
  app.fakeCamera.setFaults(UNANSWERED);
  await enterPhase(app);
  await waitForPhase(app, phase);

  await relaunchApp(app);

  expect(app.getPhase()).toBe("uncertain");
});

test("a process killed while idle launches as idle", async () => {
  const app = await launchRecordingApp();
  await pressShutter(app);

  await relaunchApp(app);

  expect(app.getPhase()).toBe("idle");
});

test.each([
  ["recording", {}],
  ["idle", { captureStartedAt: null }],
])("the camera's answer resolves a launch to %s", async (expectedPhase, cameraChanges) => {
  const app = await launchRecordingApp();
  await relaunchApp(app);
  app.fakeCamera.update(cameraChanges);

  await advanceTime(CONNECT_MS);

  expect(app.getPhase()).toBe(expectedPhase);
});

test("a launch never replays a stop", async () => {
  const app = await launchRecordingApp();
  app.fakeCamera.setFaults(UNANSWERED);
  await pressShutter(app);

  await relaunchApp(app);
  await advanceTime(30_000);

  expect(countRequests(app, "stop")).toBe(1);
});

test("a launch shows the cached status as not current", async () => {
  const app = await launchApp();

  await relaunchApp(app);

  expect(app.getRemote()).toMatchObject({
    isStatusCurrent: false,
    status: { batteryPercent: 82, mode: "video", remainingVideoSec: 6450, sdStatus: "ok" },
  });
});

test("a launch shows the cached presets", async () => {
  const app = await launchApp();
  const { presets } = app.getRemote();

  await relaunchApp(app);

  expect(app.getRemote().presets).toEqual(presets);
});
