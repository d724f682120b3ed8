import { reloadAppAsync } from "expo";
import { SETTINGS_KEY } from "../../lib/storage/settingsStore";
import { createFakeCamera } from "../../test/fakes/fakeCamera";
import { createFakePhone } from "../../test/fakes/fakePhone";
import { createFakeTransport } from "../../test/fakes/fakeTransport";
import { createFaultyStorage } from "./faultyStorage";

const SIMULATOR_KEY = "rollcue.simulator";

// Two cameras start nearby. The panel brings the others into range.
const CAMERAS = [
  { modelId: 62, name: "GoPro 4821" },
  { modelId: 64, name: "GoPro 0937", rssi: -76, batteryPercent: 54 },
  { modelId: 55, name: "GoPro 1109", isInRange: false },
  { modelId: 57, name: "GoPro 2210", isInRange: false },
  { modelId: 58, name: "GoPro 3311", isInRange: false },
  { modelId: 60, name: "GoPro 5611", isInRange: false },
  { modelId: 65, name: "GoPro 7013", isInRange: false },
  { modelId: 70, name: "GoPro 8870", isInRange: false },
];

// The timers that end these states do not survive a reload.
const TRANSIENT_STATE = { isSaving: false, isCountingDown: false };

/** The fake phone and cameras of the preview. The cameras survive a reload, as real ones do. */
export function createSimulator({ database, keyValueStorage }) {
  const cameras = CAMERAS.map(createFakeCamera);
  const phone = createFakePhone();
  const transport = createFakeTransport({ cameras, bluetooth: phone.bluetooth });
  const storageFaults = { isStorageFull: false, launchFault: null };
  const storage = createFaultyStorage({ database, keyValueStorage, faults: storageFaults });
  let subscriptions = [];

  function save(launchFault = null) {
    const cameraStates = cameras.map(({ state }) => state);
    return keyValueStorage.setItem(SIMULATOR_KEY, JSON.stringify({ cameraStates, launchFault }));
  }

  async function restore() {
    const saved = JSON.parse(await keyValueStorage.getItem(SIMULATOR_KEY));
    storageFaults.launchFault = saved?.launchFault ?? null;
    cameras.forEach(({ state }, index) =>
      Object.assign(state, saved?.cameraStates[index], TRANSIENT_STATE),
    );
    subscriptions = cameras.map((camera) => camera.subscribe(() => save()));
    await save();
  }

  function stopSaving() {
    subscriptions.forEach((unsubscribe) => unsubscribe());
  }

  /** `launchFault` is null, "slow", "damaged" or "newer", and applies to the next launch only. */
  async function restartApp(launchFault) {
    stopSaving();
    await save(launchFault);
    await reloadAppAsync();
  }

  async function reinstallApp() {
    stopSaving();
    await storage.database.delete();
    await keyValueStorage.multiRemove([SIMULATOR_KEY, SETTINGS_KEY]);
    await reloadAppAsync();
  }

  return {
    adapters: { ...phone, ...storage, transport },
    cameras,
    phone,
    transport,
    storageFaults,
    restore,
    restartApp,
    reinstallApp,
  };
}
