const INITIAL_BACKOFFS_MS = [2_000, 4_000, 8_000]
const MAX_BACKOFF_MS = 30_000

/** The delay before the next automatic attempt, after `failureCount` (1 or more) in a row. */
export function getBackoffMs(failureCount: number): number {
  return INITIAL_BACKOFFS_MS[failureCount - 1] ?? MAX_BACKOFF_MS
}
