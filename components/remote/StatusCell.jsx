import BatteryMedium from "lucide-react-native/icons/battery-medium";
import CardSim from "lucide-react-native/icons/card-sim";
import Clock from "lucide-react-native/icons/clock";
import ImageIcon from "lucide-react-native/icons/image";
import { StyleSheet, View } from "react-native";
import { TEXT_VARIANTS } from "../../assets/themes/typography";
import { AppText } from "../AppText";
import { useRemote } from "../useServices";
import { useTheme } from "../useTheme";
import { UNKNOWN_VALUE } from "./statusCells";

const KINDS = {
  battery: { label: "Battery", icon: BatteryMedium },
  video: { label: "Video left", icon: Clock },
  photos: { label: "Photos left", icon: ImageIcon },
  card: { label: "Card", icon: CardSim },
};
const MAX_FULL_SIZE_LENGTH = 5;

/** `selector` is one of the selectors in statusCells.js. */
export function StatusCell({ selector, layout }) {
  const palette = useTheme();
  const { kind, value, tone } = useRemote(selector);
  const isCurrent = useRemote((remote) => remote.isStatusCurrent);
  const { label, icon: Icon } = KINDS[kind];
  const isSmall = layout.isCompact || layout.isNarrow;
  const scale = (isSmall ? 0.82 : 1) * (value.length > MAX_FULL_SIZE_LENGTH ? 0.86 : 1);

  return (
    <View
      accessible
      aria-label={`${label}: ${value === UNKNOWN_VALUE ? "unknown" : value}`}
      style={[styles.cell, layout.isNarrow && styles.narrowCell]}
    >
      <View style={styles.label}>
        {!layout.isNarrow && <Icon size={15} color={palette.secondaryText} />}
        <AppText
          variant="label"
          tone="secondaryText"
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.labelText}
        >
          {label}
        </AppText>
      </View>
      <AppText
        variant="value"
        tone={isCurrent ? tone : "secondaryText"}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={{ fontSize: TEXT_VARIANTS.value.fontSize * scale, lineHeight: isSmall ? 28 : 34 }}
      >
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1, paddingLeft: 15, paddingRight: 4, gap: 2 },
  narrowCell: { paddingLeft: 12 },
  label: { flexDirection: "row", alignItems: "center", gap: 6 },
  labelText: { flexShrink: 1, fontSize: 13 },
});
