import { StyleSheet, View } from "react-native";
import { BORDER_WIDTH } from "../../assets/themes/metrics";
import { Card } from "../Card";
import { useTheme } from "../useTheme";
import { StatusAge } from "./StatusAge";
import { StatusCell } from "./StatusCell";
import { selectBatteryCell, selectCardCell, selectRemainingCell } from "./statusCells";

export function StatusRow({ layout }) {
  const palette = useTheme();
  const divider = <View style={[styles.divider, { backgroundColor: palette.border }]} />;

  return (
    <View style={{ gap: layout.isCompact ? 4 : 10 }}>
      <Card style={[styles.card, { height: layout.statusHeight }]}>
        <View style={styles.cells}>
          <StatusCell selector={selectBatteryCell} layout={layout} />
          {divider}
          <StatusCell selector={selectRemainingCell} layout={layout} />
          {divider}
          <StatusCell selector={selectCardCell} layout={layout} />
        </View>
      </Card>
      <StatusAge />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { justifyContent: "center" },
  cells: { flexDirection: "row" },
  divider: { width: BORDER_WIDTH },
});
