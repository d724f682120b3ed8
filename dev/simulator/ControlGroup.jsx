import { StyleSheet, View } from "react-native";
import { BORDER_WIDTH, PILL_RADIUS } from "../../assets/themes/metrics";
import { darkPalette } from "../../assets/themes/palettes";
import { AppText } from "../../components/AppText";
import { ScalePressable } from "../../components/ScalePressable";
import { Section } from "../../components/Section";

export function ControlGroup({ title, controls, onChange, children }) {
  return (
    <Section title={title}>
      <View style={styles.controls}>
        {controls.map(({ label, isOn, onPress }) => (
          <ScalePressable
            key={label}
            role={isOn === undefined ? "button" : "switch"}
            aria-checked={isOn}
            onPress={() => {
              onPress();
              onChange();
            }}
            style={[styles.control, isOn && styles.activeControl]}
          >
            <AppText variant="label" tone={isOn ? "primaryText" : "text"}>
              {label}
            </AppText>
          </ScalePressable>
        ))}
      </View>
      {children}
    </Section>
  );
}

const styles = StyleSheet.create({
  controls: { marginBottom: 4, flexDirection: "row", flexWrap: "wrap", gap: 6 },
  control: {
    paddingHorizontal: 11,
    paddingVertical: 7,
    borderRadius: PILL_RADIUS,
    borderWidth: BORDER_WIDTH,
    borderColor: darkPalette.tick,
    backgroundColor: darkPalette.surface,
  },
  activeControl: { backgroundColor: darkPalette.primary },
});
