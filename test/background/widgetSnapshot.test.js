import { createWidgetSnapshot } from "../../lib/background/widgetSnapshot";
import { IDLE_RECORDING } from "../../lib/camera/recordingReducer";
import { INITIAL_SESSION_STATE } from "../../lib/camera/sessionState";

const NOW = new Date(2027, 0, 11, 9, 45).getTime();
const UPDATED_AT = new Date(2027, 0, 11, 9, 41).getTime();

function createSnapshot({
  camera = { nickname: "Helmet" },
  connection = "connected",
  phase = "idle",
  wasUncertain = false,
  status = { batteryPercent: 82 },
  updatedAt = UPDATED_AT,
  isForeground = true,
} = {}) {
  const remote = {
    ...INITIAL_SESSION_STATE,
    connection,
    recording: { ...IDLE_RECORDING, phase, wasUncertain },
    status: { ...INITIAL_SESSION_STATE.status, ...status },
    updatedAt,
  };
  return createWidgetSnapshot({ camera, remote, isForeground, now: NOW });
}

test("holds the nickname, state, battery and time", () => {
  expect(createSnapshot()).toMatchObject({
    nickname: "Helmet",
    label: "Connected",
    detail: "82% · as of 09:41",
    updatedAt: UPDATED_AT,
  });
});

test.each([
  ["connected", "idle", "connected", "Connected"],
  ["connected", "starting", "connected", "Connected"],
  ["connected", "recording", "recording", "Recording"],
  ["connected", "stopping", "recording", "Recording"],
  ["connected", "saving", "connected", "Connected"],
  ["connected", "uncertain", "uncertain", "Recording?"],
  ["connecting", "idle", "disconnected", "Not connected"],
  ["connecting", "uncertain", "uncertain", "Recording?"],
  ["disconnected", "idle", "disconnected", "Not connected"],
  ["disconnected", "uncertain", "uncertain", "Recording?"],
  ["asleep", "idle", "asleep", "Asleep"],
])("%s and %s is the state %s, labelled %j", (connection, phase, state, label) => {
  expect(createSnapshot({ connection, phase })).toMatchObject({ state, label });
});

test.each([
  ["recording", "Recording?"],
  ["stopping", "Recording?"],
  ["idle", "Connected"],
])("%s in the background is labelled %j", (phase, label) => {
  expect(createSnapshot({ phase, isForeground: false }).label).toBe(label);
});

test.each(["starting", "stopping"])("%s an uncertain recording stays uncertain", (phase) => {
  expect(createSnapshot({ phase, wasUncertain: true }).label).toBe("Recording?");
});

test("invites pairing when there is no camera", () => {
  expect(createSnapshot({ camera: null })).toMatchObject({
    state: "noCamera",
    label: "No cameras paired",
    detail: "Tap to pair",
    updatedAt: null,
  });
});

test.each([
  ["an unknown battery level", { status: {} }, "— · as of 09:41"],
  ["no battery", { status: { hasBattery: false, batteryPercent: 0 } }, "— · as of 09:41"],
  ["an empty battery", { status: { batteryPercent: 0 } }, "0% · as of 09:41"],
  ["an earlier day", { updatedAt: new Date(2027, 0, 9).getTime() }, "82% · as of 9 Jan"],
  ["a camera that never answered", { status: {}, updatedAt: null }, ""],
])("describes %s", (_, inputs, detail) => {
  expect(createSnapshot(inputs).detail).toBe(detail);
});

test("expires after 5 minutes", () => {
  expect(createSnapshot().expiresAt).toBe(NOW + 5 * 60_000);
});

test.each([
  [{ connection: "connected" }, "disconnected", "Not connected"],
  [{ phase: "recording" }, "uncertain", "Recording?"],
  [{ phase: "uncertain" }, "uncertain", "Recording?"],
  [{ connection: "asleep" }, "asleep", "Asleep"],
  [{ connection: "disconnected" }, "disconnected", "Not connected"],
  [{ camera: null }, "noCamera", "No cameras paired"],
])("%j expires to %s", (inputs, state, label) => {
  expect(createSnapshot(inputs).expired).toEqual({ state, label });
});
