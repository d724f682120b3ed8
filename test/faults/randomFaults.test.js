import * as fc from "fast-check";
import { runSequence } from "./runSequence";
import { sequenceArbitrary } from "./sequences";

const RUN_COUNT = Number(process.env.FAULT_RUN_COUNT ?? 1100);
const SEED = Number(process.env.FAULT_SEED ?? 1);
const TIMEOUT_MS = 120_000 + RUN_COUNT * 1000;

test(
  `the invariants hold and the app recovers in ${RUN_COUNT} random sequences from seed ${SEED}`,
  () =>
    fc.assert(fc.asyncProperty(sequenceArbitrary, runSequence), {
      numRuns: RUN_COUNT,
      seed: SEED,
      // The default bias favours short sequences and the first values of each list.
      unbiased: true,
      includeErrorInReport: true,
    }),
  TIMEOUT_MS,
);
