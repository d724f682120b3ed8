import { reduceRecording } from "./recordingReducer";
import { getStopReason, mayBeRecording } from "./selectors";
import { createTimer } from "./timer";
import { PHOTO_SEQUENCE_DELAY_MS, SAVE_TIMEOUT_MS, START_VERIFICATION_DELAY_MS } from "./timing";

/**
 * Owns `recording` in the session's `store`: turns statuses and elapsed time into reducer events.
 * `queryStatus()` resolves to the fields that the camera returned, or null without a reply.
 */
export function createRecordingTracker({ store, queryStatus, onTimerEvent }) {
  const verificationTimer = createTimer();
  const saveTimer = createTimer();
  const photoSequenceTimer = createTimer();
  let reportedStartedAt = null;
  let isEncodingSustained = false;

  /** `changes` are stored together with the new recording state, so no observer sees only one. */
  function reduce(type, changes = {}) {
    const { recording, status, isStatusCurrent, updatedAt, isTouchLocked } = store.getState();
    const reason = isStatusCurrent ? getStopReason(status) : null;
    const event = { type, now: Date.now(), status, reason, updatedAt, reportedStartedAt };
    const nextRecording = reduceRecording(recording, event);
    if (nextRecording === recording && Object.keys(changes).length === 0) return;
    store.setState({
      ...changes,
      recording: nextRecording,
      isTouchLocked: isTouchLocked && mayBeRecording(nextRecording),
    });
  }

  function followStatus() {
    const { status, isStatusCurrent } = store.getState();
    if (!isStatusCurrent) return;
    if (status.mode === "photo") reduce("photoModeReported");
    if (status.isEncoding === false) reduce("encodingOff");
    if (status.isEncoding && !isCapturingPhoto()) reduce("encodingOn");
  }

  // Encoding is also set while a single photo is captured.
  function isCapturingPhoto() {
    const { status, recording } = store.getState();
    return status.mode === "photo" && recording.phase === "idle" && !isEncodingSustained;
  }

  function isStartUnverified() {
    const { recording } = store.getState();
    return recording.phase === "recording" && !recording.hasSeenEncoding;
  }

  function isSaving() {
    return store.getState().recording.phase === "saving";
  }

  function runTimerWhile(isNeeded, timer, callback, delayMs) {
    if (!isNeeded) timer.stop();
    else if (!timer.isRunning()) timer.start(callback, delayMs);
  }

  function updateTimers() {
    runTimerWhile(isStartUnverified(), verificationTimer, verifyStart, START_VERIFICATION_DELAY_MS);
    runTimerWhile(isSaving(), saveTimer, verifySave, SAVE_TIMEOUT_MS);
    // It runs in every phase and mode, because either can change while Encoding stays 1.
    const { isEncoding } = store.getState().status;
    if (!isEncoding) isEncodingSustained = false;
    const isEncodingNew = isEncoding && !isEncodingSustained;
    runTimerWhile(
      isEncodingNew,
      photoSequenceTimer,
      markEncodingSustained,
      PHOTO_SEQUENCE_DELAY_MS,
    );
  }

  async function verifyStart() {
    const { confirmedAt } = store.getState().recording;
    const reply = await queryStatus();
    if (!isStartUnverified() || store.getState().recording.confirmedAt !== confirmedAt) return;
    if (reply?.isEncoding === false && !reply.isCaptureDelayActive) dispatch("startDisproved");
    else updateTimers();
  }

  async function verifySave() {
    const { stopSentAt } = store.getState().recording;
    await queryStatus();
    if (store.getState().recording.stopSentAt !== stopSentAt) return;
    dispatch("saveTimedOut");
    onTimerEvent();
  }

  function markEncodingSustained() {
    isEncodingSustained = true;
    followStatus();
    updateTimers();
    onTimerEvent();
  }

  /** Applies the event, then the current status, which a pending command may have held back. */
  function dispatch(type, changes) {
    reduce(type, changes);
    followStatus();
    updateTimers();
  }

  function handleStatuses({ durationSec, isEncoding }) {
    // The duration is 0 whenever no video is being encoded, also while one is being saved.
    if (durationSec > 0) reportedStartedAt = Date.now() - durationSec * 1000;
    if (durationSec === 0 || isEncoding === false) reportedStartedAt = null;
    followStatus();
    updateTimers();
  }

  function handleLinkLoss(connectionState) {
    const { status } = store.getState();
    reportedStartedAt = null;
    dispatch("linkLost", {
      ...connectionState,
      isStatusCurrent: false,
      status: { ...status, isEncoding: null },
    });
  }

  return { dispatch, handleStatuses, handleLinkLoss };
}
