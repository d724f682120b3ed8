import { colord, extend } from "colord";
import a11yPlugin from "colord/plugins/a11y";
import {
  darkPalette,
  lightPalette,
  recordingPalette,
  SHUTTER_COLOR,
  SHUTTER_OFFLINE_COLOR,
  SHUTTER_TEXT_COLOR,
  STRIPE_COLORS,
} from "../../assets/themes/palettes";

extend([a11yPlugin]);

const MIN_TEXT_CONTRAST = 4.5;
const TEXT_TONES = ["text", "secondaryText"];
// These color text only on a card.
const STATE_TONES = ["warning", "error"];

/** Paints the possibly translucent `color` over `background`. */
function composite(color, background) {
  const top = colord(color).toRgb();
  const bottom = colord(background).toRgb();
  const mix = (channel) => top[channel] * top.a + bottom[channel] * (1 - top.a);
  return { r: mix("r"), g: mix("g"), b: mix("b") };
}

describe.each([
  ["dark", darkPalette, darkPalette.background],
  ["light", lightPalette, lightPalette.background],
  ["recording", recordingPalette, recordingPalette.background],
  ["first stripe", recordingPalette, STRIPE_COLORS[0]],
  ["second stripe", recordingPalette, STRIPE_COLORS[1]],
])("on the %s background", (_, palette, background) => {
  test.each(TEXT_TONES)("%s is readable", (tone) => {
    expect(colord(palette[tone]).contrast(background)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each([...TEXT_TONES, ...STATE_TONES])("%s is readable on a card", (tone) => {
    const card = composite(palette.surface, background);

    expect(colord(palette[tone]).contrast(card)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test("the primary button's text is readable", () => {
    expect(colord(palette.primaryText).contrast(palette.primary)).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });
});

test.each([
  ["the shutter", SHUTTER_TEXT_COLOR, SHUTTER_COLOR],
  ["the offline shutter", SHUTTER_TEXT_COLOR, SHUTTER_OFFLINE_COLOR],
  ["the dark offline photo shutter", darkPalette.primaryText, darkPalette.secondaryText],
  ["the light offline photo shutter", lightPalette.primaryText, lightPalette.secondaryText],
])("text on %s is readable", (_, color, background) => {
  expect(colord(color).contrast(background)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});

test("every palette has the same keys", () => {
  expect(Object.keys(lightPalette)).toEqual(Object.keys(darkPalette));
  expect(Object.keys(recordingPalette)).toEqual(Object.keys(darkPalette));
});
