import type { LockModel } from "app/models/locks/LockModel"
import { CONNECT_TIMEOUT_MS } from "core/transport/LockTransport"

export interface SessionRequestOptions {
  /** Aborting rejects the request with `cancelled`. It does not interrupt a task that has started. */
  signal?: AbortSignal
  /** One of many at once: the timeout does not run while the lock advertises and waits for a slot. */
  isBatch?: boolean
}

/** A user's action that is waiting for a session with `lock`. Times are monotonic. */
export class SessionRequest {
  /** An attempt waits for this, because one to a lock that has just left would block the radio. */
  hasNewAdvertisement = false
  private hasAttempted = false
  private deadlineMs: number

  constructor(
    readonly lock: LockModel,
    readonly options: SessionRequestOptions,
    nowMs: number,
    readonly resolve: (bleId: string) => void,
    readonly reject: (error: unknown) => void,
  ) {
    this.deadlineMs = nowMs + CONNECT_TIMEOUT_MS
  }

  isExpired(nowMs: number): boolean {
    return nowMs >= this.deadlineMs
  }

  handleAdvertisement(nowMs: number): void {
    this.hasNewAdvertisement = true
    if (this.options.isBatch && !this.hasAttempted) {
      this.deadlineMs = nowMs + CONNECT_TIMEOUT_MS
    }
  }

  handleAttemptStart(): void {
    this.hasAttempted = true
  }

  handleAttemptFailure(): void {
    this.hasNewAdvertisement = false
  }
}
