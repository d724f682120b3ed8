import { FlexWidget, SvgWidget, TextWidget } from "react-native-android-widget";

// The bitmap cannot grow with the system font scale. TalkBack reads the card's label instead.
const SINGLE_LINE_PROPS = { maxLines: 1, truncate: "END", allowFontScaling: false };

function createBatterySvg(color) {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="24" height="24" viewBox="0 0 24 24">
    <g fill="none" stroke="${color}" stroke-width="2" stroke-linecap="round">
      <rect x="2" y="6" width="16" height="12" rx="2"/>
      <path d="M6 10v4M10 10v4M22 10v4"/>
    </g>
  </svg>`;
}

export function StatusText({ snapshot, indicatorColor, palette, layout }) {
  const { nickname, label, detail } = snapshot;
  const { captionSize, labelSize, rowGap } = layout;
  const captionStyle = { ...styles.caption, fontSize: captionSize, color: palette.secondaryText };

  return (
    <FlexWidget style={styles.column}>
      <FlexWidget style={styles.row}>
        <FlexWidget style={{ ...styles.indicator, backgroundColor: indicatorColor }} />
        <TextWidget {...SINGLE_LINE_PROPS} text={nickname} style={captionStyle} />
      </FlexWidget>
      <TextWidget
        {...SINGLE_LINE_PROPS}
        text={label}
        style={{
          ...styles.label,
          fontSize: labelSize,
          color: palette.text,
          marginVertical: rowGap,
        }}
      />
      {detail !== "" && (
        <FlexWidget style={styles.row}>
          {detail.includes("%") && (
            <SvgWidget svg={createBatterySvg(palette.secondaryText)} style={styles.battery} />
          )}
          <TextWidget {...SINGLE_LINE_PROPS} text={detail} style={captionStyle} />
        </FlexWidget>
      )}
    </FlexWidget>
  );
}

// fontFamily is the file name of a font in plugins/widgetFonts.js.
const styles = {
  column: { width: 0, flex: 1 },
  row: { flexDirection: "row", alignItems: "center" },
  indicator: { width: 9, height: 9, borderRadius: 4.5, marginRight: 7 },
  battery: { width: 16, height: 16, marginRight: 6 },
  caption: { fontFamily: "Outfit_500Medium" },
  label: { fontFamily: "Outfit_700Bold" },
};
