import type { Clock } from "core/utils/Clock"
import type { Unsubscribe } from "core/utils/Emitter"

import { toLockStatus } from "./conversions"
import type { GattClient } from "./GattClient"
import { type HandshakeContext, receiveChallenge } from "./handshakes"
import { LockClient } from "./LockClient"
import { LockError } from "./LockError"
import type { LockSession, LockStatus } from "./lockTypes"
import { OpenSession } from "./OpenSession"

interface ConnectionHandlers {
  /** Reports the statuses after the one that `open` returned. */
  onStatus: (status: LockStatus) => void
  /** Called once. `wasOpen` is false if `open` rejects instead. */
  onClose: (cause: LockError, wasOpen: boolean) => void
}

export interface OpenOptions<Access> {
  serial: string
  label: string
  timeoutMs: number
  /** Runs between the challenge and `open_session`, and must set the session keys. */
  authenticate: (context: HandshakeContext) => Access | Promise<Access>
}

interface OpenResult<Access> {
  access: Access
  session: LockSession
}

/** The life cycle of one connection, from the attempt to its end. It cannot be reopened. */
export class LockConnection {
  /** Null until `open` has succeeded. */
  session: OpenSession | null = null
  private client: LockClient | null = null
  private latestStatus: LockStatus | null = null
  private isClosed = false
  private connectTimer: ReturnType<typeof setTimeout> | undefined
  private rejectOpen: ((error: LockError) => void) | null = null
  private unsubscribeFromBluetoothState: Unsubscribe | null = null

  constructor(
    private readonly gattClient: GattClient,
    private readonly clock: Clock,
    private readonly bleId: string,
    private readonly handlers: ConnectionHandlers,
  ) {}

  open<Access>(options: OpenOptions<Access>): Promise<OpenResult<Access>> {
    return new Promise((resolve, reject) => {
      this.rejectOpen = reject
      this.connectTimer = setTimeout(() => {
        this.close(new LockError("timeout", `No session within ${options.timeoutMs} ms`))
      }, options.timeoutMs)
      this.openSession(options).then(resolve, (error: unknown) => {
        this.close(
          error instanceof LockError ? error : new LockError("protocol_error", String(error)),
        )
      })
    })
  }

  close(cause: LockError): void {
    if (this.isClosed) {
      return
    }
    this.isClosed = true
    clearTimeout(this.connectTimer)
    this.unsubscribeFromBluetoothState?.()
    this.client?.close(cause)
    this.gattClient.disconnect(this.bleId)
    this.rejectOpen?.(
      cause.code === "timeout" || cause.code === "connection_lost"
        ? new LockError("out_of_range", cause.message)
        : cause,
    )
    this.handlers.onClose(cause, this.session !== null)
  }

  private async openSession<Access>(options: OpenOptions<Access>): Promise<OpenResult<Access>> {
    this.watchBluetoothState()
    const client = await this.connectClient(options.timeoutMs)
    const context = await receiveChallenge(client, options.serial)
    const access = await options.authenticate(context)
    const { result } = await client.sendRequest("open_session", {
      phoneTimeMs: this.clock.getWallTimeMs(),
      label: options.label,
    })
    this.assertNotClosed()
    clearTimeout(this.connectTimer)
    this.rejectOpen = null
    this.session = new OpenSession(context, this.clock, (cause) => {
      this.close(cause)
    })
    // A status event can follow the response within one packet, before any caller could apply it.
    const status = this.latestStatus ?? toLockStatus(result.status)
    const { firmwareVersion, features } = result
    return { access, session: { model: context.model, firmwareVersion, features, status } }
  }

  private watchBluetoothState(): void {
    this.unsubscribeFromBluetoothState = this.gattClient.subscribeToBluetoothState((state) => {
      if (state !== "on" && state !== "unknown") {
        this.close(new LockError("bluetooth_unavailable", `Bluetooth state is ${state}`))
      }
    })
    // The listener may already have been called with the current state.
    if (this.isClosed) {
      this.unsubscribeFromBluetoothState()
    }
  }

  private async connectClient(timeoutMs: number): Promise<LockClient> {
    this.assertNotClosed()
    const gattConnection = await this.gattClient
      .connect(this.bleId, timeoutMs, () => {
        this.close(new LockError("connection_lost", "The Bluetooth connection ended"))
      })
      .catch((error: unknown) => {
        throw new LockError("out_of_range", `Bluetooth connect failed: ${String(error)}`)
      })
    this.assertNotClosed()
    this.client = new LockClient(gattConnection, this.clock, {
      onStatus: (message) => {
        this.latestStatus = toLockStatus(message)
        if (this.session) {
          this.handlers.onStatus(this.latestStatus)
        }
      },
      onFailure: (cause) => {
        this.close(cause)
      },
    })
    return this.client
  }

  /** Stops the steps of `open`, which `close` has already rejected with the actual cause. */
  private assertNotClosed(): void {
    if (this.isClosed) {
      throw new LockError("cancelled", "The connection closed while opening")
    }
  }
}
