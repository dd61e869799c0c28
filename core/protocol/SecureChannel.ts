import { concatBytes } from "@noble/hashes/utils.js"

import { FrameCipher } from "./FrameCipher"
import { FrameDecoder } from "./FrameDecoder"
import { encodeFrame, ENCRYPTED_MARKER, PLAINTEXT_MARKER } from "./frames"
import { decodeMessage, encodeMessage, type RawMessage } from "./messageCodec"
import { ProtocolError } from "./ProtocolError"

export interface ReceivedMessage {
  message: RawMessage
  /** The frame's body as received, marker included. Handshakes hash it. */
  body: Uint8Array
  isEncrypted: boolean
}

/** One peer's end of a connection: converts messages to frames, and packets to messages. */
export class SecureChannel {
  private readonly decoder = new FrameDecoder()
  private sendCipher: FrameCipher | null = null
  private receiveCipher: FrameCipher | null = null
  private hasReceivedEncryptedFrame = false

  /** Encrypts every later outgoing frame with `key`, starting at nonce 0. */
  setSendKey(key: Uint8Array): void {
    this.sendCipher = new FrameCipher(key)
  }

  /** Decrypts every frame not yet read with `key`, starting at nonce 0. */
  setReceiveKey(key: Uint8Array): void {
    this.receiveCipher = new FrameCipher(key)
  }

  /** Returns the frame for `message`, which is plaintext until a send key is set. */
  createFrame(message: object): Uint8Array {
    const bytes = encodeMessage(message)
    const body = this.sendCipher
      ? concatBytes(Uint8Array.of(ENCRYPTED_MARKER), this.sendCipher.encrypt(bytes))
      : concatBytes(Uint8Array.of(PLAINTEXT_MARKER), bytes)
    return encodeFrame(body)
  }

  appendPacket(packet: Uint8Array): void {
    this.decoder.appendPacket(packet)
  }

  /**
   * Returns the next message, or null until its frame is complete. Frames are read one at a time
   * because a message can change the key of the next frame in the same packet. After a
   * `ProtocolError` the caller must end the connection.
   */
  readMessage(): ReceivedMessage | null {
    const body = this.decoder.readBody()
    if (!body) {
      return null
    }
    const message = decodeMessage(this.openBody(body))
    return { message, body, isEncrypted: body[0] === ENCRYPTED_MARKER }
  }

  private openBody(body: Uint8Array): Uint8Array {
    const payload = body.subarray(1)
    switch (body[0]) {
      case PLAINTEXT_MARKER:
        if (this.hasReceivedEncryptedFrame) {
          throw new ProtocolError("Received a plaintext frame after an encrypted frame")
        }
        return payload
      case ENCRYPTED_MARKER:
        if (!this.receiveCipher) {
          throw new ProtocolError("Received an encrypted frame before the handshake")
        }
        this.hasReceivedEncryptedFrame = true
        return this.receiveCipher.decrypt(payload)
      default:
        throw new ProtocolError(`Frame marker is ${String(body[0])}, expected 0 or 1`)
    }
  }
}
