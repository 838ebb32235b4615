import fc from 'fast-check';

/** The same cases on every run, unless SEED asks for others. */
export const SEED = Number(process.env.SEED ?? 20270107);

export const holds = (property, numRuns = 200) =>
  fc.assert(property, {seed: SEED, numRuns});
