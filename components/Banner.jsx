import X from "lucide-react-native/icons/x";
import { StyleSheet, View } from "react-native";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { Card } from "./Card";
import { IconButton } from "./IconButton";
import { useAnnouncement } from "./useAnnouncement";
import { useIsNarrow } from "./useIsNarrow";
import { useTheme } from "./useTheme";

/** `action` is `{ label, onPress }`. With `onDismiss` the banner has a close button. */
export function Banner({ icon: Icon, tone = "warning", title, detail, action, onDismiss, style }) {
  const palette = useTheme();
  const hasControl = Boolean(action || onDismiss);
  // On a narrow screen the text needs the width that the icon would take.
  const isDense = useIsNarrow() && hasControl;
  useAnnouncement([title, detail].filter(Boolean).join(". "));

  return (
    <Card role="alert" style={[styles.card, { borderColor: `${palette[tone]}66` }, style]}>
      <View style={[styles.row, !hasControl && styles.rowWithoutControl]}>
        {!isDense && <Icon size={24} color={palette[tone]} style={styles.icon} />}
        <View accessible style={styles.text}>
          <AppText variant="action" style={isDense && styles.denseTitle}>
            {title}
          </AppText>
          {Boolean(detail) && (
            <AppText variant="caption" tone="secondaryText" style={isDense && styles.denseDetail}>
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
  card: { justifyContent: "center" },
  row: { minHeight: 62, paddingLeft: 16, flexDirection: "row", alignItems: "center" },
  rowWithoutControl: { paddingRight: 16 },
  icon: { marginRight: 12 },
  text: { flex: 1, paddingVertical: 9, gap: 1 },
  denseTitle: { fontSize: 15 },
  denseDetail: { fontSize: 13 },
  action: { margin: 8, maxWidth: "50%" },
});
