import { StyleSheet, View } from "react-native";
import { getConfirmedElapsedSec } from "../../lib/camera/sessionState";
import { describeLastConfirmation, UNCERTAIN_TEXT } from "../../lib/text/messages";
import { AppText } from "../AppText";
import { useRemote, useSettings } from "../useServices";

export function UncertainReadout({ layout }) {
  const autoReconnect = useSettings((settings) => settings.autoReconnect);
  const elapsedSec = useRemote(getConfirmedElapsedSec);
  const canReconnect = useRemote(
    (remote) => !remote.isStatusCurrent && remote.connectError !== "bondLost",
  );
  const isSmall = layout.isCompact || layout.isNarrow;

  return (
    <View accessible style={styles.container}>
      <AppText
        variant="title"
        numberOfLines={2}
        adjustsFontSizeToFit
        style={[styles.text, isSmall ? styles.smallTitle : styles.title]}
      >
        {autoReconnect && canReconnect ? `${UNCERTAIN_TEXT} — reconnecting` : UNCERTAIN_TEXT}
      </AppText>
      <AppText
        variant={isSmall ? "label" : "subtitle"}
        tone="secondaryText"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.text}
      >
        {elapsedSec === null
          ? "The camera did not confirm the start"
          : describeLastConfirmation(elapsedSec)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: "center", gap: 4 },
  text: { textAlign: "center" },
  title: { maxWidth: 320, fontSize: 26, lineHeight: 32 },
  smallTitle: { maxWidth: 250, fontSize: 20, lineHeight: 25 },
});
