import { createStore } from "zustand/vanilla";
import { findModel, isFirmwareOutdated } from "../protocol/models";
import { createFinishPairingRequest } from "../protocol/requests";
import { openLink } from "./link";
import { truncateNickname } from "./nickname";
import { createTimer } from "./timer";
import { PAIRING_TIMEOUT_MS } from "./timing";

const PHONE_NAME = "Rollcue";

const INITIAL_STATE = {
  // "selecting", "connecting" or "naming".
  step: "selecting",
  // null, "pairingFailed" or "modelNotSupported".
  errorCode: null,
  // While naming: `{ record, model, isFirmwareOutdated }`.
  candidate: null,
};

/** Bonds with a camera and reads its model. Nothing is stored before `saveCamera`. */
export function createPairing({ transport, appStore, registry, onPaired }) {
  const store = createStore(() => INITIAL_STATE);
  const timeoutTimer = createTimer();
  let link = null;

  function createCandidate(device, model, firmware) {
    const { cameras } = appStore.getState();
    const knownCamera = cameras.find(({ bleDeviceId }) => bleDeviceId === device.deviceId);
    const record = {
      bleDeviceId: device.deviceId,
      nickname: knownCamera?.nickname ?? truncateNickname(device.name ?? model.name),
      modelId: model.id,
      modelName: model.name,
      firmware,
    };
    return { record, model, isFirmwareOutdated: isFirmwareOutdated(model, firmware) };
  }

  function pairDevice(device) {
    if (link) return;
    let result = { errorCode: "pairingFailed" };

    async function handleReady({ modelId, firmware }) {
      const readyLink = link;
      const model = findModel(modelId);
      result = model
        ? { step: "naming", candidate: createCandidate(device, model, firmware) }
        : { errorCode: "modelNotSupported" };
      // This only closes the camera's pairing screen, so its outcome does not matter.
      if (model) await readyLink.sendRequest(createFinishPairingRequest(PHONE_NAME));
      readyLink.close();
    }

    function handleClose() {
      link = null;
      timeoutTimer.stop();
      store.setState({ ...INITIAL_STATE, ...result });
      registry.openSession();
    }

    registry.closeSession();
    store.setState({ ...INITIAL_STATE, step: "connecting" });
    const { deviceId } = device;
    link = openLink({
      transport,
      deviceId,
      shouldBond: true,
      onReady: handleReady,
      onClose: handleClose,
    });
    timeoutTimer.start(link.close, PAIRING_TIMEOUT_MS);
  }

  /** Cancels a running attempt and discards an unsaved camera. */
  function reset() {
    link?.close();
    store.setState(INITIAL_STATE);
  }

  /** Rejects when the database write fails; the candidate then stays for another try. */
  async function saveCamera(nickname) {
    await registry.savePairedCamera({ ...store.getState().candidate.record, nickname });
    onPaired();
  }

  // The radio can go down without reporting a disconnect.
  function handleBluetoothLoss() {
    link?.close();
  }

  return { store, pairDevice, reset, saveCamera, handleBluetoothLoss };
}
