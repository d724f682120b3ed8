import { useFocusEffect, useIsFocused } from "expo-router";
import { useCallback, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SCREEN_MARGIN } from "../../assets/themes/metrics";
import { recordingPalette } from "../../assets/themes/palettes";
import { isRecordingConfirmed, isRecordingUncertain } from "../../lib/camera/selectors";
import { MaxFontScaleContext } from "../AppText";
import { ThemedStatusBar } from "../ThemedStatusBar";
import { useRemote, useServices } from "../useServices";
import { PaletteContext, useTheme } from "../useTheme";
import { ActionBar } from "./ActionBar";
import { PhotoFlash } from "./PhotoFlash";
import { Readout } from "./Readout";
import { RemoteBanner } from "./RemoteBanner";
import { RemoteHeader } from "./RemoteHeader";
import { getRemoteLayout } from "./remoteLayout";
import { ShutterDial } from "./ShutterDial";
import { StatusRow } from "./StatusRow";
import { Stripes } from "./Stripes";

// Remote never scrolls, and its main text is already large.
const MAX_FONT_SCALE = 1.2;
const MIN_EDGE_PADDING = 16;

export function Remote() {
  const { setRemoteVisible } = useServices();
  const themePalette = useTheme();
  const isFocused = useIsFocused();
  const isConfirmed = useRemote(({ recording }) => isRecordingConfirmed(recording));
  const isUncertain = useRemote(({ recording }) => isRecordingUncertain(recording));
  const palette = isConfirmed || isUncertain ? recordingPalette : themePalette;

  const windowSize = useWindowDimensions();
  const [size, setSize] = useState(windowSize);
  const insets = useSafeAreaInsets();
  const padding = {
    paddingTop: Math.max(insets.top + 10, MIN_EDGE_PADDING),
    paddingBottom: Math.max(insets.bottom, MIN_EDGE_PADDING),
  };
  const layout = getRemoteLayout({
    width: size.width,
    height: size.height - padding.paddingTop - padding.paddingBottom,
  });

  useFocusEffect(
    useCallback(() => {
      setRemoteVisible(true);
      return () => setRemoteVisible(false);
    }, [setRemoteVisible]),
  );

  // A screen covered by another measures as empty.
  function handleLayout({ nativeEvent }) {
    if (nativeEvent.layout.height > 0) setSize(nativeEvent.layout);
  }

  return (
    <PaletteContext value={palette}>
      <MaxFontScaleContext value={MAX_FONT_SCALE}>
        <View
          testID="remote"
          onLayout={handleLayout}
          style={[styles.screen, padding, { backgroundColor: palette.background }]}
        >
          {isFocused && <ThemedStatusBar />}
          {isUncertain && <Stripes width={size.width} height={size.height} />}
          <View style={[styles.top, { gap: layout.gap }]}>
            <RemoteHeader layout={layout} />
            <StatusRow layout={layout} />
            <PaletteContext value={themePalette}>
              {isFocused && <RemoteBanner style={[styles.banner, layout.bannerFrame]} />}
            </PaletteContext>
          </View>
          <Readout layout={layout} />
          <View style={[styles.dial, { marginTop: layout.gap, marginBottom: layout.barGap }]}>
            <ShutterDial size={layout.dialSize} />
          </View>
          <ActionBar layout={layout} />
          <PhotoFlash />
        </View>
      </MaxFontScaleContext>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, paddingHorizontal: SCREEN_MARGIN, overflow: "hidden" },
  top: { flex: 1, zIndex: 1 },
  // A banner overlays the screen, so it never moves the shutter.
  banner: { position: "absolute", left: 0, right: 0 },
  dial: { alignItems: "center" },
});
