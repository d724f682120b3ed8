import { isBluetoothUsable } from "./selectors";
import { createTimer } from "./timer";
import { BACKGROUND_IDLE_TIMEOUT_MS, RECONNECT_DELAYS_MS } from "./timing";

const LAST_DELAY_INDEX = RECONNECT_DELAYS_MS.length - 1;

/** Decides when the app connects or disconnects without the rider. It never wakes a camera. */
export function createReconnector({ store, appStore, settingsStore, connection }) {
  const retryTimer = createTimer();
  const idleTimer = createTimer();
  let retryCount = 0;
  let subscriptions = [];

  function canConnect() {
    const state = store.getState();
    return (
      subscriptions.length > 0 &&
      state.connection === "disconnected" &&
      state.connectError !== "bondLost" &&
      isBluetoothUsable(appStore.getState())
    );
  }

  function canRetry() {
    if (!canConnect() || !settingsStore.getState().autoReconnect) return false;
    if (appStore.getState().isForeground) return true;
    return store.getState().recording.phase === "uncertain" && retryCount < LAST_DELAY_INDEX;
  }

  function cancelRetry() {
    retryTimer.stop();
    if (store.getState().nextRetryAt !== null) store.setState({ nextRetryAt: null });
  }

  function scheduleRetry() {
    if (!canRetry()) return cancelRetry();
    if (store.getState().nextRetryAt !== null) return;
    const delayMs = RECONNECT_DELAYS_MS[Math.min(retryCount, LAST_DELAY_INDEX)];
    retryTimer.start(runRetry, delayMs);
    store.setState({ nextRetryAt: Date.now() + delayMs });
  }

  function runRetry() {
    if (!canRetry()) return cancelRetry();
    retryCount += 1;
    connection.connect({ isRiderAction: false });
  }

  function connectNow() {
    retryCount = 0;
    if (canConnect()) connection.connect({ isRiderAction: false });
  }

  // An open link keeps the camera awake, which drains its battery.
  function updateIdleTimer() {
    const state = store.getState();
    const isIdleInBackground =
      state.connection === "connected" &&
      state.recording.phase === "idle" &&
      !appStore.getState().isForeground;
    if (!isIdleInBackground) idleTimer.stop();
    else if (!idleTimer.isRunning()) {
      idleTimer.start(connection.disconnect, BACKGROUND_IDLE_TIMEOUT_MS);
    }
  }

  function handleSessionChange(state) {
    if (state.connection === "connected") retryCount = 0;
    if (state.nextRetryAt === null) retryTimer.stop();
    updateIdleTimer();
  }

  function handleAppChange(app, previousApp) {
    if (isBluetoothUsable(previousApp) && !isBluetoothUsable(app)) connection.disconnect();
    if (!isBluetoothUsable(previousApp) && isBluetoothUsable(app)) {
      retryCount = 0;
      if (canRetry()) connectNow();
    }
    if (app.isForeground && !previousApp.isForeground) connectNow();
    if (!canRetry()) cancelRetry();
    updateIdleTimer();
  }

  function handleSettingsChange(settings, previousSettings) {
    if (settings.autoReconnect !== previousSettings.autoReconnect) scheduleRetry();
  }

  function start() {
    subscriptions = [
      store.subscribe(handleSessionChange),
      appStore.subscribe(handleAppChange),
      settingsStore.subscribe(handleSettingsChange),
    ];
    // A background launch only draws the widget or runs a quick action.
    if (appStore.getState().isForeground) connectNow();
  }

  function stop() {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    subscriptions = [];
    idleTimer.stop();
    cancelRetry();
  }

  return { start, stop, scheduleRetry };
}
