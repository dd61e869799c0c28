import PQueue from "p-queue"

import { ProtocolError } from "core/protocol/ProtocolError"
import type { Clock } from "core/utils/Clock"

import { type HandshakeContext, runAdminHandshake } from "./handshakes"
import type { LockClient } from "./LockClient"
import { LockError } from "./LockError"

/** An authenticated connection and the rights that it has gained. */
export class OpenSession {
  hasAdminRights = false
  readonly client: LockClient
  // The lock remembers only its latest exchange, so overlapping ones would end the connection.
  private readonly adminHandshakes = new PQueue({ concurrency: 1 })

  constructor(
    private readonly context: HandshakeContext,
    private readonly clock: Clock,
    readonly close: (cause: LockError) => void,
  ) {
    this.client = context.client
  }

  async verifyAdminPin(pin: string): Promise<void> {
    try {
      await this.adminHandshakes.add(() => runAdminHandshake(this.context, pin, this.clock))
    } catch (error) {
      if (!(error instanceof ProtocolError)) {
        throw error
      }
      const cause = new LockError("protocol_error", error.message)
      this.close(cause)
      throw cause
    }
    this.hasAdminRights = true
  }
}
