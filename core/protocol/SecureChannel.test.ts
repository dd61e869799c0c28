import { concatBytes } from "@noble/hashes/utils.js"
import fc from "fast-check"

import { encodeFrame, splitIntoPackets } from "./frames"
import { ProtocolError } from "./ProtocolError"
import { SecureChannel } from "./SecureChannel"

const SEEDED = { seed: 1, numRuns: 200 }
const KEY = new Uint8Array(32).fill(1)
const NEXT_KEY = new Uint8Array(32).fill(2)

function createEncryptedPair() {
  const sender = new SecureChannel()
  const receiver = new SecureChannel()
  sender.setSendKey(KEY)
  receiver.setReceiveKey(KEY)
  return { sender, receiver }
}

function readMessages(receiver: SecureChannel, packet: Uint8Array) {
  receiver.appendPacket(packet)
  const messages = []
  for (let received = receiver.readMessage(); received; received = receiver.readMessage()) {
    messages.push(received.message)
  }
  return messages
}

describe("SecureChannel", () => {
  test("delivers encrypted messages in order at any MTU", () => {
    const messages = fc.array(
      fc.record({ id: fc.maxSafeNat(), data: fc.uint8Array({ size: "medium" }) }),
      { maxLength: 4 },
    )
    fc.assert(
      fc.property(messages, fc.integer({ min: 23, max: 517 }), (expectedMessages, mtu) => {
        const { sender, receiver } = createEncryptedPair()
        const bytes = concatBytes(...expectedMessages.map((message) => sender.createFrame(message)))
        const packets = splitIntoPackets(bytes, mtu)
        expect(packets.flatMap((packet) => readMessages(receiver, packet))).toEqual(
          expectedMessages,
        )
      }),
      SEEDED,
    )
  })

  test("changes the receive key between two frames of one packet", () => {
    const { sender, receiver } = createEncryptedPair()
    const firstFrame = sender.createFrame({ id: 1 })
    sender.setSendKey(NEXT_KEY)
    receiver.appendPacket(concatBytes(firstFrame, sender.createFrame({ id: 2 })))
    receiver.readMessage()
    receiver.setReceiveKey(NEXT_KEY)
    expect(receiver.readMessage()?.message).toEqual({ id: 2 })
  })

  test("accepts plaintext until the peer's first encrypted frame", () => {
    const { receiver } = createEncryptedPair()
    receiver.appendPacket(new SecureChannel().createFrame({ type: "rejected" }))
    expect(receiver.readMessage()).toMatchObject({ isEncrypted: false })
  })

  test("rejects plaintext after an encrypted frame", () => {
    const { sender, receiver } = createEncryptedPair()
    readMessages(receiver, sender.createFrame({ id: 1 }))
    const frame = new SecureChannel().createFrame({ id: 2 })
    expect(() => readMessages(receiver, frame)).toThrow(ProtocolError)
  })

  test("rejects an encrypted frame before a key is set", () => {
    const frame = createEncryptedPair().sender.createFrame({ id: 1 })
    expect(() => readMessages(new SecureChannel(), frame)).toThrow(ProtocolError)
  })

  test("rejects a replayed frame", () => {
    const { sender, receiver } = createEncryptedPair()
    const frame = sender.createFrame({ id: 1 })
    readMessages(receiver, frame)
    expect(() => readMessages(receiver, frame)).toThrow(ProtocolError)
  })

  test("rejects an encrypted body with any bit flipped", () => {
    fc.assert(
      fc.property(fc.nat(), fc.nat(7), (offset, bitIndex) => {
        const { sender, receiver } = createEncryptedPair()
        const frame = sender.createFrame({ id: 1 })
        const flippedIndex = 2 + (offset % (frame.length - 2))
        const packet = frame.map((byte, i) => (i === flippedIndex ? byte ^ (1 << bitIndex) : byte))
        expect(() => readMessages(receiver, packet)).toThrow(ProtocolError)
      }),
      SEEDED,
    )
  })

  test("rejects a random encrypted body of any length", () => {
    fc.assert(
      fc.property(fc.uint8Array({ size: "medium" }), (bytes) => {
        const frame = encodeFrame(concatBytes(Uint8Array.of(1), bytes))
        expect(() => readMessages(createEncryptedPair().receiver, frame)).toThrow(ProtocolError)
      }),
      SEEDED,
    )
  })
})
