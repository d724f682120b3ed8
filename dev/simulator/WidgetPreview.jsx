import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { PILL_RADIUS } from "../../assets/themes/metrics";
import { recordingPalette, SHUTTER_COLOR, STRIPE_COLORS } from "../../assets/themes/palettes";
import { AppText } from "../../components/AppText";
import { createStripePath } from "../../components/remote/stripePath";
import { ScalePressable } from "../../components/ScalePressable";
import { useIsNarrow } from "../../components/useIsNarrow";
import { PaletteContext, useTheme } from "../../components/useTheme";

const HEIGHT = 140;
const MAX_WIDTH = 400;

/** Draws the snapshot that the native widgets draw. They cannot run in a browser. */
export function WidgetPreview({ snapshot, onToggle }) {
  const themePalette = useTheme();
  const isNarrow = useIsNarrow();
  if (!snapshot) return null;
  const { nickname, state, label, detail } = snapshot;
  const isRed = state === "recording" || state === "uncertain";
  const palette = isRed ? recordingPalette : themePalette;
  const dotColor = state === "connected" ? palette.success : palette.secondaryText;

  return (
    <PaletteContext value={palette}>
      <View testID="widget" style={[styles.widget, { backgroundColor: palette.background }]}>
        {state === "uncertain" && (
          <Svg width={MAX_WIDTH} height={HEIGHT} style={styles.stripes}>
            <Path d={createStripePath(MAX_WIDTH, HEIGHT)} fill={STRIPE_COLORS[1]} />
          </Svg>
        )}
        <View style={styles.text}>
          <View style={styles.line}>
            <View style={[styles.dot, { backgroundColor: dotColor }]} />
            <AppText variant="label" tone="secondaryText" numberOfLines={1}>
              {nickname}
            </AppText>
          </View>
          <AppText variant={isNarrow ? "title" : "cameraName"}>{label}</AppText>
          <AppText variant="label" tone="secondaryText">
            {detail}
          </AppText>
        </View>
        {state !== "noCamera" && (
          <ScalePressable
            aria-label="Widget toggle"
            onPress={onToggle}
            style={[styles.button, { borderColor: palette.text }]}
          >
            <View style={isRed ? styles.square : styles.disc} />
          </ScalePressable>
        )}
      </View>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  widget: {
    height: HEIGHT,
    paddingHorizontal: 20,
    borderRadius: 24,
    flexDirection: "row",
    alignItems: "center",
    overflow: "hidden",
  },
  stripes: { position: "absolute", top: 0, left: 0, backgroundColor: STRIPE_COLORS[0] },
  text: { flex: 1, gap: 6 },
  line: { flexDirection: "row", alignItems: "center", gap: 7 },
  dot: { width: 9, height: 9, borderRadius: PILL_RADIUS },
  button: {
    width: 84,
    height: 84,
    borderRadius: PILL_RADIUS,
    borderWidth: 3,
    alignItems: "center",
    justifyContent: "center",
  },
  disc: { width: 68, height: 68, borderRadius: PILL_RADIUS, backgroundColor: SHUTTER_COLOR },
  square: { width: 34, height: 34, borderRadius: 8, backgroundColor: recordingPalette.primary },
});
