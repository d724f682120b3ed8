import { createStore } from "zustand/vanilla";
import { createQuickActionHandler } from "./background/quickActionHandler";
import { startServiceNotification } from "./background/serviceNotification";
import { startWidgetPublisher } from "./background/widgetPublisher";
import { createDiscovery } from "./camera/discovery";
import { createPairing } from "./camera/pairing";
import { createRegistry } from "./camera/registry";
import { isBluetoothUsable } from "./camera/selectors";
import { INITIAL_SESSION_STATE } from "./camera/sessionState";
import { createFeedback } from "./feedback";
import { startHandsFree } from "./input/handsFree";
import { startKeepAwake } from "./keepAwake";
import { createRepository } from "./storage/repository";
import { createSettingsStore } from "./storage/settingsStore";

const INITIAL_APP_STATE = {
  // "loading", "ready", "storageFailed" or "databaseTooNew".
  launchState: "loading",
  // "unknown", "on", "off" or "unauthorized".
  bluetoothState: "unknown",
  isForeground: false,
  isRemoteVisible: false,
  hasStorageError: false,
  quickActionCount: 0,
  cameras: [],
  // The controller of the active camera, or null.
  session: null,
};

/** Builds the stores and controllers from the device `adapters`. No I/O happens before `start`. */
export function createServices(adapters) {
  const { transport, bluetooth, appState, database, keyValueStorage, notifications } = adapters;
  const appStore = createStore(() => INITIAL_APP_STATE);
  const remoteStore = createStore(() => INITIAL_SESSION_STATE);
  const settingsStore = createSettingsStore({ keyValueStorage, onError: reportStorageError });
  const stores = { appStore, remoteStore, settingsStore };
  const context = { ...adapters, stores, waitForLaunch: () => launch };

  const repository = createRepository(database);
  const feedback = createFeedback(context);
  const registry = createRegistry({
    ...context,
    repository,
    onFeedback: feedback.handleEvent,
    onStorageError: reportStorageError,
  });
  const discovery = createDiscovery({ transport });
  // With a camera paired, the quick actions and alerts that need notifications can first occur.
  const onPaired = () => notifications.requestPermission();
  const pairing = createPairing({ transport, appStore, registry, onPaired });
  let launch = null;
  let hasRequestedBluetooth = false;

  function reportStorageError() {
    appStore.setState({ hasStorageError: true });
  }

  async function loadStoredData({ shouldErase = false } = {}) {
    try {
      if (shouldErase) await database.delete();
      await Promise.all([repository.open(), settingsStore.persist.rehydrate()]);
      registry.loadCameras(await repository.loadCameras());
      appStore.setState({ launchState: "ready" });
    } catch (error) {
      const launchState = error.code === "databaseTooNew" ? error.code : "storageFailed";
      appStore.setState({ launchState });
    }
  }

  function retryLaunch() {
    launch = loadStoredData();
    return launch;
  }

  /** The rider's way out of a database that cannot be opened. Never called without consent. */
  function eraseDatabase() {
    launch = loadStoredData({ shouldErase: true });
    return launch;
  }

  function handleForegroundChange(isForeground) {
    // A permission prompt needs a screen, which a background launch does not have.
    if (isForeground && !hasRequestedBluetooth) {
      hasRequestedBluetooth = true;
      bluetooth.requestAccess();
    }
    appStore.setState({ isForeground });
  }

  function handleBluetoothChange(bluetoothState) {
    appStore.setState({ bluetoothState });
    if (!isBluetoothUsable({ bluetoothState })) pairing.handleBluetoothLoss();
  }

  /** Registers every background entry point synchronously. Resolves once the data is loaded. */
  function start() {
    launch = loadStoredData();
    feedback.start();
    startKeepAwake(context);
    startHandsFree(context);
    startWidgetPublisher(context);
    startServiceNotification(context);
    adapters.quickActions.subscribe(createQuickActionHandler(context));
    handleForegroundChange(appState.isForeground());
    appState.subscribe(handleForegroundChange);
    bluetooth.subscribe(handleBluetoothChange);
    return launch;
  }

  return {
    ...stores,
    bluetooth,
    screenReader: adapters.screenReader,
    registry,
    discovery,
    pairing,
    start,
    retryLaunch,
    eraseDatabase,
    setRemoteVisible: (isRemoteVisible) => appStore.setState({ isRemoteVisible }),
    dismissStorageError: () => appStore.setState({ hasStorageError: false }),
  };
}
