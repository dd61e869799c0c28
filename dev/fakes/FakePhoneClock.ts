import { type Clock, systemClock } from "core/utils/Clock"

/** A phone's clock, whose wall time the user can set ahead of or behind `systemClock`. */
export class FakePhoneClock implements Clock {
  wallTimeOffsetMs = 0

  getWallTimeMs(): number {
    return systemClock.getWallTimeMs() + this.wallTimeOffsetMs
  }

  getMonotonicTimeMs(): number {
    return systemClock.getMonotonicTimeMs()
  }
}
