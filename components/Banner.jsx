import X from "lucide-react-native/icons/x";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { MAX_NARROW_WIDTH } from "../assets/themes/metrics";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { Card } from "./Card";
import { IconButton } from "./IconButton";
import { useAnnouncement } from "./useAnnouncement";
import { useTheme } from "./useTheme";

/** `action` is `{ label, onPress }`. With `onDismiss` the banner has a close button. */
export function Banner({ icon: Icon, tone = "warning", title, detail, action, onDismiss }) {
  const palette = useTheme();
  const hasControl = Boolean(action || onDismiss);
  // On a narrow screen the text needs the width that the icon would take.
  const isCrowded = useWindowDimensions().width <= MAX_NARROW_WIDTH && hasControl;
  useAnnouncement([title, detail].filter(Boolean).join(". "));

  return (
    <Card role="alert" style={{ borderColor: `${palette[tone]}66` }}>
      <View style={[styles.row, !hasControl && styles.rowWithoutControl]}>
        {!isCrowded && <Icon size={24} color={palette[tone]} style={styles.icon} />}
        <View accessible style={styles.text}>
          <AppText variant="action" style={isCrowded && styles.crowdedTitle}>
            {title}
          </AppText>
          {Boolean(detail) && (
            <AppText
              variant="caption"
              tone="secondaryText"
              style={isCrowded && styles.crowdedDetail}
            >
              {detail}
            </AppText>
          )}
        </View>
        {action && <Button isSmall hitSlop={4} style={styles.action} {...action} />}
        {onDismiss && <IconButton isPlain label="Dismiss" icon={X} onPress={onDismiss} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 64, paddingLeft: 16, flexDirection: "row", alignItems: "center" },
  rowWithoutControl: { paddingRight: 16 },
  icon: { marginRight: 12 },
  text: { flex: 1, paddingVertical: 9, gap: 1 },
  crowdedTitle: { fontSize: 15 },
  crowdedDetail: { fontSize: 13 },
  action: { margin: 8, maxWidth: "50%" },
});
