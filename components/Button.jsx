import { StyleSheet } from "react-native";
import {
  BORDER_WIDTH,
  BUTTON_HEIGHT,
  DISABLED_OPACITY,
  MIN_TARGET_SIZE,
  PILL_RADIUS,
} from "../assets/themes/metrics";
import { AppText } from "./AppText";
import { ScalePressable } from "./ScalePressable";
import { useTheme } from "./useTheme";

// Palette keys, by variant.
const VARIANTS = {
  primary: { fill: "primary", border: "primary", tone: "primaryText" },
  secondary: { fill: "surface", border: "border", tone: "text" },
  destructive: { fill: "surface", border: "border", tone: "error" },
};

/** `children` are drawn after the label. */
export function Button({
  label,
  icon: Icon,
  variant = "primary",
  isSmall,
  style,
  children,
  ...props
}) {
  const palette = useTheme();
  const { fill, border, tone } = VARIANTS[variant];
  const colors = { backgroundColor: palette[fill], borderColor: palette[border] };

  return (
    <ScalePressable
      aria-label={label}
      style={[
        styles.button,
        isSmall && styles.small,
        colors,
        props.disabled && styles.disabled,
        style,
      ]}
      {...props}
    >
      {Icon && <Icon size={22} color={palette[tone]} />}
      <AppText variant={isSmall ? "action" : "rowTitle"} tone={tone} style={styles.label}>
        {label}
      </AppText>
      {children}
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: 20,
    paddingVertical: 8,
    borderRadius: PILL_RADIUS,
    borderWidth: BORDER_WIDTH,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 10,
  },
  small: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: 14 },
  disabled: { opacity: DISABLED_OPACITY },
  label: { flexShrink: 1, textAlign: "center" },
});
