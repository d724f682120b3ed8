import { Accelerometer } from "expo-sensors";

const SAMPLE_INTERVAL_MS = 10;

export function createAccelerometer() {
  /** `listener` receives `{ x, y, z }` in g, including gravity, and the sensor's `timestampMs`. */
  function subscribe(listener) {
    Accelerometer.setUpdateInterval(SAMPLE_INTERVAL_MS);
    // The sensor's timestamp, in seconds since boot, is unaffected by a busy JavaScript thread.
    const subscription = Accelerometer.addListener(({ x, y, z, timestamp }) =>
      listener({ x, y, z, timestampMs: timestamp * 1000 }),
    );
    return () => subscription.remove();
  }

  return { subscribe };
}
