import { GROUP_IDS } from "./models";

/** Recording and photo capture, shared by the shutter command and the camera's own button. */
export function createCapture({ state, faults, onChange }) {
  let timerId = null;

  function schedule(callback, delayMs) {
    clearTimeout(timerId);
    timerId = setTimeout(() => {
      callback();
      onChange();
    }, delayMs);
  }

  function isBusy() {
    return state.captureStartedAt !== null || state.isSaving || state.isCountingDown;
  }

  function beginEncoding() {
    state.isCountingDown = false;
    state.captureStartedAt = Date.now();
    if (state.groupId === GROUP_IDS.photo) schedule(stop, faults.photoDurationMs);
  }

  /** Returns false when the camera cannot start. */
  function start() {
    if (isBusy() || ["missing", "full", "error"].includes(state.card)) return false;
    state.captureTriggeredAt = Date.now();
    if (faults.captureDelayMs === 0) {
      beginEncoding();
    } else {
      state.isCountingDown = true;
      schedule(beginEncoding, faults.captureDelayMs);
    }
    return true;
  }

  function abort() {
    clearTimeout(timerId);
    if (state.captureStartedAt !== null && state.groupId === GROUP_IDS.photo) {
      state.remainingPhotos -= 1;
    } else if (state.captureStartedAt !== null) {
      const durationSec = Math.floor((Date.now() - state.captureStartedAt) / 1000);
      state.remainingVideoSec = Math.max(0, state.remainingVideoSec - durationSec);
    }
    Object.assign(state, { captureStartedAt: null, isSaving: false, isCountingDown: false });
  }

  function stop() {
    if (state.isSaving) return;
    const needsSave = state.captureStartedAt !== null && faults.saveDurationMs > 0;
    abort();
    if (needsSave) {
      state.isSaving = true;
      schedule(abort, faults.saveDurationMs);
    }
  }

  return { isBusy, start, stop, abort };
}
