/**
 * Invariant 4: one camera is connected at a time, and a late reply from one camera or connection
 * never changes another's state. The step `deliverLateEvents` checks closed connections.
 */
export function monitorIsolation(simulation) {
  const { app, events, findFakeCamera, getActiveCamera, getRecords, isPairing } = simulation;
  let pairingCamera = null;

  function report(message) {
    simulation.reportViolation(`Invariant 4: ${message}`);
  }

  function checkBatteryOwner(camera, status) {
    const batteryPercent = status?.batteryPercent ?? null;
    if (batteryPercent !== null && batteryPercent !== camera?.state.batteryPercent) {
      report(`${camera?.state.name} shows the battery level ${batteryPercent} of another camera`);
    }
  }

  events.subscribe(({ type, camera }) => {
    if (type === "pair") pairingCamera = camera;
  });

  return function checkIsolation() {
    const activeCamera = getActiveCamera();
    const expectedCamera = isPairing() ? pairingCamera : activeCamera;
    for (const camera of app.fakeCameras) {
      if (camera.isLinked() && camera !== expectedCamera) {
        report(`${camera.state.name} is connected but not selected`);
      }
    }

    const remote = app.getRemote();
    if (remote.connection === "connected" && !activeCamera?.isLinked()) {
      report("the chip reads Connected without a link to the active camera");
    }
    checkBatteryOwner(activeCamera, remote.status);
    for (const { bleDeviceId, storedStatus } of getRecords()) {
      checkBatteryOwner(findFakeCamera(bleDeviceId), storedStatus);
    }
  };
}
