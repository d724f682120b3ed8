import { Children, Fragment } from "react";
import { StyleSheet, View } from "react-native";
import { BORDER_WIDTH, CARD_RADIUS } from "../assets/themes/metrics";
import { useTheme } from "./useTheme";

/** A hairline card with a divider between its children. */
export function Card({ style, children, ...props }) {
  const palette = useTheme();
  const colors = { backgroundColor: palette.surface, borderColor: palette.border };

  return (
    <View style={[styles.card, colors, style]} {...props}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <View style={[styles.divider, { backgroundColor: palette.border }]} />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: BORDER_WIDTH, borderRadius: CARD_RADIUS, overflow: "hidden" },
  divider: { height: BORDER_WIDTH },
});
