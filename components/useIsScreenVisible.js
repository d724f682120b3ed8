import { useIsFocused } from "expo-router";
import { useApp } from "./useServices";

export function useIsScreenVisible() {
  const isFocused = useIsFocused();
  const isForeground = useApp((app) => app.isForeground);
  return isFocused && isForeground;
}
