import { impactAsync } from "expo-haptics";
import { Vibration } from "react-native";
import { createHaptics } from "../../lib/adapters/haptics";
import { advanceTime, installFakeTimers, setPlatform, spyOnWarnings } from "./helpers";

jest.mock("expo-haptics", () => ({
  impactAsync: jest.fn(),
  ImpactFeedbackStyle: { Heavy: "heavy" },
}));

const PULSE_DURATION_MS = 60;

installFakeTimers();
beforeEach(() => {
  impactAsync.mockReset();
});

test("issues the first pulse synchronously", () => {
  createHaptics().play("start");

  expect(impactAsync.mock.calls).toEqual([["heavy"]]);
});

test.each([
  ["start", [480]],
  ["stop", [240, 240]],
  ["photo", [120]],
  ["hilight", [120, 120, 120]],
])("on iOS %s is felt as vibrations of %j ms", async (kind, expectedDurationsMs) => {
  const durationsMs = [];
  let vibrationEndMs = -Infinity;
  impactAsync.mockImplementation(() => {
    const previousMs = Date.now() <= vibrationEndMs ? durationsMs.pop() : 0;
    durationsMs.push(previousMs + PULSE_DURATION_MS);
    vibrationEndMs = Date.now() + PULSE_DURATION_MS;
  });

  createHaptics().play(kind);
  await advanceTime(1000);

  expect(durationsMs).toEqual(expectedDurationsMs);
});

test.each([
  ["start", [0, 480]],
  ["stop", [0, 240, 220, 240]],
  ["photo", [0, 120]],
  ["hilight", [0, 120, 120, 120, 120, 120]],
])("on Android %s vibrates at full strength with the pattern %j", (kind, expectedPattern) => {
  setPlatform("android");
  const vibrate = jest.spyOn(Vibration, "vibrate");

  createHaptics().play(kind);

  expect(vibrate).toHaveBeenLastCalledWith(expectedPattern);
});

test("a new pattern replaces the rest of the previous one", async () => {
  const haptics = createHaptics();
  haptics.play("stop");
  impactAsync.mockClear();

  haptics.play("photo");
  await advanceTime(1000);

  expect(impactAsync).toHaveBeenCalledTimes(2);
});

test("logs a native failure", async () => {
  const warn = spyOnWarnings();
  impactAsync.mockRejectedValue(new Error("No vibrator"));

  createHaptics().play("photo");
  await advanceTime();

  expect(warn).toHaveBeenCalledWith(expect.stringContaining("photo"), expect.any(Error));
});
