/** For tests without a rendered app. They need Jest's fake timers. */

const STEP_MS = 10
const DEFAULT_TIMEOUT_MS = 120_000

export async function advanceTime(durationMs: number): Promise<void> {
  await jest.advanceTimersByTimeAsync(durationMs)
}

/** Advances simulated time until `condition` holds, and returns how long that took. */
export async function waitUntil(
  condition: () => boolean,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): Promise<number> {
  let elapsedMs = 0
  await advanceTime(0)
  while (!condition()) {
    if (elapsedMs >= timeoutMs) {
      throw new Error(`The condition was still false after ${timeoutMs} ms: ${String(condition)}`)
    }
    await advanceTime(STEP_MS)
    elapsedMs += STEP_MS
  }
  return elapsedMs
}

/** Advances simulated time until `promise` settles, and settles as it does. */
export async function waitForResult<Result>(promise: Promise<Result>): Promise<Result> {
  let isSettled = false
  void Promise.allSettled([promise]).then(() => (isSettled = true))
  await waitUntil(() => isSettled)
  return promise
}
