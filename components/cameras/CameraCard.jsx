import Camera from "lucide-react-native/icons/camera";
import { StyleSheet, View } from "react-native";
import { PILL_RADIUS } from "../../assets/themes/metrics";
import { AppText } from "../AppText";
import { Card } from "../Card";
import { IconTile } from "../IconTile";
import { ScalePressable } from "../ScalePressable";
import { CONTENT_GAP } from "../ScreenFrame";
import { useTheme } from "../useTheme";
import { CameraStatusLine } from "./CameraStatusLine";

export function CameraCard({ camera, isActive, onActivate, onRename, onForget }) {
  const palette = useTheme();
  const actions = [
    !isActive && { label: "Set active", onPress: onActivate },
    { label: "Rename", onPress: onRename },
    { label: "Forget", tone: "error", onPress: onForget },
  ].filter(Boolean);

  return (
    <Card style={[styles.card, isActive && { borderColor: palette.text }]}>
      <View accessible style={styles.summary}>
        <IconTile icon={Camera} size={56} />
        <View style={styles.text}>
          <View style={styles.titleLine}>
            <AppText variant="title" style={styles.nickname}>
              {camera.nickname}
            </AppText>
            {isActive && (
              <View style={[styles.badge, { backgroundColor: palette.primary }]}>
                <AppText variant="label" tone="primaryText">
                  Active
                </AppText>
              </View>
            )}
          </View>
          <AppText variant="caption" tone="secondaryText">
            {camera.modelName}
          </AppText>
          <CameraStatusLine camera={camera} />
        </View>
      </View>
      <View style={styles.actions}>
        {actions.map(({ label, tone, onPress }) => (
          <ScalePressable
            key={label}
            aria-label={`${label}: ${camera.nickname}`}
            onPress={onPress}
            style={styles.action}
          >
            <AppText variant="action" tone={tone}>
              {label}
            </AppText>
          </ScalePressable>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: CONTENT_GAP },
  summary: { padding: 16, flexDirection: "row", alignItems: "center", gap: 14 },
  text: { flex: 1, gap: 1 },
  titleLine: { flexDirection: "row", alignItems: "flex-start", gap: 8 },
  nickname: { flex: 1, fontSize: 20, textAlign: "left" },
  badge: { paddingHorizontal: 10, paddingVertical: 3, borderRadius: PILL_RADIUS },
  actions: { flexDirection: "row", flexWrap: "wrap" },
  action: {
    flexGrow: 1,
    minHeight: 52,
    paddingHorizontal: 8,
    alignItems: "center",
    justifyContent: "center",
  },
});
