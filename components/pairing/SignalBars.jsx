import { StyleSheet, View } from "react-native";
import { MAX_SIGNAL_LEVEL } from "../../lib/camera/discovery";
import { useTheme } from "../useTheme";

export function SignalBars({ level }) {
  const palette = useTheme();
  return (
    <View style={styles.bars}>
      {Array.from({ length: MAX_SIGNAL_LEVEL }, (_, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            { height: 8 + 4 * index, backgroundColor: index < level ? palette.text : palette.tick },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: "row", alignItems: "flex-end", gap: 3 },
  bar: { width: 5, borderRadius: 2 },
});
