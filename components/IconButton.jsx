import { StyleSheet } from "react-native";
import {
  BORDER_WIDTH,
  DISABLED_OPACITY,
  PILL_RADIUS,
  REMOTE_TARGET_SIZE,
} from "../assets/themes/metrics";
import { ScalePressable } from "./ScalePressable";
import { useTheme } from "./useTheme";

export function IconButton({ label, icon: Icon, isPlain, style, ...props }) {
  const palette = useTheme();
  const colors = { backgroundColor: palette.surface, borderColor: palette.border };

  return (
    <ScalePressable
      aria-label={label}
      style={[styles.button, !isPlain && colors, props.disabled && styles.disabled, style]}
      {...props}
    >
      <Icon size={24} color={palette.text} />
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: REMOTE_TARGET_SIZE,
    height: REMOTE_TARGET_SIZE,
    borderRadius: PILL_RADIUS,
    borderWidth: BORDER_WIDTH,
    borderColor: "transparent",
    alignItems: "center",
    justifyContent: "center",
  },
  disabled: { opacity: DISABLED_OPACITY },
});
