import { randomBytes } from "@noble/hashes/utils.js"

import { CpaceInitiator } from "core/protocol/CpaceInitiator"
import { NONCE_BYTE_COUNT } from "core/protocol/fields"
import { getFrameBody } from "core/protocol/frames"
import { pinReplySchema } from "core/protocol/handshakeMessages"
import { parseMessage, type RawMessage } from "core/protocol/messageCodec"
import { resultSchemas } from "core/protocol/responses"
import { SecureChannel } from "core/protocol/SecureChannel"
import {
  createCredentialSalt,
  deriveSessionKeys,
  hashChallenge,
  type SessionKeys,
} from "core/protocol/sessionKeys"
import type { Credential } from "core/transport/credentialCodec"
import type { AccessLevel } from "core/transport/lockTypes"
import type { PeripheralLinkListener } from "dev/simulator/radio/Peripheral"
import type { SimulatedLock } from "dev/simulator/SimulatedLock"

/**
 * A phone for tests of the lock's rules. It sends any message, with no radio in between, so every
 * answer except a command's is available synchronously.
 */
export class RawClient {
  isConnected = true
  receivedPacketCount = 0
  /** Every message after the challenge, in arrival order. */
  readonly messages: RawMessage[] = []
  readonly lockListener: PeripheralLinkListener
  private readonly channel = new SecureChannel()
  private challengeHash: Uint8Array = new Uint8Array(0)
  private lastRequestId = 0

  constructor(
    private readonly lock: SimulatedLock,
    mtu = 185,
  ) {
    this.lockListener = lock.acceptConnection({
      mtu,
      notify: (packet) => this.receivePacket(packet),
      close: () => this.disconnect(),
      drop: () => this.disconnect(),
    })
    this.lockListener.onSubscribe()
  }

  /** The response to the latest request, if it has arrived. */
  get lastResponse(): RawMessage | undefined {
    return this.messages.find(({ id }) => id === this.lastRequestId)
  }

  disconnect(): void {
    this.isConnected = false
    this.lockListener.onDisconnect()
  }

  sendRequest(type: string, fields: object = {}): RawMessage | undefined {
    this.lastRequestId += 1
    this.sendMessage({ id: this.lastRequestId, type, ...fields })
    return this.lastResponse
  }

  startCredentialHandshake({ credentialId, key, ticket }: Credential): void {
    const nonce = randomBytes(NONCE_BYTE_COUNT)
    const type = "start_credential_handshake"
    const body = this.sendMessage({ type, credentialId, nonce, ticket })
    this.setKeys(deriveSessionKeys(key, createCredentialSalt(this.challengeHash, body)))
  }

  /** Returns the lock's `pin_reply` or `rejected`, and whether `pin` was correct. */
  startPinHandshake(level: AccessLevel, pin: string): RawMessage & { isPinCorrect: boolean } {
    const initiator = this.createInitiator(level, pin)
    const { nonce, point } = initiator
    this.sendMessage({ type: "start_pin_handshake", level, nonce, point })
    const answer = this.messages.at(-1)
    const { data: reply } = pinReplySchema.safeParse(answer)
    const proof = reply && initiator.verifyReply(reply)
    if (proof) this.setKeys(proof.keys)
    return { ...answer, isPinCorrect: Boolean(proof) }
  }

  /** Confirms the exchange if `pin` is correct. Returns the response to `start_admin_handshake`. */
  runAdminHandshake(pin: string, phoneTimeMs = Date.now()): RawMessage | undefined {
    const initiator = this.createInitiator("admin", pin)
    const { nonce, point } = initiator
    const response = this.sendRequest("start_admin_handshake", { nonce, point })
    if (!response?.result) return response
    const reply = parseMessage(resultSchemas.start_admin_handshake, response.result)
    const proof = initiator.verifyReply(reply)
    if (proof) {
      this.sendRequest("confirm_admin_handshake", { tag: proof.tag, phoneTimeMs })
      this.setKeys(proof.keys)
    }
    return response
  }

  createInitiator(level: AccessLevel, pin: string): CpaceInitiator {
    return new CpaceInitiator(this.challengeHash, { pin, level, serial: this.lock.serial })
  }

  /** Returns the frame's body. */
  sendMessage(message: object): Uint8Array {
    const frame = this.channel.createFrame(message)
    this.lockListener.onPacket(frame)
    return getFrameBody(frame)
  }

  private setKeys(keys: SessionKeys): void {
    this.channel.setSendKey(keys.phoneToLock)
    this.channel.setReceiveKey(keys.lockToPhone)
  }

  private receivePacket(packet: Uint8Array): void {
    this.receivedPacketCount += 1
    this.channel.appendPacket(packet)
    const received = this.channel.readMessage()
    if (received?.message.type === "challenge") {
      this.challengeHash = hashChallenge(received.body)
    } else if (received) {
      this.messages.push(received.message)
    }
  }
}
