import { runInThisContext } from "node:vm";
import { advanceTime, CONNECT_MS } from "../support/testApp";
import { monitorHaptics } from "./invariants/haptics";
import { monitorIsolation } from "./invariants/isolation";
import { monitorScreenState } from "./invariants/screenState";
import { monitorSleep } from "./invariants/sleep";
import { monitorStopCommand } from "./invariants/stopCommand";
import { createRecoveryAssertion } from "./recovery";
import { STEPS } from "./sequences";
import { createSimulation } from "./simulation";

const CHECK_INTERVAL_MS = 1000;
// Jest gives tests a copy of `process`, which receives no events.
const nodeProcess = runInThisContext("process");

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
