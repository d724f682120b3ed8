import { createCameraOptions, PHOTO_MODE, suspendProcess } from "../support/actions";
import {
  advanceTime,
  CONNECT_MS,
  launchApp,
  launchRecordingApp,
  launchSleepingApp,
  REPLY_MS,
  WAKE_MS,
} from "../support/testApp";

// Interleavings too rare for the short random run to reach reliably.

test("a stop does not wait for an unanswered Sleep", async () => {
  const app = await launchApp();
  app.fakeCamera.setFaults({ commandDelayMs: 6000 });
  app.getSession().sleep();
  app.fakeCamera.pressShutterButton();
  await advanceTime(CONNECT_MS);

  app.getSession().pressShutter();
  await advanceTime(REPLY_MS);

  expect(app.fakeCamera.getRequests("stop")).toHaveLength(1);
});

test("Sleep is refused while a start waits for the reply to a stop", async () => {
  const app = await launchRecordingApp();
  app.fakeCamera.setFaults({ losesReplies: true });
  app.getSession().pressShutter();
  await advanceTime(REPLY_MS);
  app.getSession().pressShutter();

  app.getSession().sleep();
  await advanceTime(REPLY_MS);

  expect(app.fakeCamera.getRequests("sleep")).toEqual([]);
});

test("a wake that the end of the process interrupts does not resume at the next launch", async () => {
  const app = await launchSleepingApp();
  app.getSession().connect();
  await advanceTime(0);

  await app.launch();
  await advanceTime(WAKE_MS);

  expect(app.fakeCamera.state.power).toBe("asleep");
});

test("a suspension between Sleep and its acknowledgement does not wake the camera", async () => {
  const app = await launchApp();
  app.phone.appState.setForeground(false);
  app.getSession().sleep();
  suspendProcess(60_000);
  await advanceTime(REPLY_MS);

  app.phone.appState.setForeground(true);
  await advanceTime(WAKE_MS);

  expect(app.fakeCamera.state.power).toBe("asleep");
});

test("a restart does not wake a camera that is still shutting down", async () => {
  const app = await launchSleepingApp(
    createCameraOptions({ faults: { shutdownDurationMs: 4000 } }),
  );

  await app.launch();
  await advanceTime(WAKE_MS);

  expect(app.fakeCamera.state.power).toBe("asleep");
});

test("a photo sequence is shown as soon as its unanswered start times out", async () => {
  const faults = { losesReplies: true, photoDurationMs: 20_000 };
  const app = await launchApp(createCameraOptions({ ...PHOTO_MODE, faults }));

  app.getSession().pressShutter();
  await advanceTime(5000);

  expect(app.getPhase()).toBe("recording");
});

test("a late mode acknowledgement does not undo a later change on the camera", async () => {
  const app = await launchApp();
  app.fakeCamera.setFaults({ replyDelayMs: 1200 });
  app.getSession().selectMode("photo");
  await advanceTime(REPLY_MS);

  app.fakeCamera.pressModeButton();
  await advanceTime(1200);

  expect(app.getRemote().status.mode).toBe("timelapse");
});

test("a kill while the camera saves leaves no HiLight mark to the next recording", async () => {
  const app = await launchRecordingApp();
  app.fakeCamera.setFaults({ saveDurationMs: 1000 });
  app.getSession().markHilight();
  app.getSession().pressShutter();
  await advanceTime(REPLY_MS);
  await app.launch();
  await advanceTime(CONNECT_MS);

  app.getSession().pressShutter();
  await advanceTime(REPLY_MS);
  await app.launch();

  expect(app.getRemote().recording).toMatchObject({ phase: "uncertain", hilightCount: 0 });
});
