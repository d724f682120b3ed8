import { useEffect } from "react";
import {
  cancelAnimation,
  Easing,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";
import { useIsScreenVisible } from "./useIsScreenVisible";

/**
 * Returns a shared value that runs from 0 to 1 every `durationMs` on the UI thread. It rests at 0
 * under reduced motion, and while the screen is hidden or `isEnabled` is false.
 */
export function useLoop(durationMs, isEnabled = true) {
  const progress = useSharedValue(0);
  const isVisible = useIsScreenVisible();
  const isMotionReduced = useReducedMotion();
  const isRunning = isEnabled && isVisible && !isMotionReduced;

  useEffect(() => {
    if (!isRunning) return;
    progress.set(withRepeat(withTiming(1, { duration: durationMs, easing: Easing.linear }), -1));
    return () => {
      cancelAnimation(progress);
      progress.set(0);
    };
  }, [durationMs, isRunning, progress]);

  return progress;
}
