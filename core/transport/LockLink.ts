import { concatBytes } from "@noble/hashes/utils.js"

import { getFrameBody, splitIntoPackets } from "core/protocol/frames"
import { ProtocolError } from "core/protocol/ProtocolError"
import { type ReceivedMessage, SecureChannel } from "core/protocol/SecureChannel"
import type { SessionKeys } from "core/protocol/sessionKeys"

import type { GattConnection } from "./GattClient"
import { LockError } from "./LockError"

interface LinkHandlers {
  /** Throws a `ProtocolError` for a message that violates the protocol. */
  onMessage: (received: ReceivedMessage) => void
  onFailure: (cause: LockError) => void
}

/** Carries messages over one GATT connection. */
export class LockLink {
  private readonly channel = new SecureChannel()
  private bufferedFrames: Uint8Array[] = []
  private lastWrite = Promise.resolve()
  private isClosed = false

  constructor(
    private readonly gattConnection: GattConnection,
    private readonly handlers: LinkHandlers,
  ) {}

  get mtu(): number {
    return this.gattConnection.mtu
  }

  startReceiving(): void {
    this.gattConnection.subscribe((packet) => {
      this.handlePacket(packet)
    })
  }

  setKeys({ phoneToLock, lockToPhone }: SessionKeys): void {
    this.channel.setSendKey(phoneToLock)
    this.channel.setReceiveKey(lockToPhone)
  }

  /** Holds `message` to share packets with the next `sendMessage`, and returns its frame's body. */
  bufferMessage(message: object): Uint8Array {
    const frame = this.channel.createFrame(message)
    this.bufferedFrames.push(frame)
    return getFrameBody(frame)
  }

  sendMessage(message: object): void {
    this.bufferMessage(message)
    const packets = splitIntoPackets(concatBytes(...this.bufferedFrames), this.mtu)
    this.bufferedFrames = []
    this.lastWrite = this.lastWrite.then(() => this.writePackets(packets))
  }

  /** Discards unwritten packets and ignores further input. */
  close(): void {
    this.isClosed = true
  }

  private async writePackets(packets: Uint8Array[]): Promise<void> {
    try {
      for (const packet of packets) {
        if (this.isClosed) {
          return
        }
        await this.gattConnection.write(packet)
      }
    } catch (error) {
      this.handlers.onFailure(new LockError("connection_lost", `Write failed: ${String(error)}`))
    }
  }

  private handlePacket(packet: Uint8Array): void {
    this.channel.appendPacket(packet)
    try {
      while (!this.isClosed) {
        const received = this.channel.readMessage()
        if (!received) {
          return
        }
        this.handlers.onMessage(received)
      }
    } catch (error) {
      if (!(error instanceof ProtocolError)) {
        throw error
      }
      this.handlers.onFailure(new LockError("protocol_error", error.message))
    }
  }
}
