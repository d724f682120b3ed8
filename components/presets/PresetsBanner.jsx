import Info from "lucide-react-native/icons/info";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { getCommandRefusal, isBluetoothUsable } from "../../lib/camera/selectors";
import { describeNotice } from "../../lib/text/messages";
import { Banner } from "../Banner";
import { BluetoothBanner } from "../BluetoothBanner";
import { useApp, useRemote, useSession } from "../useServices";

const CONNECT_LABELS = { asleep: "Wake", disconnected: "Connect" };

/** Explains why the list is disabled or out of date, and offers the way out. */
export function PresetsBanner() {
  const session = useSession();
  const hasBluetooth = useApp(isBluetoothUsable);
  const refusal = useRemote(getCommandRefusal);
  const connection = useRemote((remote) => remote.connection);
  const isUnconfirmed = useRemote((remote) => remote.transientNotice === "notConfirmed");
  const isOutdated = useRemote(
    ({ presetsState, presets }) => presetsState === "failed" && presets.length > 0,
  );

  if (!hasBluetooth) return <BluetoothBanner />;
  if (refusal) {
    const label = refusal !== "stopRecordingFirst" && CONNECT_LABELS[connection];
    const action = label && { label, onPress: () => session.connect() };
    const { title } = describeNotice({ code: refusal });
    return (
      <Banner
        icon={Info}
        title={title}
        detail={connection === "connecting" && "Connecting…"}
        action={action}
      />
    );
  }
  if (isUnconfirmed)
    return <Banner icon={TriangleAlert} {...describeNotice({ code: "notConfirmed" })} />;
  if (isOutdated) {
    const action = { label: "Retry", onPress: () => session.refreshPresets() };
    return (
      <Banner
        icon={TriangleAlert}
        title="Could not read presets"
        detail="This list may be out of date."
        action={action}
      />
    );
  }
  return null;
}
