import { createContext, use } from "react";

/** `ThemeProvider` supplies the light or dark palette, and Remote replaces it while red. */
export const PaletteContext = createContext(null);

export function useTheme() {
  return use(PaletteContext);
}
