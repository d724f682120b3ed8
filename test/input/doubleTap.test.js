import { detectDoubleTap, INITIAL_DOUBLE_TAP_STATE } from "../../lib/input/doubleTap";
import {
  createDoubleTapTrace,
  createPutDownTrace,
  createSingleTapTrace,
  createTapTrace,
  createTrailVibrationTrace,
  createWalkingTrace,
} from "../fakes/motionTraces";

const SEEDS = Array.from({ length: 100 }, (_, index) => index + 1);

function countDetections(samples) {
  let state = INITIAL_DOUBLE_TAP_STATE;
  let detectionCount = 0;
  for (const sample of samples) {
    const result = detectDoubleTap(state, sample);
    state = result.state;
    detectionCount += Number(result.isDoubleTap);
  }
  return detectionCount;
}

function getDetectionRate(createTrace, options = {}) {
  const detectedSeeds = SEEDS.filter(
    (seed) => countDetections(createTrace({ seed, ...options })) > 0,
  );
  return detectedSeeds.length / SEEDS.length;
}

test("detects the default double tap exactly once", () => {
  expect(countDetections(createDoubleTapTrace())).toBe(1);
});

test("detects a second double tap", () => {
  const firstTrace = createDoubleTapTrace();
  const secondTrace = createDoubleTapTrace({ startMs: firstTrace.at(-1).timestampMs + 10 });

  expect(countDetections([...firstTrace, ...secondTrace])).toBe(2);
});

test.each([0.5, 1, 2, 4])("detects at least 80 percent of double taps of %d g", (strengthG) => {
  expect(getDetectionRate(createDoubleTapTrace, { strengthG })).toBeGreaterThanOrEqual(0.8);
});

test.each([
  ["face up", { x: 0, y: 0, z: 1 }],
  ["face down", { x: 0, y: 0, z: -1 }],
  ["portrait", { x: 0, y: 1, z: 0 }],
  ["landscape", { x: -1, y: 0, z: 0 }],
])("detects at least 85 percent of double taps on a phone held %s", (_, gravity) => {
  expect(getDetectionRate(createDoubleTapTrace, { gravity })).toBeGreaterThanOrEqual(0.85);
});

test.each([
  ["a single bump", createSingleTapTrace, {}],
  ["walking", createWalkingTrace, {}],
  ["trail vibration", createTrailVibrationTrace, {}],
  ["two taps 700 ms apart", createDoubleTapTrace, { tapIntervalMs: 700, durationMs: 4000 }],
  ["two taps of 0.05 g", createDoubleTapTrace, { strengthG: 0.05 }],
])("never triggers on %s", (_, createTrace, options) => {
  expect(getDetectionRate(createTrace, options)).toBe(0);
});

// An impact that falls between samples can leave exactly two visible ones.
test.each([
  ["a triple knock", createTapTrace, { tapCount: 3 }],
  ["a periodic washboard", createTapTrace, { tapCount: 12 }],
  ["putting the phone down", createPutDownTrace, {}],
])("triggers on at most 5 percent of traces of %s", (_, createTrace, options) => {
  expect(getDetectionRate(createTrace, options)).toBeLessThanOrEqual(0.05);
});

test("ignores two knocks on the side of the phone", () => {
  const samples = createDoubleTapTrace().map(({ x, z, ...rest }) => ({ ...rest, x: z, z: x }));

  expect(countDetections(samples)).toBe(0);
});

test("ignores two taps with a gap in the samples between them", () => {
  const samples = createDoubleTapTrace({ tapIntervalMs: 300 });
  const samplesWithGap = samples.filter(
    ({ timestampMs }) => timestampMs < 1340 || timestampMs > 1440,
  );

  expect([countDetections(samples), countDetections(samplesWithGap)]).toEqual([1, 0]);
});

test("recovers when the timestamps restart", () => {
  const samples = [...createSingleTapTrace({ startMs: 60_000 }), ...createDoubleTapTrace()];

  expect(countDetections(samples)).toBe(1);
});

test("does not modify the state that it is given", () => {
  let state = INITIAL_DOUBLE_TAP_STATE;

  for (const sample of createDoubleTapTrace()) {
    const previousState = state;
    const snapshot = JSON.stringify(previousState);
    state = detectDoubleTap(previousState, sample).state;

    expect(JSON.stringify(previousState)).toBe(snapshot);
  }
});
