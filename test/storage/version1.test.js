import { readFileSync } from "node:fs";
import { SETTINGS_KEY } from "../../lib/storage/settingsStore";
import { createTestApp } from "../support/testApp";
import storedSettings from "./fixtures/version1Settings.json";
import { getAppState } from "./helpers";

const DUMP = readFileSync(require.resolve("./fixtures/version1.sql"), "utf8");
const HELMET_ID = "5b0e7c1a-3f64-4d2b-9a58-0c6f1e7d2a41";
const CHEST_ID = "c2d94f70-81ab-4e35-b7c3-5e2a9d604f18";

async function launchVersion1App() {
  const app = await createTestApp({ cameras: [] });
  app.storage.sqlite.run(DUMP);
  app.storage.values.set(SETTINGS_KEY, JSON.stringify(storedSettings));
  await app.launch({ bluetoothState: "off" });
  return app;
}

function readSchema({ storage }) {
  const rows = storage.selectRows("SELECT sql FROM sqlite_master WHERE sql NOT NULL ORDER BY name");
  return rows.map(({ sql }) => sql.replace(/\s+/g, " "));
}

test("reads every camera of a version 1 database, in pairing order", async () => {
  const app = await launchVersion1App();

  expect(getAppState(app).cameras).toMatchObject([
    {
      id: HELMET_ID,
      bleDeviceId: "device-GoPro 4821",
      nickname: "Helmet",
      modelId: 62,
      modelName: "HERO12 Black",
      firmware: "H23.01.02.32.00",
      pairedAt: Date.UTC(2027, 0, 2, 8),
      lastSeenAt: Date.UTC(2027, 0, 9, 10, 12, 34),
    },
    { id: CHEST_ID, nickname: "Zoë's chest 🎿", modelId: 65 },
    { nickname: "دراجة", modelId: 60, firmware: null, lastSeenAt: null },
  ]);
});

test("reads every cached status of a version 1 database", async () => {
  const app = await launchVersion1App();

  expect(getAppState(app).cameras.map(({ storedStatus }) => storedStatus)).toMatchObject([
    {
      connection: "connected",
      recording: "recording",
      mode: "video",
      presetId: 0,
      presetName: "Standard",
      batteryPercent: 71,
      remainingVideoSec: 5696,
      remainingPhotos: 2318,
      sdStatus: "ok",
      recordingStartedAt: Date.UTC(2027, 0, 9, 10),
      recordingElapsedSec: 754,
      updatedAt: Date.UTC(2027, 0, 9, 10, 12, 34),
    },
    { connection: "asleep", recording: "idle", batteryPercent: null, sdStatus: "full" },
    null,
  ]);
});

test("reads every preset of a version 1 database, in camera order", async () => {
  const app = await launchVersion1App();

  expect(getAppState(app).cameras.map(({ presets }) => presets)).toMatchObject([
    [
      { id: 6, name: "Powder day", mode: "video", caption: "4K · 30 · Wide" },
      { id: 0, name: "Standard", mode: "video", caption: "4K · 60 · Wide" },
    ],
    [{ id: 65536, name: "SuperPhoto", mode: "photo", caption: "" }],
    [],
  ]);
});

test("resumes a version 1 recording as uncertain, with its HiLight count", async () => {
  const app = await launchVersion1App();

  app.services.registry.activateCamera(HELMET_ID);

  expect(app.getRemote().recording).toMatchObject({ phase: "uncertain", hilightCount: 2 });
});

test("reads every version 1 setting", async () => {
  const app = await launchVersion1App();

  expect(app.services.settingsStore.getState()).toMatchObject(storedSettings.state);
  expect(app.getRemote()).toMatchObject({ cameraId: CHEST_ID, connection: "asleep" });
});

test("upgrades a version 1 database to the schema of a fresh install", async () => {
  const freshApp = await createTestApp({ cameras: [] });
  await freshApp.launch();

  const upgradedApp = await launchVersion1App();

  expect(readSchema(upgradedApp)).toEqual(readSchema(freshApp));
});
