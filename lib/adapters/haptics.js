import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import { Platform, Vibration } from "react-native";
import { warnOnFailure } from "./warnOnFailure";

// The patterns differ by rhythm, which is easier to feel through clothing than intensity.
const PATTERNS = {
  start: { count: 1, durationMs: 480, gapMs: 0 },
  stop: { count: 2, durationMs: 240, gapMs: 220 },
  photo: { count: 1, durationMs: 120, gapMs: 0 },
  hilight: { count: 3, durationMs: 120, gapMs: 120 },
};
// Impacts this close together are felt as one vibration.
const IMPACT_INTERVAL_MS = 60;

// On Android expo-haptics peaks at amplitude 70 of 255, too weak for a jacket pocket.
function playVibration({ count, durationMs, gapMs }) {
  const segments = Array.from({ length: count }, (_, index) => [
    index === 0 ? 0 : gapMs,
    durationMs,
  ]);
  Vibration.vibrate(segments.flat());
}

function getImpactOffsets({ count, durationMs, gapMs }) {
  const offsetsMs = [];
  for (let index = 0; index < count; index += 1) {
    for (let offsetMs = 0; offsetMs < durationMs; offsetMs += IMPACT_INTERVAL_MS) {
      offsetsMs.push(index * (durationMs + gapMs) + offsetMs);
    }
  }
  return offsetsMs;
}

function playImpact(kind) {
  warnOnFailure(`Haptic impact of "${kind}"`, () => impactAsync(ImpactFeedbackStyle.Heavy));
}

export function createHaptics() {
  let impactTimers = [];

  // iOS has no vibration of a chosen length, so a run of impacts stands in for one.
  function playImpacts(kind) {
    const [, ...laterOffsetsMs] = getImpactOffsets(PATTERNS[kind]);
    impactTimers.forEach((timer) => clearTimeout(timer));
    playImpact(kind);
    impactTimers = laterOffsetsMs.map((offsetMs) => setTimeout(() => playImpact(kind), offsetMs));
  }

  /** `kind` is "start", "stop", "photo" or "hilight". It replaces a pattern that is still playing. */
  function play(kind) {
    warnOnFailure(`Haptic pattern "${kind}"`, () =>
      Platform.OS === "android" ? playVibration(PATTERNS[kind]) : playImpacts(kind),
    );
  }

  return { play };
}
