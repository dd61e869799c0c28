import type { AccessLevel } from "core/transport/lockTypes"
import type { Clock } from "core/utils/Clock"

import type { AttemptCounter, LockMemory } from "./LockMemory"
import { RequestError } from "./RequestError"

const COUNTERS: AttemptCounter[] = ["user", "admin", "session"]
const ATTEMPTS_PER_BLOCK = 3
const SHORT_BLOCK_MS = 60_000
const LONG_BLOCK_MS = 3_600_000
const LONG_BLOCK_ATTEMPT_COUNT = 12

interface Attempt {
  remainingAttemptCount: number
  /** Set if this attempt started a block. */
  retryAfterMs?: number
}

export class PinThrottle {
  private readonly blockEndTimesMs = new Map<AttemptCounter, number>()

  constructor(
    private readonly memory: LockMemory,
    private readonly hostClock: Clock,
  ) {}

  /** Throws `throttled`, without counting, during a block. */
  countAttempt(counter: AttemptCounter): Attempt {
    const retryAfterMs = this.getRemainingBlockMs(counter)
    if (retryAfterMs > 0) throw new RequestError("throttled", { retryAfterMs })
    this.memory.attemptCounts[counter] += 1
    const countSinceBlock = this.memory.attemptCounts[counter] % ATTEMPTS_PER_BLOCK
    return countSinceBlock === 0
      ? { remainingAttemptCount: 0, retryAfterMs: this.startBlock(counter) }
      : { remainingAttemptCount: ATTEMPTS_PER_BLOCK - countSinceBlock }
  }

  /** Clears the counts and blocks that proof of the PIN of `level` clears. */
  clearCounters(level: AccessLevel): void {
    for (const counter of level === "admin" ? COUNTERS : [level]) {
      this.memory.attemptCounts[counter] = 0
      this.blockEndTimesMs.delete(counter)
    }
  }

  getBlockedCounters(): AttemptCounter[] {
    return COUNTERS.filter((counter) => this.getRemainingBlockMs(counter) > 0)
  }

  /** Starts the blocks of `counters` from their beginning, and ends any other. */
  restartBlocks(counters: AttemptCounter[]): void {
    this.blockEndTimesMs.clear()
    counters.forEach((counter) => this.startBlock(counter))
  }

  /** Returns the block's duration. */
  private startBlock(counter: AttemptCounter): number {
    const isLong =
      counter !== "session" && this.memory.attemptCounts[counter] >= LONG_BLOCK_ATTEMPT_COUNT
    const durationMs = isLong ? LONG_BLOCK_MS : SHORT_BLOCK_MS
    this.blockEndTimesMs.set(counter, this.hostClock.getMonotonicTimeMs() + durationMs)
    return durationMs
  }

  private getRemainingBlockMs(counter: AttemptCounter): number {
    const endTimeMs = this.blockEndTimesMs.get(counter)
    return endTimeMs === undefined ? 0 : Math.ceil(endTimeMs - this.hostClock.getMonotonicTimeMs())
  }
}
