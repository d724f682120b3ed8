import Bluetooth from "lucide-react-native/icons/bluetooth";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { BORDER_WIDTH, PILL_RADIUS } from "../../assets/themes/metrics";
import { SCAN_COLOR } from "../../assets/themes/palettes";
import { MAX_SIGNAL_LEVEL } from "../../lib/camera/discovery";
import { useLoop } from "../useLoop";
import { useTheme } from "../useTheme";
import { ScanRing } from "./ScanRing";

const MIN_SIZE = 88;
const MAX_SIZE = 228;
// What the rest of the screen needs. The radar takes half of what remains.
const RESERVED_HEIGHT = 388;
const RING_PHASES = [0.28, 0.58, 0.88];
const RING_PERIOD_MS = 3000;
const DOT_SIZE = 13;
// The golden angle, in radians, spreads any number of dots evenly.
const DOT_ANGLE_STEP = 2.4;

/** A stronger signal puts a dot nearer the center. Its direction means nothing. */
function getDotPosition(signalLevel, index, size) {
  const radius = size * (0.28 + (0.16 * (MAX_SIGNAL_LEVEL - signalLevel)) / (MAX_SIGNAL_LEVEL - 1));
  const angle = -0.75 - index * DOT_ANGLE_STEP;
  return {
    transform: [{ translateX: radius * Math.cos(angle) }, { translateY: radius * Math.sin(angle) }],
  };
}

export function Radar({ isActive, devices = [] }) {
  const palette = useTheme();
  const progress = useLoop(RING_PERIOD_MS, isActive);
  const { height } = useWindowDimensions();
  const size = Math.min(MAX_SIZE, Math.max(MIN_SIZE, (height - RESERVED_HEIGHT) / 2));

  return (
    <View aria-hidden style={[styles.radar, { width: size, height: size }]}>
      <View style={[StyleSheet.absoluteFill, styles.rings, !isActive && styles.idleRings]}>
        {RING_PHASES.map((phase) => (
          <ScanRing key={phase} progress={progress} phase={phase} />
        ))}
      </View>
      <Bluetooth size={Math.max(22, size * 0.16)} color={palette.text} />
      {devices.map(({ deviceId, signalLevel }, index) => (
        <View key={deviceId} style={[styles.dot, getDotPosition(signalLevel, index, size)]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  radar: { alignSelf: "center", alignItems: "center", justifyContent: "center" },
  rings: { borderRadius: PILL_RADIUS, borderWidth: BORDER_WIDTH, borderColor: `${SCAN_COLOR}33` },
  idleRings: { opacity: 0.45 },
  dot: {
    position: "absolute",
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: DOT_SIZE / 2,
    backgroundColor: SCAN_COLOR,
  },
});
