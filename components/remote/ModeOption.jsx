import { StyleSheet } from "react-native";
import { MODE_LABELS } from "../../lib/text/messages";
import { AppText } from "../AppText";
import { MODE_ICONS } from "../modeIcons";
import { ScalePressable } from "../ScalePressable";
import { Spinner } from "../Spinner";
import { useTheme } from "../useTheme";

const ICON_SIZE = 18;

export function ModeOption({ mode, hasIcon, isActive, isPending, onPress, style }) {
  const palette = useTheme();
  const tone = isActive ? "primaryText" : "secondaryText";
  const Icon = MODE_ICONS[mode];

  return (
    <ScalePressable
      role="radio"
      aria-label={MODE_LABELS[mode]}
      aria-checked={isActive}
      aria-busy={isPending}
      onPress={onPress}
      style={[styles.option, style]}
    >
      {isPending && <Spinner size={ICON_SIZE} tone={tone} />}
      {!isPending && hasIcon && <Icon size={ICON_SIZE} color={palette[tone]} />}
      <AppText
        variant="action"
        tone={tone}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.label}
      >
        {MODE_LABELS[mode]}
      </AppText>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  option: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: 6 },
  label: { flexShrink: 1 },
});
