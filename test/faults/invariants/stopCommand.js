import { GROUP_IDS } from "../../fakes/camera/models";

const PRESS_LIFETIME_MS = 15_000;
const REQUEST_TIMEOUT_MS = 5000;
const SHUTTER_GUARD_MS = 1000;
// The camera reports whole seconds, and the app tolerates one more second of drift.
const START_TIME_TOLERANCE_MS = 2000;

/**
 * Invariant 1: a stop command is sent only as the direct result of the rider's action. It never
 * waits behind another command, and is never retried or replayed.
 */
export function monitorStopCommand(simulation) {
  const { app, events, getActiveCamera, getRunTime, hasStatusGap, reportViolation } = simulation;
  // Each press permits one stop: the shutter at once, a quick action until it settles.
  let permits = [];
  let runningQuickActionCount = 0;
  let isStopDue = false;
  let unansweredShutterAt = null;

  function report(message) {
    reportViolation(`Invariant 1: ${message}`);
  }

  // Start and stop share one reply, so a press is ignored while either is unanswered.
  function mustStopAtOnce({ trigger, requestedAt }) {
    const isShutterBusy =
      unansweredShutterAt !== null && getRunTime() - unansweredShutterAt <= REQUEST_TIMEOUT_MS;
    const { recording, isStatusCurrent } = app.getRemote();
    // A quick action waits for the link's first status, and is dropped while another runs.
    const isQuickStopFree = isStatusCurrent && runningQuickActionCount === 0;
    const isStopPress =
      trigger === "shutter" ||
      (trigger === "stop" && requestedAt === Date.now() && isQuickStopFree);
    const { phase, confirmedAt } = recording;
    const isRecordingShown = phase === "recording" && Date.now() - confirmedAt >= SHUTTER_GUARD_MS;
    return isStopPress && isRecordingShown && !isShutterBusy;
  }

  function handlePress(event) {
    const { trigger, requestedAt, isQuickAction, press } = event;
    isStopDue = mustStopAtOnce(event);
    if (isQuickAction && trigger !== "hilight") runningQuickActionCount += 1;
    if (!["shutter", "toggle", "stop"].includes(trigger)) return;
    const expiresAt = Date.now() + (isQuickAction ? PRESS_LIFETIME_MS : 0);
    permits.push({ press, requestedAt, expiresAt, camera: getActiveCamera() });
  }

  // A recording that replaced another unobserved differs from it only by its duration, which
  // needs every status to arrive and counts elapsed time only in Video mode.
  function hasReportedLaterStart({ state, isRecording }, requestedAt) {
    const isObservable = !hasStatusGap() && state.groupId === GROUP_IDS.video;
    const isLater = state.captureTriggeredAt > requestedAt + START_TIME_TOLERANCE_MS;
    return isObservable && isRecording() && isLater;
  }

  function handleStopWrite(camera) {
    isStopDue = false;
    const permit = permits.findLast(
      (candidate) => candidate.camera === camera && Date.now() <= candidate.expiresAt,
    );
    permits = permits.filter((candidate) => candidate !== permit);
    if (!permit) report("a stop was written without a press that asked for it");
    else if (hasReportedLaterStart(camera, permit.requestedAt)) {
      report("a stop was written for a recording that began after the press");
    }
  }

  events.subscribe((event) => {
    const { type, name, camera } = event;
    if (type === "press") handlePress(event);
    if (type === "write" && name === "stop") handleStopWrite(camera);
    if (type === "write" && (name === "start" || name === "stop")) {
      unansweredShutterAt = getRunTime();
    }
    if (type === "haptic" && event.kind !== "hilight") unansweredShutterAt = null;
    if (type === "quickActionSettled" && event.press.trigger !== "hilight") {
      runningQuickActionCount -= 1;
      permits = permits.filter(({ press }) => press !== event.press);
    }
    if (type === "launch") permits = [];
  });

  return function checkStopCommand() {
    if (isStopDue) report("a press during a recording did not write the stop at once");
  };
}
