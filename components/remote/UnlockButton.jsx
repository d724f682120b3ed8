import LockOpen from "lucide-react-native/icons/lock-open";
import { StyleSheet } from "react-native";
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { Button } from "../Button";
import { useAnnouncement } from "../useAnnouncement";
import { useSession } from "../useServices";
import { useTheme } from "../useTheme";

const UNLOCK_HOLD_MS = 1000;
// The fill reports progress, so it runs under reduced motion too.
const FILL_TIMING = {
  duration: UNLOCK_HOLD_MS,
  easing: Easing.linear,
  reduceMotion: ReduceMotion.Never,
};
// A screen reader's double-tap is already deliberate, and holding one is awkward.
const ACCESSIBILITY_ACTIONS = [{ name: "activate", label: "Unlock" }];

export function UnlockButton({ style }) {
  const palette = useTheme();
  const session = useSession();
  const progress = useSharedValue(0);
  const fillStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: progress.get() }] }));
  const unlock = () => session.setTouchLock(false);
  useAnnouncement("Screen locked");

  return (
    <Button
      variant="secondary"
      label="Hold to unlock"
      icon={LockOpen}
      delayLongPress={UNLOCK_HOLD_MS}
      onLongPress={unlock}
      onPressIn={() => progress.set(withTiming(1, FILL_TIMING))}
      onPressOut={() => progress.set(withTiming(0, { duration: 150 }))}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={unlock}
      onAccessibilityTap={unlock}
      style={[style, styles.button]}
    >
      <Animated.View
        style={[StyleSheet.absoluteFill, styles.fill, { backgroundColor: palette.tick }, fillStyle]}
      />
    </Button>
  );
}

const styles = StyleSheet.create({
  button: { overflow: "hidden" },
  fill: { transformOrigin: "left", pointerEvents: "none" },
});
