import * as fc from "fast-check";

const cameraIndex = fc.nat(2);

function pressButton(simulation, trigger, press) {
  const session = simulation.app.getSession();
  if (!session) return;
  simulation.events.emit({ type: "press", trigger, requestedAt: Date.now() });
  press(session);
}

async function requestQuickAction({ app, events }, trigger, ageMs) {
  const press = { trigger, requestedAt: Date.now() - ageMs, isQuickAction: true };
  events.emit({ type: "press", ...press, press });
  await app.phone.quickActions.request(trigger, press.requestedAt);
  events.emit({ type: "quickActionSettled", press });
}

function cancelPress({ app, events }) {
  const { isPressPending, connection } = app.getRemote();
  if (isPressPending && connection === "connecting") events.emit({ type: "cancel" });
  app.getSession()?.cancelPress();
}

/** The screens show a failed save; any other rejection is a defect. */
function acceptStorageError(error) {
  if (error.message !== "database or disk is full") throw error;
}

/** Runs `action(record)` from the Cameras screen, which closes the Pairing screen. */
function runOnCameraList({ app, getRecords }, index, action) {
  app.services.pairing.reset();
  const record = getRecords()[index % getRecords().length];
  if (record) action(record);
}

function pairCamera({ app, events }, index) {
  const camera = app.fakeCameras[index];
  const { pairing } = app.services;
  pairing.reset();
  camera.update({ isPairingMode: true });
  events.emit({ type: "pair", camera });
  pairing.pairDevice(camera.getAdvertisement());
}

function savePairedCamera({ app }) {
  const { pairing } = app.services;
  if (pairing.store.getState().step !== "naming") return;
  pairing.saveCamera("Paired").then(pairing.reset, acceptStorageError);
}

// Each step has a `weight`, an optional `value` arbitrary, and `run(simulation, value)`.
export const RIDER_STEPS = {
  pressShutter: {
    weight: 24,
    run: (simulation) => pressButton(simulation, "shutter", (session) => session.pressShutter()),
  },
  doubleTap: {
    weight: 2,
    run: (simulation) =>
      pressButton(simulation, "start", (session) =>
        session.submitPress({ canStart: true, canStop: false }),
      ),
  },
  connect: {
    weight: 3,
    run: (simulation) => pressButton(simulation, "connect", (session) => session.connect()),
  },
  quickAction: {
    weight: 12,
    value: fc.tuple(
      fc.constantFrom("toggle", "toggle", "start", "stop", "hilight"),
      fc.constantFrom(0, 0, 0, 3000, 11_000),
    ),
    run: (simulation, [trigger, ageMs]) => requestQuickAction(simulation, trigger, ageMs),
  },
  cancelPress: { weight: 2, run: cancelPress },
  markHilight: { weight: 6, run: ({ app }) => app.getSession()?.markHilight() },
  stepMode: {
    weight: 4,
    value: fc.constantFrom(1, -1),
    run: ({ app }, offset) => app.getSession()?.stepMode(offset),
  },
  loadPreset: {
    weight: 2,
    value: fc.nat(10),
    run({ app }, index) {
      const preset = app.getRemote().presets[index];
      if (preset) app.getSession().loadPreset(preset);
    },
  },
  sleep: { weight: 8, run: ({ app }) => app.getSession()?.sleep() },
  switchCamera: {
    weight: 4,
    value: cameraIndex,
    run: (simulation, index) =>
      runOnCameraList(simulation, index, ({ id }) =>
        simulation.app.services.registry.activateCamera(id),
      ),
  },
  forgetCamera: {
    weight: 1,
    value: cameraIndex,
    run: (simulation, index) =>
      runOnCameraList(simulation, index, ({ id }) =>
        simulation.app.services.registry.forgetCamera(id).catch(acceptStorageError),
      ),
  },
  pairCamera: { weight: 2, value: cameraIndex, run: pairCamera },
  savePairedCamera: { weight: 3, run: savePairedCamera },
  cancelPairing: { weight: 1, run: ({ app }) => app.services.pairing.reset() },
  setForeground: {
    weight: 5,
    value: fc.boolean(),
    run: ({ app }, isForeground) => app.phone.appState.setForeground(isForeground),
  },
  setAutoReconnect: {
    weight: 1,
    value: fc.boolean(),
    run: ({ app }, autoReconnect) => app.services.settingsStore.setState({ autoReconnect }),
  },
  restartApp: {
    weight: 3,
    value: fc.boolean(),
    run: (simulation, isForeground) => simulation.launch(isForeground),
  },
};
