import { BleErrorCode } from "react-native-ble-plx";
import { convertLinkError, createTransportError, wrapBleError } from "./bleErrors";
import { WIFI_PASSWORD_UUID, WIFI_SERVICE_UUID } from "./bleUuids";
import { waitForDelay, waitWithTimeout } from "./timers";
import { warnOnFailure } from "./warnOnFailure";

const CONNECT_TIMEOUT_MS = 15_000;
const BOND_TIMEOUT_MS = 30_000;
// iOS settles a cancellation only when CoreBluetooth reports the disconnect.
const CANCEL_TIMEOUT_MS = 2_000;
const POLL_INTERVAL_MS = 50;
const MAX_DISCONNECT_POLL_COUNT = 20;

// iOS rejects with the first after cancelling a pending connect, Android with the second when
// nothing is connected, and iOS with the third once Bluetooth is off.
const EXPECTED_CANCEL_ERROR_CODES = [
  BleErrorCode.OperationCancelled,
  BleErrorCode.DeviceNotConnected,
  BleErrorCode.BluetoothPoweredOff,
];

/** The native operations that establish and release one connection to `deviceId`. */
export function createBleConnection(manager, deviceId) {
  let isStarted = false;
  let pendingConnect = null;

  async function connect() {
    const options = { autoConnect: false, timeout: CONNECT_TIMEOUT_MS };
    const nativeConnect = manager.connectToDevice(deviceId, options);
    isStarted = true;
    pendingConnect = Promise.allSettled([nativeConnect]).then(() => {
      pendingConnect = null;
    });
    try {
      await nativeConnect;
    } catch (bleError) {
      throw convertLinkError(`Connect to ${deviceId}`, bleError);
    }
  }

  async function discoverServices() {
    try {
      await manager.discoverAllServicesAndCharacteristicsForDevice(deviceId);
    } catch (bleError) {
      throw convertLinkError(`Service discovery on ${deviceId}`, bleError);
    }
  }

  // The library has no bonding API; the operating system bonds on the first read of an encrypted
  // characteristic. The value is the camera's Wi-Fi password and is discarded.
  async function createBond() {
    const operation = `Bonding with ${deviceId}`;
    const encryptedRead = manager
      .readCharacteristicForDevice(deviceId, WIFI_SERVICE_UUID, WIFI_PASSWORD_UUID)
      .catch((bleError) => {
        throw wrapBleError("pairingFailed", operation, bleError);
      });
    if (!(await waitWithTimeout(encryptedRead, BOND_TIMEOUT_MS))) {
      const message = `${operation} timed out after ${BOND_TIMEOUT_MS} ms`;
      throw createTransportError("pairingFailed", message);
    }
  }

  function cancelNativeConnection() {
    const cancellation = manager.cancelDeviceConnection(deviceId).catch((bleError) => {
      if (!EXPECTED_CANCEL_ERROR_CODES.includes(bleError.errorCode)) {
        console.warn(`cancelDeviceConnection(${deviceId}) failed:`, bleError);
      }
    });
    return waitWithTimeout(cancellation, CANCEL_TIMEOUT_MS);
  }

  /**
   * Resolves to whether the device is disconnected. Android updates isDeviceConnected from an
   * operation queue, so it can stay true briefly after a disconnect event or a cancellation.
   */
  async function waitForDisconnect() {
    for (let pollCount = 0; pollCount < MAX_DISCONNECT_POLL_COUNT; pollCount += 1) {
      if (!(await manager.isDeviceConnected(deviceId))) {
        return true;
      }
      await waitForDelay(POLL_INTERVAL_MS);
    }
    return false;
  }

  /** Resolves when the device is free for the next connect. Never rejects. */
  async function release() {
    // On Android, connectToDevice awaits isDeviceConnected before the native connect. A cancel in
    // that interval does nothing, and the connect that follows would wake the camera.
    while (pendingConnect) {
      const settlement = pendingConnect;
      await cancelNativeConnection();
      await waitWithTimeout(settlement, POLL_INTERVAL_MS);
    }
    if (isStarted) {
      await cancelNativeConnection();
      // While isDeviceConnected is true, the next connectToDevice cancels again and rejects.
      await warnOnFailure(`Disconnect check for ${deviceId}`, waitForDisconnect);
    }
  }

  return { connect, discoverServices, createBond, waitForDisconnect, release };
}
