import { getStoredStatus } from "./sessionState";
import { createTimer } from "./timer";
import { STATUS_SAVE_INTERVAL_MS } from "./timing";

// A restart must find these values as they were. The others may be one save interval old.
function getImmediateSaveKey({ connection, isWaking, recording, status, isStatusCurrent }) {
  const isAsleep = connection === "asleep" || isWaking;
  return [isAsleep, isStatusCurrent, recording.phase, status.mode, status.presetId].join();
}

/**
 * Writes the session's `store` to the database behind it: nothing waits for a write. Returns a
 * function that stops writing.
 */
export function startSessionPersistence({ store, storedHilightCount, repository, onError }) {
  const saveTimer = createTimer();
  let previousState = store.getState();
  const { cameraId } = previousState;

  function saveStatus() {
    saveTimer.stop();
    repository.saveStatus(cameraId, getStoredStatus(store.getState())).catch(onError);
  }

  function saveHilights(count, previousCount) {
    if (count > previousCount) repository.addHilightMark(cameraId, Date.now()).catch(onError);
    if (count < previousCount) repository.deleteHilightMarks(cameraId).catch(onError);
  }

  function savePresets(presets, previousPresets) {
    // Every connection reads the list again, and it rarely differs.
    if (
      presets !== previousPresets &&
      JSON.stringify(presets) !== JSON.stringify(previousPresets)
    ) {
      repository.replacePresets(cameraId, presets).catch(onError);
    }
  }

  // A process that ended while the camera was saving left the marks of a finished recording.
  saveHilights(previousState.recording.hilightCount, storedHilightCount);

  const unsubscribe = store.subscribe(() => {
    const state = store.getState();
    // Marks go first, so that an interrupted write never leaves them to a later recording.
    saveHilights(state.recording.hilightCount, previousState.recording.hilightCount);
    savePresets(state.presets, previousState.presets);
    if (getImmediateSaveKey(state) !== getImmediateSaveKey(previousState)) {
      saveStatus();
    } else if (state.updatedAt !== previousState.updatedAt && !saveTimer.isRunning()) {
      saveTimer.start(saveStatus, STATUS_SAVE_INTERVAL_MS);
    }
    previousState = state;
  });

  return function stopSessionPersistence() {
    unsubscribe();
    saveTimer.stop();
  };
}
