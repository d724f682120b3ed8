import { StyleSheet, View } from "react-native";
import { PILL_RADIUS } from "../assets/themes/metrics";
import { SHUTTER_COLOR } from "../assets/themes/palettes";
import { DialTicks } from "./DialTicks";
import { useTheme } from "./useTheme";

/** Rollcue's mark: the dial around a red disc. */
export function DialMark({ size }) {
  const palette = useTheme();
  return (
    <View aria-hidden style={[styles.centered, { width: size, height: size }]}>
      <DialTicks color={palette.tick} />
      <View
        style={[
          styles.centered,
          styles.ring,
          { borderColor: palette.tick, borderWidth: size * 0.02 },
        ]}
      >
        <View style={styles.disc} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: "center", justifyContent: "center" },
  ring: { width: "78%", height: "78%", borderRadius: PILL_RADIUS },
  disc: { width: "31%", height: "31%", borderRadius: PILL_RADIUS, backgroundColor: SHUTTER_COLOR },
});
