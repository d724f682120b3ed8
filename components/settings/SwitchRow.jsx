import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { PILL_RADIUS } from "../../assets/themes/metrics";
import { SWITCH_THUMB_COLOR } from "../../assets/themes/palettes";
import { Row } from "../Row";
import { useServices, useSettings } from "../useServices";
import { useTheme } from "../useTheme";

const THUMB_TRAVEL = 20;

/** The whole row toggles the boolean setting `name`. */
export function SwitchRow({ name, title, caption }) {
  const palette = useTheme();
  const { settingsStore } = useServices();
  const isOn = useSettings((settings) => settings[name]);
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));

  return (
    <Row
      role="switch"
      aria-checked={isOn}
      title={title}
      caption={caption}
      onPress={() => settingsStore.setState({ [name]: !isOn })}
    >
      <View style={[styles.track, { backgroundColor: isOn ? palette.success : palette.tick }]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { width: 51, padding: 2, borderRadius: PILL_RADIUS },
  thumb: { width: 27, height: 27, borderRadius: PILL_RADIUS, backgroundColor: SWITCH_THUMB_COLOR },
});
