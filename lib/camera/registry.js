import { findCamera } from "./selectors";
import { createSession } from "./session";
import { startSessionPersistence } from "./sessionPersistence";
import { getStoredStatus, INITIAL_SESSION_STATE } from "./sessionState";

/**
 * Owns the paired `cameras` and the one open `session` in `appStore`, and mirrors that session's
 * state into `remoteStore`. The asynchronous functions reject when the database write fails, and
 * then change nothing.
 */
export function createRegistry({
  stores,
  transport,
  repository,
  createId,
  onFeedback,
  onStorageError,
}) {
  const { appStore, remoteStore, settingsStore } = stores;
  let closeOpenSession = null;

  function getCameras() {
    return appStore.getState().cameras;
  }

  function updateCamera(cameraId, changes) {
    const cameras = getCameras().map((camera) =>
      camera.id === cameraId ? { ...camera, ...changes } : camera,
    );
    appStore.setState({ cameras });
  }

  function updateLastSeen(cameraId, changes) {
    updateCamera(cameraId, changes);
    repository.saveLastSeen(findCamera(getCameras(), cameraId)).catch(onStorageError);
  }

  /** Closes the open session, if any, and opens one for the active camera. */
  function openSession() {
    closeSession();
    const cameras = getCameras();
    const camera = findCamera(cameras, settingsStore.getState().activeCameraId) ?? cameras[0];
    if (!camera) {
      remoteStore.setState(INITIAL_SESSION_STATE, true);
      appStore.setState({ session: null });
      return;
    }

    const onLastSeenChange = (changes) => updateLastSeen(camera.id, changes);
    const session = createSession({
      camera,
      transport,
      appStore,
      settingsStore,
      onFeedback,
      onLastSeenChange,
    });
    const { store } = session;
    const mirrorState = () => remoteStore.setState(store.getState(), true);
    const stopMirroring = store.subscribe(mirrorState);
    const stopPersistence = startSessionPersistence({
      store,
      storedHilightCount: camera.hilightCount,
      repository,
      onError: onStorageError,
    });

    closeOpenSession = () => {
      session.close();
      stopMirroring();
      stopPersistence();
      const state = store.getState();
      updateCamera(camera.id, {
        storedStatus: getStoredStatus(state),
        presets: state.presets,
        hilightCount: state.recording.hilightCount,
      });
    };
    session.open();
    mirrorState();
    appStore.setState({ session });
  }

  /** Frees the transport. The closed session stays in `appStore` and refuses to connect. */
  function closeSession() {
    closeOpenSession?.();
    closeOpenSession = null;
  }

  function loadCameras(cameras) {
    appStore.setState({ cameras });
    openSession();
  }

  function isActive(cameraId) {
    return remoteStore.getState().cameraId === cameraId;
  }

  function activateCamera(cameraId) {
    settingsStore.setState({ activeCameraId: cameraId });
    if (!isActive(cameraId)) openSession();
  }

  /** Stores a newly paired camera, or updates the one with its `bleDeviceId`, and activates it. */
  async function savePairedCamera(fields) {
    const knownCamera = getCameras().find(({ bleDeviceId }) => bleDeviceId === fields.bleDeviceId);
    const now = Date.now();
    const record = { ...fields, id: knownCamera?.id ?? createId(), pairedAt: now, lastSeenAt: now };
    await repository.saveCamera(record);

    if (knownCamera) {
      updateCamera(record.id, record);
    } else {
      const camera = { ...record, storedStatus: null, presets: [], hilightCount: 0 };
      appStore.setState({ cameras: [...getCameras(), camera] });
    }
    activateCamera(record.id);
  }

  async function renameCamera(cameraId, nickname) {
    await repository.renameCamera(cameraId, nickname);
    updateCamera(cameraId, { nickname });
  }

  async function forgetCamera(cameraId) {
    // The session's last writes must be queued before the delete.
    if (isActive(cameraId)) closeSession();
    try {
      await repository.deleteCamera(cameraId);
      const index = getCameras().findIndex(({ id }) => id === cameraId);
      const cameras = getCameras().filter(({ id }) => id !== cameraId);
      appStore.setState({ cameras });
      if (isActive(cameraId)) {
        settingsStore.setState({ activeCameraId: (cameras[index] ?? cameras[0])?.id ?? null });
      }
    } finally {
      if (isActive(cameraId)) openSession();
    }
  }

  return {
    loadCameras,
    openSession,
    closeSession,
    activateCamera,
    savePairedCamera,
    renameCamera,
    forgetCamera,
  };
}
