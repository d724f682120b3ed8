import { router } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import { useEffect, useState } from "react";
import { Button } from "../components/Button";
import { CameraCard } from "../components/cameras/CameraCard";
import { ForgetDialog } from "../components/cameras/ForgetDialog";
import { RenameDialog } from "../components/cameras/RenameDialog";
import { LeaveRecordingDialog } from "../components/LeaveRecordingDialog";
import { ListScreen } from "../components/ListScreen";
import { useApp, useRemote, useServices } from "../components/useServices";
import { mayBeRecording } from "../lib/camera/selectors";

const VISIBLE_CARD_COUNT = 5;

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

  function renderCamera({ item: camera }) {
    return (
      <CameraCard
        camera={camera}
        isActive={camera.id === activeCameraId}
        onActivate={() =>
          needsConfirmation ? setDialog({ kind: "switch", camera }) : activateCamera(camera)
        }
        onRename={() => setDialog({ kind: "rename", camera })}
        onForget={() => setDialog({ kind: "forget", camera })}
      />
    );
  }

  return (
    <>
      <ListScreen
        title="Cameras"
        footer={<Button label="Pair new" icon={Plus} onPress={() => router.navigate("/pair")} />}
        data={cameras}
        renderItem={renderCamera}
        initialNumToRender={VISIBLE_CARD_COUNT}
      />
      {dialog?.kind === "switch" && (
        <LeaveRecordingDialog
          confirmLabel="Switch"
          onConfirm={() => activateCamera(dialog.camera)}
          onCancel={closeDialog}
        />
      )}
      {dialog?.kind === "rename" && <RenameDialog camera={dialog.camera} onClose={closeDialog} />}
      {dialog?.kind === "forget" && <ForgetDialog camera={dialog.camera} onClose={closeDialog} />}
    </>
  );
}
