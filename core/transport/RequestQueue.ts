import pull from "lodash/pull"

import { parseMessage } from "core/protocol/messageCodec"
import { ProtocolError } from "core/protocol/ProtocolError"
import type { RequestType } from "core/protocol/requests"
import { type Response, type ResultOf, resultSchemas } from "core/protocol/responses"

import { isLockError, LockError } from "./LockError"
import { REQUEST_TIMEOUT_MS } from "./LockTransport"
import type { LogEntry } from "./lockTypes"

const FIRMWARE_TIMEOUT_MS = 30_000

export interface Reply<Type extends RequestType> {
  result: ResultOf<Type>
  logEntry: LogEntry | null
}

export interface QueuedRequest<Type extends RequestType> {
  type: Type
  /** If it is aborted when the request's turn comes, the request is rejected with `cancelled`. */
  signal?: AbortSignal
  /** Called at the moment of writing. */
  createFields: () => object
  /** Called before the next frame is read or written, unlike the promise's continuation. */
  onResult: (result: ResultOf<Type>) => void
}

interface QueueHandlers {
  onWrite: (message: object) => void
  /** The connection must end. */
  onFailure: (cause: LockError) => void
}

interface Entry {
  type: RequestType
  signal?: AbortSignal
  createFields: () => object
  resolve: (response: Response) => void
  reject: (error: LockError) => void
  timer?: ReturnType<typeof setTimeout>
}

/** Writes requests one at a time, commands first, and matches them with their responses. */
export class RequestQueue {
  private readonly commands: Entry[] = []
  private readonly otherRequests: Entry[] = []
  private outstanding: Entry | null = null
  private lastId = 0
  private isClosed = false

  constructor(private readonly handlers: QueueHandlers) {}

  enqueue<Type extends RequestType>(request: QueuedRequest<Type>): Promise<Reply<Type>> {
    const { type, signal, createFields, onResult } = request
    return new Promise((resolve, reject) => {
      this.addEntry({
        type,
        signal,
        createFields,
        reject,
        resolve: (response) => {
          const result = parseMessage<ResultOf<Type>>(resultSchemas[type], response.result)
          resolve({ result, logEntry: response.logEntry ?? null })
          onResult(result)
        },
      })
    })
  }

  handleResponse(response: Response): void {
    const entry = this.outstanding
    if (!entry || response.id !== this.lastId) {
      throw new ProtocolError(`Response id ${response.id} matches no outstanding request`)
    }
    if (response.error) {
      const { error, logEntry, retryAfterMs } = response
      const message = `The lock refused ${entry.type} with ${error}`
      this.rejectOutstanding(entry, new LockError(error, message, { logEntry, retryAfterMs }))
    } else {
      entry.resolve(response)
    }
    clearTimeout(entry.timer)
    this.outstanding = null
    this.writeNextRequest()
  }

  /** Rejects every request, with a code that says whether the lock may have run it. */
  close(cause: LockError): void {
    this.isClosed = true
    if (this.outstanding) {
      const message = `${this.outstanding.type} was not answered: ${cause.message}`
      rejectEntry(this.outstanding, new LockError("connection_lost", message))
      this.outstanding = null
    }
    for (const entry of [...this.commands.splice(0), ...this.otherRequests.splice(0)]) {
      rejectUnwritten(entry, cause.message)
    }
  }

  private addEntry(entry: Entry): void {
    if (this.isClosed) {
      rejectUnwritten(entry, "the connection has ended")
      return
    }
    if (entry.type === "set_lock_state") {
      this.commands.push(entry)
      entry.timer = setTimeout(() => {
        pull(this.commands, entry)
        rejectUnwritten(entry, `the connection was busy for ${REQUEST_TIMEOUT_MS} ms`)
      }, REQUEST_TIMEOUT_MS)
    } else {
      this.otherRequests.push(entry)
    }
    this.writeNextRequest()
  }

  private writeNextRequest(): void {
    if (this.outstanding) {
      return
    }
    const entry = this.commands.shift() ?? this.otherRequests.shift()
    if (!entry) {
      return
    }
    if (entry.signal?.aborted) {
      rejectEntry(
        entry,
        new LockError("cancelled", `${entry.type} was not written: signal aborted`),
      )
      this.writeNextRequest()
      return
    }
    const timeoutMs = getTimeoutMs(entry.type)
    clearTimeout(entry.timer)
    entry.timer = setTimeout(() => {
      const message = `${entry.type} was not answered within ${timeoutMs} ms`
      this.rejectOutstanding(entry, new LockError("timeout", message))
    }, timeoutMs)
    this.outstanding = entry
    this.lastId += 1
    this.handlers.onWrite({ ...entry.createFields(), id: this.lastId, type: entry.type })
  }

  private rejectOutstanding(entry: Entry, error: LockError): void {
    rejectEntry(entry, error)
    if (isLockError(error, "timeout", "deadline_exceeded", "revoked", "share_expired")) {
      this.handlers.onFailure(error)
    }
  }
}

function getTimeoutMs(type: RequestType): number {
  return type === "start_firmware_update" || type === "commit_firmware"
    ? FIRMWARE_TIMEOUT_MS
    : REQUEST_TIMEOUT_MS
}

function rejectEntry(entry: Entry, error: LockError): void {
  clearTimeout(entry.timer)
  entry.reject(error)
}

function rejectUnwritten(entry: Entry, reason: string): void {
  rejectEntry(entry, new LockError("not_connected", `${entry.type} was not written: ${reason}`))
}
