import { StyleSheet, View } from "react-native";
import { SUPPORTED_MODELS } from "../../lib/protocol/models";
import { AppText } from "../AppText";
import { Card } from "../Card";

export function CompatibilityTable() {
  return (
    <Card>
      <View aria-hidden style={styles.row}>
        <AppText variant="label" tone="secondaryText">
          Camera
        </AppText>
        <AppText variant="label" tone="secondaryText">
          Minimum firmware
        </AppText>
      </View>
      {SUPPORTED_MODELS.map(({ id, name, minimumFirmware }) => (
        <View
          key={id}
          accessible
          aria-label={`${name}, firmware ${minimumFirmware} or later`}
          style={styles.row}
        >
          <AppText variant="action">{name}</AppText>
          <AppText tone="secondaryText" style={styles.version}>
            {minimumFirmware}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: 16,
    paddingVertical: 11,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
  },
  version: { fontVariant: ["tabular-nums"] },
});
