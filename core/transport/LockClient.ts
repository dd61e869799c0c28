import noop from "lodash/noop"

import { rejectedSchema } from "core/protocol/handshakeMessages"
import { parseMessage } from "core/protocol/messageCodec"
import { ProtocolError } from "core/protocol/ProtocolError"
import { type RequestOf, requestSchema, type RequestType } from "core/protocol/requests"
import {
  responseSchema,
  type ResultOf,
  statusEventSchema,
  type StatusMessage,
} from "core/protocol/responses"
import type { ReceivedMessage } from "core/protocol/SecureChannel"
import type { Clock } from "core/utils/Clock"

import { validateArgument } from "./arguments"
import type { GattConnection } from "./GattClient"
import { LockError } from "./LockError"
import { LockLink } from "./LockLink"
import { type Reply, RequestQueue } from "./RequestQueue"

const KEEP_ALIVE_INTERVAL_MS = 30_000
const COMMAND_DEADLINE_MS = 3_000
const HANDSHAKE_MESSAGE_TYPES = ["challenge", "pin_reply", "rejected"]

interface ClientHandlers {
  onStatus: (status: StatusMessage) => void
  /** The owner must call `close`. */
  onFailure: (cause: LockError) => void
}

/** Sends requests over one link, and routes the lock's responses, events and handshake messages. */
export class LockClient {
  readonly link: LockLink
  private readonly queue: RequestQueue
  private resolveHandshakeMessage: ((received: ReceivedMessage) => void) | null = null
  private keepAliveTimer: ReturnType<typeof setTimeout> | undefined
  /** When the lock sent its challenge, on the monotonic clock. Latency only makes it later. */
  private challengeTimeMs = 0

  constructor(
    gattConnection: GattConnection,
    private readonly clock: Clock,
    private readonly handlers: ClientHandlers,
  ) {
    this.link = new LockLink(gattConnection, {
      onMessage: (received) => {
        this.handleMessage(received)
      },
      onFailure: handlers.onFailure,
    })
    this.queue = new RequestQueue({
      onWrite: (message) => {
        this.restartKeepAliveTimer()
        this.link.sendMessage(message)
      },
      onFailure: handlers.onFailure,
    })
  }

  /** Resolves with the next plaintext message. Never settles if the connection ends first. */
  receiveHandshakeMessage(): Promise<ReceivedMessage> {
    return new Promise((resolve) => {
      this.resolveHandshakeMessage = resolve
    })
  }

  /** `onResult` runs before the next frame is read or written. */
  async sendRequest<Type extends RequestType>(
    type: Type,
    fields: Omit<RequestOf<Type>, "type">,
    onResult?: () => void,
  ): Promise<Reply<Type>> {
    const request = validateArgument(requestSchema, { ...fields, type })
    return this.queue.enqueue({
      type,
      createFields: () => request,
      onResult: (result) => {
        onResult?.()
        this.handleResult(result)
      },
    })
  }

  sendCommand(
    state: StatusMessage["state"],
    signal?: AbortSignal,
  ): Promise<Reply<"set_lock_state">> {
    return this.queue.enqueue({
      type: "set_lock_state",
      signal,
      createFields: () => {
        const connectionElapsedMs = this.clock.getMonotonicTimeMs() - this.challengeTimeMs
        return { state, deadlineMs: Math.floor(connectionElapsedMs + COMMAND_DEADLINE_MS) }
      },
      onResult: (result) => {
        this.handleResult(result)
      },
    })
  }

  close(cause: LockError): void {
    clearTimeout(this.keepAliveTimer)
    this.link.close()
    this.queue.close(cause)
  }

  private handleMessage(received: ReceivedMessage): void {
    const { message, isEncrypted } = received
    if (!isEncrypted) {
      this.handlePlaintextMessage(received)
    } else if (message.type === undefined) {
      this.queue.handleResponse(parseMessage(responseSchema, message))
    } else if (message.type === "status") {
      this.handleStatus(parseMessage(statusEventSchema, message).status)
    }
  }

  private handlePlaintextMessage(received: ReceivedMessage): void {
    const { message } = received
    if (typeof message.type !== "string") {
      throw new ProtocolError("Plaintext message has no type")
    }
    if (!HANDSHAKE_MESSAGE_TYPES.includes(message.type)) {
      return
    }
    if (this.resolveHandshakeMessage) {
      this.resolveHandshakeMessage(received)
      this.resolveHandshakeMessage = null
      return
    }
    // A credential handshake has no reply to wait for, so its refusal arrives unrequested.
    const { error, retryAfterMs } = parseMessage(rejectedSchema, message)
    const errorMessage = `The lock rejected the handshake with ${error}`
    this.handlers.onFailure(new LockError(error, errorMessage, { retryAfterMs }))
  }

  private handleResult(result: ResultOf<RequestType>): void {
    if ("status" in result) {
      this.handleStatus(result.status)
    }
  }

  private handleStatus(status: StatusMessage): void {
    this.challengeTimeMs = this.clock.getMonotonicTimeMs() - status.connectionElapsedMs
    this.handlers.onStatus(status)
  }

  private restartKeepAliveTimer(): void {
    clearTimeout(this.keepAliveTimer)
    this.keepAliveTimer = setTimeout(() => {
      // A failure that matters ends the connection, and is reported as a disconnection.
      this.sendRequest("get_status", {}).catch(noop)
    }, KEEP_ALIVE_INTERVAL_MS)
  }
}
