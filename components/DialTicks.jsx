import { StyleSheet } from "react-native";
import Svg, { Path } from "react-native-svg";

// The dial is drawn in a square of this many units, and scaled to fit.
export const DIAL_UNITS = 296;
export const TICK_COUNT = 60;
const CENTER = DIAL_UNITS / 2;
const OUTER_RADIUS = CENTER - 2;

function createTickPath(indexes, length) {
  const segments = indexes.map((index) => {
    const angle = (index / TICK_COUNT) * 2 * Math.PI;
    const getPoint = (radius) =>
      `${(CENTER + radius * Math.sin(angle)).toFixed(2)} ${(CENTER - radius * Math.cos(angle)).toFixed(2)}`;
    return `M${getPoint(OUTER_RADIUS)}L${getPoint(OUTER_RADIUS - length)}`;
  });
  return segments.join("");
}

/** Fills its parent with the ticks from `firstIndex` to `lastIndex`, clockwise from the top. */
export function DialTicks({ color, firstIndex = 0, lastIndex = TICK_COUNT - 1 }) {
  const indexes = Array.from(
    { length: lastIndex - firstIndex + 1 },
    (_, offset) => firstIndex + offset,
  );
  const majorIndexes = indexes.filter((index) => index % 5 === 0);
  const minorIndexes = indexes.filter((index) => index % 5 !== 0);

  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${DIAL_UNITS} ${DIAL_UNITS}`}
      style={StyleSheet.absoluteFill}
    >
      <Path
        d={createTickPath(majorIndexes, 16)}
        stroke={color}
        strokeWidth={3}
        strokeLinecap="round"
      />
      <Path
        d={createTickPath(minorIndexes, 10)}
        stroke={color}
        strokeWidth={2}
        strokeLinecap="round"
      />
    </Svg>
  );
}
