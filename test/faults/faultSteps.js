import * as fc from "fast-check";
import { DEFAULT_FAULTS } from "../fakes/fakeCamera";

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

/** A step that sets the camera's fault `name` to one of `values`, until `clearFaults`. */
function createFaultStep(name, values) {
  return createCameraStep({
    weight: values.length,
    value: fc.constantFrom(...values),
    run: (camera, value) => camera.setFaults({ [name]: value }),
  });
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
  delayCommands: createFaultStep("commandDelayMs", [1200, 6000]),
  delayReplies: createFaultStep("replyDelayMs", [1200, 6000]),
  loseReplies: createFaultStep("losesReplies", [true]),
  rejectCommands: createFaultStep("rejectsCommands", [true]),
  ignoreShutter: createFaultStep("ignoresShutter", [true]),
  stopResponding: createFaultStep("isUnresponsive", [true]),
  losePackets: createFaultStep("lostPacketCount", [1, 4]),
  dropNextConnections: createFaultStep("droppedConnectionCount", [2]),
  // Encoding; duration; battery; mode.
  omitStatuses: createFaultStep("omittedStatusIds", [[10], [13], [70], [96]]),
  refuseStatuses: createFaultStep("refusedStatusIds", [[85]]),
  refusePresetQuery: createFaultStep("refusesPresetQuery", [true]),
  delayBoot: createFaultStep("bootDurationMs", [9000]),
  delayCommandReadiness: createFaultStep("commandReadyDelayMs", [3000]),
  delayCapture: createFaultStep("captureDelayMs", [4000]),
  prolongPhotos: createFaultStep("photoDurationMs", [8000]),
  delaySave: createFaultStep("saveDurationMs", [3000, 18_000]),
  delayShutdown: createFaultStep("shutdownDurationMs", [4000]),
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
