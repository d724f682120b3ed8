import { createContext, use } from "react";
import { useColorScheme } from "react-native";
import { darkPalette, lightPalette } from "../assets/themes/palettes";
import { useSettings } from "./useServices";

/** Replaces the palette for a subtree. A null value restores the light or dark one. */
export const PaletteContext = createContext(null);

export function useTheme() {
  const systemScheme = useColorScheme();
  const theme = useSettings((settings) => settings.theme);
  const scheme = theme === "system" ? systemScheme : theme;
  return use(PaletteContext) ?? (scheme === "dark" ? darkPalette : lightPalette);
}
