import { GATT_OPERATION_MS } from "../fakes/fakeTransport";
import {
  createCameraOptions,
  injectPacket,
  markHilight,
  moveOutOfRange,
  pressShutter,
  selectMode,
  waitForConnection,
} from "../support/actions";
import { getWriteTimes, trackPhases } from "../support/observations";
import { advanceTime, CONNECT_MS, launchApp, launchRecordingApp } from "../support/testApp";

const SHUTTER_SUCCESS = "02 01 00";

async function launchWithUnansweredStart() {
  const faults = { losesReplies: true, ignoresShutter: true };
  const app = await launchApp(createCameraOptions({ faults }));
  await pressShutter(app);
  return app;
}

test("a reply with the request's channel and id confirms it", async () => {
  const app = await launchWithUnansweredStart();

  injectPacket(app, "command", SHUTTER_SUCCESS);
  await advanceTime(0);

  expect(app.getPhase()).toBe("recording");
});

test.each([
  ["another id", "command", "02 18 00"],
  ["another channel", "settings", SHUTTER_SUCCESS],
  ["no result byte", "command", "01 01"],
  ["no start packet", "command", "80 01 00"],
])("a reply with %s confirms nothing", async (_, channel, hex) => {
  const app = await launchWithUnansweredStart();

  injectPacket(app, channel, hex);
  await advanceTime(0);

  expect(app.getPhase()).toBe("starting");
});

test("an unsolicited reply does not confirm the next request", async () => {
  const app = await launchApp(createCameraOptions({ faults: { commandDelayMs: 2000 } }));
  injectPacket(app, "command", SHUTTER_SUCCESS);

  await pressShutter(app);

  expect(app.getPhase()).toBe("starting");
});

test("the late reply to a timed-out start does not confirm the next start", async () => {
  const faults = { commandDelayMs: 6000, ignoresShutter: true };
  const app = await launchApp(createCameraOptions({ faults }));
  await pressShutter(app, 5200);

  await pressShutter(app, 2000);

  expect(app.getPhase()).toBe("starting");
});

test("the late reply to a timed-out start does not confirm a stop", async () => {
  const app = await launchApp(createCameraOptions({ faults: { replyDelayMs: 7000 } }));
  await pressShutter(app, 6200);
  app.fakeCamera.setFaults({ commandDelayMs: 3000 });

  await pressShutter(app, 2000);

  expect(app.getPhase()).toBe("stopping");
});

test("shutter replies count again once Get Hardware Info has been answered", async () => {
  const app = await launchWithUnansweredStart();
  await advanceTime(5500);
  app.fakeCamera.setFaults({ losesReplies: false, ignoresShutter: false });

  await pressShutter(app);

  expect(app.phone.outputs.haptics).toEqual(["start"]);
});

test("the late reply to a timed-out HiLight is not counted for the next one", async () => {
  const app = await launchRecordingApp();
  app.fakeCamera.setFaults({ commandDelayMs: 6000 });
  await markHilight(app, 5200);

  await markHilight(app, 2000);

  expect(app.getRemote().recording.hilightCount).toBe(0);
});

test("only one request per channel and id is in flight", async () => {
  const app = await launchApp(createCameraOptions({ faults: { commandDelayMs: 2000 } }));
  await selectMode(app, "photo");

  await selectMode(app, "timelapse");

  expect(getWriteTimes(app, "loadGroup")).toHaveLength(1);
});

test("a partial message from a lost link is not completed on the next link", async () => {
  const app = await launchApp();
  injectPacket(app, "query", "05 93 00 0A");
  moveOutOfRange(app);
  app.fakeCamera.update({ isInRange: true });
  await waitForConnection(app, "connected");
  await advanceTime(GATT_OPERATION_MS);
  const phases = trackPhases(app);

  injectPacket(app, "query", "80 01 01");
  await advanceTime(CONNECT_MS);

  expect(phases).toEqual(["idle"]);
});

test("messages on different channels are reassembled separately", async () => {
  const app = await launchApp();

  injectPacket(app, "query", "05 93 00 46");
  injectPacket(app, "settings", "02 5B 00");
  injectPacket(app, "query", "80 01 32");

  expect(app.getRemote().status.batteryPercent).toBe(50);
});
