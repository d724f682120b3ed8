import { randomUUID } from "node:crypto";
import initSqlJs from "sql.js";
import { createServices } from "../../lib/createServices";
import { createRepository } from "../../lib/storage/repository";
import { SETTINGS_KEY } from "../../lib/storage/settingsStore";
import { getFakeModel } from "../fakes/camera/models";
import { createEventSource } from "../fakes/eventSource";
import { createFakeCamera } from "../fakes/fakeCamera";
import { createFakePhone } from "../fakes/fakePhone";
import { createFakeStorage } from "../fakes/fakeStorage";
import { createFakeTransport } from "../fakes/fakeTransport";

/** Long enough for an awake camera to connect and report its statuses and presets. */
export const CONNECT_MS = 1500;
/** Long enough for a sleeping camera to do the same. */
export const WAKE_MS = 3500;
/** Long enough for one command and its reply. */
export const REPLY_MS = 400;

let SQL = null;

beforeAll(async () => {
  // sql.js loads on real timers.
  SQL = await initSqlJs();
});

// A new fake clock also discards the timers of the previous test.
beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 0, 11, 9, 41) });
});

export function advanceTime(durationMs) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

async function storePairedCameras(storage, cameraOptions, fakeCameras) {
  const repository = createRepository(storage.attachProcess().database);
  await repository.open();
  for (const [index, { nickname }] of cameraOptions.entries()) {
    if (!nickname) continue;
    const { deviceId, modelId, firmware } = fakeCameras[index].state;
    await repository.saveCamera({
      id: `id-${nickname}`,
      bleDeviceId: deviceId,
      nickname,
      modelId,
      modelName: getFakeModel(modelId).name,
      firmware,
      pairedAt: Date.now(),
      lastSeenAt: null,
    });
  }
}

/**
 * Builds a phone and its cameras, without launching the app. Each entry of `cameras` is a fake
 * camera's initial state, plus `faults`, plus a `nickname` if it is already paired (its id is then
 * `id-${nickname}`).
 */
export async function createTestApp({ cameras = [{ nickname: "Helmet" }], settings } = {}) {
  const fakeCameras = cameras.map(({ nickname, faults, ...state }, index) => {
    const bondState = nickname ? { isBonded: true, isPairingMode: false } : {};
    const fakeCamera = createFakeCamera({ name: `GoPro ${4821 + index}`, ...bondState, ...state });
    fakeCamera.setFaults(faults);
    return fakeCamera;
  });
  const storage = createFakeStorage(SQL);
  if (cameras.some(({ nickname }) => nickname))
    await storePairedCameras(storage, cameras, fakeCameras);
  if (settings) storage.values.set(SETTINGS_KEY, JSON.stringify({ state: settings, version: 1 }));
  let processStorage = null;

  const app = {
    fakeCameras,
    fakeCamera: fakeCameras[0],
    storage,
    // Set by `launch`, and replaced by each later launch.
    phone: null,
    transport: null,
    services: null,
    // Every transport call as `{ type, deviceId, channel, packet, at }`.
    operations: [],
    // Emits each of those calls as it is made, and each `{ type: "scanResult", ...result }`.
    transportEvents: createEventSource(),
    getSession: () => app.services.appStore.getState().session,
    getRemote: () => app.services.remoteStore.getState(),
    getPhase: () => app.getRemote().recording.phase,
    getConnectTimes: () =>
      app.operations.filter(({ type }) => type === "connect").map(({ at }) => at),

    /** Ends the process without warning: it writes nothing more, and its link drops. */
    kill() {
      processStorage?.kill();
      app.phone?.bluetooth.setState("off");
    },

    /** Starts a new process. `phoneOptions` are `bluetoothState` and `isForeground`. */
    launch(phoneOptions) {
      app.kill();
      processStorage = storage.attachProcess();
      app.phone = createFakePhone(phoneOptions);
      app.transport = createFakeTransport({
        cameras: fakeCameras,
        bluetooth: app.phone.bluetooth,
        onOperation(operation) {
          app.operations.push({ ...operation, at: Date.now() });
          app.transportEvents.emit(operation);
        },
        onScanResult: (result) => app.transportEvents.emit({ type: "scanResult", ...result }),
      });
      app.services = createServices({
        ...app.phone,
        transport: app.transport,
        database: processStorage.database,
        keyValueStorage: processStorage.keyValueStorage,
        createId: randomUUID,
      });
      return app.services.start();
    },
  };
  return app;
}

/** Launches the app and lets it connect. `options` go to `createTestApp` and `launch`. */
export async function launchApp(options = {}) {
  const app = await createTestApp(options);
  await app.launch(options);
  await advanceTime(CONNECT_MS);
  return app;
}

export async function launchRecordingApp(options) {
  const app = await launchApp(options);
  app.getSession().pressShutter();
  await advanceTime(REPLY_MS);
  return app;
}

export async function launchSleepingApp(options) {
  const app = await launchApp(options);
  app.getSession().sleep();
  await advanceTime(REPLY_MS);
  return app;
}
