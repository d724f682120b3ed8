import {
  findCamera,
  getBatteryPercent,
  isRecordingConfirmed,
  isRecordingUncertain,
} from "../camera/selectors";
import { CONNECTION_LABELS, UNCERTAIN_TEXT } from "../text/messages";

const STOP_ACTION = { action: "stop", label: "Stop" };
const HILIGHT_ACTION = { action: "hilight", label: "HiLight" };

function describeState({ recording, connection, status }) {
  if (isRecordingUncertain(recording)) return { text: UNCERTAIN_TEXT, actions: [] };
  if (isRecordingConfirmed(recording)) {
    return { text: "Recording", actions: [STOP_ACTION, HILIGHT_ACTION] };
  }
  const startAction = { action: "start", label: status.mode === "photo" ? "Take photo" : "Record" };
  return { text: CONNECTION_LABELS[connection], actions: [startAction] };
}

/** Returns the foreground service's notification, or null when nothing needs the service. */
function getServiceContent(app, remote) {
  const isNeeded =
    remote.connection === "connected" ||
    remote.connection === "connecting" ||
    remote.nextRetryAt !== null ||
    app.quickActionCount > 0;
  if (!isNeeded) return null;

  const { text, actions } = describeState(remote);
  const batteryPercent = remote.isStatusCurrent ? getBatteryPercent(remote.status) : null;
  return {
    title: findCamera(app.cameras, remote.cameraId)?.nickname ?? "Rollcue",
    text: batteryPercent === null ? text : `${text} · ${batteryPercent}%`,
    actions,
  };
}

/** Runs Android's foreground service for as long as the link needs the process and its timers. */
export function startServiceNotification({ stores, backgroundService }) {
  const { appStore, remoteStore } = stores;
  let publishedKey = JSON.stringify(null);
  let isUpdateScheduled = false;

  function updateService() {
    isUpdateScheduled = false;
    const app = appStore.getState();
    const content = getServiceContent(app, remoteStore.getState());
    // Android refuses to start the service from the background, so a return must try again.
    const key = JSON.stringify(content && [content, app.isForeground]);
    if (key === publishedKey) return;
    publishedKey = key;
    if (content) backgroundService.update(content);
    else backgroundService.stop();
  }

  // Link loss and the retry that follows are two changes in one task. A service that stopped
  // between them could not be started again from the background.
  function scheduleUpdate() {
    if (isUpdateScheduled) return;
    isUpdateScheduled = true;
    Promise.resolve().then(updateService);
  }

  appStore.subscribe(scheduleUpdate);
  remoteStore.subscribe(scheduleUpdate);
}
