import { useLayoutEffect } from "react";
import { StyleSheet } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from "react-native-reanimated";
import { DialTicks, TICK_COUNT } from "../DialTicks";
import { useTheme } from "../useTheme";
import { useElapsedSec } from "./useElapsedSec";

const FADE_MS = 250;

/** Lights one tick for each second of the current minute; the newest fades in. */
export function ElapsedTicks() {
  const palette = useTheme();
  const tickIndex = useElapsedSec() % TICK_COUNT;
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useLayoutEffect(() => {
    opacity.set(withSequence(withTiming(0, { duration: 0 }), withTiming(1, { duration: FADE_MS })));
  }, [opacity, tickIndex]);

  return (
    <>
      <DialTicks color={palette.text} lastIndex={tickIndex - 1} />
      <Animated.View style={[StyleSheet.absoluteFill, fadeStyle]}>
        <DialTicks color={palette.text} firstIndex={tickIndex} lastIndex={tickIndex} />
      </Animated.View>
    </>
  );
}
