import * as fc from "fast-check";
import { DEFAULT_FAULTS } from "../fakes/fakeCamera";

const CAMERA_FAULTS = [
  { commandDelayMs: 1200 },
  { commandDelayMs: 6000 },
  { replyDelayMs: 1200 },
  { replyDelayMs: 6000 },
  { losesReplies: true },
  { rejectsCommands: true },
  { ignoresShutter: true },
  { isUnresponsive: true },
  { lostPacketCount: 1 },
  { lostPacketCount: 4 },
  { droppedConnectionCount: 2 },
  // Encoding; duration; battery; mode.
  { omittedStatusIds: [10] },
  { omittedStatusIds: [13] },
  { omittedStatusIds: [70] },
  { omittedStatusIds: [96] },
  { refusedStatusIds: [85] },
  { refusesPresetQuery: true },
  { bootDurationMs: 9000 },
  { commandReadyDelayMs: 3000 },
  { captureDelayMs: 4000 },
  { photoDurationMs: 8000 },
  { saveDurationMs: 3000 },
  { saveDurationMs: 18_000 },
  { shutdownDurationMs: 4000 },
];

const CAMERA_CONDITIONS = [
  { isInRange: false },
  { isHeldByOtherApp: true },
  { isBonded: false },
  { power: "off" },
  { card: "missing" },
  { card: "full" },
];

// A start acknowledgement, and a notification of Encoding = 1 with a battery level of 1 %.
const LATE_PACKETS = [
  ["command", Uint8Array.of(2, 0x01, 0)],
  ["query", Uint8Array.of(8, 0x93, 0, 10, 1, 1, 70, 1, 1)],
];

/** A step whose `run(camera, value)` acts on the active camera, if there is one. */
function createCameraStep({ run, ...step }) {
  return {
    ...step,
    run(simulation, value) {
      const camera = simulation.getActiveCamera();
      if (camera) run(camera, value);
    },
  };
}

function deliverLateEvents({ app, reportViolation }) {
  const previousRemote = app.getRemote();
  LATE_PACKETS.forEach(([channel, packet]) => app.transport.deliverLatePacket(channel, packet));
  app.transport.deliverLateDisconnect();
  if (app.getRemote() !== previousRemote) {
    reportViolation("Invariant 4: an event from a closed connection changed the state");
  }
}

function setStorageFailure({ app, events }, failsToWrite) {
  app.storage.faults.failsToWrite = failsToWrite;
  if (failsToWrite) events.emit({ type: "storageFailure" });
}

export function clearFaults(simulation) {
  const { app } = simulation;
  for (const camera of app.fakeCameras) {
    camera.setFaults(DEFAULT_FAULTS);
    camera.update({ isInRange: true, isHeldByOtherApp: false, isBonded: true, card: "ok" });
    if (camera.state.power === "off") camera.pressPowerButton();
  }
  setStorageFailure(simulation, false);
  app.phone.bluetooth.setState("on");
}

export const FAULT_STEPS = {
  setCameraFault: createCameraStep({
    weight: 22,
    value: fc.constantFrom(...CAMERA_FAULTS),
    run: (camera, faults) => camera.setFaults(faults),
  }),
  setCameraCondition: createCameraStep({
    weight: 3,
    value: fc.constantFrom(...CAMERA_CONDITIONS),
    run: (camera, changes) => camera.update(changes),
  }),
  dropLink: createCameraStep({ weight: 6, run: (camera) => camera.dropLink() }),
  abortCapture: createCameraStep({ weight: 1, run: (camera) => camera.abortCapture() }),
  pressCameraShutter: createCameraStep({ weight: 8, run: (camera) => camera.pressShutterButton() }),
  pressCameraMode: createCameraStep({ weight: 3, run: (camera) => camera.pressModeButton() }),
  pressCameraPower: createCameraStep({ weight: 3, run: (camera) => camera.pressPowerButton() }),
  setBluetoothState: {
    weight: 3,
    value: fc.constantFrom("off", "unauthorized", "on", "on"),
    run: ({ app }, state) => app.phone.bluetooth.setState(state),
  },
  deliverLateEvents: { weight: 3, run: deliverLateEvents },
  failStorage: { weight: 1, run: (simulation) => setStorageFailure(simulation, true) },
  suspendProcess: {
    weight: 4,
    value: fc.constantFrom(3000, 20_000, 600_000),
    run: (simulation, durationMs) => simulation.suspend(durationMs),
  },
  clearFaults: { weight: 10, run: clearFaults },
};
