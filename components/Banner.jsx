import X from "lucide-react-native/icons/x";
import { StyleSheet, View } from "react-native";
import { REMOTE_TARGET_SIZE } from "../assets/themes/metrics";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { Card } from "./Card";
import { IconButton } from "./IconButton";
import { useAnnouncement } from "./useAnnouncement";
import { useTheme } from "./useTheme";

/** `action` is `{ label, onPress }`. With `onDismiss` the banner has a close button. */
export function Banner({ icon: Icon, tone = "warning", title, detail, action, onDismiss }) {
  const palette = useTheme();
  useAnnouncement([title, detail].filter(Boolean).join(". "));

  return (
    <Card role="alert">
      <View style={styles.row}>
        <Icon size={24} color={palette[tone]} />
        <View accessible style={[styles.text, !action && !onDismiss && styles.lastText]}>
          <AppText variant="action">{title}</AppText>
          {Boolean(detail) && (
            <AppText variant="caption" tone="secondaryText">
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
  row: {
    minHeight: REMOTE_TARGET_SIZE,
    paddingLeft: 16,
    flexDirection: "row",
    alignItems: "center",
  },
  text: { flex: 1, paddingLeft: 12, paddingVertical: 10, gap: 1 },
  lastText: { paddingRight: 16 },
  action: { margin: 8, maxWidth: "45%" },
});
