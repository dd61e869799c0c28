import { createAtom } from "mobx"

import type { Clock } from "core/utils/Clock"

const TICK_INTERVAL_MS = 1_000

/** An observable clock: a component or computed value that reads it updates every second. */
export class TimeStore implements Clock {
  private timer: ReturnType<typeof setInterval> | undefined
  private readonly atom = createAtom(
    "time",
    () => {
      this.timer = setInterval(() => {
        this.atom.reportChanged()
      }, TICK_INTERVAL_MS)
    },
    () => {
      clearInterval(this.timer)
    },
  )

  constructor(private readonly clock: Clock) {}

  getWallTimeMs(): number {
    this.atom.reportObserved()
    return this.clock.getWallTimeMs()
  }

  getMonotonicTimeMs(): number {
    this.atom.reportObserved()
    return this.clock.getMonotonicTimeMs()
  }
}
