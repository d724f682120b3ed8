import { isRecordingConfirmed } from "../../../lib/camera/selectors";

const STATUS_MESSAGE_IDS = [0x13, 0x53, 0x93];
const ENCODING_STATUS_ID = 10;
const PHOTO_CAPTURE_MS = 2000;
// The save timeout, and the status query that follows it.
const MAX_SAVING_MS = 15_000 + 5000;
const INACTIVITY_TIMEOUT_MS = 10_000;
// The inactivity timeout starts after the registration, which may time out. After a suspension,
// a probe may time out instead.
const REQUEST_TIMEOUT_MS = 5000;

/** Returns the Encoding value of a status message, or undefined. Independent of lib/protocol. */
function readEncoding(payload) {
  if (!STATUS_MESSAGE_IDS.includes(payload[0])) return undefined;
  for (let offset = 2; offset < payload.length; offset += 2 + payload[offset + 1]) {
    if (payload[offset] === ENCODING_STATUS_ID) return payload[offset + 2] === 1;
  }
  return undefined;
}

/**
 * Invariant 3: the screen never stays idle for a camera that reports recording (saving and photo
 * capture aside), and is never solid red without a link.
 */
export function monitorScreenState({ app, events, getActiveCamera, getRunTime, reportViolation }) {
  let encodingReportedAt = null;
  let stopAcknowledgedAt = -Infinity;
  let silenceStartedAt = 0;

  function report(message) {
    reportViolation(`Invariant 3: ${message}`);
  }

  function handleMessage({ channel, payload, request }) {
    silenceStartedAt = getRunTime();
    const isEncoding = channel === "query" ? readEncoding(payload) : undefined;
    if (isEncoding === true) encodingReportedAt ??= getRunTime();
    if (isEncoding === false) encodingReportedAt = null;
    if (request?.name === "stop" && request.isAccepted) stopAcknowledgedAt = getRunTime();
  }

  events.subscribe((event) => {
    if (event.type === "linkOpened") encodingReportedAt = null;
    if (event.type === "message" && event.isDelivered) handleMessage(event);
  });

  function checkNotIdle({ recording, status }) {
    const now = getRunTime();
    const isCapturingPhoto =
      status.mode === "photo" && now - encodingReportedAt <= PHOTO_CAPTURE_MS;
    if (recording.phase === "idle" && !isCapturingPhoto) report("idle while Encoding = 1");
    if (recording.phase === "saving" && now - stopAcknowledgedAt > MAX_SAVING_MS) {
      report(`still saving ${now - stopAcknowledgedAt} ms after the stop`);
    }
  }

  return function checkScreenState() {
    const remote = app.getRemote();
    const isLinked = getActiveCamera()?.isLinked() ?? false;
    if (isLinked && encodingReportedAt !== null) checkNotIdle(remote);
    if (!isRecordingConfirmed(remote.recording)) return;

    const silenceMs = getRunTime() - silenceStartedAt;
    if (!isLinked) report("solid red without a link");
    else if (silenceMs > INACTIVITY_TIMEOUT_MS + REQUEST_TIMEOUT_MS) {
      report(`solid red after ${silenceMs} ms without a message`);
    }
  };
}
