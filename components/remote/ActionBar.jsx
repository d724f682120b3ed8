import Circle from "lucide-react-native/icons/circle";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import Square from "lucide-react-native/icons/square";
import X from "lucide-react-native/icons/x";
import { StyleSheet, View } from "react-native";
import {
  isBluetoothUsable,
  isRecordingConfirmed,
  isRecordingUncertain,
} from "../../lib/camera/selectors";
import { Button } from "../Button";
import { useApp, useRemote, useSession } from "../useServices";
import { HilightButton } from "./HilightButton";
import { ModeStrip } from "./ModeStrip";
import { UnlockButton } from "./UnlockButton";

function selectBarKind({ recording, connection, isStatusCurrent, isPressPending, isTouchLocked }) {
  if (isTouchLocked) return "unlock";
  if (isRecordingConfirmed(recording)) return "hilight";
  if (isRecordingUncertain(recording)) return isStatusCurrent ? "recordOrStop" : "reconnect";
  return isPressPending && connection !== "connected" ? "cancel" : "modes";
}

/** The slot below the dial, which holds whatever the current state needs next. */
export function ActionBar({ layout }) {
  const session = useSession();
  const kind = useRemote(selectBarKind);
  const hasBluetooth = useApp(isBluetoothUsable);

  return (
    <View style={[styles.bar, { height: layout.barHeight }]}>
      {kind === "modes" && <ModeStrip hasIcons={!layout.isNarrow} />}
      {kind === "hilight" && <HilightButton style={styles.button} />}
      {kind === "unlock" && <UnlockButton style={styles.button} />}
      {kind === "cancel" && (
        <Button
          variant="secondary"
          label="Cancel"
          icon={X}
          onPress={() => session.cancelPress()}
          style={styles.button}
        />
      )}
      {kind === "reconnect" && (
        <Button
          label="Reconnect"
          icon={RefreshCw}
          disabled={!hasBluetooth}
          onPress={() => session.connect()}
          style={styles.button}
        />
      )}
      {kind === "recordOrStop" && (
        <>
          <Button
            label="Record"
            icon={Circle}
            onPress={() => session.submitPress({ canStart: true, canStop: false })}
            style={styles.button}
          />
          <Button
            label="Stop"
            icon={Square}
            onPress={() => session.submitPress({ canStart: false, canStop: true })}
            style={styles.button}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", gap: 10 },
  button: { flex: 1, minHeight: 0 },
});
