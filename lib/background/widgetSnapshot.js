import { getBatteryPercent, isRecordingConfirmed, isRecordingUncertain } from "../camera/selectors";
import { WIDGET_LIFETIME_MS } from "../camera/timing";
import { CONNECTION_LABELS } from "../text/messages";
import { formatClockTime } from "../text/time";

const LABELS = {
  noCamera: "No cameras paired",
  connected: CONNECTION_LABELS.connected,
  recording: "Recording",
  uncertain: "Recording?",
  asleep: CONNECTION_LABELS.asleep,
  disconnected: CONNECTION_LABELS.disconnected,
};

// A killed app gets no callback, so a state that depends on the link must expire by itself.
const EXPIRED_STATES = { connected: "disconnected", recording: "uncertain" };

function getWidgetState({ recording, connection }, isForeground) {
  if (isRecordingUncertain(recording)) return "uncertain";
  if (isRecordingConfirmed(recording)) return isForeground ? "recording" : "uncertain";
  return connection === "connecting" ? "disconnected" : connection;
}

function formatDetail({ status, updatedAt }, now) {
  const batteryPercent = getBatteryPercent(status);
  if (updatedAt === null) return "";
  const battery = batteryPercent === null ? "—" : `${batteryPercent}%`;
  return `${battery} · as of ${formatClockTime(updatedAt, now)}`;
}

/**
 * Everything that the Android and iOS widgets draw. `camera` is the active camera or null, and
 * `remote` is its session state. From `expiresAt` on, `expired` replaces `state` and `label`.
 */
export function createWidgetSnapshot({ camera, remote, isForeground, now }) {
  const state = camera ? getWidgetState(remote, isForeground) : "noCamera";
  const expiredState = EXPIRED_STATES[state] ?? state;
  return {
    nickname: camera?.nickname ?? "Rollcue",
    state,
    label: LABELS[state],
    detail: camera ? formatDetail(remote, now) : "Tap to pair",
    updatedAt: camera ? remote.updatedAt : null,
    expiresAt: now + WIDGET_LIFETIME_MS,
    expired: { state: expiredState, label: LABELS[expiredState] },
  };
}

/** Changes whenever the snapshot needs publishing for more than the passage of time. */
export function getWidgetKey({ camera, remote, isForeground }) {
  const state = getWidgetState(remote, isForeground);
  const batteryPercent = getBatteryPercent(remote.status);
  return [camera?.nickname, state, batteryPercent, remote.isStatusCurrent, isForeground].join();
}
