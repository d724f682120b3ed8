import { useState } from "react";
import { mayBeRecording, wasLeftRecording } from "../../lib/camera/selectors";
import { AppText } from "../AppText";
import { Dialog } from "../Dialog";
import { useRemote, useServices } from "../useServices";

const MESSAGE = "You will need to pair it again to use it. Its footage is not affected.";
const RECORDING_MESSAGE =
  "It may be recording, and Rollcue will not stop it. You will need to pair it again to use it.";

export function ForgetDialog({ camera, onClose }) {
  const { registry } = useServices();
  const [state, setState] = useState("asking");
  const isRecordingPossible = useRemote(({ cameraId, recording }) =>
    cameraId === camera.id ? mayBeRecording(recording) : wasLeftRecording(camera),
  );

  async function forgetCamera() {
    setState("deleting");
    try {
      await registry.forgetCamera(camera.id);
      onClose();
    } catch {
      setState("failed");
    }
  }

  return (
    <Dialog
      title={`Forget ${camera.nickname}?`}
      message={isRecordingPossible ? RECORDING_MESSAGE : MESSAGE}
      confirm={{
        label: "Forget camera",
        variant: "destructive",
        disabled: state === "deleting",
        onPress: forgetCamera,
      }}
      onCancel={onClose}
    >
      {state === "failed" && (
        <AppText role="alert" variant="label" tone="error">
          Could not forget this camera. Free up space on this phone and try again.
        </AppText>
      )}
    </Dialog>
  );
}
