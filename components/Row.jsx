import { StyleSheet, View } from "react-native";
import { DISABLED_OPACITY } from "../assets/themes/metrics";
import { AppText } from "./AppText";
import { IconTile } from "./IconTile";
import { ScalePressable } from "./ScalePressable";

/** A row of a `Card`, pressable when it has `onPress`. `children` are drawn at its end. */
export function Row({ icon, title, caption, children, ...props }) {
  const Container = props.onPress ? ScalePressable : View;

  return (
    <Container
      accessible
      aria-label={caption ? `${title}, ${caption}` : title}
      style={[styles.row, props.disabled && styles.disabled]}
      {...props}
    >
      {icon && <IconTile icon={icon} />}
      <View style={styles.text}>
        <AppText variant="rowTitle" style={styles.title}>
          {title}
        </AppText>
        {Boolean(caption) && (
          <AppText variant="caption" tone="secondaryText">
            {caption}
          </AppText>
        )}
      </View>
      {children}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 72,
    paddingHorizontal: 16,
    paddingVertical: 12,
    flexDirection: "row",
    alignItems: "center",
    gap: 14,
  },
  disabled: { opacity: DISABLED_OPACITY },
  text: { flex: 1, gap: 1 },
  title: { textAlign: "left" },
});
