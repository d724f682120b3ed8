import { StyleSheet } from "react-native";
import { formatAge } from "../../lib/text/time";
import { AppText } from "../AppText";
import { useNow } from "../useNow";
import { useRemote } from "../useServices";

export function StatusAge() {
  const updatedAt = useRemote((remote) => remote.updatedAt);
  const now = useNow(updatedAt ?? 0);

  return (
    <AppText variant="caption" tone="secondaryText" style={styles.text}>
      {updatedAt === null ? "no status yet" : `updated ${formatAge(updatedAt, now)} ago`}
    </AppText>
  );
}

const styles = StyleSheet.create({
  text: { fontSize: 13, textAlign: "center", fontVariant: ["tabular-nums"] },
});
