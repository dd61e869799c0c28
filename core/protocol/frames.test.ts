import { concatBytes } from "@noble/hashes/utils.js"
import fc from "fast-check"

import { FrameDecoder } from "./FrameDecoder"
import { encodeFrame, getMaxBulkMessageByteCount, splitIntoPackets } from "./frames"
import { getPacketByteCount, parseSerial } from "./gatt"
import { ProtocolError } from "./ProtocolError"

const SEEDED = { seed: 1, numRuns: 200 }
const mtus = fc.integer({ min: 23, max: 517 })
const bodies = fc.uint8Array({ minLength: 1, maxLength: 4096, size: "medium" })

function decodeBodies(packets: Uint8Array[]) {
  const decoder = new FrameDecoder()
  const decodedBodies = []
  for (const packet of packets) {
    decoder.appendPacket(packet)
    for (let body = decoder.readBody(); body; body = decoder.readBody()) {
      decodedBodies.push(body)
    }
  }
  return decodedBodies
}

describe("framing", () => {
  test("restores any sequence of bodies at any MTU", () => {
    fc.assert(
      fc.property(fc.array(bodies, { maxLength: 5 }), mtus, (expectedBodies, mtu) => {
        const packets = splitIntoPackets(concatBytes(...expectedBodies.map(encodeFrame)), mtu)
        expect(decodeBodies(packets)).toEqual(expectedBodies)
      }),
      SEEDED,
    )
  })

  test("keeps every packet within the MTU and the attribute limit", () => {
    const frame = encodeFrame(new Uint8Array(4096))
    fc.assert(
      fc.property(mtus, (mtu) => {
        const byteCounts = splitIntoPackets(frame, mtu).map((packet) => packet.length)
        expect(Math.max(...byteCounts)).toBe(Math.min(mtu - 3, 512))
      }),
      { ...SEEDED, examples: [[23], [517]] },
    )
  })

  test("decodes the largest frame from one byte a packet", () => {
    const body = new Uint8Array(4096).fill(7)
    const packets = [...encodeFrame(body)].map((byte) => Uint8Array.of(byte))
    expect(decodeBodies(packets)).toEqual([body])
  })

  test.each([0, 4097])("refuses to encode a body of %i bytes", (byteCount) => {
    expect(() => encodeFrame(new Uint8Array(byteCount))).toThrow(RangeError)
  })

  test.each([0, 4097, 0xffff])("rejects length %i before any of the body arrives", (length) => {
    const packet = Uint8Array.of(length >> 8, length & 0xff)
    expect(() => decodeBodies([packet])).toThrow(ProtocolError)
  })

  test("fits the largest bulk message, encrypted, in 16 packets at any MTU", () => {
    for (let mtu = 23; mtu <= 517; mtu++) {
      const frame = encodeFrame(new Uint8Array(1 + getMaxBulkMessageByteCount(mtu) + 16))
      expect(frame.length).toBeLessThanOrEqual(16 * getPacketByteCount(mtu))
    }
  })
})

describe("parseSerial", () => {
  test("reads the serial from a lock's local name", () => {
    expect(parseSerial("DLC-4F2A91C7")).toBe("4F2A91C7")
  })

  test.each([null, "", "DLC-4f2a91c7", "DLC-4F2A91C", "DLC-4F2A91C70", "XDLC-4F2A91C7"])(
    "returns null for %p",
    (localName) => {
      expect(parseSerial(localName)).toBeNull()
    },
  )
})
