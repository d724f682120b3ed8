import { DEFAULT_SETTINGS, SETTINGS_KEY } from "../../lib/storage/settingsStore";
import { advanceTime, createTestApp } from "../support/testApp";
import { getNicknames, TWO_CAMERAS } from "./helpers";

async function launchWithSettingsText(text) {
  const app = await createTestApp({ cameras: TWO_CAMERAS });
  app.storage.values.set(SETTINGS_KEY, text);
  await app.launch();
  return app;
}

function serializeSettings(state, version = 1) {
  return JSON.stringify({ state, version });
}

function expectDefaultsAndCameras(app) {
  expect(app.services.settingsStore.getState()).toEqual(DEFAULT_SETTINGS);
  expect(getNicknames(app)).toEqual(["Helmet", "Chest"]);
  expect(app.getRemote().cameraId).toBe("id-Helmet");
}

afterEach(() => jest.restoreAllMocks());

test.each([
  ["empty text", ""],
  ["truncated JSON", '{"state":{"haptics":fal'],
  ["JSON null", "null"],
  ["a JSON number", "7"],
  ["a null state", serializeSettings(null)],
  ["a state that is text", serializeSettings("haptics")],
  ["wrong types", serializeSettings({ haptics: 0, speech: "yes", theme: true, activeCameraId: 4 })],
  ["unknown values", serializeSettings({ theme: "sepia", volumeKeys: "zoom" })],
  ["unknown names", serializeSettings({ flashlight: true })],
])("falls back to the default settings and keeps the cameras after %s", async (_, text) => {
  const app = await launchWithSettingsText(text);

  expectDefaultsAndCameras(app);
});

test("falls back to the default settings and keeps the cameras after an unknown version", async () => {
  // zustand logs a version that it cannot migrate.
  jest.spyOn(console, "error").mockImplementation(() => undefined);

  const app = await launchWithSettingsText(serializeSettings({ haptics: false }, 99));

  expectDefaultsAndCameras(app);
});

test("keeps the valid settings beside a damaged one", async () => {
  const app = await launchWithSettingsText(serializeSettings({ haptics: false, theme: "sepia" }));

  expect(app.services.settingsStore.getState()).toEqual({ ...DEFAULT_SETTINGS, haptics: false });
});

test("activates the first camera when activeCameraId matches none", async () => {
  const app = await launchWithSettingsText(serializeSettings({ activeCameraId: "id-Sold" }));

  expect(app.getRemote().cameraId).toBe("id-Helmet");
});

test("saves a change over damaged settings", async () => {
  const app = await launchWithSettingsText("{");

  app.services.settingsStore.setState({ theme: "dark" });
  await advanceTime(0);
  await app.launch();

  expect(app.services.settingsStore.getState().theme).toBe("dark");
});
