import { getRequestName } from "../fakes/camera/requests";
import { createEventSource } from "../fakes/eventSource";
import { createTestApp } from "../support/testApp";

// Each camera has its own battery level, which shows whose status the app is holding.
const CAMERAS = [
  { nickname: "Helmet", modelId: 62, batteryPercent: 82 },
  { nickname: "Chest", modelId: 65, batteryPercent: 64 },
  { nickname: "Bike", modelId: 60, batteryPercent: 47 },
];

/**
 * A test app whose surroundings report to one event stream: the rider's presses, the transport's
 * calls, the cameras' messages and the phone's outputs. The invariant monitors read that stream.
 */
export async function createSimulation() {
  const app = await createTestApp({ cameras: CAMERAS });
  const events = createEventSource();
  let suspendedMs = 0;
  let hasLostStatus = false;
  let hasOmittedStatus = false;

  function findFakeCamera(deviceId) {
    return app.fakeCameras.find(({ state }) => state.deviceId === deviceId) ?? null;
  }

  function getRecords() {
    return app.services.appStore.getState().cameras;
  }

  function getActiveCamera() {
    const { cameraId } = app.getRemote();
    return findFakeCamera(getRecords().find(({ id }) => id === cameraId)?.bleDeviceId);
  }

  function forwardTransportEvent({ deviceId, ...event }) {
    const name =
      event.type === "write" && getRequestName(event.channel, [...event.packet.subarray(1)]);
    events.emit({ ...event, name, camera: findFakeCamera(deviceId) });
  }

  function forwardPhoneOutputs({ outputs, subscribe }) {
    let { haptics, notifications } = outputs;
    subscribe(() => {
      if (outputs.haptics !== haptics)
        events.emit({ type: "haptic", kind: outputs.haptics.at(-1) });
      if (outputs.notifications !== notifications) {
        events.emit({ type: "notification", ...outputs.notifications.at(-1) });
      }
      ({ haptics, notifications } = outputs);
    });
  }

  function launch(isForeground) {
    const bluetoothState = app.phone?.bluetooth.state ?? "on";
    events.emit({ type: "launch" });
    app.launch({ bluetoothState, isForeground });
    forwardPhoneOutputs(app.phone);
  }

  /** Moves the wall clock without running a timer, as a suspended process experiences it. */
  function suspend(durationMs) {
    suspendedMs += durationMs;
    jest.setSystemTime(Date.now() + durationMs);
  }

  function trackStatusGaps({ type, channel, isDelivered, camera }) {
    if (type === "linkOpened") {
      hasLostStatus = false;
      hasOmittedStatus = false;
    }
    if (type === "message" && channel === "query" && !isDelivered) hasLostStatus = true;
    if (camera?.faults.omittedStatusIds.length > 0) hasOmittedStatus = true;
  }

  events.subscribe(trackStatusGaps);
  app.transportEvents.subscribe(forwardTransportEvent);
  for (const camera of app.fakeCameras) {
    camera.subscribeToEvents((event) => events.emit({ ...event, camera }));
    camera.subscribe(() => trackStatusGaps({ camera }));
  }

  const violations = [];
  return {
    app,
    events,
    violations,
    // Monitors run inside the app's call stack, where an exception would change its behaviour.
    reportViolation: (message) => violations.push(message),
    findFakeCamera,
    getRecords,
    getActiveCamera,
    isPairing: () => app.services.pairing.store.getState().step === "connecting",
    /** The time without suspensions, during which neither the app nor the fakes run. */
    getRunTime: () => Date.now() - suspendedMs,
    // Both describe the current link.
    hasLostStatus: () => hasLostStatus,
    hasStatusGap: () => hasLostStatus || hasOmittedStatus,
    launch,
    suspend,
  };
}
