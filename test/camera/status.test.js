import { getBatteryPercent } from "../../lib/camera/selectors";
import {
  createCameraOptions,
  injectPacket,
  launchDisconnectedApp,
  launchHeadlessApp,
  moveIntoRange,
  moveOutOfRange,
  moveToForeground,
  pressShutter,
  STATUS_IDS,
  waitForConnection,
} from "../support/actions";
import { formatHex } from "../support/hex";
import { countRequests } from "../support/observations";
import { advanceTime, launchApp } from "../support/testApp";

describe("status values", () => {
  test("come from the registration reply", async () => {
    const app = await launchApp();

    expect(app.getRemote().status).toMatchObject({
      batteryPercent: 82,
      remainingVideoSec: 6450,
      remainingPhotos: 2318,
      sdStatus: "ok",
      mode: "video",
      presetId: 0,
    });
  });

  test("are all replaced by the next registration reply", async () => {
    const app = await launchApp();
    moveOutOfRange(app);
    app.fakeCamera.setFaults({ omittedStatusIds: [STATUS_IDS.battery] });

    await moveIntoRange(app);

    expect(app.getRemote().status.batteryPercent).toBeNull();
  });

  test("are merged with a notification", async () => {
    const app = await launchApp();
    const { status } = app.getRemote();

    app.fakeCamera.update({ batteryPercent: 81 });

    expect(app.getRemote().status).toEqual({ ...status, batteryPercent: 81 });
  });

  test("are not changed by a setting notification with the same element id", async () => {
    const app = await launchApp();

    injectPacket(app, "query", "05 92 00 46 01 05");

    expect(app.getRemote().status.batteryPercent).toBe(82);
  });

  test("stay without a link, marked as not current", async () => {
    const app = await launchDisconnectedApp();

    expect(app.getRemote()).toMatchObject({
      isStatusCurrent: false,
      status: { batteryPercent: 82, remainingVideoSec: 6450 },
    });
  });

  test("hold no battery level for a camera without a battery", async () => {
    const app = await launchApp(createCameraOptions({ batteryPercent: null }));

    expect(getBatteryPercent(app.getRemote().status)).toBeNull();
  });
});

describe("the update time", () => {
  test("is refreshed by keep-alive replies", async () => {
    const app = await launchApp();

    await advanceTime(60_000);

    expect(Date.now() - app.getRemote().updatedAt).toBeLessThanOrEqual(3000);
  });

  test("does not advance without a link", async () => {
    const app = await launchApp();
    const { updatedAt } = app.getRemote();

    moveOutOfRange(app);
    await advanceTime(60_000);

    expect(app.getRemote().updatedAt).toBe(updatedAt);
  });
});

describe("the status registration", () => {
  test("is repeated on every connection", async () => {
    const app = await launchApp();
    moveOutOfRange(app);
    await moveIntoRange(app);

    app.fakeCamera.update({ batteryPercent: 50 });

    expect(app.getRemote().status.batteryPercent).toBe(50);
  });

  test.each([55, 57, 58, 60, 62, 64, 65])("takes one request on model %i", async (modelId) => {
    const app = await launchApp(createCameraOptions({ modelId }));

    expect(countRequests(app, "registerStatuses")).toBe(1);
    expect(app.getRemote().status.isEncoding).toBe(false);
  });

  describe("when the camera refuses one id", () => {
    const REFUSING_CAMERA = createCameraOptions({
      faults: { refusedStatusIds: [STATUS_IDS.tooCold] },
    });

    test("registers Encoding alone first", async () => {
      const app = await launchApp(REFUSING_CAMERA);

      const registrations = app.operations.filter(({ packet }) => packet?.[1] === 0x53);

      expect(formatHex(registrations[1].packet)).toBe("02 53 0A");
    });

    test("still receives every other status", async () => {
      const app = await launchApp(REFUSING_CAMERA);

      await advanceTime(3000);

      expect(app.getRemote().status).toMatchObject({
        isTooCold: null,
        isEncoding: false,
        batteryPercent: 82,
        isCardSlow: false,
      });
    });

    test("does not block the shutter", async () => {
      const app = await launchApp(REFUSING_CAMERA);

      await pressShutter(app);

      expect(app.getPhase()).toBe("recording");
    });
  });

  test("is repeated when its reply is lost", async () => {
    const app = await launchHeadlessApp();
    moveToForeground(app);
    await waitForConnection(app, "connected");

    app.fakeCamera.setFaults({ lostPacketCount: 1 });
    await advanceTime(10_000);

    expect(app.getRemote().status.batteryPercent).toBe(82);
  });
});
