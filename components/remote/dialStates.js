import { isRecordingConfirmed, isRecordingUncertain } from "../../lib/camera/selectors";

function getUncertainState({ recording, connection, isStatusCurrent }) {
  const state = { shape: "uncertain", label: "Reconnect to camera" };
  if (recording.phase === "starting") return { ...state, text: "Starting…", isWaiting: true };
  if (recording.phase === "stopping") return { ...state, text: "Stopping…", isWaiting: true };
  if (isStatusCurrent) return { ...state, text: "Status unknown", isDisabled: true };
  if (connection !== "disconnected") return { ...state, text: "Connecting…", isWaiting: true };
  return { ...state, text: "Tap to reconnect" };
}

function getWaitingText({ recording, connection, isWaking }) {
  if (connection !== "connected") return isWaking ? "Waking…" : "Connecting…";
  return recording.phase === "saving" ? "Saving…" : "Starting…";
}

function getIdleState(remote) {
  const { recording, status, connection, isWaking, isPressPending } = remote;
  const isPhoto = status.mode === "photo";
  const state = { isPhoto, label: isPhoto ? "Take photo" : "Start recording" };

  if (recording.phase === "starting" || isPressPending) {
    const isTakingPhoto = isPhoto && connection === "connected";
    return {
      ...state,
      shape: "pressed",
      text: isTakingPhoto ? null : getWaitingText(remote),
      isWaiting: true,
    };
  }
  if (recording.phase === "saving")
    return { ...state, shape: "ready", text: "Saving…", isWaiting: true };
  if (connection === "connected") return { ...state, shape: "ready" };

  const verb = connection === "asleep" || isWaking ? "Wake" : "Connect";
  const text = `${verb} and ${isPhoto ? "shoot" : "record"}`;
  return { ...state, shape: "offline", text, isWaiting: connection === "connecting" };
}

/**
 * Returns what the dial shows: `shape` ("ready", "offline", "pressed", "stop" or "uncertain"), its
 * accessibility `label`, and optionally `text`, `isWaiting`, `isDisabled` and `isPhoto`.
 */
export function selectDialState(remote) {
  const { recording } = remote;
  if (isRecordingUncertain(recording)) return getUncertainState(remote);
  if (isRecordingConfirmed(recording)) {
    return { shape: "stop", label: "Stop recording", isWaiting: recording.phase === "stopping" };
  }
  return getIdleState(remote);
}
