export const GATT_OPERATION_MS = 120;
export const CONNECT_DURATION_MS = 300;
const CONNECT_TIMEOUT_MS = 15_000;
const ADVERTISING_INTERVAL_MS = 400;
const MAX_PACKET_SIZE = 20;

function createError(code, message) {
  return Object.assign(new Error(message), { code });
}

/**
 * A CameraTransport over the fake `cameras`. GATT operations run one at a time, as on a phone.
 * `onOperation({ type, deviceId, channel, packet })` observes each call when it is made; `type` is
 * "connect", "subscribe" or "write". `onScanResult(result)` observes each advertisement delivered.
 */
export function createFakeTransport({ cameras, bluetooth, onOperation, onScanResult }) {
  const scans = new Set();
  let connection = null;
  let closedConnection = null;

  function scan(listener, { isLowPower = false, onError } = {}) {
    const timerId = setInterval(() => {
      if (bluetooth.state !== "on") return;
      const advertisingCameras = cameras.filter((camera) => camera.isReachable());
      for (const camera of advertisingCameras) {
        if (!scans.has(entry)) return;
        const result = camera.getAdvertisement();
        onScanResult?.(result);
        listener(result);
      }
    }, ADVERTISING_INTERVAL_MS);
    const entry = { isLowPower, onError };
    scans.add(entry);
    return () => {
      clearInterval(timerId);
      scans.delete(entry);
    };
  }

  function closeConnection(error) {
    if (!connection) return;
    const { timerId, link, operations, rejectConnect } = connection;
    if (link) closedConnection = connection;
    connection = null;
    clearTimeout(timerId);
    link?.close();
    rejectConnect(error);
    operations.forEach(({ reject }) => reject?.(createError("failed", error.message)));
  }

  function dropConnection() {
    if (!connection) return;
    const { link, onDisconnect } = connection;
    const error = createError("failed", `Device ${connection.deviceId} disconnected`);
    closeConnection(error);
    if (link) onDisconnect(error);
  }

  function connect(deviceId, { shouldBond = false, onDisconnect }) {
    if (connection) {
      throw new Error(`connect(${deviceId}) called while ${connection.deviceId} is in use`);
    }
    onOperation?.({ type: "connect", deviceId });
    const deadline = Date.now() + CONNECT_TIMEOUT_MS;
    const listeners = {};

    return new Promise((resolve, reject) => {
      function tryToConnect() {
        const camera = cameras.find(({ state }) => state.deviceId === deviceId);
        if (["off", "unauthorized"].includes(bluetooth.state) || Date.now() >= deadline) {
          return closeConnection(createError("failed", `Connection to ${deviceId} failed`));
        }
        if (bluetooth.state === "unknown" || !camera?.isReachable()) {
          connection.timerId = setTimeout(tryToConnect, CONNECT_DURATION_MS);
          return;
        }
        try {
          const onPacket = (channel, packet) => listeners[channel]?.(packet);
          connection.link = camera.openLink({ shouldBond, onPacket, onDrop: dropConnection });
          resolve();
        } catch (error) {
          closeConnection(error);
        }
      }
      connection = { deviceId, listeners, onDisconnect, operations: [], rejectConnect: reject };
      connection.timerId = setTimeout(tryToConnect, CONNECT_DURATION_MS);
    });
  }

  function runNextOperation() {
    const current = connection;
    current.timerId = setTimeout(() => {
      const { run, resolve, reject } = current.operations.shift();
      if (current.operations.length > 0) runNextOperation();
      try {
        run(current.link);
        resolve?.();
      } catch (error) {
        reject(error);
      }
    }, GATT_OPERATION_MS);
  }

  function enqueueOperation(operation) {
    connection.operations.push(operation);
    if (connection.operations.length === 1) runNextOperation();
  }

  function onNotify(channel, listener) {
    if (!connection?.link) return;
    onOperation?.({ type: "subscribe", deviceId: connection.deviceId, channel });
    connection.listeners[channel] = listener;
    enqueueOperation({ run: (link) => link.subscribe(channel) });
  }

  function send(channel, packet) {
    return new Promise((resolve, reject) => {
      if (!connection?.link) throw createError("failed", `No link for a write on ${channel}`);
      if (packet.length > MAX_PACKET_SIZE) {
        throw createError("failed", `Packet length ${packet.length} exceeds ${MAX_PACKET_SIZE}`);
      }
      onOperation?.({ type: "write", deviceId: connection.deviceId, channel, packet });
      enqueueOperation({ run: (link) => link.write(channel, packet), resolve, reject });
    });
  }

  async function disconnect() {
    closeConnection(createError("cancelled", "The connection was cancelled"));
  }

  // The radio going down reports no disconnect here, so the app must act on the state alone.
  bluetooth.subscribe((state) => {
    if (state === "off" || state === "unauthorized") {
      closeConnection(createError("failed", `Bluetooth state is ${state}`));
    }
  });

  return {
    scan,
    connect,
    onNotify,
    send,
    disconnect,
    // The native layer can hold events of a connection until after it has closed.
    deliverLatePacket: (channel, packet) => closedConnection?.listeners[channel]?.(packet),
    deliverLateDisconnect: () => closedConnection?.onDisconnect(createError("failed", "Late")),
    getActiveScans: () => [...scans],
    failScans: (code) => [...scans].forEach(({ onError }) => onError(createError(code, code))),
  };
}
