import type { AccessLevel, LogEntry } from "core/transport/lockTypes"

export type LockErrorCode =
  // Detected by the phone.
  | "out_of_range" // No session was opened: the attempt failed or reached the connect timeout.
  | "not_connected" // The request was not written, so the lock did not run it.
  | "connection_lost" // The request was written and the connection ended. It may have run.
  | "timeout" // The request was written and not answered in time. It may have run.
  | "cancelled" // The app ended the attempt, or withdrew the request before it was written.
  | "bluetooth_unavailable"
  | "protocol_error" // A malformed frame, or a challenge with another serial.
  | "unsupported_version"
  | "missing_credential" // The credential is absent from the keychain or cannot be decoded.
  | "pin_rejected"
  // Reported by the lock.
  | "unknown_credential"
  | "share_expired"
  | "revoked"
  | "forbidden"
  | "throttled"
  | "pin_conflict"
  | "deadline_exceeded"
  | "jammed"
  | "battery_low"
  | "table_full"
  | "image_rejected"
  | "busy"
  | "invalid_request"

export interface LockErrorDetails {
  /** Time until the lock checks a PIN again. Set when a block is running or has just started. */
  retryAfterMs?: number
  /** Set if `retryAfterMs` applies to this level only, and the lock still checks the other. */
  blockedLevel?: AccessLevel
  /** With `throttled`: the one level at which the lock did check the PIN, and found it wrong. */
  rejectedLevel?: AccessLevel
  /** Admin PIN attempts left before the next block. */
  remainingAttemptCount?: number
  /** The log entry that the failed request produced. */
  logEntry?: LogEntry
}

/** The only error type that `LockTransport` throws. `message` never contains a PIN or a key. */
export class LockError extends Error {
  override readonly name = "LockError"

  constructor(
    readonly code: LockErrorCode,
    message: string,
    readonly details: LockErrorDetails = {},
  ) {
    super(message)
  }
}

export function isLockError(error: unknown, ...codes: LockErrorCode[]): error is LockError {
  return error instanceof LockError && codes.includes(error.code)
}
