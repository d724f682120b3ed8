import {
  createCameraOptions,
  launchHeadlessApp,
  moveToForeground,
  pressShutter,
  waitForConnection,
} from "../support/actions";
import { getCameras } from "../support/observations";
import { advanceTime, CONNECT_MS, createTestApp, launchApp } from "../support/testApp";

function getStoredLastSeenAt(app) {
  const [row] = app.storage.selectRows("SELECT last_seen_at FROM cameras");
  return Date.parse(row.last_seen_at);
}

describe("lastSeenAt", () => {
  test("is stored at connect", async () => {
    const app = await launchHeadlessApp();

    moveToForeground(app);
    await waitForConnection(app, "connected");

    expect(getStoredLastSeenAt(app)).toBe(Date.now());
  });

  test("is stored at disconnect as the time of the last reply", async () => {
    const app = await launchApp();
    await advanceTime(30_000);
    app.fakeCamera.update({ batteryPercent: 81 });
    const lastReplyAt = Date.now();

    app.fakeCamera.setFaults({ isUnresponsive: true });
    await waitForConnection(app, "disconnected");

    expect(getStoredLastSeenAt(app)).toBe(lastReplyAt);
  });

  test("is not changed by a failed connect", async () => {
    const app = await launchApp(createCameraOptions({ isInRange: false }));

    await advanceTime(60_000);

    expect(getCameras(app)[0].lastSeenAt).toBeNull();
  });
});

describe("a failed database write", () => {
  async function launchAppWithFullDisk() {
    const app = await launchApp();
    app.storage.faults.failsToWrite = true;
    return app;
  }

  test("does not block the shutter", async () => {
    const app = await launchAppWithFullDisk();

    await pressShutter(app);

    expect(app.getPhase()).toBe("recording");
  });

  test("is reported", async () => {
    const app = await launchAppWithFullDisk();

    await pressShutter(app);

    expect(app.services.appStore.getState().hasStorageError).toBe(true);
  });

  test("keeps and reconnects a camera that could not be forgotten", async () => {
    const app = await launchAppWithFullDisk();

    await expect(app.services.registry.forgetCamera("id-Helmet")).rejects.toThrow();
    await advanceTime(CONNECT_MS);

    expect(app.getRemote()).toMatchObject({ cameraId: "id-Helmet", connection: "connected" });
  });
});

describe("a database that cannot be opened", () => {
  async function launchAppWithUnreadableDatabase() {
    const app = await createTestApp();
    app.storage.faults.failsToOpen = true;
    await app.launch();
    return app;
  }

  test("is reported", async () => {
    const app = await launchAppWithUnreadableDatabase();

    expect(app.services.appStore.getState().launchState).toBe("storageFailed");
  });

  test("is not deleted, so a retry finds the cameras", async () => {
    const app = await launchAppWithUnreadableDatabase();
    app.storage.faults.failsToOpen = false;

    await app.services.retryLaunch();

    expect(getCameras(app)).toMatchObject([{ nickname: "Helmet" }]);
  });

  test("is erased on the rider's request", async () => {
    const app = await launchAppWithUnreadableDatabase();

    await app.services.eraseDatabase();

    expect(app.services.appStore.getState()).toMatchObject({ launchState: "ready", cameras: [] });
  });
});
