import HardDrive from "lucide-react-native/icons/hard-drive";
import { useState } from "react";
import { Button } from "../Button";
import { Dialog } from "../Dialog";
import { useServices } from "../useServices";
import { ErrorScreen } from "./ErrorScreen";

export function StorageFailure({ isDatabaseTooNew }) {
  const { retryLaunch, eraseDatabase } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const [hasRetried, setHasRetried] = useState(false);

  // Success unmounts this screen, so only a failure shows the second message.
  async function recover(action) {
    setIsConfirming(false);
    await action();
    setHasRetried(true);
  }

  if (isDatabaseTooNew) {
    return (
      <ErrorScreen
        icon={HardDrive}
        title="Update Rollcue"
        detail="Your cameras were saved by a newer version. They are untouched, and will be back once you update."
      />
    );
  }
  return (
    <ErrorScreen
      icon={HardDrive}
      title="Could not open your cameras"
      detail={
        hasRetried
          ? "That did not work. Restart this phone, then try again."
          : "Nothing was deleted. Free up space on this phone, then try again."
      }
    >
      <Button label="Try again" onPress={() => recover(retryLaunch)} />
      <Button
        variant="destructive"
        label="Erase and start over"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Dialog
          title="Erase paired cameras?"
          message="You will need to pair each camera again. Footage on the cameras is not affected."
          confirm={{
            label: "Erase",
            variant: "destructive",
            onPress: () => recover(eraseDatabase),
          }}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </ErrorScreen>
  );
}
