import { concatBytes } from "@noble/hashes/utils.js"

import { getFrameBody, splitIntoPackets } from "core/protocol/frames"
import { SecureChannel } from "core/protocol/SecureChannel"
import { createCredentialSalt, deriveSessionKeys, hashChallenge } from "core/protocol/sessionKeys"
import { encodeCredential } from "core/transport/credentialCodec"
import type { Peripheral, PeripheralLink } from "dev/simulator/radio/Peripheral"

const KEY = new Uint8Array(32).fill(1)

export const SCRIPTED_STATUS = {
  state: "locked",
  battery: 80,
  relockInMs: null,
  settings: { delayEnabled: false, delaySeconds: 30 },
  shareEpoch: 0,
  logSequence: 0,
  connectionElapsedMs: 0,
}

export const OPEN_SESSION_RESPONSE = {
  id: 1,
  result: { status: SCRIPTED_STATUS, firmwareVersion: "1.0.0", features: { firmwareUpdate: true } },
}

/** Completes a credential handshake, then sends the messages in `replies`, valid or not. */
export class ScriptedLock implements Peripheral {
  readonly serial = "00000001"
  readonly isRunning = true
  readonly credential = encodeCredential({ credentialId: new Uint8Array(12), key: KEY })
  challenge: object = {
    type: "challenge",
    version: 1,
    serial: this.serial,
    model: "DLC-200",
    nonce: new Uint8Array(16),
  }
  /** The messages to send for each request, in order. Later requests get no response. */
  replies: object[][] = [[OPEN_SESSION_RESPONSE]]
  readonly requests: Record<string, unknown>[] = []
  private readonly channel = new SecureChannel()
  private link: PeripheralLink | null = null
  private challengeHash: Uint8Array = new Uint8Array(0)

  acceptConnection(link: PeripheralLink) {
    this.link = link
    return {
      onSubscribe: () => {
        this.challengeHash = hashChallenge(getFrameBody(this.sendMessages([this.challenge])))
      },
      onPacket: (packet: Uint8Array) => this.handlePacket(packet),
      onDisconnect: () => {
        this.link = null
      },
    }
  }

  /** Sends `messages` as one run of packets, and returns their frames. */
  sendMessages(messages: object[]) {
    const bytes = concatBytes(...messages.map((message) => this.channel.createFrame(message)))
    const { link } = this
    if (link) {
      splitIntoPackets(bytes, link.mtu).forEach((packet) => link.notify(packet))
    }
    return bytes
  }

  private handlePacket(packet: Uint8Array) {
    const { channel } = this
    channel.appendPacket(packet)
    for (let received = channel.readMessage(); received; received = channel.readMessage()) {
      if (received.isEncrypted) {
        this.requests.push(received.message)
        this.sendMessages(this.replies.shift() ?? [])
      } else {
        const keys = deriveSessionKeys(KEY, createCredentialSalt(this.challengeHash, received.body))
        channel.setReceiveKey(keys.phoneToLock)
        channel.setSendKey(keys.lockToPhone)
      }
    }
  }
}
