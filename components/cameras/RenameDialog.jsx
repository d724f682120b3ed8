import { Dialog } from "../Dialog";
import { NicknameField } from "../NicknameField";
import { useNicknameForm } from "../useNicknameForm";
import { useServices } from "../useServices";

export function RenameDialog({ camera, onClose }) {
  const { registry } = useServices();
  const form = useNicknameForm(camera.nickname, async (nickname) => {
    await registry.renameCamera(camera.id, nickname);
    onClose();
  });

  return (
    <Dialog
      hasInput
      title="Rename camera"
      confirm={{ label: "Save", disabled: form.isSaving, onPress: form.submit }}
      onCancel={onClose}
    >
      <NicknameField form={form} />
    </Dialog>
  );
}
