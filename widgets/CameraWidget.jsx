import { FlexWidget, OverlapWidget, SvgWidget } from "react-native-android-widget";
import { recordingPalette, STRIPE_COLORS } from "../assets/themes/palettes";
import { StatusText } from "./StatusText";
import { ToggleButton } from "./ToggleButton";
import { getWidgetLayout } from "./widgetLayout";

const CORNER_RADIUS = 24;

// The library cannot fill a view with a pattern. A repeating gradient with hard stops draws one.
function createStripesSvg(width, height) {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}">
    <linearGradient id="stripes" gradientUnits="userSpaceOnUse" spreadMethod="repeat" x1="0" y1="0" x2="31" y2="31">
      <stop offset="0.5" stop-color="${STRIPE_COLORS[0]}"/>
      <stop offset="0.5" stop-color="${STRIPE_COLORS[1]}"/>
    </linearGradient>
    <rect width="${width}" height="${height}" rx="${CORNER_RADIUS}" fill="url(#stripes)"/>
  </svg>`;
}

/** The library calls widget components as plain functions, so they cannot use hooks. */
export function CameraWidget({ snapshot, width, height, themePalette }) {
  const { nickname, state, label, detail } = snapshot;
  const hasButton = state !== "noCamera";
  const mayBeRecording = state === "recording" || state === "uncertain";
  const palette = mayBeRecording ? recordingPalette : themePalette;
  const layout = getWidgetLayout({ width, height, label, hasButton });
  const indicatorColor = mayBeRecording ? palette.text : palette.secondaryText;

  // Keep the button as the last clickable view. If the library registers two clicks in the same
  // millisecond, the later one cancels the earlier.
  return (
    <OverlapWidget
      clickAction="OPEN_APP"
      accessibilityLabel={[nickname, label, detail].filter(Boolean).join(", ")}
      style={{ ...styles.card, backgroundColor: palette.background }}
    >
      {state === "uncertain" && (
        <SvgWidget svg={createStripesSvg(width, height)} style={styles.stripes} />
      )}
      <FlexWidget style={{ ...styles.content, paddingHorizontal: layout.padding }}>
        <StatusText
          snapshot={snapshot}
          indicatorColor={state === "connected" ? palette.success : indicatorColor}
          palette={palette}
          layout={layout}
        />
        {hasButton && (
          <ToggleButton isStop={mayBeRecording} color={palette.text} size={layout.buttonSize} />
        )}
      </FlexWidget>
    </OverlapWidget>
  );
}

const styles = {
  card: { width: "match_parent", height: "match_parent", borderRadius: CORNER_RADIUS },
  stripes: { width: "match_parent", height: "match_parent" },
  content: {
    width: "match_parent",
    height: "match_parent",
    flexDirection: "row",
    alignItems: "center",
  },
};
