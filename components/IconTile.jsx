import { StyleSheet, View } from "react-native";
import { BORDER_WIDTH } from "../assets/themes/metrics";
import { useTheme } from "./useTheme";

/** `tone` and `fill` are palette keys. */
export function IconTile({ icon: Icon, size = 44, tone = "text", fill = "background" }) {
  const palette = useTheme();
  const shape = { width: size, height: size, borderRadius: size * 0.28 };
  const colors = { backgroundColor: palette[fill], borderColor: palette.border };

  return (
    <View style={[styles.tile, shape, colors]}>
      <Icon size={size / 2} color={palette[tone]} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { borderWidth: BORDER_WIDTH, alignItems: "center", justifyContent: "center" },
});
