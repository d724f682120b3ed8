import { Accelerometer } from "expo-sensors";
import { createAccelerometer } from "../../lib/adapters/accelerometer";
import { createEventSource } from "../fakes/eventSource";

jest.mock("expo-sensors", () => ({
  Accelerometer: { addListener: jest.fn(), setUpdateInterval: jest.fn() },
}));

function subscribeToSensor() {
  const sensor = createEventSource();
  Accelerometer.addListener.mockImplementation((callback) => ({
    remove: sensor.subscribe(callback),
  }));
  const listener = jest.fn();
  return { sensor, listener, unsubscribe: createAccelerometer().subscribe(listener) };
}

test("requests a sample every 10 ms", () => {
  subscribeToSensor();

  expect(Accelerometer.setUpdateInterval).toHaveBeenCalledWith(10);
});

test("converts the sensor's timestamp to milliseconds", () => {
  const { sensor, listener } = subscribeToSensor();

  sensor.emit({ x: 0, y: 0.5, z: 1, timestamp: 12.5 });

  expect(listener).toHaveBeenCalledWith({ x: 0, y: 0.5, z: 1, timestampMs: 12_500 });
});

test("unsubscribing releases the sensor", () => {
  const { sensor, unsubscribe } = subscribeToSensor();

  unsubscribe();

  expect(sensor.getListenerCount()).toBe(0);
});
