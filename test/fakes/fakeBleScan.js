import { fromByteArray } from "base64-js";

const ADVERTISING_INTERVAL_MS = 400;
const GOPRO_SERVICE_UUID = "0000fea6-0000-1000-8000-00805f9b34fb";

/** A `BleError`. The codes are literals so that the fake shares no constant with the transport. */
export function createBleError(errorCode, codes = {}) {
  const defaults = { attErrorCode: null, iosErrorCode: null, androidErrorCode: null, reason: null };
  return Object.assign(new Error(`BleError ${errorCode}`), { errorCode, ...defaults, ...codes });
}

/** The scanning half of the fake BleManager. */
export function createFakeBleScan({ cameras, platform, getState }) {
  const startTimesMs = [];
  let activeScan = null;

  async function stopDeviceScan() {
    clearInterval(activeScan?.timer);
    activeScan = null;
  }

  function failScan(errorCode) {
    const listener = activeScan?.listener;
    stopDeviceScan();
    listener?.(createBleError(errorCode), null);
  }

  function reportAdvertisements(scan) {
    for (const camera of cameras.filter((candidate) => candidate.isReachable())) {
      const { deviceId, name, rssi, manufacturerData } = camera.getAdvertisement();
      const isFiltered =
        platform === "ios" && !scan.options.allowDuplicates && scan.reportedIds.has(deviceId);
      if (activeScan === scan && !isFiltered) {
        scan.reportedIds.add(deviceId);
        const data = fromByteArray(manufacturerData);
        scan.listener(null, {
          id: deviceId,
          name: null,
          localName: name,
          rssi,
          manufacturerData: data,
        });
      }
    }
  }

  async function startDeviceScan(serviceUuids, options, listener) {
    if (activeScan) {
      throw new Error("startDeviceScan without stopDeviceScan leaks the previous scan");
    }
    const scan = { options, listener, reportedIds: new Set() };
    activeScan = scan;
    const recentStartCount = startTimesMs.filter((timeMs) => Date.now() - timeMs < 30_000).length;
    if (getState() !== "PoweredOn") {
      scan.timer = setTimeout(() => failScan(103));
    } else if (platform === "android" && recentStartCount >= 5) {
      scan.timer = setTimeout(() => failScan(600));
    } else if (serviceUuids.includes(GOPRO_SERVICE_UUID)) {
      startTimesMs.push(Date.now());
      scan.timer = setInterval(() => reportAdvertisements(scan), ADVERTISING_INTERVAL_MS);
    }
  }

  return {
    startDeviceScan,
    stopDeviceScan,
    failScan,
    getActiveScan: () => activeScan,
    getScanStartCount: () => startTimesMs.length,
  };
}
