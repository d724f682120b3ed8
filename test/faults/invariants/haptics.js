const COMMAND_NAMES = { start: "start", photo: "start", stop: "stop", hilight: "hilight" };

function getReplyKey(name) {
  return name === "start" || name === "stop" ? "shutter" : name;
}

/** Invariant 2: a haptic always means that the camera confirmed a command. */
export function monitorHaptics({ events, getActiveCamera, reportViolation }) {
  const lastWriteTimes = {};
  // The camera's acceptance of the latest command of its kind, until a haptic has reported it.
  let confirmation = null;
  let lastHapticAt = null;

  function handleMessage({ camera, request, isDelivered }) {
    if (!isDelivered || !request?.isAccepted) return;
    const key = getReplyKey(request.name);
    const lastRequest = camera.requestLog.findLast(({ name }) => getReplyKey(name) === key);
    const isLatest = request === lastRequest && lastWriteTimes[key] < request.at;
    if (isLatest) confirmation = { camera, name: request.name, at: Date.now() };
  }

  function handleHaptic(kind) {
    const isConfirmed =
      confirmation?.at === Date.now() &&
      confirmation.name === COMMAND_NAMES[kind] &&
      confirmation.camera === getActiveCamera();
    if (!isConfirmed) reportViolation(`Invariant 2: haptic "${kind}" has no acknowledgement`);
    confirmation = null;
    lastHapticAt = Date.now();
  }

  // A quick action's notification vibrates, so it counts as a haptic too.
  function handleNotification({ kind, title, shouldVibrate }) {
    if ((kind === "confirmation" || shouldVibrate) && lastHapticAt !== Date.now()) {
      reportViolation(`Invariant 2: notification "${title}" has no acknowledgement`);
    }
  }

  events.subscribe((event) => {
    if (event.type === "write") lastWriteTimes[getReplyKey(event.name)] = Date.now();
    if (event.type === "message") handleMessage(event);
    if (event.type === "haptic") handleHaptic(event.kind);
    if (event.type === "notification") handleNotification(event);
  });
}
