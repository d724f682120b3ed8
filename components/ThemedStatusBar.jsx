import { StatusBar } from "expo-status-bar";
import { useTheme } from "./useTheme";

/** The one mounted last sets the color of the clock and icons. */
export function ThemedStatusBar() {
  return <StatusBar style={useTheme().scheme === "dark" ? "light" : "dark"} />;
}
