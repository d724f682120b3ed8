import { Stack } from "expo-router";
import { useTheme } from "./useTheme";

/** Each screen draws its own header, because Remote and the empty start have none. */
export function ThemedStack() {
  const contentStyle = { backgroundColor: useTheme().background };
  return (
    <Stack screenOptions={{ headerShown: false, animation: "slide_from_right", contentStyle }} />
  );
}
