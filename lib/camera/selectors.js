import { MODES } from "../protocol/modes";

const CARD_FAULTS = { missing: "cardMissing", full: "cardFull", error: "cardError" };
const MAX_EMPTY_BATTERY_PERCENT = 3;

/** The state is "unknown" at launch; the transport then waits for the radio by itself. */
export function isBluetoothUsable({ bluetoothState }) {
  return bluetoothState === "on" || bluetoothState === "unknown";
}

/** True unless the camera is known not to be recording. */
export function mayBeRecording({ phase }) {
  return phase !== "idle" && phase !== "saving";
}

/** True while the camera has confirmed a recording on the current link. */
export function isRecordingConfirmed({ phase, wasUncertain }) {
  return phase === "recording" || (phase === "stopping" && !wasUncertain);
}

/** True from link loss until the camera settles the question, also while a command tries to. */
export function isRecordingUncertain({ phase, wasUncertain }) {
  return phase === "uncertain" || wasUncertain;
}

/** A camera on USB power without a battery reports a meaningless level. */
export function getBatteryPercent(status) {
  return status.hasBattery === false ? null : status.batteryPercent;
}

export function getCardFault(status) {
  return CARD_FAULTS[status.sdStatus] ?? null;
}

/** Returns the id of the condition that explains why the camera is not recording, or null. */
export function getStopReason(status) {
  const batteryPercent = getBatteryPercent(status);
  if (getCardFault(status)) return getCardFault(status);
  if (status.isOverheating) return "overheating";
  if (status.isTooCold) return "tooCold";
  if (batteryPercent !== null && batteryPercent <= MAX_EMPTY_BATTERY_PERCENT) return "batteryEmpty";
  if (status.isCardSlow) return "cardSlow";
  return null;
}

export function getAvailableModes({ presets, defaultModes, status }) {
  const reportedModes = presets.length > 0 ? presets.map(({ mode }) => mode) : defaultModes;
  return MODES.filter((mode) => mode === status.mode || reportedModes.includes(mode));
}

/** Returns null while the reported preset id still belongs to the previous mode. */
export function getActivePreset({ presets, status }) {
  return presets.find(({ id, mode }) => id === status.presetId && mode === status.mode) ?? null;
}

/** Returns the code of the notice that refuses a sleep, mode or preset command, or null. */
export function getCommandRefusal({ recording, connection, isPressPending, isSleepPending }) {
  if (mayBeRecording(recording)) return "stopRecordingFirst";
  if (recording.phase === "saving") return "stillSaving";
  if (isPressPending) return "startPending";
  if (connection === "asleep" || isSleepPending) return "wakeFirst";
  return connection === "connected" ? null : "connectFirst";
}

export function isIdleCommandPending({ isSleepPending, pendingMode, pendingPresetId }) {
  return isSleepPending || pendingMode !== null || pendingPresetId !== null;
}

/** True if the record of an inactive `camera` says that it was left recording. */
export function wasLeftRecording(camera) {
  return camera.storedStatus !== null && camera.storedStatus.recording !== "idle";
}

export function findCamera(cameras, cameraId) {
  return cameras.find(({ id }) => id === cameraId) ?? null;
}
