import { ScanMode } from "react-native-ble-plx";
import { createFakeCamera } from "../fakes/fakeCamera";
import { advanceTime, createBleFixture, installFakeTimers } from "./helpers";

installFakeTimers();

function createFixture(options) {
  return createBleFixture({ cameras: [createFakeCamera()], platform: "android", ...options });
}

async function runShortScans(transport, scanCount) {
  for (let index = 0; index < scanCount; index += 1) {
    const stopScan = transport.scan(jest.fn());
    await advanceTime(1000);
    stopScan();
  }
}

test("uses low latency only while a listener needs it", async () => {
  const { manager, transport } = createFixture();
  const getScanMode = () => manager.getActiveScan().options.scanMode;
  transport.scan(jest.fn(), { isLowPower: true });
  await advanceTime();

  const stopScan = transport.scan(jest.fn());
  const sharedMode = getScanMode();
  stopScan();

  expect([sharedMode, getScanMode()]).toEqual([ScanMode.LowLatency, ScanMode.LowPower]);
});

test("a low-power listener joins a running scan without a restart", async () => {
  const { manager, transport } = createFixture();
  transport.scan(jest.fn());
  await advanceTime();

  transport.scan(jest.fn(), { isLowPower: true });

  expect(manager.getScanStartCount()).toBe(1);
});

test("releases the native scan with the last listener", async () => {
  const { manager, transport } = createFixture();

  await runShortScans(transport, 1);

  expect(manager.getActiveScan()).toBeNull();
  expect(manager.getListenerCount()).toBe(0);
});

test("delays the sixth start on Android until the first leaves the 30 s window", async () => {
  const { manager, transport } = createFixture();
  await runShortScans(transport, 5);

  transport.scan(jest.fn());
  await advanceTime(24_000);
  const earlyStartCount = manager.getScanStartCount();
  await advanceTime(2000);

  expect([earlyStartCount, manager.getScanStartCount()]).toEqual([5, 6]);
});

test("does not limit starts on iOS", async () => {
  const { manager, transport } = createFixture({ platform: "ios" });

  await runShortScans(transport, 7);

  expect(manager.getScanStartCount()).toBe(7);
});

test("serves a new listener from the low-power scan while the restart is delayed", async () => {
  const { transport } = createFixture();
  await runShortScans(transport, 4);
  transport.scan(jest.fn(), { isLowPower: true });
  await advanceTime();
  const listener = jest.fn();

  transport.scan(listener);
  await advanceTime(1000);

  expect(listener).toHaveBeenCalled();
});

test("a scan stopped during the delay never starts", async () => {
  const { manager, transport } = createFixture();

  await runShortScans(transport, 6);
  await advanceTime(60_000);

  expect(manager.getScanStartCount()).toBe(5);
});

test("waits for PoweredOn", async () => {
  const { manager, transport } = createFixture({ state: "Unknown" });
  const [listener, onError] = [jest.fn(), jest.fn()];
  transport.scan(listener, { onError });
  await advanceTime(1000);

  manager.setState("PoweredOn");
  await advanceTime(1000);

  expect(listener).toHaveBeenCalled();
  expect(onError).not.toHaveBeenCalled();
});

test("resumes without an error after Bluetooth was off", async () => {
  const { manager, transport } = createFixture();
  const [listener, onError] = [jest.fn(), jest.fn()];
  transport.scan(listener, { onError });
  await advanceTime();

  manager.setState("PoweredOff");
  manager.setState("PoweredOn");
  await advanceTime(1000);

  expect(listener).toHaveBeenCalled();
  expect(onError).not.toHaveBeenCalled();
});

test.each([
  [601, "locationOff"],
  [600, "failed"],
])("reports error %i as %s", async (errorCode, code) => {
  const { manager, transport } = createFixture();
  const onError = jest.fn();
  transport.scan(jest.fn(), { onError });
  await advanceTime();

  manager.failScan(errorCode);

  expect(onError.mock.calls).toEqual([[expect.objectContaining({ code })]]);
});

test("reports an absent name and absent manufacturer data as null", async () => {
  const { manager, transport } = createFixture();
  const listener = jest.fn();
  transport.scan(listener);
  await advanceTime();

  manager
    .getActiveScan()
    .listener(null, { id: "a", rssi: -70, name: null, manufacturerData: null });

  expect(listener).toHaveBeenCalledWith({
    deviceId: "a",
    name: null,
    rssi: -70,
    manufacturerData: null,
  });
});
