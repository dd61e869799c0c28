import { type Clock, systemClock } from "core/utils/Clock"

/** A phone's clock, whose wall time the user can set ahead of or behind `baseClock`. */
export class FakePhoneClock implements Clock {
  wallTimeOffsetMs = 0

  constructor(private readonly baseClock = systemClock) {}

  getWallTimeMs(): number {
    return this.baseClock.getWallTimeMs() + this.wallTimeOffsetMs
  }

  getMonotonicTimeMs(): number {
    return this.baseClock.getMonotonicTimeMs()
  }
}
