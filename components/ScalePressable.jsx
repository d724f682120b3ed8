import { Pressable } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESSED_SCALE = 0.97;
const TIMING = { duration: 90 };

/** The base of every control: a button, unless `role` says otherwise, that shrinks under a finger. */
export function ScalePressable({ style, onPressIn, onPressOut, ...props }) {
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  function handlePressIn() {
    scale.set(withTiming(PRESSED_SCALE, TIMING));
    onPressIn?.();
  }

  function handlePressOut() {
    scale.set(withTiming(1, TIMING));
    onPressOut?.();
  }

  return (
    <AnimatedPressable
      role="button"
      onPressIn={handlePressIn}
      onPressOut={handlePressOut}
      style={[style, scaleStyle]}
      {...props}
    />
  );
}
