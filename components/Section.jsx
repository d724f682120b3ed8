import { StyleSheet, View } from "react-native";
import { AppText } from "./AppText";

/** `accessory` is drawn opposite the title. */
export function Section({ title, accessory, children }) {
  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <AppText role="heading" variant="section" tone="secondaryText">
          {title}
        </AppText>
        {accessory}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 8, marginBottom: 8 },
  heading: {
    paddingHorizontal: 4,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
  },
});
