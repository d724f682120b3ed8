import { impactAsync } from "expo-haptics";
import { createHaptics } from "../../lib/adapters/haptics";
import { advanceTime, installFakeTimers, spyOnWarnings } from "./helpers";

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
])("%s is felt as vibrations of %j ms", async (kind, expectedDurationsMs) => {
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
