import { Dialog } from "./Dialog";
import { useActiveCamera } from "./useServices";

/** Asks before an action that disconnects a camera that may be recording. */
export function LeaveRecordingDialog({ confirmLabel, onConfirm, onCancel }) {
  const { nickname } = useActiveCamera();
  return (
    <Dialog
      title={`Disconnect from ${nickname}?`}
      message="It may be recording. Rollcue will not stop it, and cannot warn you if it stops."
      confirm={{ label: confirmLabel, onPress: onConfirm }}
      onCancel={onCancel}
    />
  );
}
