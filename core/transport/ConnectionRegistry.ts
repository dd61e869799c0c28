import type { Clock } from "core/utils/Clock"
import { Emitter } from "core/utils/Emitter"

import type { GattClient } from "./GattClient"
import { LockConnection } from "./LockConnection"
import { LockError } from "./LockError"
import type { DisconnectionEvent, StatusEvent } from "./LockTransport"
import type { OpenSession } from "./OpenSession"

/** Holds at most one connection for each `bleId`, and gathers their events. */
export class ConnectionRegistry {
  readonly statuses = new Emitter<StatusEvent>()
  readonly disconnections = new Emitter<DisconnectionEvent>()
  private readonly connections = new Map<string, LockConnection>()

  constructor(
    private readonly gattClient: GattClient,
    private readonly clock: Clock,
  ) {}

  /** Cancels any connection to `bleId` and returns a new one, not yet opened. */
  replaceConnection(bleId: string): LockConnection {
    this.cancelConnection(bleId)
    const connection = new LockConnection(this.gattClient, this.clock, bleId, {
      onStatus: (status) => {
        this.statuses.emit({ bleId, status })
      },
      onClose: (cause, wasOpen) => {
        this.connections.delete(bleId)
        if (wasOpen && cause.code !== "cancelled") {
          this.disconnections.emit({ bleId, cause })
        }
      },
    })
    this.connections.set(bleId, connection)
    return connection
  }

  cancelConnection(bleId: string): void {
    this.connections.get(bleId)?.close(new LockError("cancelled", "The app ended the connection"))
  }

  findSession(bleId: string): OpenSession | null {
    return this.connections.get(bleId)?.session ?? null
  }

  getSession(bleId: string): OpenSession {
    const session = this.findSession(bleId)
    if (!session) {
      throw new LockError("not_connected", "No session is open with the lock")
    }
    return session
  }
}
