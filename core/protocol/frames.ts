import { concatBytes } from "@noble/hashes/utils.js"

import { getPacketByteCount } from "./gatt"

export const LENGTH_BYTE_COUNT = 2
export const MAX_BODY_BYTE_COUNT = 4096

/** The first byte of a frame's body. */
export const PLAINTEXT_MARKER = 0x00
export const ENCRYPTED_MARKER = 0x01

const MARKER_BYTE_COUNT = 1
const AUTHENTICATION_TAG_BYTE_COUNT = 16
const MAX_BULK_PACKET_COUNT = 16

export function isValidBodyLength(byteCount: number): boolean {
  return byteCount >= 1 && byteCount <= MAX_BODY_BYTE_COUNT
}

export function encodeFrame(body: Uint8Array): Uint8Array {
  if (!isValidBodyLength(body.length)) {
    throw new RangeError(`body has ${body.length} bytes, expected 1 to ${MAX_BODY_BYTE_COUNT}`)
  }
  return concatBytes(Uint8Array.of(body.length >> 8, body.length & 0xff), body)
}

export function getFrameBody(frame: Uint8Array): Uint8Array {
  return frame.subarray(LENGTH_BYTE_COUNT)
}

export function splitIntoPackets(bytes: Uint8Array, mtu: number): Uint8Array[] {
  const packetByteCount = getPacketByteCount(mtu)
  const packets: Uint8Array[] = []
  for (let offset = 0; offset < bytes.length; offset += packetByteCount) {
    packets.push(bytes.slice(offset, offset + packetByteCount))
  }
  return packets
}

/** The CBOR size limit that keeps a paged result or `write_firmware` request within 16 packets. */
export function getMaxBulkMessageByteCount(mtu: number): number {
  const bodyByteCount = Math.min(
    MAX_BULK_PACKET_COUNT * getPacketByteCount(mtu) - LENGTH_BYTE_COUNT,
    MAX_BODY_BYTE_COUNT,
  )
  return bodyByteCount - MARKER_BYTE_COUNT - AUTHENTICATION_TAG_BYTE_COUNT
}
