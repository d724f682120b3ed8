import * as Speech from "expo-speech";
import { createSpeech } from "../../lib/adapters/speech";
import { advanceTime, installFakeTimers, setPlatform, spyOnWarnings } from "./helpers";

jest.mock("expo-speech", () => ({ speak: jest.fn(), stop: jest.fn() }));

installFakeTimers();

test.each([
  ["ios", { language: "en-US", useApplicationAudioSession: false }],
  ["android", { language: "en" }],
])("on %s, speaks with %j", (platform, expectedOptions) => {
  setPlatform(platform);

  createSpeech().speak("Recording");

  expect(Speech.speak).toHaveBeenLastCalledWith(
    "Recording",
    expect.objectContaining(expectedOptions),
  );
});

test("logs a failed stop", async () => {
  const warn = spyOnWarnings();
  Speech.stop.mockRejectedValue(new Error("No engine"));

  createSpeech().stop();
  await advanceTime();

  expect(warn).toHaveBeenCalledTimes(1);
});
