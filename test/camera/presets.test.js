import { getActivePreset, getAvailableModes } from "../../lib/camera/selectors";
import { createCameraOptions, moveIntoRange, moveOutOfRange } from "../support/actions";
import { advanceTime, launchApp, launchRecordingApp, REPLY_MS } from "../support/testApp";

const REFUSING_CAMERA = createCameraOptions({ faults: { refusesPresetQuery: true } });

function getPresetNames(app, mode) {
  const presets = app.getRemote().presets.filter((preset) => preset.mode === mode);
  return presets.map(({ name }) => name);
}

test.each([
  ["HERO12 Black", 62, ["video", "photo", "timelapse"]],
  ["HERO11 Black Mini", 60, ["video"]],
])("offers only the modes that a %s reports", async (_, modelId, expectedModes) => {
  const app = await launchApp(createCameraOptions({ modelId }));

  expect(getAvailableModes(app.getRemote())).toEqual(expectedModes);
});

test("stops offering a mode whose presets the camera no longer reports", async () => {
  const app = await launchApp();
  const presets = app.fakeCamera.state.presets.filter(({ groupId }) => groupId !== 1002);

  app.fakeCamera.update({ presets });
  await advanceTime(REPLY_MS);

  expect(getAvailableModes(app.getRemote())).toEqual(["video", "photo"]);
});

test.each([
  ["video", ["Standard", "Activity", "Cinematic", "Slo-Mo", "Powder day"]],
  ["photo", ["SuperPhoto", "Burst", "Night"]],
  ["timelapse", ["TimeWarp", "Star Trails", "Night Lapse"]],
])("lists the camera's %s presets in its order", async (mode, expectedNames) => {
  const app = await launchApp();

  expect(getPresetNames(app, mode)).toEqual(expectedNames);
});

test("follows a mode change made on the camera", async () => {
  const app = await launchApp();

  app.fakeCamera.pressModeButton();

  expect(app.getRemote().status.mode).toBe("photo");
});

test("follows a preset change made on the camera", async () => {
  const app = await launchApp();

  app.fakeCamera.update({ presetId: 3 });

  expect(getActivePreset(app.getRemote()).name).toBe("Slo-Mo");
});

test("reads the list again when the active preset is not in it", async () => {
  const app = await launchApp();
  app.fakeCamera.state.presets.push({ id: 7, groupId: 1000, titleId: 29, settings: [] });

  app.fakeCamera.update({ presetId: 7 });
  await advanceTime(REPLY_MS);

  expect(getActivePreset(app.getRemote()).name).toBe("Snow");
});

test("reads the list again on every connection", async () => {
  const app = await launchApp();
  moveOutOfRange(app);
  app.fakeCamera.update({ presets: app.fakeCamera.state.presets.slice(0, 1) });

  await moveIntoRange(app);

  expect(getPresetNames(app, "video")).toEqual(["Standard"]);
});

describe("when the presets cannot be read", () => {
  test("reports the failure", async () => {
    const app = await launchApp(REFUSING_CAMERA);

    expect(app.getRemote().presetsState).toBe("failed");
  });

  test("the shutter still works", async () => {
    const app = await launchRecordingApp(REFUSING_CAMERA);

    expect(app.getPhase()).toBe("recording");
  });

  test("the mode can still be changed", async () => {
    const app = await launchApp(REFUSING_CAMERA);

    app.getSession().stepMode(1);
    await advanceTime(REPLY_MS);

    expect(app.getRemote().status.mode).toBe("photo");
  });

  test("a retry reads them", async () => {
    const app = await launchApp(REFUSING_CAMERA);
    app.fakeCamera.setFaults({ refusesPresetQuery: false });

    app.getSession().refreshPresets();
    await advanceTime(REPLY_MS);

    expect(app.getRemote().presetsState).toBe("current");
    expect(getActivePreset(app.getRemote()).name).toBe("Standard");
  });
});
