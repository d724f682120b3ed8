// Detects two taps on the back of the phone. An impulse is a run of samples that each differ
// sharply from the one before. A double tap is exactly two short, similar impulses along z, with a
// still phone before, between and after them; vibration and handling fail the stillness condition.

const IMPULSE_CHANGE_G = 0.1;
const IMPULSE_END_DELAY_MS = 45;

const MIN_TAP_CHANGE_G = 0.2;
const MAX_TAP_DURATION_MS = 100;
const MIN_Z_TO_LATERAL_RATIO = 1.5;
// At 100 Hz a sample can miss most of a peak, so equal taps measure very differently.
const MAX_TAP_STRENGTH_RATIO = 6;
const MIN_TAP_INTERVAL_MS = 100;
const MAX_TAP_INTERVAL_MS = 450;

const LEADING_STILL_DURATION_MS = 1000;
// A third impulse in the same rhythm would have arrived after this many tap intervals.
const TRAILING_INTERVAL_COUNT = 1.4;

const GRAVITY_TIME_CONSTANT_MS = 300;
const MAX_STILL_DEVIATION_G = 0.15;
// A longer gap between samples could hide an impulse.
const MAX_SAMPLE_GAP_MS = 50;

export const INITIAL_DOUBLE_TAP_STATE = Object.freeze({
  previousSample: null,
  gravity: null,
  stillSinceMs: null,
  impulse: null,
  taps: [],
});

function getDistance(first, second) {
  return Math.hypot(first.x - second.x, first.y - second.y, first.z - second.z);
}

function filterGravity(gravity, sample, intervalMs) {
  const weight = intervalMs / (GRAVITY_TIME_CONSTANT_MS + intervalMs);
  return {
    x: gravity.x + weight * (sample.x - gravity.x),
    y: gravity.y + weight * (sample.y - gravity.y),
    z: gravity.z + weight * (sample.z - gravity.z),
  };
}

function extendImpulse(impulse, previousSample, sample) {
  const lateralChange = Math.hypot(sample.x - previousSample.x, sample.y - previousSample.y);
  return {
    startMs: impulse?.startMs ?? sample.timestampMs,
    endMs: sample.timestampMs,
    zChange: Math.max(impulse?.zChange ?? 0, Math.abs(sample.z - previousSample.z)),
    lateralChange: Math.max(impulse?.lateralChange ?? 0, lateralChange),
  };
}

function isTap({ startMs, endMs, zChange, lateralChange }) {
  return (
    endMs - startMs <= MAX_TAP_DURATION_MS &&
    zChange >= MIN_TAP_CHANGE_G &&
    zChange >= MIN_Z_TO_LATERAL_RATIO * lateralChange
  );
}

function isTapPair(first, second) {
  const intervalMs = second.startMs - first.startMs;
  const strengthRatio = Math.max(first.zChange / second.zChange, second.zChange / first.zChange);
  return (
    intervalMs >= MIN_TAP_INTERVAL_MS &&
    intervalMs <= MAX_TAP_INTERVAL_MS &&
    strengthRatio <= MAX_TAP_STRENGTH_RATIO
  );
}

/** Returns the candidate taps after the current impulse has ended. */
function getNextTaps({ taps, impulse, stillSinceMs }) {
  if (!isTap(impulse)) {
    return [];
  }
  if (taps.length === 1 && isTapPair(taps[0], impulse)) {
    return [taps[0], impulse];
  }
  return impulse.startMs - stillSinceMs >= LEADING_STILL_DURATION_MS ? [impulse] : [];
}

function applySample(state, sample) {
  const { previousSample, impulse } = state;
  const { timestampMs } = sample;
  const intervalMs = timestampMs - previousSample?.timestampMs;
  if (!previousSample || intervalMs < 0 || intervalMs > MAX_SAMPLE_GAP_MS) {
    return { ...INITIAL_DOUBLE_TAP_STATE, gravity: sample, stillSinceMs: timestampMs };
  }
  if (getDistance(sample, previousSample) >= IMPULSE_CHANGE_G) {
    return { ...state, impulse: extendImpulse(impulse, previousSample, sample) };
  }
  if (impulse) {
    return timestampMs - impulse.endMs < IMPULSE_END_DELAY_MS
      ? state
      : { ...state, impulse: null, taps: getNextTaps(state), stillSinceMs: impulse.endMs };
  }
  const gravity = filterGravity(state.gravity, sample, intervalMs);
  return getDistance(sample, gravity) > MAX_STILL_DEVIATION_G
    ? { ...state, gravity, taps: [], stillSinceMs: timestampMs }
    : { ...state, gravity };
}

function hasCompletePair({ taps, impulse }, timestampMs) {
  if (taps.length < 2 || impulse) {
    return false;
  }
  const [first, second] = taps;
  return timestampMs - second.startMs >= TRAILING_INTERVAL_COUNT * (second.startMs - first.startMs);
}

/**
 * Consumes one accelerometer sample `{ x, y, z, timestampMs }`, in g and about 10 ms after the
 * previous one. Pass the returned `state` with the next sample.
 */
export function detectDoubleTap(state, sample) {
  const nextState = { ...applySample(state, sample), previousSample: sample };
  const isDoubleTap = hasCompletePair(nextState, sample.timestampMs);
  return { state: isDoubleTap ? { ...nextState, taps: [] } : nextState, isDoubleTap };
}
