import { StyleSheet } from "react-native";
import { formatCountdown } from "../../lib/text/time";
import { AppText } from "../AppText";
import { useNow } from "../useNow";

export function ScanCountdown({ scanEndsAt }) {
  const now = useNow(scanEndsAt);
  return (
    <AppText variant="label" tone="secondaryText" style={styles.text}>
      Searching · {formatCountdown(scanEndsAt, now)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  text: { fontSize: 13, fontVariant: ["tabular-nums"] },
});
