import BluetoothOff from "lucide-react-native/icons/bluetooth-off";
import { Banner } from "./Banner";
import { useApp, useServices } from "./useServices";

/** Draws nothing while Bluetooth is usable. */
export function BluetoothBanner({ style }) {
  const { bluetooth } = useServices();
  const bluetoothState = useApp((app) => app.bluetoothState);

  if (bluetoothState === "off") {
    return (
      <Banner
        icon={BluetoothOff}
        title="Bluetooth is off"
        detail="Turn it on to find your camera."
        style={style}
      />
    );
  }
  if (bluetoothState === "unauthorized") {
    const action = { label: "Open settings", onPress: bluetooth.openSettings };
    return (
      <Banner icon={BluetoothOff} title="Bluetooth access needed" action={action} style={style} />
    );
  }
  return null;
}
