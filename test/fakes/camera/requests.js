import { encodeHardwareInfo, encodePresetStatus } from "./encoding";

const SUCCESS = 0;
const ERROR = 1;
const INVALID_PARAMETER = 2;

// Requests by channel and by the hexadecimal prefix of their payload.
const REQUEST_NAMES = {
  command: {
    "010101": "start",
    "010100": "stop",
    "05": "sleep",
    18: "hilight",
    "3c": "hardwareInfo",
    "3e02": "loadGroup",
    4004: "loadPreset",
  },
  settings: { "5b0142": "keepAlive" },
  query: { 13: "getStatuses", 53: "registerStatuses", f572: "getPresets" },
  network: { "0301080012": "finishPairing" },
};

/** The commands that act on the camera. Faults apply to these and spare the queries. */
export const ACTION_NAMES = ["start", "stop", "sleep", "hilight", "loadGroup", "loadPreset"];

export function getRequestName(channel, payload) {
  const hex = payload.map((byte) => byte.toString(16).padStart(2, "0")).join("");
  const match = Object.entries(REQUEST_NAMES[channel]).find(([prefix]) => hex.startsWith(prefix));
  return match?.[1] ?? "unknown";
}

function readParameter(payload) {
  return payload.slice(2).reduce((value, byte) => value * 256 + byte, 0);
}

/** Returns `executeRequest(name, payload, link)`, which acts and returns the reply's payload. */
export function createRequestExecutor({ state, faults, model, capture, enterSleep }) {
  function loadPreset(preset) {
    if (!preset || capture.isBusy()) return false;
    Object.assign(state, { groupId: preset.groupId, presetId: preset.id });
    return true;
  }

  // Each returns whether the camera accepts the command.
  const actions = {
    start: () => faults.ignoresShutter || capture.start(),
    stop() {
      if (!faults.ignoresShutter) capture.stop();
      return true;
    },
    sleep() {
      if (capture.isBusy()) return false;
      enterSleep();
      return true;
    },
    hilight: () => state.captureStartedAt !== null,
    loadGroup: (groupId) => loadPreset(state.presets.find((preset) => preset.groupId === groupId)),
    loadPreset: (presetId) => loadPreset(state.presets.find((preset) => preset.id === presetId)),
  };

  const queries = {
    hardwareInfo: () =>
      Date.now() < state.bootEndsAt
        ? [0x3c, ERROR]
        : [0x3c, SUCCESS, ...encodeHardwareInfo(state, model)],
    keepAlive: () => [0x5b, SUCCESS],
    getStatuses: ([, ...statusIds], link) => [0x13, SUCCESS, ...link.encodeStatuses(statusIds)],
    registerStatuses([, ...statusIds], link) {
      const refusedIds = [...model.unsupportedStatusIds, ...faults.refusedStatusIds];
      if (statusIds.some((id) => refusedIds.includes(id))) return [0x53, INVALID_PARAMETER];
      return [0x53, SUCCESS, ...link.registerStatuses(statusIds)];
    },
    getPresets(payload, link) {
      if (faults.refusesPresetQuery) return [0xf5, INVALID_PARAMETER];
      if (payload[2] === 0x08 && payload[3] === 0x01) link.registerPresets();
      return [0xf5, 0xf2, ...encodePresetStatus(state, model)];
    },
    finishPairing() {
      state.isPairingMode = false;
      return [0x03, 0x81, 0x08, 0x01];
    },
    unknown: ([id]) => [id, INVALID_PARAMETER],
  };

  return function executeRequest(name, payload, link) {
    if (!ACTION_NAMES.includes(name)) return queries[name](payload, link);
    const isReady = Date.now() >= state.bootEndsAt + faults.commandReadyDelayMs;
    const isAccepted = isReady && !faults.rejectsCommands && actions[name](readParameter(payload));
    return [payload[0], isAccepted ? SUCCESS : ERROR];
  };
}
