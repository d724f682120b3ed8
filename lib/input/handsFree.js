import { detectDoubleTap, INITIAL_DOUBLE_TAP_STATE } from "./doubleTap";

/** Returns `setEnabled(isEnabled)`, which holds the subscription only while enabled. */
function createSubscriptionSwitch(subscribe) {
  let unsubscribe = null;
  return function setEnabled(isEnabled) {
    if (isEnabled) {
      unsubscribe ??= subscribe();
    } else {
      unsubscribe?.();
      unsubscribe = null;
    }
  };
}

/** Routes the volume keys and the double-tap gesture to the session while Remote is on screen. */
export function startHandsFree({ stores, volumeKeys, accelerometer }) {
  const { appStore, remoteStore, settingsStore } = stores;

  function handleVolumeKey(direction) {
    const { session } = appStore.getState();
    if (settingsStore.getState().volumeKeys === "mode") {
      session?.stepMode(direction === "up" ? 1 : -1);
    } else if (direction === "down") {
      session?.markHilight();
    } else if (!remoteStore.getState().isTouchLocked) {
      // A pocket presses keys too, so the lock also covers the key that stops.
      session?.pressShutter();
    }
  }

  function subscribeToDoubleTap() {
    let detectorState = INITIAL_DOUBLE_TAP_STATE;
    return accelerometer.subscribe((sample) => {
      const { state, isDoubleTap } = detectDoubleTap(detectorState, sample);
      detectorState = state;
      if (isDoubleTap) appStore.getState().session?.submitPress({ canStart: true, canStop: false });
    });
  }

  const setVolumeKeysEnabled = createSubscriptionSwitch(() =>
    volumeKeys.subscribe(handleVolumeKey),
  );
  const setDoubleTapEnabled = createSubscriptionSwitch(subscribeToDoubleTap);

  function updateListeners() {
    const { isForeground, isRemoteVisible } = appStore.getState();
    const settings = settingsStore.getState();
    const isOnScreen = isForeground && isRemoteVisible;
    setVolumeKeysEnabled(isOnScreen && settings.volumeKeys !== "off");
    setDoubleTapEnabled(isOnScreen && settings.doubleTap);
  }

  appStore.subscribe(updateListeners);
  settingsStore.subscribe(updateListeners);
}
