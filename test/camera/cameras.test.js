import { launchDisconnectedApp, markHilight, pressShutter, relaunchApp } from "../support/actions";
import { countRequests, getCameras, getWriteTimes } from "../support/observations";
import {
  advanceTime,
  CONNECT_MS,
  launchApp,
  launchRecordingApp,
  launchSleepingApp,
} from "../support/testApp";

const TWO_CAMERAS = {
  cameras: [{ nickname: "Helmet" }, { nickname: "Chest", batteryPercent: 55 }],
};

function activateCamera(app, cameraId) {
  app.services.registry.activateCamera(cameraId);
  return advanceTime(CONNECT_MS);
}

async function forgetCamera(app, cameraId) {
  await app.services.registry.forgetCamera(cameraId);
  await advanceTime(CONNECT_MS);
}

describe("the active camera", () => {
  test.each([
    ["is the one that the settings name", "id-Chest", "id-Chest"],
    ["is the first when the stored id matches none", "id-Unknown", "id-Helmet"],
  ])("%s", async (_, activeCameraId, expectedId) => {
    const app = await launchApp({ ...TWO_CAMERAS, settings: { activeCameraId } });

    expect(app.getRemote().cameraId).toBe(expectedId);
  });

  test("survives a relaunch", async () => {
    const app = await launchApp(TWO_CAMERAS);
    await activateCamera(app, "id-Chest");

    await relaunchApp(app);

    expect(app.getRemote().cameraId).toBe("id-Chest");
  });
});

describe("switching cameras", () => {
  test("connects the new camera and disconnects the previous one", async () => {
    const app = await launchApp(TWO_CAMERAS);

    await activateCamera(app, "id-Chest");

    expect(app.fakeCameras.map((camera) => camera.isLinked())).toEqual([false, true]);
  });

  test("shows none of the previous camera's values", async () => {
    const app = await launchRecordingApp(TWO_CAMERAS);

    app.services.registry.activateCamera("id-Chest");

    expect(app.getRemote()).toMatchObject({
      recording: { phase: "idle" },
      status: { batteryPercent: null },
      presets: [],
    });
  });

  test("sends no stop and keeps the previous camera as uncertain", async () => {
    const app = await launchRecordingApp(TWO_CAMERAS);

    await activateCamera(app, "id-Chest");
    await relaunchApp(app);

    expect(countRequests(app, "stop")).toBe(0);
    expect(getCameras(app)[0].storedStatus.recording).toBe("uncertain");
  });

  test("back resumes the recording", async () => {
    const app = await launchRecordingApp(TWO_CAMERAS);
    await activateCamera(app, "id-Chest");

    await activateCamera(app, "id-Helmet");

    expect(app.getPhase()).toBe("recording");
  });

  test("back does not wake a sleeping camera", async () => {
    const app = await launchSleepingApp(TWO_CAMERAS);
    await activateCamera(app, "id-Chest");

    await activateCamera(app, "id-Helmet");

    expect(app.fakeCamera.state.power).toBe("asleep");
  });

  test("keeps the previous camera's late reply from the new camera", async () => {
    const app = await launchApp(TWO_CAMERAS);
    app.fakeCamera.setFaults({ commandDelayMs: 3000 });
    await pressShutter(app);

    await activateCamera(app, "id-Chest");
    await advanceTime(10_000);

    expect(app.getRemote().recording).toMatchObject({ phase: "idle", notice: null });
    expect(app.phone.outputs.haptics).toEqual([]);
  });

  test("discards a start that was waiting for the previous camera", async () => {
    const app = await launchDisconnectedApp(TWO_CAMERAS);
    await pressShutter(app, 0);

    await activateCamera(app, "id-Chest");

    expect(getWriteTimes(app, "start")).toEqual([]);
  });
});

describe("forgetting a camera", () => {
  test.each(["camera_statuses", "presets", "hilight_marks"])("deletes its %s", async (table) => {
    const app = await launchRecordingApp();
    await markHilight(app);

    await forgetCamera(app, "id-Helmet");

    expect(app.storage.selectRows(`SELECT * FROM ${table}`)).toEqual([]);
  });

  test("that is active activates the next", async () => {
    const cameras = [...TWO_CAMERAS.cameras, { nickname: "Bar" }];
    const app = await launchApp({ cameras, settings: { activeCameraId: "id-Chest" } });

    await forgetCamera(app, "id-Chest");

    expect(app.getRemote()).toMatchObject({ cameraId: "id-Bar", connection: "connected" });
  });

  test("that is not active keeps the link", async () => {
    const app = await launchApp(TWO_CAMERAS);

    await forgetCamera(app, "id-Chest");

    expect(app.fakeCamera.isLinked()).toBe(true);
    expect(app.getConnectTimes()).toHaveLength(1);
  });

  test("that is the last returns to the empty start", async () => {
    const app = await launchApp();

    await forgetCamera(app, "id-Helmet");

    expect(app.services.appStore.getState()).toMatchObject({ cameras: [], session: null });
  });

  test("that is recording disconnects without a stop", async () => {
    const app = await launchRecordingApp();

    await forgetCamera(app, "id-Helmet");

    expect(app.fakeCamera.isLinked()).toBe(false);
    expect(app.fakeCamera.isRecording()).toBe(true);
  });
});

test("a new nickname survives a relaunch", async () => {
  const app = await launchApp();

  await app.services.registry.renameCamera("id-Helmet", "ヘルメット");
  await relaunchApp(app);

  expect(getCameras(app)[0].nickname).toBe("ヘルメット");
});
