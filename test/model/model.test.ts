import * as fc from 'fast-check';

import { runSequence } from './run-sequence';
import { sequenceArbitrary } from './steps';

/** A long run: `MODEL_SEQUENCE_COUNT=10000 npx jest test/model --selectProjects ios`. */
const SEQUENCE_COUNT = Number(process.env.MODEL_SEQUENCE_COUNT ?? 40);
const SEED = Number(process.env.MODEL_SEED ?? 1);
const TIMEOUT_MS = 60_000 + SEQUENCE_COUNT * 2000;

it(
  `keeps rows, files and notifications equal to the model in ${SEQUENCE_COUNT} sequences`,
  async () => {
    const property = fc.asyncProperty(sequenceArbitrary, runSequence);
    await fc.assert(property, { seed: SEED, numRuns: SEQUENCE_COUNT, includeErrorInReport: true });
  },
  TIMEOUT_MS,
);
