import { action, computed, makeObservable, observable } from "mobx"

import { isLockError } from "core/transport/LockError"
import type { Clock } from "core/utils/Clock"

/** The PIN field of a pairing form, and the wait that the lock reported for the last attempt. */
export class PinEntry {
  text = ""
  /** Monotonic time. */
  private retryAtMs: number | null = null

  constructor(private readonly time: Clock) {
    makeObservable<this, "retryAtMs" | "setRetryDelay">(this, {
      text: observable,
      retryAtMs: observable,
      retryInSeconds: computed,
      setText: action,
      setRetryDelay: action,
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

  /** Calls `sendPin` with the text, and settles as it does. */
  async submit<Result>(sendPin: (pin: string) => Promise<Result>): Promise<Result> {
    try {
      return await sendPin(this.text)
    } catch (error) {
      if (isLockError(error, "pin_rejected", "throttled")) {
        this.setRetryDelay(error.details.retryAfterMs ?? 0)
      }
      throw error
    }
  }

  private setRetryDelay(delayMs: number): void {
    this.retryAtMs = this.time.getMonotonicTimeMs() + delayMs
  }
}
