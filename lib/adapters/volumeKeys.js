import { AppState, Platform } from "react-native";
import { waitForDelay } from "./timers";
import { createVolumeCapture } from "./volumeCapture";
import { warnOnFailure } from "./warnOnFailure";

// On iOS, getVolume reads a slider that is created with the module and filled in asynchronously.
// Reading it too early would save 0 as the rider's level.
const IOS_MODULE_DELAY_MS = 500;

/** `setAmbientAudioSession` comes from modules/rollcue-background. */
export function createVolumeKeys({ setAmbientAudioSession }) {
  const listeners = new Set();
  let appStateSubscription = null;
  let volumeManager = null;
  let capture = null;
  let lastUpdate = Promise.resolve();

  // Outside "active" the rider sets the volume for another app, or in Control Center.
  function shouldCapture() {
    return listeners.size > 0 && AppState.currentState === "active";
  }

  function handleKey(direction) {
    if (shouldCapture()) {
      [...listeners].forEach((listener) => listener(direction));
    }
  }

  async function loadVolumeManager() {
    // Loading the library activates the iOS audio session, which stops other apps' audio unless the
    // category is already Ambient.
    await setAmbientAudioSession();
    if (!volumeManager) {
      volumeManager = require("react-native-volume-manager").VolumeManager;
      if (Platform.OS === "ios") {
        await waitForDelay(IOS_MODULE_DELAY_MS);
      }
    }
  }

  async function updateCapture() {
    if (!shouldCapture()) {
      const stoppedCapture = capture;
      capture = null;
      await stoppedCapture?.stop();
    } else if (capture) {
      await capture.calibrate();
    } else {
      await loadVolumeManager();
      capture = createVolumeCapture(volumeManager, {
        onKey: handleKey,
        onLevelJump: enqueueUpdate,
      });
      await capture.start();
    }
  }

  // Updates run one at a time; otherwise a new capture could save the previous one's baseline as
  // the rider's level.
  function enqueueUpdate() {
    lastUpdate = lastUpdate.then(() => warnOnFailure("Volume key update", updateCapture));
  }

  /** `listener` receives "up" or "down" once per press. */
  function subscribe(listener) {
    listeners.add(listener);
    appStateSubscription ??= AppState.addEventListener("change", enqueueUpdate);
    enqueueUpdate();
    return function unsubscribe() {
      listeners.delete(listener);
      if (listeners.size === 0) {
        appStateSubscription?.remove();
        appStateSubscription = null;
      }
      enqueueUpdate();
    };
  }

  return { subscribe };
}
