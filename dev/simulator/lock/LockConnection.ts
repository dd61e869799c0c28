import { randomBytes } from "@noble/hashes/utils.js"

import { NONCE_BYTE_COUNT } from "core/protocol/fields"
import { getFrameBody, splitIntoPackets } from "core/protocol/frames"
import {
  PROTOCOL_VERSION,
  type StartHandshake,
  startHandshakeSchema,
} from "core/protocol/handshakeMessages"
import { parseMessage } from "core/protocol/messageCodec"
import { ProtocolError } from "core/protocol/ProtocolError"
import { type ReceivedMessage, SecureChannel } from "core/protocol/SecureChannel"
import {
  createCredentialSalt,
  deriveSessionKeys,
  hashChallenge,
  type SessionKeys,
} from "core/protocol/sessionKeys"
import type { PeripheralLink, PeripheralLinkListener } from "dev/simulator/radio/Peripheral"

import { getCallerKey, identifyCaller } from "./callers"
import type { LockDevice } from "./LockDevice"
import { answerPinExchange } from "./pinExchange"
import { RequestError } from "./RequestError"
import { Session } from "./Session"

const HANDSHAKE_TIMEOUT_MS = 10_000
const IDLE_TIMEOUT_MS = 90_000
const REJECTION_CLOSE_DELAY_MS = 1_000

export interface SentChallenge {
  hash: Uint8Array
  /** On the host's monotonic clock. */
  sentAtMs: number
}

/** The lock's side of one connection: frames, timeouts and the plaintext handshake. */
export class LockConnection implements PeripheralLinkListener {
  session: Session | null = null
  private readonly channel = new SecureChannel()
  private challenge: SentChallenge | null = null
  /** Applied at the phone's first encrypted frame, since a PIN handshake may be repeated. */
  private pendingSendKey: Uint8Array | null = null
  private hasCredentialHandshake = false
  private isAcceptingInput = true
  private closeTimer: ReturnType<typeof setTimeout> | undefined

  constructor(
    private readonly device: LockDevice,
    private readonly link: PeripheralLink,
  ) {
    device.connections.add(this)
    this.scheduleClose(HANDSHAKE_TIMEOUT_MS)
  }

  get mtu(): number {
    return this.link.mtu
  }

  onSubscribe(): void {
    if (this.challenge) {
      this.close()
      return
    }
    const { serial, model } = this.device.identity
    const nonce = randomBytes(NONCE_BYTE_COUNT)
    const frame = this.send({ type: "challenge", version: PROTOCOL_VERSION, serial, model, nonce })
    const sentAtMs = this.device.hostClock.getMonotonicTimeMs()
    this.challenge = { hash: hashChallenge(getFrameBody(frame)), sentAtMs }
  }

  onPacket(packet: Uint8Array): void {
    this.channel.appendPacket(packet)
    try {
      while (this.isAcceptingInput) {
        const received = this.channel.readMessage()
        if (!received) return
        this.handleMessage(received)
      }
    } catch (error) {
      if (!(error instanceof ProtocolError)) throw error
      this.close()
    }
  }

  onDisconnect(): void {
    this.endSession()
    this.device.connections.delete(this)
  }

  /** Returns the frame that was sent. */
  send(message: object): Uint8Array {
    const frame = this.channel.createFrame(message)
    splitIntoPackets(frame, this.mtu).forEach((packet) => this.link.notify(packet))
    return frame
  }

  replaceKeys(keys: SessionKeys): void {
    this.channel.setReceiveKey(keys.phoneToLock)
    this.channel.setSendKey(keys.lockToPhone)
  }

  restartIdleTimeout(): void {
    this.scheduleClose(IDLE_TIMEOUT_MS)
  }

  close(): void {
    this.endSession()
    this.link.close()
  }

  drop(): void {
    this.link.drop()
  }

  private handleMessage({ message, body, isEncrypted }: ReceivedMessage): void {
    if (isEncrypted) {
      if (this.pendingSendKey) this.channel.setSendKey(this.pendingSendKey)
      this.pendingSendKey = null
      this.session?.handleMessage(message)
      return
    }
    if (!this.challenge || this.hasCredentialHandshake) {
      throw new ProtocolError("Received a plaintext frame outside the handshake")
    }
    try {
      this.handleHandshake(parseMessage(startHandshakeSchema, message), body, this.challenge)
    } catch (error) {
      if (!(error instanceof RequestError)) throw error
      this.rejectHandshake(error)
    }
  }

  private handleHandshake(start: StartHandshake, body: Uint8Array, challenge: SentChallenge): void {
    const { device } = this
    if (start.type === "start_pin_handshake") {
      const { retryAfterMs } = device.throttle.countAttempt(start.level)
      const { reply, keys } = answerPinExchange(device, start.level, challenge.hash, start)
      this.send({ type: "pin_reply", ...reply, retryAfterMs })
      this.beginSession(new Session(device, this, challenge, null, start.level), keys)
      device.publishChanges()
    } else {
      this.hasCredentialHandshake = true
      const caller = identifyCaller(device, start.credentialId, start.ticket)
      const salt = createCredentialSalt(challenge.hash, body)
      const keys = deriveSessionKeys(getCallerKey(caller), salt)
      this.beginSession(new Session(device, this, challenge, caller, null), keys)
    }
  }

  private rejectHandshake({ code, details }: RequestError): void {
    this.send({ type: "rejected", error: code, ...details })
    if (code === "unknown_credential") {
      this.endSession()
      this.scheduleClose(REJECTION_CLOSE_DELAY_MS)
    }
  }

  private beginSession(session: Session, keys: SessionKeys): void {
    this.session = session
    this.channel.setReceiveKey(keys.phoneToLock)
    this.pendingSendKey = keys.lockToPhone
  }

  private endSession(): void {
    clearTimeout(this.closeTimer)
    this.isAcceptingInput = false
    this.session?.end()
    this.session = null
  }

  private scheduleClose(delayMs: number): void {
    clearTimeout(this.closeTimer)
    this.closeTimer = setTimeout(() => this.close(), delayMs)
  }
}
