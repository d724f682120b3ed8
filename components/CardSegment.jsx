import { StyleSheet, View } from "react-native";
import { BORDER_WIDTH, CARD_RADIUS } from "../assets/themes/metrics";
import { useTheme } from "./useTheme";

/** One row of a `ListScreen` whose rows together look like a `Card`. */
export function CardSegment({ isFirst, isLast, children }) {
  const palette = useTheme();
  const colors = { backgroundColor: palette.surface, borderColor: palette.border };

  return (
    <View style={[styles.segment, colors, isFirst && styles.first, isLast && styles.last]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  segment: { borderWidth: BORDER_WIDTH, borderTopWidth: 0 },
  first: {
    borderTopWidth: BORDER_WIDTH,
    borderTopLeftRadius: CARD_RADIUS,
    borderTopRightRadius: CARD_RADIUS,
  },
  last: { borderBottomLeftRadius: CARD_RADIUS, borderBottomRightRadius: CARD_RADIUS },
});
