import RefreshCw from "lucide-react-native/icons/refresh-cw";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { isBluetoothUsable, mayBeRecording } from "../../lib/camera/selectors";
import { AppText } from "../AppText";
import { Banner } from "../Banner";
import { BluetoothBanner } from "../BluetoothBanner";
import { Button } from "../Button";
import { LeaveRecordingDialog } from "../LeaveRecordingDialog";
import { Screen } from "../Screen";
import { useIsNarrow } from "../useIsNarrow";
import { useApp, useRemote, useServices } from "../useServices";
import { NearbyCameras } from "./NearbyCameras";
import { Radar } from "./Radar";

const ERROR_MESSAGES = {
  pairingFailed: {
    title: "Pairing failed — try again in pairing mode",
    detail: "If it was paired before, first forget it in this phone’s Bluetooth settings.",
  },
  modelNotSupported: {
    title: "Model not supported",
    detail: "Rollcue works with HERO9 Black to HERO13 Black, HERO11 Black Mini and MAX 2.",
  },
  locationOff: {
    title: "Location is off",
    detail: "This version of Android needs it to find Bluetooth devices. Turn it on and rescan.",
  },
  failed: {
    title: "Could not search for cameras",
    detail: "Turn Bluetooth off and on, then rescan.",
  },
};

export function SelectStep({ pairingErrorCode, onSelect }) {
  const { discovery, pairing } = useServices();
  const { devices, scanEndsAt, errorCode } = useStore(discovery.store);
  const hasBluetooth = useApp(isBluetoothUsable);
  const needsConfirmation = useRemote(({ recording }) => mayBeRecording(recording));
  const [deviceToConfirm, setDeviceToConfirm] = useState(null);
  const isNarrow = useIsNarrow();
  const error = hasBluetooth && ERROR_MESSAGES[errorCode ?? pairingErrorCode];

  useEffect(() => {
    if (!hasBluetooth) return;
    discovery.startScan();
    return discovery.stopScan;
  }, [discovery, hasBluetooth]);

  function rescan() {
    pairing.reset();
    discovery.startScan();
  }

  return (
    <Screen
      title="Pair camera"
      footer={
        <Button
          variant="secondary"
          label="Rescan"
          icon={RefreshCw}
          disabled={!hasBluetooth}
          onPress={rescan}
        />
      }
    >
      <BluetoothBanner />
      {error ? (
        <Banner icon={TriangleAlert} tone="error" {...error} />
      ) : (
        <Radar isActive={scanEndsAt !== null} devices={hasBluetooth ? devices : []} />
      )}
      <View style={styles.instructions}>
        <AppText role="heading" variant={isNarrow ? "rowTitle" : "title"} style={styles.centered}>
          Put your camera in pairing mode
        </AppText>
        <AppText variant="caption" tone="secondaryText" style={[styles.centered, styles.steps]}>
          On the camera, open Preferences, then{"\n"}Wireless Connections ›{isNarrow ? "\n" : " "}
          Connect Device › Quik App.
        </AppText>
      </View>
      {hasBluetooth && (
        <NearbyCameras
          devices={devices}
          scanEndsAt={scanEndsAt}
          onSelect={needsConfirmation ? setDeviceToConfirm : onSelect}
        />
      )}
      {deviceToConfirm && (
        <LeaveRecordingDialog
          confirmLabel="Pair"
          onConfirm={() => onSelect(deviceToConfirm)}
          onCancel={() => setDeviceToConfirm(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  instructions: { gap: 6, marginVertical: 4 },
  centered: { textAlign: "center" },
  steps: { lineHeight: 20 },
});
