import { router } from "expo-router";
import BatteryLow from "lucide-react-native/icons/battery-low";
import BatteryWarning from "lucide-react-native/icons/battery-warning";
import CardSim from "lucide-react-native/icons/card-sim";
import Clock from "lucide-react-native/icons/clock";
import Info from "lucide-react-native/icons/info";
import ThermometerSnowflake from "lucide-react-native/icons/thermometer-snowflake";
import ThermometerSun from "lucide-react-native/icons/thermometer-sun";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import Unlink from "lucide-react-native/icons/unlink";
import { isBluetoothUsable } from "../../lib/camera/selectors";
import { ALERT_MESSAGES, describeNotice } from "../../lib/text/messages";
import { Banner } from "../Banner";
import { BluetoothBanner } from "../BluetoothBanner";
import { StorageErrorBanner } from "../StorageErrorBanner";
import { useApp, useRemote, useSession } from "../useServices";

// Link loss has no entry, because the striped screen is its banner.
const ALERT_ICONS = {
  cardMissing: CardSim,
  cardFull: CardSim,
  cardError: CardSim,
  cardSlow: CardSim,
  overheating: ThermometerSun,
  tooCold: ThermometerSnowflake,
  batteryLow: BatteryLow,
  batteryCritical: BatteryWarning,
  videoLow: Clock,
};

function selectMessages({ transientNotice, recording, connectError, alertIds, isTouchLocked }) {
  const alertId = alertIds.find((id) => id in ALERT_ICONS);
  return { transientNotice, notice: recording.notice, connectError, alertId, isTouchLocked };
}

/** Shows the most urgent message. Dismissing it reveals the next. */
export function RemoteBanner() {
  const session = useSession();
  const { transientNotice, notice, connectError, alertId, isTouchLocked } =
    useRemote(selectMessages);
  const hasBluetooth = useApp(isBluetoothUsable);
  const unlessLocked = (control) => (isTouchLocked ? undefined : control);

  if (transientNotice) return <Banner icon={Info} {...describeNotice({ code: transientNotice })} />;
  if (notice) {
    return (
      <Banner
        icon={TriangleAlert}
        {...describeNotice(notice)}
        onDismiss={unlessLocked(session.dismissNotice)}
      />
    );
  }
  if (!hasBluetooth) return <BluetoothBanner />;
  if (connectError === "bondLost") {
    const action = { label: "Pair again", onPress: () => router.navigate("/pair") };
    return (
      <Banner
        icon={Unlink}
        title="Camera no longer knows this phone"
        action={unlessLocked(action)}
      />
    );
  }
  if (connectError) {
    return (
      <Banner
        icon={Unlink}
        title="Could not reach the camera"
        detail="Move closer, close the Quik app, or press the camera’s power button."
        onDismiss={unlessLocked(session.dismissConnectError)}
      />
    );
  }
  if (alertId) {
    const dismissAlert = () => session.dismissAlert(alertId);
    return (
      <Banner
        icon={ALERT_ICONS[alertId]}
        {...ALERT_MESSAGES[alertId]}
        onDismiss={unlessLocked(dismissAlert)}
      />
    );
  }
  return <StorageErrorBanner />;
}
