import { findCamera } from "../camera/selectors";
import { MAX_QUICK_ACTION_AGE_MS } from "../camera/timing";
import { describeConfirmation } from "../text/messages";

const PRESS_OPTIONS = {
  toggle: { canStart: true, canStop: true, needsStatus: true },
  start: { canStart: true, canStop: false },
  stop: { canStart: false, canStop: true, needsStatus: true },
};

/**
 * Returns the handler for the widget, shortcuts, tile, controls and notification buttons. It needs
 * no screen, and resolves to whether the camera confirmed the request.
 */
export function createQuickActionHandler({ stores, notifications, waitForLaunch }) {
  const { appStore, remoteStore, settingsStore } = stores;
  let isRunning = false;
  let lastRun = { startedAt: 0, finishedAt: 0 };

  /** Resolves to the type of the confirmed command, or null. */
  async function sendToCamera(session, { action, requestedAt }) {
    if (action === "hilight") return (await session.markHilight()) ? "hilight" : null;
    return session.submitPress({ ...PRESS_OPTIONS[action], requestedAt });
  }

  async function runRequest(request) {
    await waitForLaunch();
    const { session, cameras } = appStore.getState();
    const camera = findCamera(cameras, remoteStore.getState().cameraId);
    const type = camera && (await sendToCamera(session, request));
    if (!type) return false;

    const count = session.store.getState().recording.hilightCount;
    notifications.postConfirmation({
      title: describeConfirmation({ type, count }),
      body: camera.nickname,
      shouldVibrate: settingsStore.getState().haptics,
    });
    return true;
  }

  async function runExclusively(request) {
    // The system can deliver a request late, so the time of the tap decides.
    const { requestedAt } = request;
    const wasMadeDuringRun = requestedAt >= lastRun.startedAt && requestedAt < lastRun.finishedAt;
    if (isRunning || wasMadeDuringRun) return false;
    isRunning = true;
    const isConfirmed = await runRequest(request);
    isRunning = false;
    lastRun = { startedAt: requestedAt, finishedAt: Date.now() };
    return isConfirmed;
  }

  async function processRequest(request) {
    if (Date.now() - request.requestedAt > MAX_QUICK_ACTION_AGE_MS) return false;
    // HiLight has its own rate limit, and an unanswered one must not cause a stop to be dropped.
    return request.action === "hilight" ? runRequest(request) : runExclusively(request);
  }

  function countRequests(offset) {
    appStore.setState(({ quickActionCount }) => ({ quickActionCount: quickActionCount + offset }));
  }

  // A dropped request counts too: its trigger has started the service, which must then be stopped.
  return async function handleQuickAction(request) {
    countRequests(1);
    const isConfirmed = await processRequest(request);
    countRequests(-1);
    return isConfirmed;
  };
}
