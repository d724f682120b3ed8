import { START_REQUEST, STOP_REQUEST } from "../protocol/requests";
import { getCardFault, isIdleCommandPending } from "./selectors";
import { createTimer } from "./timer";
import { CONNECT_TIMEOUT_MS, START_RESEND_DELAY_MS } from "./timing";

/** A press never stops a recording that began after it, or that appeared just before it. */
function canStopRecording(recording, requestedAt) {
  if (requestedAt < recording.confirmedAt) return recording.startedAt < requestedAt;
  return requestedAt >= Math.max(recording.startedAt, recording.guardEndsAt);
}

/**
 * Carries one press at a time to the camera, connecting first where needed. Every trigger goes
 * through `submitPress`, the only path to a start or stop command.
 */
export function createShutter({ store, connection, tracker, queryStatus, onFeedback }) {
  const deadlineTimer = createTimer();
  const resendTimer = createTimer();
  let press = null;
  let pressResult = null;
  let isRequestInFlight = false;

  /**
   * `canStart` and `canStop` say which commands the press may become. With `needsStatus` it waits
   * for the camera's status before it decides. Resolves to what the camera confirmed: "start",
   * "stop", "photo" or null.
   */
  function submitPress({ canStart, canStop, needsStatus = false, requestedAt = Date.now() }) {
    const { phase } = store.getState().recording;
    // A stop replaces a press that is still waiting for the camera's status.
    if (press && phase === "recording" && canStop && !needsStatus) discardPress();
    if (press || phase === "starting" || phase === "stopping") return Promise.resolve(null);

    pressResult = new Promise((resolve) => {
      const deadline = Date.now() + CONNECT_TIMEOUT_MS;
      press = { canStart, canStop, needsStatus, requestedAt, deadline, resolve };
      deadlineTimer.start(processPress, CONNECT_TIMEOUT_MS);
      if (connection.getReadyLink()) processPress();
      else connectForPress();
      if (press && !press.isSent) tracker.dispatch("noticeDismissed", { isPressPending: true });
    });
    return pressResult;
  }

  /** Resolves once no rejected start is waiting to be sent again. */
  async function waitForResends() {
    if (press?.wasRejected) await pressResult;
  }

  function connectForPress() {
    press.hasConnected = true;
    connection.connect({ isRiderAction: true, deadline: press.deadline });
  }

  /** Detaches the press and returns the function that resolves it. */
  function releasePress() {
    const { resolve } = press;
    press = null;
    deadlineTimer.stop();
    resendTimer.stop();
    store.setState({ isPressPending: false });
    return resolve;
  }

  function discardPress() {
    const resolve = releasePress();
    resolve(null);
  }

  function failPress() {
    if (press.canStart) tracker.dispatch("startFailed");
    discardPress();
  }

  /** Advances a waiting press. Call it whenever something that a press waits for has changed. */
  function processPress() {
    const link = connection.getReadyLink();
    if (!press || press.isSent || !link) return;
    // The deadline also discards a press that sat in a suspended process.
    if (Date.now() >= press.deadline) return failPress();

    const { recording, isStatusCurrent } = store.getState();
    const needsStatus = press.needsStatus || recording.phase === "uncertain";
    if (needsStatus && !isStatusCurrent) return;

    if (shouldStop(recording)) return sendStop(link);
    // A press that was not a stop when it was decided must never become one while it waits.
    press.canStop = false;
    if (!press.canStart || recording.phase === "recording") return discardPress();
    processStart(link);
  }

  function shouldStop(recording) {
    if (!press.canStop || isRequestInFlight) return false;
    // Without a reported Encoding status only an explicit stop may stop.
    if (recording.phase === "uncertain") return !press.canStart;
    return recording.phase === "recording" && canStopRecording(recording, press.requestedAt);
  }

  function processStart(link) {
    const { status, isStatusCurrent } = store.getState();
    // The camera is still saving the previous capture, or has yet to answer an earlier command.
    if (status.isEncoding || isRequestInFlight || isIdleCommandPending(store.getState())) return;
    // Only a camera that this press has just woken is expected to reject a start for no reason.
    const isRejectionFinal = !press.hasConnected || (isStatusCurrent && getCardFault(status));
    if (press.wasRejected && isRejectionFinal) failPress();
    else if (!resendTimer.isRunning()) sendStart(link);
  }

  async function sendShutterRequest(link, request, sentEventType) {
    isRequestInFlight = true;
    const result = link.sendRequest(request);
    tracker.dispatch(sentEventType);
    const { outcome } = await result;
    isRequestInFlight = false;
    return outcome;
  }

  async function sendStart(link) {
    press.isSent = true;
    const outcome = await sendShutterRequest(link, START_REQUEST, "startSent");
    if (outcome === "rejected") return handleStartRejection();

    const resolve = releasePress();
    if (outcome === "confirmed") {
      const type = store.getState().status.mode === "photo" ? "photo" : "start";
      onFeedback({ type });
      if (type === "start") tracker.dispatch("startAcknowledged");
      else tracker.dispatch("photoAcknowledged", { photoCount: store.getState().photoCount + 1 });
      return resolve(type);
    }
    if (outcome === "timedOut") {
      tracker.dispatch("startFailed");
      queryStatus();
    } else {
      // The link is gone. The striped screen shows that, but the rider may only be listening.
      onFeedback({ type: "notice", notice: { code: "notConfirmed" } });
    }
    resolve(null);
  }

  function handleStartRejection() {
    Object.assign(press, { isSent: false, wasRejected: true });
    tracker.dispatch("startRejected", { isPressPending: true });
    resendTimer.start(processPress, START_RESEND_DELAY_MS);
    if (connection.getReadyLink()) processPress();
    else handleLinkLoss();
  }

  async function sendStop(link) {
    const resolve = releasePress();
    const outcome = await sendShutterRequest(link, STOP_REQUEST, "stopSent");
    if (outcome === "confirmed") {
      onFeedback({ type: "stop" });
      tracker.dispatch("stopAcknowledged");
    } else if (outcome !== "linkClosed") {
      tracker.dispatch(outcome === "rejected" ? "stopRejected" : "stopTimedOut");
      queryStatus();
    }
    resolve(outcome === "confirmed" ? "stop" : null);
    processPress();
  }

  /** A press that has not reached the camera keeps trying until its deadline. */
  function handleLinkLoss() {
    if (!press || press.isSent) return;
    if (Date.now() < press.deadline) connectForPress();
    else failPress();
  }

  function handleConnectFailure() {
    if (!press || press.isSent) return;
    discardPress();
    onFeedback({ type: "unreachable" });
  }

  function cancelPress() {
    if (!press || press.isSent) return;
    discardPress();
    if (!connection.getReadyLink()) connection.disconnect();
  }

  return {
    submitPress,
    waitForResends,
    processPress,
    cancelPress,
    handleLinkLoss,
    handleConnectFailure,
  };
}
