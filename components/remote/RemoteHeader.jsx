import { router } from "expo-router";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import { StyleSheet, View } from "react-native";
import { REMOTE_TARGET_SIZE } from "../../assets/themes/metrics";
import { CONNECTION_LABELS } from "../../lib/text/messages";
import { AppText } from "../AppText";
import { IconButton } from "../IconButton";
import { ScalePressable } from "../ScalePressable";
import { useAnnouncement } from "../useAnnouncement";
import { useActiveCamera, useRemote } from "../useServices";
import { useTheme } from "../useTheme";
import { HeaderAction } from "./HeaderAction";

const CONNECTION_TONES = {
  connected: "success",
  connecting: "warning",
  disconnected: "warning",
  asleep: "secondaryText",
};

const MAX_FULL_SIZE_LENGTH = 13;

export function RemoteHeader({ layout }) {
  const palette = useTheme();
  const nickname = useActiveCamera()?.nickname ?? "";
  const hasSmallText = layout.isNarrow || nickname.length > MAX_FULL_SIZE_LENGTH;
  const connection = useRemote((remote) => remote.connection);
  const isLocked = useRemote((remote) => remote.isTouchLocked);
  const connectionLabel = CONNECTION_LABELS[connection];
  // Retries alternate between these two labels, which is not news each time.
  const announcement =
    connection === "connecting" ? CONNECTION_LABELS.disconnected : connectionLabel;
  useAnnouncement(announcement, { shouldAnnounceFirst: false });

  return (
    <View style={styles.header}>
      <ScalePressable
        aria-label={`${nickname}, ${connectionLabel}. Cameras`}
        disabled={isLocked}
        onPress={() => router.navigate("/cameras")}
        style={styles.camera}
      >
        <View style={styles.line}>
          <AppText
            variant="cameraName"
            numberOfLines={1}
            style={[styles.nickname, hasSmallText && styles.smallNickname]}
          >
            {nickname}
          </AppText>
          <View>
            <ChevronDown size={22} color={palette.secondaryText} />
          </View>
        </View>
        <View style={styles.line}>
          <View style={[styles.dot, { backgroundColor: palette[CONNECTION_TONES[connection]] }]} />
          <AppText variant="label" tone="secondaryText">
            {connectionLabel}
          </AppText>
        </View>
      </ScalePressable>
      <HeaderAction />
      <IconButton
        label="Settings"
        icon={Ellipsis}
        disabled={isLocked}
        onPress={() => router.navigate("/settings")}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { height: REMOTE_TARGET_SIZE, flexDirection: "row", gap: 10 },
  camera: { flex: 1, justifyContent: "center", gap: 2 },
  line: { flexDirection: "row", alignItems: "center", gap: 6 },
  nickname: { flexShrink: 1, lineHeight: 34 },
  smallNickname: { fontSize: 20 },
  dot: { width: 9, height: 9, borderRadius: 5 },
});
