import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";
import { STRIPE_COLORS } from "../../assets/themes/palettes";
import { useLoop } from "../useLoop";
import { createStripePath, STRIPE_PERIOD } from "./stripePath";

const CYCLE_MS = 2400;

/** The background of the uncertain state. It is one period too wide, and slides by that much. */
export function Stripes({ width, height }) {
  const progress = useLoop(CYCLE_MS);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: progress.get() * STRIPE_PERIOD }],
  }));

  return (
    <Animated.View testID="stripes" style={[styles.stripes, slideStyle]}>
      <Svg width={width + STRIPE_PERIOD} height={height}>
        <Path d={createStripePath(width + STRIPE_PERIOD, height)} fill={STRIPE_COLORS[1]} />
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  stripes: {
    position: "absolute",
    top: 0,
    bottom: 0,
    left: -STRIPE_PERIOD,
    right: 0,
    backgroundColor: STRIPE_COLORS[0],
  },
});
