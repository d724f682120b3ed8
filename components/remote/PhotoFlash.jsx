import { useEffect, useRef } from "react";
import { StyleSheet } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from "react-native-reanimated";
import { useAnnouncement } from "../useAnnouncement";
import { useRemote } from "../useServices";
import { useTheme } from "../useTheme";

/** Flashes once for each photo that the camera confirms. Reduced motion skips the flash. */
export function PhotoFlash() {
  const palette = useTheme();
  const photoCount = useRemote((remote) => remote.photoCount);
  const flashedCount = useRef(photoCount);
  const opacity = useSharedValue(0);
  const flashStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useAnnouncement(photoCount > 0 ? `Photo ${photoCount} taken` : null, {
    shouldAnnounceFirst: false,
  });

  useEffect(() => {
    if (photoCount > flashedCount.current) {
      opacity.set(
        withSequence(withTiming(0.7, { duration: 40 }), withTiming(0, { duration: 280 })),
      );
    }
    flashedCount.current = photoCount;
  }, [opacity, photoCount]);

  return (
    <Animated.View
      testID="photo-flash"
      style={[
        StyleSheet.absoluteFill,
        styles.flash,
        { backgroundColor: palette.primary },
        flashStyle,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  flash: { pointerEvents: "none" },
});
