import { ed25519 } from "@noble/curves/ed25519.js"
import { equalBytes } from "@noble/curves/utils.js"
import { sha256 } from "@noble/hashes/sha2.js"
import { createView, utf8ToBytes } from "@noble/hashes/utils.js"

import {
  HEADER_BYTE_COUNT,
  HEADER_OFFSETS,
  IMAGE_MAGIC,
  PROTECTED_AREA_MAGIC,
  TLV_HEADER_BYTE_COUNT,
  TLV_TYPES,
  UNPROTECTED_AREA_MAGIC,
} from "dev/firmware/mcubootFormat"

const SIGNATURE_BYTE_COUNT = 64

export class FirmwareImageError extends Error {
  override readonly name = "FirmwareImageError"
}

interface RunningFirmware {
  model: string
  version: string
  publicKey: Uint8Array
}

/** Returns the version of `image`, or throws `FirmwareImageError` if it may not be activated. */
export function verifyFirmwareImage(image: Uint8Array, running: RunningFirmware): string {
  const header = createView(readBytes(image, 0, HEADER_BYTE_COUNT, "header"))
  if (header.getUint32(HEADER_OFFSETS.magic, true) !== IMAGE_MAGIC) {
    throw new FirmwareImageError("Image header has no MCUboot magic")
  }
  const payloadEnd =
    header.getUint16(HEADER_OFFSETS.headerByteCount, true) +
    header.getUint32(HEADER_OFFSETS.payloadByteCount, true)
  const hashedEnd = payloadEnd + header.getUint16(HEADER_OFFSETS.protectedByteCount, true)
  const hashedBytes = readBytes(image, 0, hashedEnd, "payload")
  const protectedTlvs = readTlvArea(hashedBytes.subarray(payloadEnd), PROTECTED_AREA_MAGIC)
  const unprotectedTlvs = readTlvArea(image.subarray(hashedEnd), UNPROTECTED_AREA_MAGIC)

  const digest = sha256(hashedBytes)
  if (!equalBytes(getTlv(unprotectedTlvs, "sha256"), digest)) {
    throw new FirmwareImageError("Image hash does not match its content")
  }
  const signature = getTlv(unprotectedTlvs, "ed25519")
  if (
    signature.length !== SIGNATURE_BYTE_COUNT ||
    !ed25519.verify(signature, digest, running.publicKey)
  ) {
    throw new FirmwareImageError("Image signature does not match the lock's public key")
  }
  if (!equalBytes(getTlv(protectedTlvs, "model"), utf8ToBytes(running.model))) {
    throw new FirmwareImageError(`Image model is not ${running.model}`)
  }
  const version = [
    header.getUint8(HEADER_OFFSETS.major),
    header.getUint8(HEADER_OFFSETS.minor),
    header.getUint16(HEADER_OFFSETS.revision, true),
  ].join(".")
  if (!isNewerVersion(version, running.version)) {
    throw new FirmwareImageError(`Image version ${version} is not newer than ${running.version}`)
  }
  return version
}

function isNewerVersion(version: string, runningVersion: string): boolean {
  const runningParts = runningVersion.split(".").map(Number)
  const differences = version
    .split(".")
    .map((part, index) => Number(part) - (runningParts[index] ?? 0))
  return (differences.find((difference) => difference !== 0) ?? 0) > 0
}

/** Parses the TLV area at the start of `bytes` into values by type. */
function readTlvArea(bytes: Uint8Array, expectedMagic: number): Map<number, Uint8Array> {
  const areaHeader = readTlvHeader(bytes, 0)
  if (areaHeader.type !== expectedMagic) {
    throw new FirmwareImageError(`Image has no TLV area with magic 0x${expectedMagic.toString(16)}`)
  }
  const area = readBytes(bytes, 0, areaHeader.length, "TLV area")
  const tlvs = new Map<number, Uint8Array>()
  let offset = TLV_HEADER_BYTE_COUNT
  while (offset < area.length) {
    const { type, length } = readTlvHeader(area, offset)
    tlvs.set(type, readBytes(area, offset + TLV_HEADER_BYTE_COUNT, length, "TLV value"))
    offset += TLV_HEADER_BYTE_COUNT + length
  }
  return tlvs
}

function readTlvHeader(bytes: Uint8Array, offset: number): { type: number; length: number } {
  const view = createView(readBytes(bytes, offset, TLV_HEADER_BYTE_COUNT, "TLV header"))
  return { type: view.getUint16(0, true), length: view.getUint16(2, true) }
}

function getTlv(tlvs: Map<number, Uint8Array>, name: keyof typeof TLV_TYPES): Uint8Array {
  const value = tlvs.get(TLV_TYPES[name])
  if (!value) throw new FirmwareImageError(`Image has no ${name} TLV`)
  return value
}

function readBytes(
  bytes: Uint8Array,
  offset: number,
  length: number,
  partName: string,
): Uint8Array {
  if (offset + length > bytes.length) {
    throw new FirmwareImageError(
      `Image ${partName} is truncated: it needs ${offset + length} bytes and has ${bytes.length}`,
    )
  }
  return bytes.subarray(offset, offset + length)
}
