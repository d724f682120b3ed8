import { router } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import { useEffect, useState } from "react";
import { Button } from "../components/Button";
import { CameraCard } from "../components/cameras/CameraCard";
import { ForgetDialog } from "../components/cameras/ForgetDialog";
import { RenameDialog } from "../components/cameras/RenameDialog";
import { LeaveRecordingDialog } from "../components/LeaveRecordingDialog";
import { Screen } from "../components/Screen";
import { useApp, useRemote, useServices } from "../components/useServices";
import { mayBeRecording } from "../lib/camera/selectors";

export default function CamerasScreen() {
  const { registry } = useServices();
  const cameras = useApp((app) => app.cameras);
  const activeCameraId = useRemote((remote) => remote.cameraId);
  const needsConfirmation = useRemote(({ recording }) => mayBeRecording(recording));
  // null, or `{ kind, camera }` where `kind` is "switch", "rename" or "forget".
  const [dialog, setDialog] = useState(null);
  const closeDialog = () => setDialog(null);

  useEffect(() => {
    if (cameras.length === 0) router.dismissTo("/");
  }, [cameras.length]);

  function activateCamera(camera) {
    closeDialog();
    registry.activateCamera(camera.id);
    router.dismissTo("/");
  }

  return (
    <Screen
      title="Cameras"
      footer={<Button label="Pair new" icon={Plus} onPress={() => router.navigate("/pair")} />}
    >
      {cameras.map((camera) => (
        <CameraCard
          key={camera.id}
          camera={camera}
          isActive={camera.id === activeCameraId}
          onActivate={() =>
            needsConfirmation ? setDialog({ kind: "switch", camera }) : activateCamera(camera)
          }
          onRename={() => setDialog({ kind: "rename", camera })}
          onForget={() => setDialog({ kind: "forget", camera })}
        />
      ))}
      {dialog?.kind === "switch" && (
        <LeaveRecordingDialog
          confirmLabel="Switch"
          onConfirm={() => activateCamera(dialog.camera)}
          onCancel={closeDialog}
        />
      )}
      {dialog?.kind === "rename" && <RenameDialog camera={dialog.camera} onClose={closeDialog} />}
      {dialog?.kind === "forget" && <ForgetDialog camera={dialog.camera} onClose={closeDialog} />}
    </Screen>
  );
}
