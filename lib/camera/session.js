import { createStore } from "zustand/vanilla";
import { findModel } from "../protocol/models";
import { createAlertMonitor } from "./alertMonitor";
import { createConnection } from "./connection";
import { createHilightMarker } from "./hilight";
import { createIdleCommands } from "./idleCommands";
import { createKeepAlive } from "./keepAlive";
import { startPowerMonitor } from "./powerMonitor";
import { createPresetSync } from "./presetSync";
import { createReconnector } from "./reconnector";
import { createRecordingTracker } from "./recordingTracker";
import { mayBeRecording } from "./selectors";
import { restoreSessionState } from "./sessionState";
import { createShutter } from "./shutter";
import { createStatusSync } from "./statusSync";
import { createTransientNotices } from "./transientNotices";

/**
 * The controller of the active camera; every trigger calls the functions that it returns. Each
 * session has its own store, so a late reply to a closed session cannot change another camera.
 *
 * `onFeedback(event)` reports confirmations, notices and alerts. `onLastSeenChange(changes)`
 * reports new values for the camera's record.
 */
export function createSession({
  camera,
  transport,
  appStore,
  settingsStore,
  onFeedback,
  onLastSeenChange,
}) {
  const deviceId = camera.bleDeviceId;
  const model = findModel(camera.modelId);
  const store = createStore(() => restoreSessionState(camera, model));
  const { showNotice, hideNotice } = createTransientNotices({ store, onFeedback });
  let stopPowerMonitor = null;

  const connection = createConnection({
    store,
    appStore,
    transport,
    deviceId,
    handlers: {
      onLinkReady: setUpLink,
      onLinkLost: handleLinkLoss,
      onConnectFailed: handleConnectFailure,
      onStatuses: handleStatuses,
      onPresetsChanged: () => presetSync.refreshPresets(),
    },
  });
  const getLink = connection.getReadyLink;
  const statusSync = createStatusSync({ store, model, getLink });
  const { queryStatus } = statusSync;
  const presetSync = createPresetSync({ store, getLink });
  const keepAlive = createKeepAlive({ onReply: statusSync.handleKeepAliveReply });
  const reconnector = createReconnector({ store, appStore, settingsStore, connection });
  const alertMonitor = createAlertMonitor({ store, onFeedback });
  const tracker = createRecordingTracker({
    store,
    queryStatus,
    onTimerEvent: () => shutter.processPress(),
  });
  const shutter = createShutter({ store, connection, tracker, queryStatus, onFeedback });
  const commandContext = { store, getLink, tracker, showNotice, onFeedback };

  // The order keeps everything that a press does not need behind its write.
  async function setUpLink(link, { firmware }) {
    shutter.processPress();
    const registration = statusSync.registerStatuses(link);
    onLastSeenChange({ lastSeenAt: Date.now(), firmware });
    await registration;
    if (!link.isOpen()) return;
    shutter.processPress();
    keepAlive.start(link);
    await shutter.waitForResends();
    if (link.isOpen()) presetSync.refreshPresets();
  }

  function handleStatuses(statuses) {
    statusSync.applyStatuses(statuses);
    tracker.handleStatuses(statuses);
    shutter.processPress();
    presetSync.handleStatuses(statuses);
  }

  function handleLinkLoss({ connectionState, lastSeenAt }) {
    keepAlive.stop();
    tracker.handleLinkLoss({ ...connectionState, presetsState: "cached" });
    shutter.handleLinkLoss();
    reconnector.scheduleRetry();
    onLastSeenChange({ lastSeenAt });
  }

  function handleConnectFailure() {
    shutter.handleConnectFailure();
    reconnector.scheduleRetry();
  }

  /** Connecting is also what wakes a camera. */
  function connect() {
    hideNotice();
    connection.connect({ isRiderAction: true });
  }

  function pressShutter() {
    const { phase } = store.getState().recording;
    if (phase === "uncertain") return connect();
    shutter.submitPress({ canStart: phase !== "recording", canStop: phase === "recording" });
    hideNotice();
  }

  // A failure then counts as one to reach an awake camera, and is retried with backoff.
  function handleCameraAwake() {
    store.setState({ connection: "disconnected" });
    connection.connect({ isRiderAction: false });
  }

  function handleCameraAsleep() {
    const changes = { connection: "asleep", connectError: null, nextRetryAt: null };
    tracker.dispatch("cameraAsleep", changes);
  }

  function open() {
    alertMonitor.start();
    reconnector.start();
    stopPowerMonitor = startPowerMonitor({
      store,
      appStore,
      transport,
      deviceId,
      onAwake: handleCameraAwake,
      onAsleep: handleCameraAsleep,
    });
  }

  /** Disconnects without a command, so a recording continues and is left uncertain. */
  function close() {
    alertMonitor.stop();
    stopPowerMonitor();
    reconnector.stop();
    shutter.cancelPress();
    connection.dispose();
    hideNotice();
  }

  return {
    store,
    open,
    close,
    connect,
    pressShutter,
    submitPress: shutter.submitPress,
    cancelPress: shutter.cancelPress,
    markHilight: createHilightMarker(commandContext),
    ...createIdleCommands({ ...commandContext, onCommandEnded: shutter.processPress }),
    refreshPresets: presetSync.refreshPresets,
    setTouchLock: (isLocked) =>
      store.setState({ isTouchLocked: isLocked && mayBeRecording(store.getState().recording) }),
    dismissNotice: () => tracker.dispatch("noticeDismissed"),
    dismissConnectError: () => store.setState({ isHintDismissed: true }),
    dismissAlert: alertMonitor.dismissAlert,
  };
}
