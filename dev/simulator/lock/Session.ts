import { hexToBytes } from "@noble/hashes/utils.js"

import { unsignedSchema } from "core/protocol/fields"
import { getMaxBulkMessageByteCount } from "core/protocol/frames"
import { encodeMessage, parseMessage, type RawMessage } from "core/protocol/messageCodec"
import { type Request, type RequestOf, requestSchema } from "core/protocol/requests"
import type { StatusMessage } from "core/protocol/responses"
import type { AccessLevel } from "core/transport/lockTypes"

import { admitCaller, type Caller, findAccessError, getCallerLabel } from "./callers"
import { CredentialRequests } from "./CredentialRequests"
import type { LockConnection, SentChallenge } from "./LockConnection"
import type { LockDevice } from "./LockDevice"
import { LOCK_MODELS } from "./lockModels"
import { takePage } from "./paging"
import type { Reply } from "./Reply"
import { RequestError } from "./RequestError"

interface PendingCommand {
  id: number
  cancel?: () => void
}

/** The encrypted part of a connection: request dispatch, access checks and status events. */
export class Session {
  private isOpen = false
  private lastRequestId = 0
  private pendingCommand: PendingCommand | null = null
  private credentialRequests: CredentialRequests | null = null

  /** After a PIN handshake, `pinLevel` is set, and `caller` is null until `create_credential`. */
  constructor(
    readonly device: LockDevice,
    readonly connection: LockConnection,
    readonly challenge: SentChallenge,
    private caller: Caller | null,
    private readonly pinLevel: AccessLevel | null,
  ) {}

  handleMessage(message: RawMessage): void {
    const id = parseMessage(unsignedSchema, message.id)
    if (this.isOpen) this.connection.restartIdleTimeout()
    try {
      const accessError = this.findAccessError()
      if (accessError) throw accessError
      if (id !== this.lastRequestId + 1) throw new RequestError("invalid_request")
      this.lastRequestId = id
      if (this.pendingCommand) throw new RequestError("busy")
      const reply = this.runRequest(id, parseRequest(message, this.connection.mtu))
      if (reply) this.respond(id, reply)
    } catch (error) {
      if (!(error instanceof RequestError)) throw error
      this.respond(id, error)
    }
  }

  /** Returns whether the session is open and still has access. Losing access ends the connection. */
  enforceAccess(): boolean {
    if (!this.isOpen) return false
    const accessError = this.findAccessError()
    if (!accessError) return true
    if (this.pendingCommand) {
      this.connection.send({ id: this.pendingCommand.id, error: accessError.code })
    }
    this.connection.close()
    return false
  }

  getStatus(): StatusMessage {
    const elapsedMs = this.device.hostClock.getMonotonicTimeMs() - this.challenge.sentAtMs
    return { ...this.device.getStatus(), connectionElapsedMs: Math.floor(elapsedMs) }
  }

  sendStatusEvent(): void {
    this.connection.send({ type: "status", status: this.getStatus() })
  }

  end(): void {
    this.isOpen = false
    this.pendingCommand?.cancel?.()
    this.pendingCommand = null
    this.device.firmwareSlot.abandonTransfer(this)
  }

  /** Returns null if the response follows later. */
  private runRequest(id: number, request: Request): Reply | null {
    if (request.type === "create_credential") return this.createCredential(request)
    const { caller } = this
    if (!caller) throw new RequestError("forbidden")
    if (request.type === "open_session") return this.openSession(caller, request)
    if (!this.isOpen) throw new RequestError("forbidden")
    switch (request.type) {
      case "set_lock_state":
        this.startCommand(id, caller, request)
        return null
      case "get_status":
        return { result: { status: this.getStatus() } }
      case "read_log":
        return this.readLog(caller, request)
      default:
        if (caller.share) throw new RequestError("forbidden")
        this.credentialRequests ??= new CredentialRequests(this, caller.credential)
        return this.credentialRequests.runRequest(request)
    }
  }

  private createCredential({ label }: RequestOf<"create_credential">): Reply<"create_credential"> {
    if (this.caller || !this.pinLevel) throw new RequestError("forbidden")
    this.device.throttle.clearCounters(this.pinLevel)
    const credential = this.device.accessTable.createCredential(this.pinLevel, label)
    this.caller = { credential, share: null }
    return {
      result: {
        credentialId: hexToBytes(credential.credentialId),
        key: hexToBytes(credential.key),
      },
    }
  }

  private openSession(caller: Caller, request: RequestOf<"open_session">): Reply<"open_session"> {
    if (this.isOpen) throw new RequestError("invalid_request")
    admitCaller(this.device, caller, request)
    this.isOpen = true
    this.connection.restartIdleTimeout()
    const { firmwareVersion } = this.device.memory
    const { features } = LOCK_MODELS[this.device.identity.model]
    return { result: { status: this.getStatus(), firmwareVersion, features } }
  }

  private startCommand(id: number, caller: Caller, request: RequestOf<"set_lock_state">): void {
    // `runCommand` can respond before it returns, so `pendingCommand` is set first.
    const command: PendingCommand = { id }
    this.pendingCommand = command
    command.cancel = this.device.bolt.runCommand({
      state: request.state,
      label: getCallerLabel(caller),
      deadlineAtMs: this.challenge.sentAtMs + request.deadlineMs,
      isAuthorized: () => this.enforceAccess(),
      onDeadlineExceeded: () => this.finishCommand(id, new RequestError("deadline_exceeded")),
      onFinish: (logEntry) =>
        this.finishCommand(
          id,
          logEntry.result === "ok"
            ? { result: { status: this.getStatus() }, logEntry }
            : new RequestError("jammed", { logEntry }),
        ),
    })
  }

  private finishCommand(id: number, outcome: Reply | RequestError): void {
    if (this.enforceAccess()) {
      this.pendingCommand = null
      this.respond(id, outcome)
    } else {
      this.device.publishChanges()
    }
  }

  private readLog({ share }: Caller, request: RequestOf<"read_log">): Reply<"read_log"> {
    const afterSequence = Math.max(request.afterSequence, share?.claims.afterSequence ?? 0)
    const { logEntries, hasGap } = this.device.log.readEntries(afterSequence)
    const { page, hasMore } = takePage(logEntries, this.connection.mtu)
    return { result: { logEntries: page, hasMore, hasGap } }
  }

  private respond(id: number, outcome: Reply | RequestError): void {
    if (outcome instanceof RequestError) {
      this.connection.send({ id, error: outcome.code, ...outcome.details })
      if (outcome.code === "revoked" || outcome.code === "share_expired") this.connection.close()
    } else {
      this.connection.send({ id, result: outcome.result, logEntry: outcome.logEntry })
      outcome.afterResponse?.()
    }
    this.device.publishChanges()
  }

  private findAccessError(): RequestError | null {
    return this.caller && findAccessError(this.device, this.caller)
  }
}

function parseRequest(message: RawMessage, mtu: number): Request {
  const { data: request } = requestSchema.safeParse(message)
  if (!request) throw new RequestError("invalid_request")
  if (
    request.type === "write_firmware" &&
    encodeMessage(message).length > getMaxBulkMessageByteCount(mtu)
  ) {
    throw new RequestError("invalid_request")
  }
  return request
}
