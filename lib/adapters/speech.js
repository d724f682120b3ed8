import * as Speech from "expo-speech";
import { Platform } from "react-native";
import { warnOnFailure } from "./warnOnFailure";

export function createSpeech() {
  /** Queues `text` behind the current utterance, so that a confirmation cannot cut off an alert. */
  function speak(text) {
    const description = `Speech of "${text}"`;
    warnOnFailure(description, () =>
      Speech.speak(text, {
        // The Android module passes this to Locale(language), which does not parse a region.
        language: Platform.OS === "android" ? "en" : "en-US",
        // With its own audio session, the iOS synthesizer ducks other audio.
        useApplicationAudioSession: false,
        onError: (error) => console.warn(`${description} failed:`, error),
      }),
    );
  }

  function stop() {
    warnOnFailure("Speech.stop", () => Speech.stop());
  }

  return { speak, stop };
}
