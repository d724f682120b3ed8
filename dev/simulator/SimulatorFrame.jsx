import { useState } from "react";
import { Pressable, StyleSheet, useWindowDimensions, View } from "react-native";
import { darkPalette } from "../../assets/themes/palettes";
import { ThemeProvider } from "../../components/ThemeProvider";
import { useApp } from "../../components/useServices";
import { CameraPanel } from "./CameraPanel";
import { HomeScreenPreview } from "./HomeScreenPreview";
import { PanelScroller } from "./PanelScroller";
import { PhonePanel } from "./PhonePanel";

const MIN_FRAMED_WIDTH = 500;
const MIN_WIDE_WIDTH = 960;
const BACKDROP_COLOR = "#2B2E35";

/**
 * Puts the panels on both sides of a phone-sized frame, so that dialogs, which center on the
 * window, appear over the phone. A narrow window keeps them behind an edge handle.
 */
export function SimulatorFrame({ simulator, children }) {
  const { width } = useWindowDimensions();
  const isWide = width >= MIN_WIDE_WIDTH;
  const isInBackground = useApp((app) => app.launchState === "ready" && !app.isForeground);
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  const [camera, setCamera] = useState(simulator.cameras[0]);
  const cameraPanel = (
    <CameraPanel cameras={simulator.cameras} camera={camera} onSelectCamera={setCamera} />
  );
  const phonePanel = <PhonePanel simulator={simulator} camera={camera} />;

  return (
    <View style={styles.window}>
      {isWide && <PanelScroller style={styles.sidePanel}>{cameraPanel}</PanelScroller>}
      <View testID="phone" style={width >= MIN_FRAMED_WIDTH ? styles.framedPhone : styles.fill}>
        <View aria-hidden={isInBackground} style={styles.fill}>
          {children}
        </View>
        {isInBackground && (
          <ThemeProvider>
            <HomeScreenPreview phone={simulator.phone} />
          </ThemeProvider>
        )}
      </View>
      {isWide && <PanelScroller style={styles.sidePanel}>{phonePanel}</PanelScroller>}
      {!isWide && isPanelOpen && (
        <PanelScroller style={[StyleSheet.absoluteFill, styles.overlayPanel]}>
          {cameraPanel}
          {phonePanel}
        </PanelScroller>
      )}
      {!isWide && (
        <Pressable
          testID="simulator-handle"
          role="button"
          aria-label="Simulator"
          aria-expanded={isPanelOpen}
          onPress={() => setIsPanelOpen(!isPanelOpen)}
          style={styles.handle}
        >
          <View style={styles.grip} />
        </Pressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  window: {
    flex: 1,
    flexDirection: "row",
    justifyContent: "center",
    backgroundColor: BACKDROP_COLOR,
  },
  fill: { flex: 1 },
  framedPhone: {
    width: 390,
    height: "97%",
    maxHeight: 810,
    alignSelf: "center",
    borderRadius: 24,
    overflow: "hidden",
  },
  sidePanel: { flex: 1, maxWidth: 450 },
  overlayPanel: { backgroundColor: BACKDROP_COLOR },
  handle: {
    position: "absolute",
    top: "62%",
    right: 0,
    width: 18,
    height: 64,
    alignItems: "flex-end",
    justifyContent: "center",
  },
  grip: {
    width: 5,
    height: 44,
    borderTopLeftRadius: 4,
    borderBottomLeftRadius: 4,
    backgroundColor: darkPalette.secondaryText,
  },
});
