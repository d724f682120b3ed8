import * as fc from "fast-check";
import { FAULT_STEPS } from "./faultSteps";
import { RIDER_STEPS } from "./riderSteps";

export const STEPS = { ...RIDER_STEPS, ...FAULT_STEPS };
const MAX_STEP_COUNT = 40;

// Most defects need three or four particular steps in a row, which a draw from all steps rarely
// gives. Half of the sequences therefore draw from one of these subsets, with equal weights.
const STEP_SUBSETS = {
  recording: [
    "pressShutter",
    "quickAction",
    "markHilight",
    "pressCameraShutter",
    "pressCameraMode",
    "stepMode",
    "delayCommands",
    "delayReplies",
    "loseReplies",
    "losePackets",
    "omitStatuses",
    "delaySave",
    "dropLink",
    "suspendProcess",
    "clearFaults",
  ],
  lostStatus: ["pressShutter", "quickAction", "pressCameraShutter", "losePackets", "dropLink"],
  sleep: [
    "sleep",
    "connect",
    "pressShutter",
    "cancelPress",
    "setForeground",
    "restartApp",
    "switchCamera",
    "pressCameraPower",
    "delayCommands",
    "loseReplies",
    "delayShutdown",
    "suspendProcess",
  ],
  failedWake: [
    "sleep",
    "pressShutter",
    "cancelPress",
    "setBluetoothState",
    "setForeground",
    "restartApp",
  ],
  failedStop: ["pressShutter", "pressCameraShutter", "ignoreShutter", "delaySave", "clearFaults"],
  lateSleep: [
    "sleep",
    "pressShutter",
    "pressCameraShutter",
    "delayCommands",
    "loseReplies",
    "setForeground",
  ],
};

const waitArbitrary = fc.oneof(
  { weight: 80, arbitrary: fc.constant(0) },
  // Within one exchange; within a connect; across the timeouts; past the background idle timeout.
  { weight: 120, arbitrary: fc.nat(300) },
  { weight: 140, arbitrary: fc.nat(2500) },
  { weight: 59, arbitrary: fc.nat(17_000) },
  { weight: 1, arbitrary: fc.nat(320_000) },
);

function createSequenceArbitrary(stepNames, getWeight) {
  const stepArbitraries = stepNames.map((name) => ({
    weight: getWeight(STEPS[name]),
    arbitrary: fc.tuple(fc.constant(name), STEPS[name].value ?? fc.constant(null), waitArbitrary),
  }));
  return fc.array(fc.oneof(...stepArbitraries), { maxLength: MAX_STEP_COUNT, size: "max" });
}

/** Sequences of `[stepName, value, waitMs]`. */
export const sequenceArbitrary = fc.oneof(
  createSequenceArbitrary(Object.keys(STEPS), ({ weight }) => weight),
  fc.oneof(...Object.values(STEP_SUBSETS).map((names) => createSequenceArbitrary(names, () => 1))),
);
