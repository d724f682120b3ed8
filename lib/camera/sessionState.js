import { MODES } from "../protocol/modes";
import { UNKNOWN_STATUS } from "../protocol/statuses";
import { IDLE_RECORDING } from "./recordingReducer";
import { getActivePreset, getBatteryPercent } from "./selectors";

/** Everything that screens, the widget and the notification know about the active camera. */
export const INITIAL_SESSION_STATE = {
  cameraId: null,
  // "disconnected", "connecting", "connected" or "asleep".
  connection: "disconnected",
  isWaking: false,
  // null, "unreachable" or "bondLost".
  connectError: null,
  // The rider has closed the hint for "unreachable", which automatic retries must not reopen.
  isHintDismissed: false,
  nextRetryAt: null,
  isSleepPending: false,
  // Set while a disconnect counts as the answer to a Sleep command.
  sleepSentAt: null,
  // When the link ended after Sleep.
  sleptAt: null,
  // A press is waiting for the link, the status or the end of a save.
  isPressPending: false,
  recording: IDLE_RECORDING,
  // Counts confirmed photos, so that a screen can flash for each.
  photoCount: 0,
  isTouchLocked: false,
  status: UNKNOWN_STATUS,
  // False while `status` holds values from an earlier link.
  isStatusCurrent: false,
  updatedAt: null,
  defaultModes: MODES,
  pendingMode: null,
  presets: [],
  presetsState: "cached",
  pendingPresetId: null,
  alertIds: [],
  lastAlertAt: null,
  // The code of a refusal or failure that is shown briefly.
  transientNotice: null,
};

function restoreRecording(storedStatus, hilightCount) {
  if (storedStatus.recording === "idle") return IDLE_RECORDING;
  const { recordingStartedAt, recordingElapsedSec } = storedStatus;
  return {
    ...IDLE_RECORDING,
    phase: "uncertain",
    startedAt: recordingStartedAt,
    lastConfirmedAt: recordingStartedAt && recordingStartedAt + recordingElapsedSec * 1000,
    stopSentAt: storedStatus.recording === "stopping" ? storedStatus.updatedAt : null,
    hilightCount,
  };
}

/** Builds the state of a new session from the camera's record and its cached data. */
export function restoreSessionState(camera, model) {
  const { id, storedStatus, presets, hilightCount } = camera;
  const state = {
    ...INITIAL_SESSION_STATE,
    cameraId: id,
    defaultModes: model.defaultModes,
    presets,
  };
  if (!storedStatus) return state;

  const { mode, presetId, batteryPercent, remainingVideoSec, remainingPhotos, sdStatus } =
    storedStatus;
  const isAsleep = storedStatus.connection === "asleep";
  return {
    ...state,
    connection: isAsleep ? "asleep" : "disconnected",
    sleptAt: isAsleep ? storedStatus.updatedAt : null,
    recording: restoreRecording(storedStatus, hilightCount),
    status: {
      ...UNKNOWN_STATUS,
      mode,
      presetId,
      batteryPercent,
      remainingVideoSec,
      remainingPhotos,
      sdStatus,
    },
    updatedAt: storedStatus.updatedAt,
  };
}

/** Returns how far into the recording the camera last confirmed it, or null if it never did. */
export function getConfirmedElapsedSec({ recording, updatedAt }) {
  if (recording.startedAt === null) return null;
  const confirmedAt = recording.phase === "recording" ? updatedAt : recording.lastConfirmedAt;
  return Math.max(0, Math.floor(((confirmedAt ?? updatedAt) - recording.startedAt) / 1000));
}

/** Returns the part of the session `state` that survives a restart. */
export function getStoredStatus(state) {
  const { connection, isWaking, recording, status, updatedAt } = state;
  return {
    // A wake that the end of the process interrupts must not resume at the next launch.
    connection: isWaking ? "asleep" : connection,
    recording: recording.phase === "saving" ? "idle" : recording.phase,
    mode: status.mode,
    presetId: status.presetId,
    presetName: getActivePreset(state)?.name ?? null,
    batteryPercent: getBatteryPercent(status),
    remainingVideoSec: status.remainingVideoSec,
    remainingPhotos: status.remainingPhotos,
    sdStatus: status.sdStatus,
    recordingStartedAt: recording.startedAt,
    recordingElapsedSec: getConfirmedElapsedSec(state),
    updatedAt,
  };
}
