// Synthetic accelerometer traces: `[{ x, y, z, timestampMs }]` in g. They are modelled, not recorded.
// Every generator also takes `seed`, `startMs`, `durationMs`, `sampleIntervalMs` and `gravity`.
// An omitted option is drawn from the seed, unless it has a fixed default.

const AXES = ["x", "y", "z"];
const SENSOR_NOISE_G = 0.012;
const FIRST_TAP_MS = 1200;

/** Returns `getRandom(min, max)`, uniform and repeatable for `seed`. */
function createRandom(seed) {
  const modulus = 2 ** 31 - 1;
  let state = 1 + (Math.abs(Math.round(Math.sin(seed + 1) * 1e9)) % (modulus - 1));
  return (min, max) => {
    state = (state * 48_271) % modulus;
    return min + (state / modulus) * (max - min);
  };
}

function createDirection(getRandom) {
  const z = getRandom(-1, 1);
  const azimuth = getRandom(0, 2 * Math.PI);
  const radius = Math.sqrt(1 - z * z);
  return { x: radius * Math.cos(azimuth), y: radius * Math.sin(azimuth), z };
}

// A motion is `{ direction, getValue(timeMs) }`: an acceleration along one direction.
function createOscillation(getRandom, direction, amplitudeG, frequencyHz) {
  const phase = getRandom(0, 2 * Math.PI);
  return {
    direction,
    getValue: (timeMs) =>
      amplitudeG * Math.sin((2 * Math.PI * frequencyHz * timeMs) / 1000 + phase),
  };
}

// An impact rings as a damped sine whose first peak is about `strengthG`.
function createImpact(getRandom, direction, strengthG, onsetMs) {
  const periodMs = 1000 / getRandom(25, 45);
  const decayMs = getRandom(10, 20);
  function getValue(timeMs) {
    const elapsedMs = timeMs - onsetMs;
    if (elapsedMs < 0) {
      return 0;
    }
    const envelope = Math.exp((periodMs / 4 - elapsedMs) / decayMs);
    return strengthG * envelope * Math.sin((2 * Math.PI * elapsedMs) / periodMs);
  }
  return { direction, getValue };
}

function createBackImpact(getRandom, strengthG, onsetMs) {
  const direction = { x: getRandom(-0.3, 0.3), y: getRandom(-0.3, 0.3), z: 1 };
  return createImpact(getRandom, direction, strengthG * getRandom(0.8, 1.2), onsetMs);
}

function createHandTremor(getRandom) {
  return [
    createOscillation(getRandom, createDirection(getRandom), 0.015, getRandom(8, 12)),
    createOscillation(getRandom, createDirection(getRandom), 0.04, getRandom(0.3, 1.5)),
  ];
}

function createTrace(options, createMotions) {
  const { seed = 1, startMs = 0, durationMs } = options;
  const getRandom = createRandom(seed);
  // Android delivers samples 11 to 15 ms apart when 10 ms is requested.
  const { sampleIntervalMs = getRandom(10, 14), gravity = createDirection(getRandom) } = options;
  const motions = createMotions(getRandom, gravity);

  const samples = [];
  for (let timeMs = 0; timeMs <= durationMs; timeMs += sampleIntervalMs + getRandom(-1, 1)) {
    const sample = { ...gravity, timestampMs: startMs + timeMs };
    for (const { direction, getValue } of motions) {
      const value = getValue(timeMs);
      AXES.forEach((axis) => (sample[axis] += direction[axis] * value));
    }
    AXES.forEach((axis) => (sample[axis] += getRandom(-SENSOR_NOISE_G, SENSOR_NOISE_G)));
    samples.push(sample);
  }
  return samples;
}

/** `tapCount` taps of `strengthG`, `tapIntervalMs` apart, on a phone held in the hand. */
export function createTapTrace({ tapCount = 2, ...options } = {}) {
  return createTrace(
    { durationMs: FIRST_TAP_MS + 400 * (tapCount + 1), ...options },
    (getRandom) => {
      const { strengthG = getRandom(0.5, 2), tapIntervalMs = getRandom(150, 380) } = options;
      const taps = Array.from({ length: tapCount }, (_, index) => {
        const onsetMs = FIRST_TAP_MS + (index + getRandom(-0.04, 0.04)) * tapIntervalMs;
        return createBackImpact(getRandom, strengthG, onsetMs);
      });
      return [...createHandTremor(getRandom), ...taps];
    },
  );
}

export function createDoubleTapTrace(options = {}) {
  return createTapTrace({ ...options, tapCount: 2 });
}

export function createSingleTapTrace(options = {}) {
  return createTapTrace({ ...options, tapCount: 1 });
}

/** Vertical bounce, sideways sway and one heel strike per step, at `stepRateHz`. */
export function createWalkingTrace({ durationMs = 5000, ...options } = {}) {
  return createTrace({ durationMs, ...options }, (getRandom, gravity) => {
    const { stepRateHz = getRandom(1.5, 2.6) } = options;
    const motions = [
      createOscillation(getRandom, gravity, getRandom(0.1, 0.5), stepRateHz),
      createOscillation(
        getRandom,
        createDirection(getRandom),
        getRandom(0.05, 0.2),
        stepRateHz / 2,
      ),
    ];
    for (let onsetMs = 0; onsetMs < durationMs; onsetMs += getRandom(950, 1050) / stepRateHz) {
      motions.push(createImpact(getRandom, gravity, getRandom(0.1, 0.9), onsetMs));
    }
    return motions;
  });
}

/** Broadband handlebar vibration of about `roughnessG`, with impacts at random times. */
export function createTrailVibrationTrace({ durationMs = 5000, ...options } = {}) {
  return createTrace({ durationMs, ...options }, (getRandom, gravity) => {
    const { roughnessG = getRandom(0.05, 0.8) } = options;
    const motions = Array.from({ length: 8 }, () =>
      createOscillation(getRandom, createDirection(getRandom), roughnessG / 2, getRandom(3, 45)),
    );
    for (let onsetMs = 0; onsetMs < durationMs; onsetMs += getRandom(100, 1500)) {
      motions.push(createImpact(getRandom, gravity, getRandom(0.3, 3), onsetMs));
    }
    return motions;
  });
}

/** The phone turns from the hand to flat on a table, lands on one edge and then on its back. */
export function createPutDownTrace(options = {}) {
  return createTrace({ durationMs: 3000, ...options }, (getRandom, gravity) => {
    const landingMs = 1800;
    const turnDurationMs = getRandom(400, 900);
    const turn = {
      direction: { x: -gravity.x, y: -gravity.y, z: 1 - gravity.z },
      getValue: (timeMs) => Math.min(Math.max(1 + (timeMs - landingMs) / turnDurationMs, 0), 1),
    };
    return [
      turn,
      createBackImpact(getRandom, getRandom(0.5, 2), landingMs),
      createBackImpact(getRandom, getRandom(0.5, 2), landingMs + getRandom(40, 250)),
    ];
  });
}
