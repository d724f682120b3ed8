import { useColorScheme } from "react-native";
import { darkPalette, lightPalette } from "../assets/themes/palettes";
import { useSettings } from "./useServices";
import { PaletteContext } from "./useTheme";

/** Follows the system's color scheme, unless Settings overrides it. */
export function ThemeProvider({ children }) {
  const systemScheme = useColorScheme();
  const theme = useSettings((settings) => settings.theme);
  const scheme = theme === "system" ? systemScheme : theme;

  return (
    <PaletteContext value={scheme === "dark" ? darkPalette : lightPalette}>
      {children}
    </PaletteContext>
  );
}
