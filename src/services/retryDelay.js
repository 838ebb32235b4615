const INITIAL_DELAY_MS = 1_000;
const MAX_DELAY_MS = 30_000;

/** Exponential backoff, with jitter so that devices don't all retry at once. */
export function getRetryDelay(failureCount) {
  const delayMs = Math.min(INITIAL_DELAY_MS * 2 ** failureCount, MAX_DELAY_MS);
  return delayMs * (0.75 + Math.random() / 4);
}
