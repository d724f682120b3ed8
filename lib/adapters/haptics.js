import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import { warnOnFailure } from "./warnOnFailure";

// Heavy is the library's strongest effect, yet on Android it lasts 60 ms at amplitude 70 of 255.
// Pulses 60 ms apart merge into one longer vibration, and the patterns differ by rhythm, which is
// easier to feel through clothing than intensity. Each value is a pulse's offset in milliseconds.
const PULSE_OFFSETS_MS = {
  start: [0, 60, 120, 180, 240, 300, 360, 420],
  stop: [0, 60, 120, 180, 460, 520, 580, 640],
  photo: [0, 60],
  hilight: [0, 60, 240, 300, 480, 540],
};

function playPulse(kind) {
  warnOnFailure(`Haptic pulse of "${kind}"`, () => impactAsync(ImpactFeedbackStyle.Heavy));
}

export function createHaptics() {
  let pulseTimers = [];

  /** `kind` is "start", "stop", "photo" or "hilight". It replaces a pattern that is still playing. */
  function play(kind) {
    warnOnFailure(`Haptic pattern "${kind}"`, () => {
      const laterOffsetsMs = PULSE_OFFSETS_MS[kind].slice(1);
      pulseTimers.forEach((timer) => clearTimeout(timer));
      playPulse(kind);
      pulseTimers = laterOffsetsMs.map((offsetMs) => setTimeout(() => playPulse(kind), offsetMs));
    });
  }

  return { play };
}
