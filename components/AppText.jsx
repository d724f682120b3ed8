import { createContext, use } from "react";
import { Text } from "react-native";
import { TEXT_VARIANTS } from "../assets/themes/typography";
import { useTheme } from "./useTheme";

/** The largest system font scale that a subtree follows. */
export const MaxFontScaleContext = createContext(2);

/** `variant` is a key of `TEXT_VARIANTS`, and `tone` a key of the palette. */
export function AppText({ variant = "body", tone = "text", style, ...props }) {
  const palette = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={use(MaxFontScaleContext)}
      style={[TEXT_VARIANTS[variant], { color: palette[tone] }, style]}
      {...props}
    />
  );
}
