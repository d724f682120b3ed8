const WAKING_TRIGGERS = ["shutter", "start", "stop", "toggle", "connect"];
const CONNECT_TIMEOUT_MS = 15_000;
const PAIRING_TIMEOUT_MS = 45_000;
const SHUTDOWN_WINDOW_MS = 10_000;
const ADVERTISEMENT_STATUS_INDEX = 3;
const AWAKE_FLAG = 0x01;

/**
 * Invariant 5: a camera known to be asleep is woken only by the rider's action.
 *
 * A camera that was turned off unobserved looks like one whose link dropped, so the app may wake
 * it. It is known to be asleep once the phone has received evidence of that.
 */
export function monitorSleep({ app, events, getActiveCamera, getRunTime, reportViolation }) {
  const sleepingCameras = new Set();
  const wakeDeadlines = new Map();
  const sleepWriteTimes = new Map();
  let hasStorageFailed = false;
  let isSleepLastCommand = false;

  function markAsleep(camera) {
    if (camera?.state.power === "asleep") sleepingCameras.add(camera);
  }

  function handleLinkOpened({ camera, wasAsleep }) {
    const isRequested = getRunTime() <= wakeDeadlines.get(camera);
    if (wasAsleep && sleepingCameras.has(camera) && !isRequested) {
      reportViolation(`Invariant 5: ${camera.state.name} was woken without the rider's action`);
    }
    isSleepLastCommand = false;
  }

  function handleWrite({ name, camera }) {
    // An unanswered start that follows Sleep makes the state uncertain, whatever Sleep achieved.
    if (name === "start") isSleepLastCommand = false;
    if (name !== "sleep") return;
    isSleepLastCommand = true;
    wakeDeadlines.delete(camera);
    sleepWriteTimes.set(camera, Date.now());
  }

  // A camera that still advertises "awake" this long after Sleep looks like one that was turned on.
  function handleScanResult({ camera, manufacturerData }) {
    const isShuttingDown = Date.now() - sleepWriteTimes.get(camera) < SHUTDOWN_WINDOW_MS;
    if (camera !== getActiveCamera()) return;
    if (!(manufacturerData[ADVERTISEMENT_STATUS_INDEX] & AWAKE_FLAG)) markAsleep(camera);
    else if (!isShuttingDown) sleepingCameras.delete(camera);
  }

  function handleLaunch() {
    wakeDeadlines.clear();
    // What the previous process could not store is no longer known.
    if (hasStorageFailed) sleepingCameras.clear();
  }

  function isSleepAnswer({ type, camera, request, isDelivered }) {
    if (type === "message") return isDelivered && request?.name === "sleep";
    return type === "linkDropped" && isSleepAccepted(camera);
  }

  function handleEvent(event) {
    const { type, camera } = event;
    if (type === "press" && WAKING_TRIGGERS.includes(event.trigger)) {
      wakeDeadlines.set(getActiveCamera(), getRunTime() + CONNECT_TIMEOUT_MS);
    }
    if (type === "cancel") wakeDeadlines.delete(getActiveCamera());
    if (type === "pair") wakeDeadlines.set(camera, getRunTime() + PAIRING_TIMEOUT_MS);
    if (type === "write") handleWrite(event);
    if (type === "linkOpened") handleLinkOpened(event);
    if (type === "storageFailure") hasStorageFailed = true;
    if (type === "launch") handleLaunch();
    if (type === "scanResult") handleScanResult(event);
    if (isSleepLastCommand && isSleepAnswer(event)) markAsleep(camera);
  }

  events.subscribe(handleEvent);
  for (const camera of app.fakeCameras) {
    camera.subscribe(() => camera.state.power === "on" && sleepingCameras.delete(camera));
  }

  return function checkSleep() {
    if (app.getRemote().connection === "asleep") markAsleep(getActiveCamera());
  };
}

/** True if the camera is asleep because of its latest Sleep command, not its power button. */
function isSleepAccepted(camera) {
  const request = camera.getRequests("sleep").at(-1);
  return Boolean(request?.isAccepted) && camera.state.bootEndsAt < request.at;
}
