import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { PILL_RADIUS } from "../../assets/themes/metrics";
import { SCAN_COLOR } from "../../assets/themes/palettes";

const MIN_SCALE = 0.25;

/** Grows and fades as the shared value `progress`, shifted by `phase`, runs from 0 to 1. */
export function ScanRing({ progress, phase }) {
  const ringStyle = useAnimatedStyle(() => {
    const position = (progress.get() + phase) % 1;
    return {
      opacity: 0.9 * Math.min(position * 8, 1 - position),
      transform: [{ scale: MIN_SCALE + (1 - MIN_SCALE) * position }],
    };
  });

  return <Animated.View style={[StyleSheet.absoluteFill, styles.ring, ringStyle]} />;
}

const styles = StyleSheet.create({
  ring: {
    borderRadius: PILL_RADIUS,
    borderWidth: 2,
    borderColor: SCAN_COLOR,
    backgroundColor: `${SCAN_COLOR}1A`,
  },
});
