const SEED = Number(process.env.PROPERTY_SEED ?? 20270108);
const RUN_MULTIPLIER = Number(process.env.PROPERTY_RUN_MULTIPLIER ?? 1);

export const PROPERTY_TIMEOUT_MS = 180_000 * RUN_MULTIPLIER;

/** Returns fast-check's parameters. The environment can ask for another seed and more runs. */
export function getPropertyParameters({ runCount, seedOffset = 0 }) {
  // The default bias toward small values would spend most of a few runs on trivial inputs.
  return { seed: SEED + seedOffset, numRuns: runCount * RUN_MULTIPLIER, unbiased: true };
}
