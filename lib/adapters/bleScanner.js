import { toByteArray } from "base64-js";
import { Platform } from "react-native";
import { BleErrorCode, ScanMode, State } from "react-native-ble-plx";
import { convertScanError } from "./bleErrors";
import { CONTROL_SERVICE_UUID } from "./bleUuids";
import { warnOnFailure } from "./warnOnFailure";

// Android refuses a sixth start within 30 s. It timestamps a start later than JavaScript does,
// hence the extra 500 ms.
const MAX_START_COUNT = 5;
const START_WINDOW_MS = 30_500;

// A state change accompanies these errors, and the scan resumes at the next PoweredOn.
const POWER_ERROR_CODES = [BleErrorCode.BluetoothPoweredOff, BleErrorCode.BluetoothResetting];

function convertScanResult(device) {
  return {
    deviceId: device.id,
    // `name` is the operating system's cached value; `localName` is the advertised one.
    name: device.localName ?? device.name ?? null,
    rssi: device.rssi,
    manufacturerData: device.manufacturerData ? toByteArray(device.manufacturerData) : null,
  };
}

/** Multiplexes any number of scans on the library's single native scan. */
export function createBleScanner(getManager) {
  const clients = new Set();
  let stateSubscription = null;
  let isPoweredOn = false;
  let activeMode = null;
  let startTimesMs = [];
  let startTimer = null;

  function getRequiredMode() {
    if (!isPoweredOn || clients.size === 0) {
      return null;
    }
    const isLowPower = [...clients].every((client) => client.isLowPower);
    return isLowPower ? ScanMode.LowPower : ScanMode.LowLatency;
  }

  function getStartDelayMs() {
    if (Platform.OS !== "android" || startTimesMs.length < MAX_START_COUNT) {
      return 0;
    }
    const elapsedMs = Date.now() - startTimesMs[0];
    // A negative value means that the system clock was set back.
    return elapsedMs < 0 ? 0 : START_WINDOW_MS - elapsedMs;
  }

  function handleScanError(bleError) {
    stopNativeScan();
    if (!POWER_ERROR_CODES.includes(bleError.errorCode)) {
      const error = convertScanError(bleError);
      forEachClient((client) => client.onError?.(error));
    }
  }

  function handleScanEvent(bleError, device) {
    if (bleError) {
      handleScanError(bleError);
      return;
    }
    const result = convertScanResult(device);
    forEachClient((client) => client.listener(result));
  }

  // A callback may start or stop a scan, so iterate over a copy.
  function forEachClient(callback) {
    for (const client of [...clients]) {
      if (clients.has(client)) {
        callback(client);
      }
    }
  }

  function startNativeScan(scanMode) {
    activeMode = scanMode;
    startTimesMs = [...startTimesMs, Date.now()].slice(-MAX_START_COUNT);
    // Without allowDuplicates, iOS reports a camera once and hides changes to its awake bit.
    getManager()
      .startDeviceScan([CONTROL_SERVICE_UUID], { scanMode, allowDuplicates: true }, handleScanEvent)
      .catch(handleScanError);
  }

  function stopNativeScan() {
    if (activeMode !== null) {
      activeMode = null;
      warnOnFailure("stopDeviceScan", () => getManager().stopDeviceScan());
    }
  }

  function updateNativeScan() {
    clearTimeout(startTimer);
    const requiredMode = getRequiredMode();
    if (requiredMode === null) {
      stopNativeScan();
      return;
    }
    if (requiredMode === activeMode) {
      return;
    }
    const delayMs = getStartDelayMs();
    if (delayMs > 0) {
      // A scan in the other mode still delivers results, so it runs until the restart is allowed.
      startTimer = setTimeout(updateNativeScan, delayMs);
      return;
    }
    stopNativeScan();
    startNativeScan(requiredMode);
  }

  function handleStateChange(state) {
    isPoweredOn = state === State.PoweredOn;
    updateNativeScan();
  }

  function scan(listener, { isLowPower = false, onError } = {}) {
    const client = { listener, isLowPower, onError };
    clients.add(client);
    stateSubscription ??= getManager().onStateChange(handleStateChange, true);
    updateNativeScan();

    return function stopScan() {
      if (!clients.delete(client)) {
        return;
      }
      if (clients.size === 0) {
        stateSubscription.remove();
        stateSubscription = null;
        isPoweredOn = false;
      }
      updateNativeScan();
    };
  }

  return { scan };
}
