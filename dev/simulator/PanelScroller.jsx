import { ScrollView, StyleSheet } from "react-native";
import { darkPalette } from "../../assets/themes/palettes";
import { PaletteContext } from "../../components/useTheme";

export function PanelScroller({ style, children }) {
  return (
    <PaletteContext value={darkPalette}>
      <ScrollView style={style} contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: 22, paddingVertical: 28 },
});
