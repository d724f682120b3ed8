import { createNotice, isLateStart, updateNoticeReason } from "./recordingNotices";
import { LATE_STOP_WINDOW_MS, MAX_TIMER_DRIFT_MS, SHUTTER_GUARD_MS } from "./timing";

export const IDLE_RECORDING = {
  // "idle", "starting", "recording", "stopping", "saving" or "uncertain".
  phase: "idle",
  // When the camera began to record, by its own duration where it reports one.
  startedAt: null,
  // When the phase became "recording".
  confirmedAt: null,
  // The last time at which an uncertain recording was known to run.
  lastConfirmedAt: null,
  // A press before this time was meant for the previous phase, and must not stop the recording.
  guardEndsAt: 0,
  // Until Encoding = 1 has arrived, Encoding = 0 may predate the acknowledgement.
  hasSeenEncoding: false,
  // Interval photos or a long exposure, whose end is expected.
  isPhotoSequence: false,
  stopSentAt: null,
  // The pending start or stop was sent while uncertain, so its failure proves nothing.
  wasUncertain: false,
  // The link was lost while the camera was last known to be recording.
  wasInterrupted: false,
  hilightCount: 0,
  // `{ code, at, reason, elapsedSec }`, shown until the next press or until dismissed.
  notice: null,
};

// Every event has `type`, `now`, the camera's current `status`, the stop `reason` that the status
// gives, and `reportedStartedAt`, the start time that follows from the last reported duration.
// An event that is missing from a phase's row leaves the state unchanged.
const TRANSITIONS = {
  idle: {
    startSent: () => ({ ...IDLE_RECORDING, phase: "starting" }),
    startFailed: failStart,
    encodingOn: (state, event) => ({
      ...adoptRecording(IDLE_RECORDING, event),
      notice: isLateStart(state.notice, event.now) ? createNotice("startedLate", event) : null,
    }),
    encodingOff: updateNoticeReason,
  },
  starting: {
    startAcknowledged: (state, { now }) => ({
      ...IDLE_RECORDING,
      phase: "recording",
      startedAt: now,
      confirmedAt: now,
    }),
    photoAcknowledged: () => IDLE_RECORDING,
    startRejected: revertStart,
    startFailed: (state, event) => failStart(revertStart(state), event),
    linkLost: becomeUncertain,
  },
  recording: {
    stopSent: (state, { now }) => ({ ...state, phase: "stopping", stopSentAt: now, notice: null }),
    encodingOn: followDuration,
    encodingOff: (state, event) => (state.hasSeenEncoding ? endRecording(state, event) : state),
    startDisproved: (state, event) => becomeIdle(createNotice("notRecording", event)),
    // The start was sent before the camera had reported its mode, and took a photo.
    photoModeReported: (state) => (state.isPhotoSequence ? state : IDLE_RECORDING),
    hilightAcknowledged: countHilight,
    linkLost: interruptRecording,
  },
  stopping: {
    stopAcknowledged: (state, { status }) =>
      status.isEncoding ? { ...state, phase: "saving", wasUncertain: false } : IDLE_RECORDING,
    stopRejected: (state, event) => failStop({ ...state, stopSentAt: null }, event),
    stopTimedOut: failStop,
    encodingOn: followDuration,
    encodingOff: (state) => (state.hasSeenEncoding ? IDLE_RECORDING : state),
    hilightAcknowledged: countHilight,
    linkLost: interruptRecording,
  },
  saving: {
    encodingOff: () => IDLE_RECORDING,
    saveTimedOut: (state, event) => ({
      ...adoptRecording({ ...state, stopSentAt: null }, event),
      notice: createNotice("stillRecording", event),
    }),
    linkLost: () => IDLE_RECORDING,
  },
  uncertain: {
    startSent: (state) => ({ ...state, phase: "starting", wasUncertain: true, notice: null }),
    startFailed: failStart,
    stopSent: (state, event) => ({
      ...TRANSITIONS.recording.stopSent(state, event),
      wasUncertain: true,
    }),
    encodingOn: (state, event) =>
      adoptRecording(isSameRecording(state, event) ? state : IDLE_RECORDING, event),
    encodingOff: resolveAsIdle,
    cameraAsleep: resolveAsIdle,
    hilightAcknowledged: countHilight,
  },
};

export function reduceRecording(state, event) {
  if (event.type === "noticeDismissed") return { ...state, notice: null };
  return TRANSITIONS[state.phase][event.type]?.(state, event) ?? state;
}

function getElapsedSec(state, time) {
  return Math.max(0, Math.floor((time - state.startedAt) / 1000));
}

function becomeIdle(notice) {
  return { ...IDLE_RECORDING, notice };
}

function revertStart(state) {
  return state.wasUncertain
    ? { ...state, phase: "uncertain", wasUncertain: false }
    : IDLE_RECORDING;
}

function failStart(state, event) {
  return { ...state, notice: createNotice("notConfirmed", event) };
}

function failStop(state, event) {
  return {
    ...state,
    phase: state.wasUncertain ? "uncertain" : "recording",
    wasUncertain: false,
    notice: createNotice("notConfirmed", { ...event, reason: null }),
  };
}

function countHilight(state) {
  return { ...state, hilightCount: state.hilightCount + 1 };
}

/** Enters "recording" on the camera's report, without an acknowledged start. */
function adoptRecording(state, { now, status, reportedStartedAt }) {
  return {
    ...state,
    phase: "recording",
    startedAt: reportedStartedAt ?? state.startedAt ?? now,
    confirmedAt: now,
    guardEndsAt: now + SHUTTER_GUARD_MS,
    hasSeenEncoding: true,
    isPhotoSequence: status.mode === "photo",
    wasInterrupted: false,
  };
}

function followDuration(state, { reportedStartedAt }) {
  const hasDrifted =
    reportedStartedAt !== null &&
    Math.abs(reportedStartedAt - state.startedAt) > MAX_TIMER_DRIFT_MS;
  if (state.hasSeenEncoding && !hasDrifted) return state;
  const startedAt = hasDrifted ? reportedStartedAt : state.startedAt;
  return { ...state, hasSeenEncoding: true, startedAt };
}

function isStopExpected({ stopSentAt }, now) {
  return stopSentAt !== null && now - stopSentAt <= LATE_STOP_WINDOW_MS;
}

function endRecording(state, event) {
  if (state.isPhotoSequence || isStopExpected(state, event.now)) return IDLE_RECORDING;
  return becomeIdle(createNotice("stopped", event, getElapsedSec(state, event.now)));
}

function becomeUncertain(state, { now, updatedAt }) {
  return {
    ...state,
    phase: "uncertain",
    lastConfirmedAt: state.wasUncertain
      ? state.lastConfirmedAt
      : Math.max(updatedAt, state.confirmedAt),
    hasSeenEncoding: false,
    stopSentAt: isStopExpected(state, now) ? state.stopSentAt : null,
    wasUncertain: false,
    notice: null,
  };
}

function interruptRecording(state, event) {
  return { ...becomeUncertain(state, event), wasInterrupted: true };
}

function isSameRecording(state, { now, status }) {
  if (state.startedAt === null) return false;
  // Outside Video mode the duration may count output time, and so look like a later start.
  if (status.mode !== "video" || status.durationSec === null) return true;
  if (status.durationSec === 0) return false;
  return now - status.durationSec * 1000 <= state.lastConfirmedAt + MAX_TIMER_DRIFT_MS;
}

function resolveAsIdle(state, event) {
  if (state.stopSentAt !== null || event.status.mode === "photo") return IDLE_RECORDING;
  if (state.startedAt === null) return becomeIdle(createNotice("notRecording", event));
  const elapsedSec = getElapsedSec(state, state.lastConfirmedAt);
  return becomeIdle(createNotice("stoppedUnobserved", event, elapsedSec));
}
