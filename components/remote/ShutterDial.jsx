import { StyleSheet, View } from "react-native";
import { PILL_RADIUS } from "../../assets/themes/metrics";
import { isBluetoothUsable } from "../../lib/camera/selectors";
import { DIAL_UNITS, DialTicks } from "../DialTicks";
import { ScalePressable } from "../ScalePressable";
import { useApp, useRemote, useSession } from "../useServices";
import { useTheme } from "../useTheme";
import { DialFace } from "./DialFace";
import { DialRing } from "./DialRing";
import { selectDialState } from "./dialStates";
import { ElapsedTicks } from "./ElapsedTicks";
import { ShutterDisc } from "./ShutterDisc";

export function ShutterDial({ size }) {
  const palette = useTheme();
  const session = useSession();
  const { shape, label, text, isWaiting, isDisabled, isPhoto } = useRemote(selectDialState);
  const isLocked = useRemote((remote) => remote.isTouchLocked);
  const hasBluetooth = useApp(isBluetoothUsable);
  const faceText = hasBluetooth ? text : "No Bluetooth";
  const scale = size / DIAL_UNITS;

  return (
    <ScalePressable
      testID="shutter"
      aria-label={label}
      aria-busy={Boolean(isWaiting)}
      accessibilityHint={faceText ?? undefined}
      disabled={isDisabled || isLocked || !hasBluetooth}
      onPress={() => session.pressShutter()}
      style={[styles.dial, { width: size, height: size }]}
    >
      <DialTicks color={palette.tick} />
      {shape === "stop" && <ElapsedTicks />}
      <DialRing isLit={shape === "ready" || shape === "stop"} isWaiting={isWaiting} />
      <ShutterDisc shape={shape} isPhoto={isPhoto} scale={scale} />
      <View style={[StyleSheet.absoluteFill, styles.dial]}>
        <DialFace
          shape={shape}
          text={faceText}
          isPhoto={isPhoto}
          isLocked={isLocked}
          scale={scale}
        />
      </View>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  dial: { borderRadius: PILL_RADIUS, alignItems: "center", justifyContent: "center" },
});
