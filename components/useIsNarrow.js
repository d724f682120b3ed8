import { useWindowDimensions } from "react-native";
import { MAX_NARROW_WIDTH } from "../assets/themes/metrics";

export function useIsNarrow() {
  return useWindowDimensions().width <= MAX_NARROW_WIDTH;
}
