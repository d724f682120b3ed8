import {
  createRecordingState,
  markHilight,
  moveIntoRange,
  moveOutOfRange,
  pressShutter,
  relaunchApp,
  waitForPhase,
} from "../support/actions";
import { countRequests, getTransientText } from "../support/observations";
import { advanceTime, launchApp, launchRecordingApp, REPLY_MS } from "../support/testApp";

function getHilightCount(app) {
  return app.getRemote().recording.hilightCount;
}

async function launchAppWithOneMark() {
  const app = await launchRecordingApp();
  await markHilight(app, 5000);
  return app;
}

test.each([
  [990, 1],
  [1000, 2],
])("two taps %i ms apart send %i HiLight commands", async (intervalMs, expectedCount) => {
  const app = await launchRecordingApp();

  await markHilight(app, intervalMs);
  await markHilight(app, 5000);

  expect(countRequests(app, "hilight")).toBe(expectedCount);
  expect(getHilightCount(app)).toBe(expectedCount);
});

test("an ignored tap does not extend the rate limit", async () => {
  const app = await launchRecordingApp();
  await markHilight(app, 600);
  await markHilight(app, 600);

  await markHilight(app);

  expect(countRequests(app, "hilight")).toBe(2);
});

test("sends nothing while idle", async () => {
  const app = await launchApp();

  await markHilight(app);

  expect(countRequests(app, "hilight")).toBe(0);
});

test("sends nothing while uncertain, also after the reconnect", async () => {
  const app = await launchRecordingApp();
  moveOutOfRange(app);

  await markHilight(app);
  await moveIntoRange(app);

  expect(countRequests(app, "hilight")).toBe(0);
});

test.each([
  ["rejected", { rejectsCommands: true }, REPLY_MS],
  ["unanswered", { losesReplies: true }, 5000],
])("reports and does not count a mark that is %s", async (_, faults, waitMs) => {
  const app = await launchRecordingApp();
  app.fakeCamera.setFaults(faults);

  await markHilight(app, waitMs);

  expect(getHilightCount(app)).toBe(0);
  expect(getTransientText(app)).toBe("Camera did not confirm");
});

test("keeps the count across a reconnect", async () => {
  const app = await launchAppWithOneMark();

  moveOutOfRange(app);
  await advanceTime(30_000);
  await moveIntoRange(app);

  expect(getHilightCount(app)).toBe(1);
});

test("keeps the count across a relaunch", async () => {
  const app = await launchAppWithOneMark();
  await advanceTime(30_000);

  await relaunchApp(app);
  await waitForPhase(app, "recording");

  expect(getHilightCount(app)).toBe(1);
});

test("resets the count with a new recording", async () => {
  const app = await launchAppWithOneMark();
  await pressShutter(app);

  await pressShutter(app);

  expect(getHilightCount(app)).toBe(0);
});

test("resets the count when a new recording began without a link", async () => {
  const app = await launchAppWithOneMark();
  moveOutOfRange(app);
  await advanceTime(60_000);
  app.fakeCamera.update(createRecordingState(10));

  await moveIntoRange(app);

  expect(app.getPhase()).toBe("recording");
  expect(getHilightCount(app)).toBe(0);
});
