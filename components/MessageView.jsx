import { StyleSheet, View } from "react-native";
import { AppText } from "./AppText";

/** Fills a `Screen` with one centered message: an empty, loading or error state. */
export function MessageView({ illustration, title, detail, children }) {
  return (
    <View style={styles.container}>
      <View aria-hidden style={styles.illustration}>
        {illustration}
      </View>
      <AppText role="heading" variant="headline" style={styles.centered}>
        {title}
      </AppText>
      <AppText tone="secondaryText" style={[styles.centered, styles.detail]}>
        {detail}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: 8 },
  illustration: { marginBottom: 20 },
  centered: { textAlign: "center" },
  detail: { maxWidth: 290 },
});
