import LoaderCircle from "lucide-react-native/icons/loader-circle";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { useLoop } from "./useLoop";
import { useTheme } from "./useTheme";

const ROTATION_MS = 900;

export function Spinner({ size = 22, tone = "text" }) {
  const palette = useTheme();
  const progress = useLoop(ROTATION_MS);
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${progress.get() * 360}deg` }],
  }));

  return (
    <Animated.View aria-hidden style={rotationStyle}>
      <LoaderCircle size={size} color={palette[tone]} />
    </Animated.View>
  );
}
