import {
  createLoadModeRequest,
  createLoadPresetRequest,
  SLEEP_REQUEST,
} from "../protocol/requests";
import { getAvailableModes, getCommandRefusal } from "./selectors";
import { createTimer } from "./timer";
import { LATE_SLEEP_WINDOW_MS } from "./timing";

function matchesStatus(status, expectedStatus) {
  return Object.entries(expectedStatus).every(([name, value]) => status[name] === value);
}

/** Mode, preset and sleep: the commands that need a connected camera that is not recording. */
export function createIdleCommands({
  store,
  getLink,
  tracker,
  showNotice,
  onFeedback,
  onCommandEnded,
}) {
  // It starts at the timeout, so a suspension just after Sleep cannot use up the window.
  const lateSleepTimer = createTimer();

  function checkAllowed() {
    const refusal = getCommandRefusal(store.getState());
    if (refusal) showNotice(refusal);
    return refusal === null;
  }

  async function sendCommand(request) {
    const { outcome } = await getLink().sendRequest(request);
    if (outcome === "rejected" || outcome === "timedOut") showNotice("notConfirmed");
    return outcome;
  }

  // The acknowledgement can precede the status notification, and the next press must already
  // know whether it takes a photo. After that notification, `expectedStatus` may be out of date.
  async function sendLoadCommand(request, expectedStatus) {
    let wasReported = matchesStatus(store.getState().status, expectedStatus);
    const unsubscribe = store.subscribe(({ status }) => {
      wasReported ||= matchesStatus(status, expectedStatus);
    });
    const outcome = await sendCommand(request);
    unsubscribe();
    if (outcome === "confirmed" && !wasReported) {
      store.setState({ status: { ...store.getState().status, ...expectedStatus } });
      tracker.handleStatuses(expectedStatus);
    }
    return outcome;
  }

  function getTargetMode() {
    const { pendingMode, status } = store.getState();
    return pendingMode ?? status.mode;
  }

  async function selectMode(mode) {
    if (!checkAllowed() || mode === getTargetMode()) return;
    store.setState({ pendingMode: mode });
    const outcome = await sendLoadCommand(createLoadModeRequest(mode), { mode });
    if (outcome === "confirmed") onFeedback({ type: "mode", mode });
    if (store.getState().pendingMode === mode) store.setState({ pendingMode: null });
    onCommandEnded();
  }

  /** Selects the mode `offset` positions away. The first follows the last. */
  function stepMode(offset) {
    const modes = getAvailableModes(store.getState());
    const index = modes.indexOf(getTargetMode()) + offset;
    selectMode(modes.at(index % modes.length));
  }

  /** Resolves to whether the camera confirmed the load. */
  async function loadPreset({ id, mode }) {
    if (!checkAllowed() || store.getState().pendingPresetId !== null) return false;
    store.setState({ pendingPresetId: id });
    const outcome = await sendLoadCommand(createLoadPresetRequest(id), { presetId: id, mode });
    store.setState({ pendingPresetId: null });
    onCommandEnded();
    return outcome === "confirmed";
  }

  function clearSleepRequest() {
    store.setState({ sleepSentAt: null });
  }

  async function sleep() {
    if (store.getState().isSleepPending || !checkAllowed()) return;
    const link = getLink();
    lateSleepTimer.stop();
    store.setState({ isSleepPending: true, sleepSentAt: Date.now() });
    const outcome = await sendCommand(SLEEP_REQUEST);
    if (outcome === "confirmed") link.close();
    if (outcome === "rejected") clearSleepRequest();
    if (outcome === "timedOut") lateSleepTimer.start(clearSleepRequest, LATE_SLEEP_WINDOW_MS);
    store.setState({ isSleepPending: false });
    onCommandEnded();
  }

  return { selectMode, stepMode, loadPreset, sleep };
}
