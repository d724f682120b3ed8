import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import Svg, { Circle } from "react-native-svg";
import { DIAL_UNITS } from "../DialTicks";
import { useLoop } from "../useLoop";
import { useTheme } from "../useTheme";

const RADIUS = 113;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const ARC_LENGTH = CIRCUMFERENCE * 0.27;
const ROTATION_MS = 1100;
const CIRCLE_PROPS = {
  cx: DIAL_UNITS / 2,
  cy: DIAL_UNITS / 2,
  r: RADIUS,
  strokeWidth: 6,
  fill: "none",
};
const SVG_PROPS = { width: "100%", height: "100%", viewBox: `0 0 ${DIAL_UNITS} ${DIAL_UNITS}` };

/** The ring around the disc. While the app waits for the camera, an arc runs along it. */
export function DialRing({ isLit, isWaiting }) {
  const palette = useTheme();
  const progress = useLoop(ROTATION_MS, Boolean(isWaiting));
  // An SVG circle starts at three o'clock.
  const arcStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${progress.get() * 360 - 90}deg` }],
  }));

  return (
    <>
      <Svg {...SVG_PROPS} style={StyleSheet.absoluteFill}>
        <Circle {...CIRCLE_PROPS} stroke={isLit && !isWaiting ? palette.text : palette.tick} />
      </Svg>
      {isWaiting && (
        <Animated.View style={[StyleSheet.absoluteFill, arcStyle]}>
          <Svg {...SVG_PROPS}>
            <Circle
              {...CIRCLE_PROPS}
              stroke={palette.text}
              strokeLinecap="round"
              strokeDasharray={[ARC_LENGTH, CIRCUMFERENCE]}
            />
          </Svg>
        </Animated.View>
      )}
    </>
  );
}
