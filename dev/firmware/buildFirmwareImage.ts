import { ed25519 } from "@noble/curves/ed25519.js"
import { sha256 } from "@noble/hashes/sha2.js"
import { shake128 } from "@noble/hashes/sha3.js"
import { concatBytes, createView, hexToBytes, utf8ToBytes } from "@noble/hashes/utils.js"

import { FIRMWARE_SECRET_KEY } from "dev/fixtures/firmwareKey"

import {
  HEADER_BYTE_COUNT,
  HEADER_OFFSETS,
  IMAGE_MAGIC,
  PROTECTED_AREA_MAGIC,
  TLV_HEADER_BYTE_COUNT,
  TLV_TYPES,
  UNPROTECTED_AREA_MAGIC,
} from "./mcubootFormat"

/** MCUboot hashes a public key in its DER SubjectPublicKeyInfo encoding. */
const ED25519_DER_PREFIX = hexToBytes("302a300506032b6570032100")

interface FirmwareImageOptions {
  model: string
  /** `major.minor.revision`. */
  version: string
  /** The image is about 200 bytes longer than its payload. */
  payloadByteCount: number
  secretKey?: Uint8Array
}

/** Builds a signed MCUboot image with a pseudorandom payload. Equal options give equal bytes. */
export function buildFirmwareImage({
  model,
  version,
  payloadByteCount,
  secretKey = FIRMWARE_SECRET_KEY,
}: FirmwareImageOptions): Uint8Array {
  const protectedArea = encodeTlvArea(PROTECTED_AREA_MAGIC, [
    encodeTlv(TLV_TYPES.model, utf8ToBytes(model)),
  ])
  const hashedBytes = concatBytes(
    encodeHeader(version, payloadByteCount, protectedArea.length),
    shake128(utf8ToBytes(`${model} ${version}`), { dkLen: payloadByteCount }),
    protectedArea,
  )
  const digest = sha256(hashedBytes)
  const keyHash = sha256(concatBytes(ED25519_DER_PREFIX, ed25519.getPublicKey(secretKey)))
  const unprotectedArea = encodeTlvArea(UNPROTECTED_AREA_MAGIC, [
    encodeTlv(TLV_TYPES.sha256, digest),
    encodeTlv(TLV_TYPES.keyHash, keyHash),
    encodeTlv(TLV_TYPES.ed25519, ed25519.sign(digest, secretKey)),
  ])
  return concatBytes(hashedBytes, unprotectedArea)
}

function encodeHeader(
  version: string,
  payloadByteCount: number,
  protectedByteCount: number,
): Uint8Array {
  const [major = 0, minor = 0, revision = 0] = version.split(".").map(Number)
  const header = new Uint8Array(HEADER_BYTE_COUNT)
  const view = createView(header)
  view.setUint32(HEADER_OFFSETS.magic, IMAGE_MAGIC, true)
  view.setUint16(HEADER_OFFSETS.headerByteCount, HEADER_BYTE_COUNT, true)
  view.setUint16(HEADER_OFFSETS.protectedByteCount, protectedByteCount, true)
  view.setUint32(HEADER_OFFSETS.payloadByteCount, payloadByteCount, true)
  view.setUint8(HEADER_OFFSETS.major, major)
  view.setUint8(HEADER_OFFSETS.minor, minor)
  view.setUint16(HEADER_OFFSETS.revision, revision, true)
  return header
}

function encodeTlvArea(magic: number, tlvs: Uint8Array[]): Uint8Array {
  const content = concatBytes(...tlvs)
  // Unlike a TLV's length, an area's length includes its own header.
  return concatBytes(encodeTlvHeader(magic, TLV_HEADER_BYTE_COUNT + content.length), content)
}

function encodeTlv(type: number, value: Uint8Array): Uint8Array {
  return concatBytes(encodeTlvHeader(type, value.length), value)
}

function encodeTlvHeader(type: number, length: number): Uint8Array {
  const header = new Uint8Array(TLV_HEADER_BYTE_COUNT)
  const view = createView(header)
  view.setUint16(0, type, true)
  view.setUint16(2, length, true)
  return header
}
