import {
  createCameraOptions,
  createRecordingState,
  PHOTO_MODE,
  STATUS_IDS,
  suspendProcess,
  waitUntil,
} from "../support/actions";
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

const MODE_STATUS_ID = 96;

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

test("a delayed toggle does not stop a recording that replaced another unobserved", async () => {
  const app = await launchRecordingApp();
  await advanceTime(5000);
  const requestedAt = Date.now();
  await advanceTime(3000);
  app.fakeCamera.setFaults({ lostPacketCount: 1 });
  app.fakeCamera.pressShutterButton();
  app.fakeCamera.pressShutterButton();
  await advanceTime(2000);

  app.phone.quickActions.request("toggle", requestedAt);
  await advanceTime(REPLY_MS);

  expect(app.fakeCamera.isRecording()).toBe(true);
});

test("a toggle learns the recording's age from a camera that refuses a status id", async () => {
  const faults = { refusedStatusIds: [STATUS_IDS.tooCold] };
  const options = createCameraOptions({ ...createRecordingState(60), faults });
  const app = await launchApp({ ...options, isForeground: false });

  app.phone.quickActions.request("toggle");
  await advanceTime(WAKE_MS);

  expect(app.fakeCamera.isRecording()).toBe(false);
});

test("an uncertain recording is resolved after its first Encoding status was lost", async () => {
  const app = await launchRecordingApp();
  app.fakeCamera.setFaults({ omittedStatusIds: [STATUS_IDS.encoding] });
  app.fakeCamera.dropLink();
  await advanceTime(5000);

  app.fakeCamera.setFaults({ omittedStatusIds: [], lostPacketCount: 1 });
  await advanceTime(4000);

  expect(app.getPhase()).toBe("recording");
});

test("a stop does not wait for a toggle that has no status yet", async () => {
  const app = await launchApp({ isForeground: false });
  app.getSession().pressShutter();
  await waitUntil(() => app.getPhase() === "recording");
  app.fakeCamera.setFaults({ lostPacketCount: 4 });
  app.phone.quickActions.request("toggle");
  await advanceTime(REPLY_MS);

  app.getSession().pressShutter();
  await advanceTime(REPLY_MS);

  expect(app.fakeCamera.isRecording()).toBe(false);
});

test("a toggle does not stop a recording that began while it was connecting", async () => {
  const app = await launchRecordingApp();
  await advanceTime(5000);
  await waitUntil(() => app.getRemote().updatedAt > Date.now() - 20);
  app.fakeCamera.dropLink();

  app.phone.quickActions.request("toggle");
  app.fakeCamera.pressShutterButton();
  await advanceTime(100);
  app.fakeCamera.pressShutterButton();
  await advanceTime(CONNECT_MS);

  expect(app.fakeCamera.isRecording()).toBe(true);
});

test("a recording is shown as soon as an acknowledgement rules out Photo mode", async () => {
  const app = await launchApp(createCameraOptions(PHOTO_MODE));
  app.fakeCamera.setFaults({ replyDelayMs: 500, omittedStatusIds: [MODE_STATUS_ID] });
  app.getSession().selectMode("video");
  await advanceTime(REPLY_MS);

  app.fakeCamera.pressShutterButton();
  await advanceTime(REPLY_MS);

  expect(app.getPhase()).toBe("recording");
});
