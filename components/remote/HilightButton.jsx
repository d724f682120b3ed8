import BookmarkPlus from "lucide-react-native/icons/bookmark-plus";
import { StyleSheet, View } from "react-native";
import { PILL_RADIUS } from "../../assets/themes/metrics";
import { AppText } from "../AppText";
import { Button } from "../Button";
import { useAnnouncement } from "../useAnnouncement";
import { useRemote, useSession } from "../useServices";
import { useTheme } from "../useTheme";

export function HilightButton({ style }) {
  const palette = useTheme();
  const session = useSession();
  const count = useRemote(({ recording }) => recording.hilightCount);
  const isStopping = useRemote(({ recording }) => recording.phase === "stopping");
  useAnnouncement(count > 0 ? `HiLight ${count}` : null, { shouldAnnounceFirst: false });

  return (
    <Button
      label="HiLight"
      aria-valuetext={`${count} marked`}
      icon={BookmarkPlus}
      disabled={isStopping}
      onPress={() => session.markHilight()}
      style={style}
    >
      {count > 0 && (
        <View style={[styles.badge, { backgroundColor: palette.primaryText }]}>
          <AppText variant="action" tone="primary" style={styles.count}>
            {count}
          </AppText>
        </View>
      )}
    </Button>
  );
}

const styles = StyleSheet.create({
  badge: { minWidth: 30, paddingHorizontal: 9, paddingVertical: 2, borderRadius: PILL_RADIUS },
  count: { textAlign: "center", fontVariant: ["tabular-nums"] },
});
