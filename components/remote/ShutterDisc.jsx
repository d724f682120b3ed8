import Animated, { Easing, useAnimatedStyle, withTiming } from "react-native-reanimated";
import { SHUTTER_COLOR, SHUTTER_OFFLINE_COLOR } from "../../assets/themes/palettes";
import { useTheme } from "../useTheme";

// In dial units.
const SHAPES = {
  ready: { size: 202, radius: 101 },
  offline: { size: 202, radius: 101 },
  uncertain: { size: 202, radius: 101 },
  pressed: { size: 176, radius: 88 },
  stop: { size: 96, radius: 20 },
};
const MORPH_MS = 220;

function getDiscColor(palette, shape, isPhoto) {
  if (shape === "stop") return palette.primary;
  if (shape === "uncertain") return palette.surface;
  if (shape === "offline") return isPhoto ? palette.secondaryText : SHUTTER_OFFLINE_COLOR;
  return isPhoto ? palette.primary : SHUTTER_COLOR;
}

export function ShutterDisc({ shape, isPhoto, scale }) {
  const color = getDiscColor(useTheme(), shape, isPhoto);
  const { size, radius } = SHAPES[shape];
  // withTiming jumps to its target under reduced motion.
  const morphStyle = useAnimatedStyle(() => {
    const timing = { duration: MORPH_MS, easing: Easing.out(Easing.cubic) };
    return {
      width: withTiming(size * scale, timing),
      height: withTiming(size * scale, timing),
      borderRadius: withTiming(radius * scale, timing),
    };
  });

  return <Animated.View style={[{ backgroundColor: color }, morphStyle]} />;
}
