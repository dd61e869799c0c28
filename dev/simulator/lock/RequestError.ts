import type { ErrorCode } from "core/protocol/fields"
import type { LogEntry } from "core/transport/lockTypes"

/** A refusal that the lock sends to the phone. */
export class RequestError extends Error {
  override readonly name = "RequestError"

  constructor(
    readonly code: ErrorCode,
    readonly details: { retryAfterMs?: number; logEntry?: LogEntry } = {},
  ) {
    super(`The lock refused the request with ${code}`)
  }
}
