import Info from "lucide-react-native/icons/info";
import { isBluetoothUsable } from "../../lib/camera/selectors";
import { describeNotice } from "../../lib/text/messages";
import { AlertBanner } from "../AlertBanner";
import { Banner } from "../Banner";
import { BluetoothBanner } from "../BluetoothBanner";
import { StorageErrorBanner } from "../StorageErrorBanner";
import { useApp, useRemote } from "../useServices";
import { ConnectErrorBanner } from "./ConnectErrorBanner";

function selectMessages({ transientNotice, recording, connectError, isHintDismissed, alertIds }) {
  return {
    transientNotice,
    hasNotice: recording.notice !== null,
    hasConnectError: connectError === "bondLost" || (connectError !== null && !isHintDismissed),
    // On Remote the striped screen already reports link loss.
    hasAlert: alertIds.some((id) => id !== "linkLost"),
  };
}

/** Remote has room for one message, the most urgent. */
export function RemoteBanner({ style }) {
  const { transientNotice, hasNotice, hasConnectError, hasAlert } = useRemote(selectMessages);
  const hasBluetooth = useApp(isBluetoothUsable);

  if (transientNotice) {
    return <Banner icon={Info} {...describeNotice({ code: transientNotice })} style={style} />;
  }
  if (hasNotice || hasAlert) return <AlertBanner style={style} />;
  if (!hasBluetooth) return <BluetoothBanner style={style} />;
  if (hasConnectError) return <ConnectErrorBanner style={style} />;
  return <StorageErrorBanner style={style} />;
}
