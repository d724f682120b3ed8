import { fromByteArray, toByteArray } from "base64-js";
import { createEventSource } from "./eventSource";
import { createBleError, createFakeBleScan } from "./fakeBleScan";

const NATIVE_CALL_MS = 10;
const CONNECT_INTERVAL_MS = 300;
const GATT_OPERATION_MS = 120;

const getUuid = (shortId) => `b5f9${shortId}-aa8d-11e3-9046-0002a5d5c51b`;
const CONTROL_SERVICE = "0000fea6-0000-1000-8000-00805f9b34fb";
const GATT_TABLE = [
  { channel: "command", service: CONTROL_SERVICE, write: "0072", notify: "0073" },
  { channel: "settings", service: CONTROL_SERVICE, write: "0074", notify: "0075" },
  { channel: "query", service: CONTROL_SERVICE, write: "0076", notify: "0077" },
  { channel: "network", service: getUuid("0090"), write: "0091", notify: "0092" },
  { channel: "wifiPassword", service: getUuid("0001"), read: "0003" },
];

function waitForDelay(delayMs) {
  return new Promise((resolve) => setTimeout(resolve, delayMs));
}

/**
 * react-native-ble-plx's BleManager over the fake `cameras`, with the differences between "ios" and
 * "android". In `faults`, an error under "connect", "discover", "read", "notify" or "write" fails
 * that operation, and `Infinity` leaves a GATT operation unanswered.
 */
export function createFakeBleManager({ cameras = [], platform = "ios", state = "PoweredOn" } = {}) {
  const scan = createFakeBleScan({ cameras, platform, getState: () => state });
  const stateEvents = createEventSource();
  const disconnectEvents = createEventSource();
  const connections = new Map();
  const monitors = new Set();
  const faults = { disconnectEventDelayMs: 0, connectedStateLagMs: 0 };
  const staleConnectedUntilMs = new Map();

  function endConnection(deviceId, error) {
    const connection = connections.get(deviceId);
    connections.delete(deviceId);
    connection.timers.forEach(clearTimeout);
    connection.link?.close();
    staleConnectedUntilMs.set(deviceId, Date.now() + faults.connectedStateLagMs);
    connection.rejectors.forEach((reject) => reject(error));
    setTimeout(() => disconnectEvents.emit(deviceId), faults.disconnectEventDelayMs);
  }

  function openCameraLink(camera, connection) {
    return camera.openLink({
      onDrop: () => endConnection(camera.state.deviceId, createBleError(201)),
      onPacket: (channel, packet) =>
        [...monitors]
          .filter((monitor) => monitor.connection === connection && monitor.channel === channel)
          .forEach(({ listener }) => listener(null, { value: fromByteArray(packet) })),
    });
  }

  async function isDeviceConnected(deviceId) {
    return (
      Boolean(connections.get(deviceId)?.link) || Date.now() < staleConnectedUntilMs.get(deviceId)
    );
  }

  async function connectToDevice(deviceId, { timeout }) {
    if (platform === "android") {
      await waitForDelay(NATIVE_CALL_MS);
      if (await isDeviceConnected(deviceId)) await cancelDeviceConnection(deviceId);
    }
    if (state !== "PoweredOn") throw createBleError(102);
    if (connections.has(deviceId)) throw createBleError(203);

    const camera = cameras.find((candidate) => candidate.state.deviceId === deviceId);
    const deadlineMs = Date.now() + timeout;
    return new Promise((resolve, reject) => {
      const connection = { camera, rejectors: [reject], timers: [], queue: Promise.resolve() };
      const timer = setInterval(() => {
        if (faults.connect || Date.now() >= deadlineMs) {
          endConnection(deviceId, faults.connect ?? createBleError(3));
        } else if (camera?.isReachable()) {
          clearInterval(timer);
          connection.link = openCameraLink(camera, connection);
          resolve({ id: deviceId });
        }
      }, CONNECT_INTERVAL_MS);
      connection.timers.push(timer);
      connections.set(deviceId, connection);
    });
  }

  async function cancelDeviceConnection(deviceId) {
    const connection = connections.get(deviceId);
    if (connection?.link) await waitForDelay(NATIVE_CALL_MS);
    if (connections.has(deviceId)) endConnection(deviceId, createBleError(2));
    if (platform === "ios" && !connection?.link) throw createBleError(2);
    if (!connection) throw createBleError(205);
  }

  // Operations run one at a time, and all fail when the connection ends.
  function enqueueOperation(deviceId, type, run) {
    const connection = connections.get(deviceId);
    return new Promise((resolve, reject) => {
      if (!connection?.link) throw createBleError(205);
      connection.rejectors.push(reject);
      connection.queue = connection.queue
        .then(async () => {
          await waitForDelay(GATT_OPERATION_MS);
          if (connections.get(deviceId) !== connection || faults[type] === Infinity) return;
          if (faults[type]) throw faults[type];
          resolve(run(connection));
        })
        .catch(reject);
    });
  }

  function findChannel(connection, type, serviceUuid, characteristicUuid) {
    if (!connection.isDiscovered) throw createBleError(303);
    const row = GATT_TABLE.find(
      (candidate) =>
        candidate.service === serviceUuid && getUuid(candidate[type]) === characteristicUuid,
    );
    if (!row) throw createBleError(404);
    return row.channel;
  }

  function readCharacteristicForDevice(deviceId, ...uuids) {
    return enqueueOperation(deviceId, "read", (connection) => {
      findChannel(connection, "read", ...uuids);
      const { isBonded, isPairingMode } = connection.camera.state;
      if (!isBonded && !isPairingMode) throw createBleError(402, { attErrorCode: 15 });
      connection.camera.update({ isBonded: true });
      return { value: fromByteArray(Uint8Array.of(0)) };
    });
  }

  function writeCharacteristicWithResponseForDevice(deviceId, serviceUuid, uuid, value) {
    return enqueueOperation(deviceId, "write", (connection) => {
      const channel = findChannel(connection, "write", serviceUuid, uuid);
      if (!connection.camera.state.isBonded) {
        throw createBleError(
          401,
          platform === "ios" ? { attErrorCode: 15 } : { androidErrorCode: 137 },
        );
      }
      connection.link.write(channel, toByteArray(value));
    });
  }

  function monitorCharacteristicForDevice(deviceId, serviceUuid, uuid, listener) {
    const monitor = { listener };
    function endMonitor(error) {
      if (monitors.delete(monitor)) listener(error, null);
    }
    monitors.add(monitor);
    enqueueOperation(deviceId, "notify", (connection) => {
      const channel = findChannel(connection, "notify", serviceUuid, uuid);
      // Android reports a failed descriptor write without its GATT status.
      if (!connection.camera.state.isBonded) {
        throw createBleError(403, platform === "ios" ? { attErrorCode: 15 } : {});
      }
      Object.assign(monitor, { connection, channel });
      connection.rejectors.push((error) => setTimeout(() => endMonitor(error)));
      connection.link.subscribe(channel);
    }).catch(endMonitor);
    return { remove: () => endMonitor(createBleError(2)) };
  }

  function onStateChange(listener, emitCurrentState) {
    const unsubscribe = stateEvents.subscribe(listener);
    let isRemoved = false;
    if (emitCurrentState) Promise.resolve().then(() => isRemoved || listener(state));
    return {
      remove() {
        isRemoved = true;
        unsubscribe();
      },
    };
  }

  function setState(nextState) {
    state = nextState;
    if (state !== "PoweredOn") {
      scan.failScan(102);
      [...connections.keys()].forEach((deviceId) => endConnection(deviceId, createBleError(102)));
    }
    stateEvents.emit(state);
  }

  return {
    ...scan,
    onStateChange,
    connectToDevice,
    cancelDeviceConnection,
    isDeviceConnected,
    // The event's error is always null, and it also follows a failed or cancelled connect.
    onDeviceDisconnected: (deviceId, listener) => ({
      remove: disconnectEvents.subscribe((id) => id === deviceId && listener(null, { id })),
    }),
    discoverAllServicesAndCharacteristicsForDevice: (deviceId) =>
      enqueueOperation(deviceId, "discover", (connection) => (connection.isDiscovered = true)),
    readCharacteristicForDevice,
    writeCharacteristicWithResponseForDevice,
    monitorCharacteristicForDevice,

    faults,
    setState,
    getListenerCount: () =>
      stateEvents.getListenerCount() + disconnectEvents.getListenerCount() + monitors.size,
  };
}
