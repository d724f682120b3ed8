import {
  getBatteryPercent,
  isRecordingConfirmed,
  isRecordingUncertain,
  wasLeftRecording,
} from "../../lib/camera/selectors";
import { CONNECTION_LABELS } from "../../lib/text/messages";
import { formatRelativeTime } from "../../lib/text/time";
import { AppText } from "../AppText";
import { useNow } from "../useNow";
import { useRemote } from "../useServices";

const UNCERTAIN_LABEL = "May still be recording";

// Both return `{ label, batteryPercent }`, with a null label where "Last seen" says the most.

function describeActiveCamera({ recording, connection, status }) {
  const batteryPercent = getBatteryPercent(status);
  if (isRecordingUncertain(recording)) return { label: UNCERTAIN_LABEL, batteryPercent };
  if (isRecordingConfirmed(recording)) return { label: "Recording", batteryPercent };
  return {
    label: connection === "disconnected" ? null : CONNECTION_LABELS[connection],
    batteryPercent,
  };
}

function describeInactiveCamera(camera) {
  return {
    label: wasLeftRecording(camera) ? UNCERTAIN_LABEL : null,
    batteryPercent: camera.storedStatus?.batteryPercent ?? null,
  };
}

function describeLastSeen(lastSeenAt, now) {
  return lastSeenAt === null ? "Not seen yet" : `Last seen ${formatRelativeTime(lastSeenAt, now)}`;
}

export function CameraStatusLine({ camera }) {
  const now = useNow();
  const { label, batteryPercent } = useRemote((remote) =>
    remote.cameraId === camera.id ? describeActiveCamera(remote) : describeInactiveCamera(camera),
  );
  const state = label ?? describeLastSeen(camera.lastSeenAt, now);

  return (
    <AppText variant="caption" tone={label === UNCERTAIN_LABEL ? "warning" : "secondaryText"}>
      {batteryPercent === null ? state : `${state} · ${batteryPercent}%`}
    </AppText>
  );
}
