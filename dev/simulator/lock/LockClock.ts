import type { Clock } from "core/utils/Clock"

const STORE_INTERVAL_MS = 3_600_000

export interface LockClockSnapshot {
  isSet: boolean
  /** The lock's time minus the host's wall time, so that time passes between save and restore. */
  wallOffsetMs: number
}

/** The lock's time of day. It counts monotonic time, so a phone's wall time does not affect it. */
export class LockClock {
  isSet = false
  private storedTimeMs = 0
  /** The monotonic time at which the clock read `storedTimeMs`. Null without power. */
  private storedAtMs: number | null

  constructor(private readonly hostClock: Clock) {
    this.storedAtMs = hostClock.getMonotonicTimeMs()
  }

  getTimeMs(): number {
    return this.storedTimeMs + Math.floor(this.getElapsedMs())
  }

  setTime(timeMs: number): void {
    this.isSet = true
    this.storedTimeMs = timeMs
    this.storedAtMs = this.hostClock.getMonotonicTimeMs()
  }

  /** Makes the current time the one that the clock resumes from after a power loss. */
  storeTime(): void {
    if (this.storedAtMs === null) return
    const elapsedMs = Math.floor(this.getElapsedMs())
    this.storedTimeMs += elapsedMs
    this.storedAtMs += elapsedMs
  }

  /** Reverts to the last stored time. The hourly writes are computed here, so they need no timer. */
  losePower(): void {
    this.storedTimeMs += Math.floor(this.getElapsedMs() / STORE_INTERVAL_MS) * STORE_INTERVAL_MS
    this.storedAtMs = null
    this.isSet = false
  }

  restorePower(): void {
    this.storedAtMs = this.hostClock.getMonotonicTimeMs()
  }

  createSnapshot(): LockClockSnapshot {
    return { isSet: this.isSet, wallOffsetMs: this.getTimeMs() - this.hostClock.getWallTimeMs() }
  }

  restoreSnapshot({ isSet, wallOffsetMs }: LockClockSnapshot): void {
    this.setTime(Math.max(0, this.hostClock.getWallTimeMs() + wallOffsetMs))
    this.isSet = isSet
  }

  private getElapsedMs(): number {
    return this.storedAtMs === null ? 0 : this.hostClock.getMonotonicTimeMs() - this.storedAtMs
  }
}
