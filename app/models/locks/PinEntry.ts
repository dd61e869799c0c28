import { action, computed, makeObservable, observable } from "mobx"

import { isLockError, type LockErrorDetails } from "core/transport/LockError"
import type { AccessLevel } from "core/transport/lockTypes"
import type { Clock } from "core/utils/Clock"

/** The PIN field of a pairing form, and the wait that the lock reported for the last attempt. */
export class PinEntry {
  text = ""
  /** The only level that the wait applies to, or null if it applies to both. */
  blockedLevel: AccessLevel | null = null
  /** Monotonic time. */
  private retryAtMs: number | null = null
  private attemptController: AbortController | null = null

  constructor(private readonly time: Clock) {
    makeObservable<this, "retryAtMs" | "setBlock">(this, {
      text: observable,
      blockedLevel: observable,
      retryAtMs: observable,
      retryInSeconds: computed,
      setText: action,
      setBlock: action,
    })
  }

  /** For display only: the lock throttles each level separately, so an attempt may still succeed. */
  get retryInSeconds(): number {
    if (this.retryAtMs === null) {
      return 0
    }
    return Math.max(0, Math.ceil((this.retryAtMs - this.time.getMonotonicTimeMs()) / 1_000))
  }

  setText(text: string): void {
    this.text = text
  }

  /** Calls `sendPin` with the text, and settles as it does. `cancel` aborts `signal`. */
  async submit<Result>(
    sendPin: (pin: string, signal: AbortSignal) => Promise<Result>,
  ): Promise<Result> {
    this.attemptController = new AbortController()
    try {
      return await sendPin(this.text, this.attemptController.signal)
    } catch (error) {
      if (isLockError(error, "pin_rejected", "throttled")) {
        this.setBlock(error.details)
      }
      throw error
    }
  }

  cancel(): void {
    this.attemptController?.abort()
  }

  private setBlock({ retryAfterMs = 0, blockedLevel }: LockErrorDetails): void {
    this.retryAtMs = this.time.getMonotonicTimeMs() + retryAfterMs
    this.blockedLevel = blockedLevel ?? null
  }
}
