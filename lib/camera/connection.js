import { openLink } from "./link";
import { isBluetoothUsable, mayBeRecording } from "./selectors";
import { createTimer } from "./timer";
import { CONNECT_RETRY_DELAY_MS, CONNECT_TIMEOUT_MS } from "./timing";

const NO_CONNECT_ERROR = { connectError: null, isHintDismissed: false };

/**
 * Owns `connection`, `isWaking` and `connectError` in the session's `store`, and the link behind
 * them. It connects only when asked; the reconnector decides when to ask again.
 */
export function createConnection({ store, appStore, transport, deviceId, handlers }) {
  const deadlineTimer = createTimer();
  const retryTimer = createTimer();
  // The link is ready when it is set and no attempt is running.
  let link = null;
  let attempt = null;
  let isDisposed = false;

  function getReadyLink() {
    return attempt ? null : link;
  }

  /**
   * A rider's attempt opens link after link until `deadline`, because a waking camera can drop the
   * first. It takes over a running automatic attempt, which opens only one.
   */
  function connect({ isRiderAction, deadline = Date.now() + CONNECT_TIMEOUT_MS }) {
    if (getReadyLink() || (attempt && !isRiderAction)) return;
    if (isDisposed || !isBluetoothUsable(appStore.getState())) {
      handlers.onConnectFailed();
      return;
    }
    const isNewAttempt = attempt === null;
    attempt = { isRiderAction };
    deadlineTimer.start(() => failAttempt("unreachable"), deadline - Date.now());
    if (isNewAttempt) openNextLink();

    const { connection, isWaking } = store.getState();
    store.setState({
      connection: "connecting",
      isWaking: isWaking || connection === "asleep",
      ...(isRiderAction && NO_CONNECT_ERROR),
      nextRetryAt: null,
    });
  }

  function openNextLink() {
    link = openLink({
      transport,
      deviceId,
      onReady: handleReady,
      onClose: handleClose,
      onStatuses: handlers.onStatuses,
      onPresetsChanged: handlers.onPresetsChanged,
    });
  }

  function endAttempt() {
    attempt = null;
    deadlineTimer.stop();
    retryTimer.stop();
  }

  function handleReady(hardwareInfo) {
    endAttempt();
    store.setState({
      connection: "connected",
      isWaking: false,
      ...NO_CONNECT_ERROR,
      sleepSentAt: null,
      sleptAt: null,
    });
    handlers.onLinkReady(link, hardwareInfo);
  }

  function failAttempt(connectError) {
    const failedLink = link;
    endAttempt();
    link = null;
    failedLink?.close();
    // A camera that could not be woken stays asleep, so that no later retry wakes it unasked.
    const connection = store.getState().isWaking ? "asleep" : "disconnected";
    store.setState({ connection, isWaking: false, connectError });
    handlers.onConnectFailed();
  }

  function handleClose(errorCode) {
    if (!link) return;
    const lastSeenAt = link.getLastMessageAt();
    link = null;
    if (!attempt) handleLinkLoss(errorCode, lastSeenAt);
    else if (errorCode === "bondLost") failAttempt("bondLost");
    else if (attempt.isRiderAction) retryTimer.start(openNextLink, CONNECT_RETRY_DELAY_MS);
    else failAttempt("unreachable");
  }

  function handleLinkLoss(errorCode, lastSeenAt) {
    const { sleepSentAt, recording } = store.getState();
    // A camera may drop the link before it acknowledges Sleep.
    const isAsleep = sleepSentAt !== null && !mayBeRecording(recording);
    const changes = isAsleep
      ? { connection: "asleep", sleptAt: Date.now(), updatedAt: Date.now() }
      : { connection: "disconnected" };
    const connectError = errorCode === "bondLost" ? "bondLost" : null;
    handlers.onLinkLost({ lastSeenAt, connectionState: { ...changes, connectError } });
  }

  /** Ends the link, or cancels the running attempt without an error hint. */
  function disconnect() {
    if (attempt) failAttempt(null);
    else link?.close();
  }

  function dispose() {
    isDisposed = true;
    disconnect();
  }

  return { connect, disconnect, dispose, getReadyLink };
}
