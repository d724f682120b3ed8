import { advanceTime, CONNECT_MS, createTestApp, launchRecordingApp } from "../support/testApp";
import { countCameraRows, getAppState, getNicknames, TWO_CAMERAS } from "./helpers";

const STEP_MS = 2000;
const FACTORY_PRESET_COUNT = 11;

// A first day with the app, which makes every kind of write.
const SCENARIO = [
  (app) => app.launch(),
  (app) => app.services.pairing.pairDevice(app.fakeCameras[0].getAdvertisement()),
  (app) => app.services.pairing.saveCamera("Helmet"),
  (app) => app.getSession()?.pressShutter(),
  (app) => app.getSession()?.markHilight(),
  (app) => app.getSession()?.markHilight(),
  (app) => app.getSession()?.pressShutter(),
  (app) => app.getSession()?.selectMode("timelapse"),
  (app) => app.getSession()?.sleep(),
  (app) => app.services.registry.renameCamera(app.getRemote().cameraId, "Visor"),
  (app) => app.services.pairing.pairDevice(app.fakeCameras[1].getAdvertisement()),
  (app) => app.services.pairing.saveCamera("Chest"),
  (app) => app.services.settingsStore.setState({ theme: "dark" }),
  (app) => app.services.registry.forgetCamera(app.getRemote().cameraId),
];
const CONSISTENT_CAMERA_LISTS = [[], ["Helmet"], ["Visor"], ["Visor", "Chest"]];

/** Runs `steps` until the process dies at write `writeCount + 1`. Returns whether it died. */
async function runUntilKilled(app, steps, writeCount) {
  const { faults } = app.storage;
  faults.remainingWriteCount = writeCount;
  for (const runStep of steps) {
    // The storage calls of a killed process never settle, so a step is not awaited.
    if (faults.remainingWriteCount >= 0) runStep(app);
    await advanceTime(STEP_MS);
  }
  const wasKilled = faults.remainingWriteCount < 0;
  faults.remainingWriteCount = Infinity;
  return wasKilled;
}

/** Calls `checkRestart(app)` after a kill at each write of `steps`. Returns the number of kills. */
async function forEachKill(createApp, steps, checkRestart) {
  for (let writeCount = 0; ; writeCount += 1) {
    const app = await createApp();
    if (!(await runUntilKilled(app, steps, writeCount))) return writeCount;
    await app.launch({ bluetoothState: "off" });
    await advanceTime(0);
    await checkRestart(app);
    jest.clearAllTimers();
  }
}

function createFreshApp() {
  const faults = { saveDurationMs: 1000 };
  return createTestApp({ cameras: [{ faults }, { faults }] });
}

async function launchAppWithAllRows() {
  const app = await launchRecordingApp({ cameras: TWO_CAMERAS });
  app.getSession().markHilight();
  await advanceTime(CONNECT_MS);
  return app;
}

test("restarts with whole records after a kill between any two writes", async () => {
  const killCount = await forEachKill(createFreshApp, SCENARIO, (app) => {
    const { launchState, cameras } = getAppState(app);
    expect(launchState).toBe("ready");
    expect(app.storage.selectRows("PRAGMA foreign_key_check")).toEqual([]);
    expect(CONSISTENT_CAMERA_LISTS).toContainEqual(getNicknames(app));
    for (const { presets } of cameras) expect([0, FACTORY_PRESET_COUNT]).toContain(presets.length);
  });

  expect(killCount).toBeGreaterThan(SCENARIO.length);
});

test("restarts with an active camera after a kill between any two writes", async () => {
  await forEachKill(createFreshApp, SCENARIO, (app) => {
    const cameraIds = getAppState(app).cameras.map(({ id }) => id);
    expect(cameraIds.length > 0 ? cameraIds : [null]).toContain(app.getRemote().cameraId);
  });
});

test("leaves no HiLight mark to a later recording after a kill between any two writes", async () => {
  await forEachKill(createFreshApp, SCENARIO, (app) => {
    const { cameraId, recording } = app.getRemote();
    expect(countCameraRows(app, cameraId).hilightMarks).toBe(recording.hilightCount);
  });
});

test("keeps all rows of a camera or none after a kill while forgetting it", async () => {
  const allRows = { cameras: 1, statuses: 1, presets: FACTORY_PRESET_COUNT, hilightMarks: 1 };
  const noRows = { cameras: 0, statuses: 0, presets: 0, hilightMarks: 0 };
  const steps = [(app) => app.services.registry.forgetCamera("id-Helmet")];
  const outcomes = [];

  await forEachKill(launchAppWithAllRows, steps, (app) => {
    outcomes.push(countCameraRows(app, "id-Helmet"));
  });

  const commitIndex = outcomes.findIndex(({ cameras }) => cameras === 0);
  expect(commitIndex).toBeGreaterThan(0);
  expect(outcomes).toEqual(outcomes.map((_, index) => (index < commitIndex ? allRows : noRows)));
});

test("keeps all rows of a camera when the last statement of forgetting it fails", async () => {
  const app = await launchAppWithAllRows();
  const expectedRows = countCameraRows(app, "id-Helmet");
  app.storage.sqlite.run(
    "CREATE TRIGGER fail BEFORE DELETE ON cameras BEGIN SELECT RAISE(ABORT, 'I/O error'); END",
  );

  await expect(app.services.registry.forgetCamera("id-Helmet")).rejects.toThrow("I/O error");

  expect(countCameraRows(app, "id-Helmet")).toEqual(expectedRows);
});
