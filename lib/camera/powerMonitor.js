import { parseAdvertisement } from "../protocol/advertisement";
import { SLEEP_ADVERTISEMENT_DELAY_MS } from "./timing";

/**
 * Follows the camera's power button through its advertisement, which, unlike a connection, does
 * not wake it. Returns a function that stops monitoring.
 */
export function startPowerMonitor({ store, appStore, transport, deviceId, onAsleep, onAwake }) {
  let stopScan = null;

  function handleScanResult(result) {
    const advertisement =
      result.deviceId === deviceId && parseAdvertisement(result.manufacturerData);
    if (!advertisement) return;
    const { connection, sleptAt, connectError } = store.getState();
    if (connection === "disconnected" && !advertisement.isAwake) onAsleep();

    const isShuttingDown = sleptAt !== null && Date.now() - sleptAt < SLEEP_ADVERTISEMENT_DELAY_MS;
    const canConnect = !isShuttingDown && connectError !== "bondLost";
    if (connection === "asleep" && advertisement.isAwake && canConnect) onAwake();
  }

  function endScan() {
    stopScan?.();
    stopScan = null;
  }

  function updateScan() {
    const { connection, nextRetryAt } = store.getState();
    const { isForeground, bluetoothState } = appStore.getState();
    const isNeeded = connection === "asleep" || nextRetryAt !== null;
    if (isNeeded && isForeground && bluetoothState === "on") {
      stopScan ??= transport.scan(handleScanResult, {
        isLowPower: true,
        // The remote works without this scan, so the rider is not interrupted.
        onError: (error) => console.warn(`Power scan for ${deviceId} failed: ${error.message}`),
      });
    } else {
      endScan();
    }
  }

  const subscriptions = [store.subscribe(updateScan), appStore.subscribe(updateScan)];
  updateScan();

  return function stopPowerMonitor() {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    endScan();
  };
}
