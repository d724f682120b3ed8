import { moveIntoRange, moveOutOfRange, runQuickAction } from "../support/actions";
import { advanceTime, launchApp, launchRecordingApp } from "../support/testApp";

async function launchLockedApp() {
  const app = await launchRecordingApp();
  app.getSession().setTouchLock(true);
  return app;
}

test("locks while recording", async () => {
  const app = await launchLockedApp();

  expect(app.getRemote().isTouchLocked).toBe(true);
});

test("does not lock while idle", async () => {
  const app = await launchApp();

  app.getSession().setTouchLock(true);

  expect(app.getRemote().isTouchLocked).toBe(false);
});

test("unlocks without stopping the recording", async () => {
  const app = await launchLockedApp();

  app.getSession().setTouchLock(false);

  expect(app.getRemote()).toMatchObject({
    isTouchLocked: false,
    recording: { phase: "recording" },
  });
});

test("stays locked across a reconnect", async () => {
  const app = await launchLockedApp();

  moveOutOfRange(app);
  await moveIntoRange(app);

  expect(app.getRemote().isTouchLocked).toBe(true);
});

test.each([
  ["the camera stops by itself", (app) => app.fakeCamera.abortCapture()],
  ["the camera is put to sleep by its button", (app) => app.fakeCamera.pressPowerButton()],
  ["a quick action stops the recording", (app) => runQuickAction(app, "stop")],
])("ends when %s", async (_, endRecording) => {
  const app = await launchLockedApp();

  await endRecording(app);
  await advanceTime(1000);

  expect(app.getRemote().isTouchLocked).toBe(false);
});
