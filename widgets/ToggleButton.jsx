import { FlexWidget } from "react-native-android-widget";
import { SHUTTER_COLOR } from "../assets/themes/palettes";
import { COLUMN_GAP } from "./widgetLayout";

// CameraWidget.kt intercepts this action, so it never reaches the JavaScript draw handler.
const TOGGLE_CLICK_ACTION = "TOGGLE_RECORDING";

export function ToggleButton({ isStop, color, size }) {
  const symbolSize = size * (isStop ? 0.39 : 0.8);

  return (
    <FlexWidget
      clickAction={TOGGLE_CLICK_ACTION}
      accessibilityLabel="Toggle Recording"
      style={{
        width: size,
        height: size,
        marginLeft: COLUMN_GAP,
        borderRadius: size / 2,
        borderWidth: size * 0.04,
        borderColor: color,
        alignItems: "center",
        justifyContent: "center",
      }}
    >
      <FlexWidget
        style={{
          width: symbolSize,
          height: symbolSize,
          borderRadius: isStop ? symbolSize / 4 : symbolSize / 2,
          backgroundColor: isStop ? color : SHUTTER_COLOR,
        }}
      />
    </FlexWidget>
  );
}
