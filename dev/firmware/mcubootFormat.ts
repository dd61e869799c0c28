/**
 * An MCUboot image is a header, a payload, a protected TLV area and an unprotected TLV area. The
 * digest covers the first three, and the signature covers the digest. Integers are little-endian.
 */

export const IMAGE_MAGIC = 0x96f3b83d
export const HEADER_BYTE_COUNT = 32

export const HEADER_OFFSETS = {
  magic: 0,
  headerByteCount: 8,
  protectedByteCount: 10,
  payloadByteCount: 12,
  major: 20,
  minor: 21,
  revision: 22,
} as const

/** A TLV and a TLV area both start with a uint16 type (or magic) and a uint16 length. */
export const TLV_HEADER_BYTE_COUNT = 4
export const PROTECTED_AREA_MAGIC = 0x6908
export const UNPROTECTED_AREA_MAGIC = 0x6907

export const TLV_TYPES = { keyHash: 0x01, sha256: 0x10, ed25519: 0x24, model: 0xa0 } as const
