import BluetoothSearching from "lucide-react-native/icons/bluetooth-searching";
import Lock from "lucide-react-native/icons/lock";
import { StyleSheet, View } from "react-native";
import { SHUTTER_TEXT_COLOR } from "../../assets/themes/palettes";
import { AppText } from "../AppText";
import { useRemote } from "../useServices";
import { useTheme } from "../useTheme";
import { RetryCountdown } from "./RetryCountdown";

/** What is written on the disc. */
export function DialFace({ shape, text, isPhoto, isLocked, scale }) {
  const palette = useTheme();
  const nextRetryAt = useRemote((remote) => remote.nextRetryAt);

  if (shape === "stop") return isLocked && <Lock size={44 * scale} color={palette.primaryText} />;
  if (!text) return null;

  const isUncertain = shape === "uncertain";
  const textStyle = {
    maxWidth: Math.max(124, 170 * scale),
    fontSize: Math.max(15, (isUncertain ? 18 : 21) * scale),
    color: isPhoto ? palette.primaryText : SHUTTER_TEXT_COLOR,
  };
  return (
    <View style={[styles.face, { gap: 14 * scale }]}>
      {isUncertain && (
        <BluetoothSearching size={60 * scale} color={palette.text} strokeWidth={1.6} />
      )}
      <AppText variant="title" style={[styles.text, textStyle]}>
        {isUncertain && nextRetryAt !== null ? <RetryCountdown nextRetryAt={nextRetryAt} /> : text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  face: { alignItems: "center" },
  text: { textAlign: "center", fontVariant: ["tabular-nums"] },
});
