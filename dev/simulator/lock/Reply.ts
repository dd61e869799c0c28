import type { RequestType } from "core/protocol/requests"
import type { ResultOf } from "core/protocol/responses"
import type { LogEntry } from "core/transport/lockTypes"

/** The outcome of a request that succeeded. */
export interface Reply<Type extends RequestType = RequestType> {
  result: ResultOf<Type>
  logEntry?: LogEntry
  /** Runs after the response has been sent and before any status event. */
  afterResponse?: () => void
}
