import { runInThisContext } from "node:vm";
import * as fc from "fast-check";
import { advanceTime, CONNECT_MS } from "../support/testApp";
import { FAULT_STEPS } from "./faultSteps";
import { monitorHaptics } from "./invariants/haptics";
import { monitorIsolation } from "./invariants/isolation";
import { monitorScreenState } from "./invariants/screenState";
import { monitorSleep } from "./invariants/sleep";
import { monitorStopCommand } from "./invariants/stopCommand";
import { createRecoveryAssertion } from "./recovery";
import { RIDER_STEPS } from "./riderSteps";
import { createSimulation } from "./simulation";

const STEPS = { ...RIDER_STEPS, ...FAULT_STEPS };
const MAX_STEP_COUNT = 40;
const CHECK_INTERVAL_MS = 1000;
// Jest gives tests a copy of `process`, which receives no events.
const nodeProcess = runInThisContext("process");

const waitArbitrary = fc.oneof(
  { weight: 80, arbitrary: fc.constant(0) },
  // Within one exchange; within a connect; across the timeouts; past the background idle timeout.
  { weight: 120, arbitrary: fc.nat(300) },
  { weight: 140, arbitrary: fc.nat(2500) },
  { weight: 59, arbitrary: fc.nat(17_000) },
  { weight: 1, arbitrary: fc.nat(320_000) },
);

const stepArbitrary = fc.oneof(
  ...Object.entries(STEPS).map(([name, { weight, value = fc.constant(null) }]) => ({
    weight,
    arbitrary: fc.tuple(fc.constant(name), value, waitArbitrary),
  })),
);

/** Sequences of `[stepName, value, waitMs]`. */
export const sequenceArbitrary = fc.array(stepArbitrary, {
  maxLength: MAX_STEP_COUNT,
  size: "max",
});

/** Runs `steps` on a connected app. Rejects at the first violation, exception or failed recovery. */
export async function runSequence(steps) {
  const simulation = await createSimulation();
  const assertRecovery = createRecoveryAssertion(simulation);
  monitorHaptics(simulation);
  const checks = [monitorStopCommand, monitorScreenState, monitorIsolation, monitorSleep].map(
    (monitor) => monitor(simulation),
  );

  async function advance(durationMs) {
    let remainingMs = durationMs;
    do {
      await advanceTime(Math.min(remainingMs, CHECK_INTERVAL_MS));
      remainingMs -= CHECK_INTERVAL_MS;
      checks.forEach((check) => check());
      if (simulation.violations.length > 0) throw new Error(simulation.violations[0]);
    } while (remainingMs > 0);
  }

  function reportRejection(error) {
    simulation.reportViolation(`Unhandled rejection: ${error.stack}`);
  }

  nodeProcess.on("unhandledRejection", reportRejection);
  try {
    simulation.launch(true);
    await advance(CONNECT_MS);
    for (const [name, value, waitMs] of steps) {
      STEPS[name].run(simulation, value);
      await advance(0);
      if (waitMs > 0) await advance(waitMs);
    }
    await assertRecovery(advance);
  } finally {
    nodeProcess.off("unhandledRejection", reportRejection);
    jest.clearAllTimers();
    simulation.app.storage.sqlite.close();
  }
}
