import { createCapture } from "./camera/capture";
import { encodeAdvertisement } from "./camera/encoding";
import { createCameraLink } from "./camera/link";
import { createFactoryPresets, getFakeModel, GROUP_IDS } from "./camera/models";
import { createRequestExecutor } from "./camera/requests";
import { createEventSource } from "./eventSource";

const MAX_LOG_LENGTH = 1000;
const LINK_DROP_DELAY_MS = 600;

export const DEFAULT_FAULTS = {
  // Delays both the effect and the reply of a command.
  commandDelayMs: 0,
  // Delays only the reply, so status notifications precede it.
  replyDelayMs: 0,
  losesReplies: false,
  rejectsCommands: false,
  // Acknowledges start and stop without acting on them.
  ignoresShutter: false,
  // Keeps the link up, but neither acts nor sends.
  isUnresponsive: false,
  lostPacketCount: 0,
  droppedConnectionCount: 0,
  omittedStatusIds: [],
  refusedStatusIds: [],
  refusesPresetQuery: false,
  bootDurationMs: 1500,
  // Commands are rejected for this long after hardware info has become available.
  commandReadyDelayMs: 0,
  captureDelayMs: 0,
  photoDurationMs: 500,
  saveDurationMs: 0,
  // After Sleep, the advertisement says "awake" for this long.
  shutdownDurationMs: 0,
};

function createInitialState({ modelId = 62, name = "GoPro 4821", ...overrides }) {
  const model = getFakeModel(modelId);
  return {
    modelId,
    name,
    deviceId: `device-${name}`,
    firmware: model.firmware,
    rssi: -52,
    isInRange: true,
    isHeldByOtherApp: false,
    // "on", "asleep" (advertising) or "off" (not advertising).
    power: "on",
    bootEndsAt: 0,
    shutdownEndsAt: 0,
    isPairingMode: true,
    isBonded: false,
    batteryPercent: 82,
    isOverheating: false,
    isTooCold: false,
    // "ok", "missing", "full", "error" or "unknown".
    card: "ok",
    isCardSlow: false,
    remainingVideoSec: 6450,
    remainingPhotos: 2318,
    presets: createFactoryPresets(model),
    groupId: GROUP_IDS.video,
    presetId: 0,
    // Precedes `captureStartedAt` by the capture delay.
    captureTriggeredAt: null,
    captureStartedAt: null,
    isCountingDown: false,
    isSaving: false,
    ...overrides,
  };
}

/** A simulated GoPro. `initialState` overrides any field of `state`, which is plain JSON. */
export function createFakeCamera(initialState = {}) {
  const state = createInitialState(initialState);
  const faults = { ...DEFAULT_FAULTS };
  const model = getFakeModel(state.modelId);
  const capture = createCapture({ state, faults, onChange: publishChanges });
  const executeRequest = createRequestExecutor({ state, faults, model, capture, enterSleep });
  const requestLog = [];
  const stateChanges = createEventSource();
  const events = createEventSource();
  let link = null;

  function isLinked() {
    return link?.isOpen() ?? false;
  }

  function isReachable() {
    return state.isInRange && state.power !== "off" && !state.isHeldByOtherApp && !isLinked();
  }

  function publishChanges() {
    if (isLinked()) link.notifyStatusChanges();
    stateChanges.emit();
  }

  function logRequest(name) {
    const entry = { name, at: Date.now(), isAccepted: null };
    requestLog.push(entry);
    if (requestLog.length > MAX_LOG_LENGTH) requestLog.shift();
    return entry;
  }

  function enterSleep() {
    Object.assign(state, {
      power: "asleep",
      shutdownEndsAt: Date.now() + faults.shutdownDurationMs,
    });
    setTimeout(link.drop, LINK_DROP_DELAY_MS);
  }

  function boot() {
    Object.assign(state, { power: "on", bootEndsAt: Date.now() + faults.bootDurationMs });
  }

  /** Accepts a connection. Returns `{ subscribe(channel), write(channel, packet), close() }`. */
  function openLink({ shouldBond, onPacket, onDrop }) {
    events.emit({ type: "linkOpened", wasAsleep: state.power === "asleep" });
    if (state.power === "asleep") boot();
    if (shouldBond && !state.isBonded) {
      if (!state.isPairingMode) {
        throw Object.assign(new Error("Not in pairing mode"), { code: "pairingFailed" });
      }
      state.isBonded = true;
    }
    const device = { state, faults, model, executeRequest, logRequest, publishChanges };
    link = createCameraLink({ device, onEvent: events.emit, onPacket, onDrop });
    if (faults.droppedConnectionCount > 0) {
      faults.droppedConnectionCount -= 1;
      setTimeout(link.drop, LINK_DROP_DELAY_MS);
    }
    publishChanges();
    return link;
  }

  function update(changes) {
    Object.assign(state, changes);
    if (state.power !== "on" || state.card === "missing" || state.card === "full") capture.abort();
    if (state.power !== "on" || !state.isInRange || !state.isBonded) link?.drop();
    if (changes.presets && isLinked()) link.notifyPresetChange();
    publishChanges();
  }

  function pressShutterButton() {
    if (state.power !== "on") boot();
    if (capture.isBusy()) capture.stop();
    else capture.start();
    publishChanges();
  }

  function pressPowerButton() {
    if (state.power === "on") return update({ power: "asleep" });
    boot();
    publishChanges();
  }

  function pressModeButton() {
    if (state.power !== "on" || capture.isBusy()) return;
    const nextIndex = (model.groupIds.indexOf(state.groupId) + 1) % model.groupIds.length;
    const groupId = model.groupIds[nextIndex];
    update({ groupId, presetId: state.presets.find((preset) => preset.groupId === groupId)?.id });
  }

  return {
    state,
    faults,
    requestLog,
    getRequests: (name) => requestLog.filter((entry) => entry.name === name),
    isRecording: () => state.captureStartedAt !== null,
    isLinked,
    isReachable,
    getAdvertisement: () => ({
      deviceId: state.deviceId,
      name: state.name,
      rssi: state.rssi,
      manufacturerData: encodeAdvertisement(state),
    }),
    openLink,
    update,
    setFaults(changes) {
      // A duration that is already due must not be the message that a new fault loses.
      publishChanges();
      Object.assign(faults, changes);
      publishChanges();
    },
    pressShutterButton,
    pressPowerButton,
    pressModeButton,
    /** Ends the capture at once, as heat or a card fault does, together with `changes`. */
    abortCapture(changes = {}) {
      capture.abort();
      update(changes);
    },
    dropLink: () => link?.drop(),
    sendPackets: (channel, packets) => link?.sendPackets(channel, packets),
    subscribe: stateChanges.subscribe,
    // Reports "linkOpened", "linkDropped" and each "message", before the app learns of it.
    subscribeToEvents: events.subscribe,
  };
}
