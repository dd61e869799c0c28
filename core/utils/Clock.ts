// React Native provides this global, but its type definitions omit it.
declare const performance: { now(): number }

export interface Clock {
  /** Milliseconds since the Unix epoch. The user can change this value in either direction. */
  getWallTimeMs(): number
  /** Milliseconds since an arbitrary origin. Never decreases, but may pause during device sleep. */
  getMonotonicTimeMs(): number
}

export const systemClock: Clock = {
  getWallTimeMs: () => Date.now(),
  getMonotonicTimeMs: () => performance.now(),
}
