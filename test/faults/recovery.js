import { GROUP_IDS } from "../fakes/camera/models";
import { clearFaults } from "./faultSteps";

// Longer than the slowest chain: a delayed stop, a slow save and the status query that follows.
const SETTLE_MS = 40_000;
const WAKE_MS = 4000;
const PRESS_MS = 1500;

/**
 * Returns `assertRecovery(advance)`. It ends every fault, then requires the app to agree with the
 * camera and the shutter to work. `advance(durationMs)` passes time with the invariants checked.
 */
export function createRecoveryAssertion(simulation) {
  const { app, events, getActiveCamera, hasLostStatus } = simulation;

  function pressButton(trigger, press) {
    events.emit({ type: "press", trigger, requestedAt: Date.now() });
    press();
  }

  function assertAgreement(camera) {
    const { connection, recording, status, isPressPending, pendingMode } = app.getRemote();
    expect({ connection, phase: recording.phase, isPressPending, pendingMode }).toEqual({
      connection: "connected",
      phase: camera.isRecording() ? "recording" : "idle",
      isPressPending: false,
      pendingMode: null,
    });
    // A lost notification of a mode change is undetectable: an idle link carries only keep-alives.
    if (!hasLostStatus()) expect(GROUP_IDS[status.mode]).toBe(camera.state.groupId);
  }

  async function assertShutterWorks(camera, advance) {
    const expectedName = camera.isRecording() ? "stop" : "start";
    const logLength = camera.getRequests(expectedName).length;
    const hapticCount = app.phone.outputs.haptics.length;
    pressButton("shutter", app.getSession().pressShutter);
    await advance(PRESS_MS);
    expect(camera.getRequests(expectedName).slice(logLength)).toMatchObject([{ isAccepted: true }]);
    expect(app.phone.outputs.haptics).toHaveLength(hapticCount + 1);
  }

  return async function assertRecovery(advance) {
    app.services.pairing.reset();
    clearFaults(simulation);
    app.services.settingsStore.setState({ autoReconnect: true });
    app.phone.appState.setForeground(true);
    await advance(SETTLE_MS);
    expect(app.services.appStore.getState().quickActionCount).toBe(0);

    const camera = getActiveCamera();
    if (!camera) return;
    // These two states wait for the rider by design.
    const { connection, connectError } = app.getRemote();
    const isAsleep = connection === "asleep" && camera.state.power === "asleep";
    if (isAsleep || connectError === "bondLost") {
      pressButton("connect", app.getSession().connect);
      await advance(WAKE_MS);
    }
    assertAgreement(camera);
    await assertShutterWorks(camera, advance);
  };
}
