import { getActivePreset } from "../../lib/camera/selectors";
import {
  createCameraOptions,
  launchDisconnectedApp,
  moveOutOfRange,
  pressShutter,
  selectMode,
} from "../support/actions";
import { getTransientText, getWriteTimes } from "../support/observations";
import {
  advanceTime,
  launchApp,
  launchRecordingApp,
  launchSleepingApp,
  REPLY_MS,
} from "../support/testApp";

const CINEMATIC_PRESET = { id: 2, mode: "video" };

const COMMANDS = {
  loadGroup: (app) => app.getSession().selectMode("photo"),
  loadPreset: (app) => app.getSession().loadPreset(CINEMATIC_PRESET),
  sleep: (app) => app.getSession().sleep(),
};

async function launchInPhase(phase) {
  const app = await (phase === "starting" ? launchApp() : launchRecordingApp());
  app.fakeCamera.setFaults({ commandDelayMs: 3000 });
  if (phase === "starting" || phase === "stopping") await pressShutter(app);
  if (phase === "uncertain") moveOutOfRange(app);
  return app;
}

describe.each(Object.keys(COMMANDS))("%s", (name) => {
  test.each(["starting", "recording", "stopping", "uncertain"])(
    "is refused while %s",
    async (phase) => {
      const app = await launchInPhase(phase);

      await COMMANDS[name](app);

      expect(getTransientText(app)).toBe("Stop recording first");
      expect(getWriteTimes(app, name)).toEqual([]);
    },
  );

  test("reports a rejection", async () => {
    const app = await launchApp(createCameraOptions({ faults: { rejectsCommands: true } }));

    COMMANDS[name](app);
    await advanceTime(REPLY_MS);

    expect(getTransientText(app)).toBe("Camera did not confirm");
  });
});

describe.each(["loadGroup", "loadPreset"])("%s without a link", (name) => {
  test.each([
    ["Wake the camera first", launchSleepingApp],
    ["Connect to the camera first", launchDisconnectedApp],
  ])("is refused with %j and does not connect", async (expectedText, launch) => {
    const app = await launch();

    await COMMANDS[name](app);

    expect(getTransientText(app)).toBe(expectedText);
    expect(app.getConnectTimes()).toHaveLength(1);
  });
});

test("a refusal disappears by itself", async () => {
  const app = await launchRecordingApp();
  await selectMode(app, "photo");

  await advanceTime(10_000);

  expect(getTransientText(app)).toBeNull();
});

describe("a mode change", () => {
  test.each([
    ["photo", 1001],
    ["timelapse", 1002],
  ])("to %s loads preset group %i", async (mode, groupId) => {
    const app = await launchApp();

    await selectMode(app, mode);

    expect(app.fakeCamera.state.groupId).toBe(groupId);
    expect(app.getRemote().status.mode).toBe(mode);
  });

  test("keeps the previous mode when the camera rejects it", async () => {
    const app = await launchApp(createCameraOptions({ faults: { rejectsCommands: true } }));

    await selectMode(app, "photo");

    expect(app.getRemote()).toMatchObject({ pendingMode: null, status: { mode: "video" } });
  });

  test("ends on the last of two quick selections", async () => {
    const app = await launchApp();

    app.getSession().selectMode("photo");
    await selectMode(app, "video");

    expect(app.fakeCamera.state.groupId).toBe(1000);
    expect(app.getRemote().status.mode).toBe("video");
  });

  test("steps back from the first mode to the last", async () => {
    const app = await launchApp();

    app.getSession().stepMode(-1);
    await advanceTime(REPLY_MS);

    expect(app.getRemote().status.mode).toBe("timelapse");
  });

  test("is not overtaken by a start that was pressed after it", async () => {
    const app = await launchApp();
    app.getSession().stepMode(1);
    app.getSession().stepMode(1);

    app.getSession().pressShutter();
    await advanceTime(2 * REPLY_MS);

    expect(app.fakeCamera.isRecording()).toBe(true);
    expect(app.fakeCamera.state.groupId).toBe(1002);
  });
});

describe("a preset load", () => {
  test("activates the preset", async () => {
    const app = await launchApp();

    COMMANDS.loadPreset(app);
    await advanceTime(REPLY_MS);

    expect(app.fakeCamera.state.presetId).toBe(CINEMATIC_PRESET.id);
    expect(getActivePreset(app.getRemote()).name).toBe("Cinematic");
  });

  test("does not resolve before the acknowledgement", async () => {
    const app = await launchApp(createCameraOptions({ faults: { replyDelayMs: 2000 } }));
    const onResult = jest.fn();

    COMMANDS.loadPreset(app).then(onResult);
    await advanceTime(1900);

    expect(onResult).not.toHaveBeenCalled();
  });

  test.each([
    [true, "confirms", {}],
    [false, "rejects", { rejectsCommands: true }],
    [false, "does not answer", { losesReplies: true }],
  ])("resolves to %s when the camera %s", async (expectedResult, _, faults) => {
    const app = await launchApp(createCameraOptions({ faults }));

    const result = COMMANDS.loadPreset(app);
    await advanceTime(5000);

    expect(await result).toBe(expectedResult);
  });
});
