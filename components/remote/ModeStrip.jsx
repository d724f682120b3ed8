import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { BORDER_WIDTH, DISABLED_OPACITY, PILL_RADIUS } from "../../assets/themes/metrics";
import { getAvailableModes, getCommandRefusal } from "../../lib/camera/selectors";
import { MODE_LABELS } from "../../lib/text/messages";
import { useAnnouncement } from "../useAnnouncement";
import { useRemote, useSession } from "../useServices";
import { useTheme } from "../useTheme";
import { ModeOption } from "./ModeOption";

// Relative widths, so that the longest label has room.
const MODE_WEIGHTS = { video: 1, photo: 1, timelapse: 1.35 };
const MIN_SWIPE_DISTANCE = 24;
const SLIDE_TIMING = { duration: 180 };
const PILL_INSET = 5;

function sumWeights(modes) {
  return modes.reduce((sum, mode) => sum + MODE_WEIGHTS[mode], 0);
}

export function ModeStrip({ hasIcons }) {
  const palette = useTheme();
  const session = useSession();
  const modes = useRemote(getAvailableModes);
  const activeMode = useRemote(({ status }) => status.mode);
  const pendingMode = useRemote((remote) => remote.pendingMode);
  // The strip stays pressable while dimmed, so that a tap explains the refusal.
  const isRefused = useRemote((remote) => getCommandRefusal(remote) !== null);
  useAnnouncement(MODE_LABELS[activeMode], { shouldAnnounceFirst: false });

  const percentPerWeight = 100 / sumWeights(modes);
  const leftPercent =
    sumWeights(modes.slice(0, Math.max(0, modes.indexOf(activeMode)))) * percentPerWeight;
  const widthPercent = (MODE_WEIGHTS[activeMode] ?? 1) * percentPerWeight;
  const pillStyle = useAnimatedStyle(() => ({
    left: withTiming(`${leftPercent}%`, SLIDE_TIMING),
    width: withTiming(`${widthPercent}%`, SLIDE_TIMING),
  }));

  // As on the camera's own screen, a swipe to the left brings the next mode.
  const swipe = Gesture.Pan()
    .withTestId("mode-swipe")
    .runOnJS(true)
    .activeOffsetX([-MIN_SWIPE_DISTANCE, MIN_SWIPE_DISTANCE])
    .onEnd(({ translationX }, isComplete) => {
      if (isComplete) session.stepMode(translationX < 0 ? 1 : -1);
    });

  const colors = { backgroundColor: palette.surface, borderColor: palette.border };
  return (
    <GestureDetector gesture={swipe}>
      <View
        role="radiogroup"
        aria-label="Mode"
        style={[styles.strip, colors, isRefused && styles.refused]}
      >
        <View style={styles.options}>
          {activeMode && (
            <Animated.View style={[styles.pill, { backgroundColor: palette.primary }, pillStyle]} />
          )}
          {modes.map((mode) => (
            <ModeOption
              key={mode}
              mode={mode}
              hasIcon={hasIcons}
              isActive={mode === activeMode}
              isPending={mode === pendingMode}
              onPress={() => session.selectMode(mode)}
              style={{ flex: MODE_WEIGHTS[mode] }}
            />
          ))}
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  strip: {
    flex: 1,
    paddingHorizontal: PILL_INSET,
    borderRadius: PILL_RADIUS,
    borderWidth: BORDER_WIDTH,
  },
  refused: { opacity: DISABLED_OPACITY },
  options: { flex: 1, flexDirection: "row", marginVertical: -BORDER_WIDTH },
  pill: {
    position: "absolute",
    top: PILL_INSET + BORDER_WIDTH,
    bottom: PILL_INSET + BORDER_WIDTH,
    borderRadius: PILL_RADIUS,
  },
});
