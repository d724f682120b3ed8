import { mayBeRecording } from "./camera/selectors";

/** Keeps the screen on while the camera may be recording and the setting allows it. */
export function startKeepAwake({ stores, keepAwake }) {
  const { appStore, remoteStore, settingsStore } = stores;
  let isActive = false;

  function updateKeepAwake() {
    // Android can hold the screen on only while an activity is showing.
    const isNeeded =
      appStore.getState().isForeground &&
      settingsStore.getState().keepAwake &&
      mayBeRecording(remoteStore.getState().recording);
    if (isNeeded === isActive) return;
    isActive = isNeeded;
    if (isNeeded) keepAwake.activate();
    else keepAwake.deactivate();
  }

  [appStore, remoteStore, settingsStore].forEach((store) => store.subscribe(updateKeepAwake));
}
