import { createStore } from "zustand/vanilla";
import { parseAdvertisement } from "../protocol/advertisement";
import { createTimer } from "./timer";
import { SCAN_DURATION_MS } from "./timing";

// The weakest signal, in dBm, that lights the second, third and fourth bar.
const SIGNAL_THRESHOLDS = [-85, -72, -60];
export const MAX_SIGNAL_LEVEL = SIGNAL_THRESHOLDS.length + 1;

function getSignalLevel(rssi) {
  return 1 + SIGNAL_THRESHOLDS.filter((threshold) => rssi !== null && rssi >= threshold).length;
}

/** The name and the manufacturer data arrive in separate packets, so results are merged. */
function mergeScanResult(device, { deviceId, name, rssi, manufacturerData }) {
  const advertisement = parseAdvertisement(manufacturerData);
  return {
    deviceId,
    name: name ?? device?.name ?? null,
    signalLevel: getSignalLevel(rssi),
    modelId: advertisement?.modelId ?? device?.modelId ?? null,
    isPairing: advertisement?.isPairing ?? device?.isPairing ?? null,
  };
}

/** Lists nearby cameras for `SCAN_DURATION_MS`, in the order found, so that rows never move. */
export function createDiscovery({ transport }) {
  // `errorCode` is null, "locationOff" or "failed".
  const store = createStore(() => ({ devices: [], scanEndsAt: null, errorCode: null }));
  const scanTimer = createTimer();
  let stopTransportScan = null;

  function handleScanResult(result) {
    const { devices } = store.getState();
    const knownDevice = devices.find(({ deviceId }) => deviceId === result.deviceId);
    const device = mergeScanResult(knownDevice, result);
    if (!knownDevice) {
      store.setState({ devices: [...devices, device] });
    } else if (JSON.stringify(device) !== JSON.stringify(knownDevice)) {
      store.setState({ devices: devices.map((other) => (other === knownDevice ? device : other)) });
    }
  }

  function handleScanError({ code }) {
    stopScan();
    store.setState({ errorCode: code });
  }

  function startScan() {
    stopScan();
    store.setState({ devices: [], scanEndsAt: Date.now() + SCAN_DURATION_MS, errorCode: null });
    scanTimer.start(stopScan, SCAN_DURATION_MS);
    stopTransportScan = transport.scan(handleScanResult, { onError: handleScanError });
  }

  function stopScan() {
    scanTimer.stop();
    stopTransportScan?.();
    stopTransportScan = null;
    store.setState({ scanEndsAt: null });
  }

  return { store, startScan, stopScan };
}
