import { router } from "expo-router";
import Unlink from "lucide-react-native/icons/unlink";
import { Banner } from "../Banner";
import { useRemote, useSession } from "../useServices";

export function ConnectErrorBanner({ style }) {
  const session = useSession();
  const isBondLost = useRemote((remote) => remote.connectError === "bondLost");
  const isLocked = useRemote((remote) => remote.isTouchLocked);

  if (isBondLost) {
    const action = {
      label: "Pair again",
      disabled: isLocked,
      onPress: () => router.navigate("/pair"),
    };
    return (
      <Banner
        icon={Unlink}
        title="Camera no longer knows this phone"
        action={action}
        style={style}
      />
    );
  }
  return (
    <Banner
      icon={Unlink}
      title="Could not reach the camera"
      detail="Move closer, close the Quik app, or press the camera’s power button."
      onDismiss={isLocked ? null : session.dismissConnectError}
      style={style}
    />
  );
}
