import { mapHashToField } from "@noble/curves/abstract/modular.js"
import { ristretto255, ristretto255_hasher } from "@noble/curves/ed25519.js"
import { bytesToNumberLE } from "@noble/curves/utils.js"
import { hmac } from "@noble/hashes/hmac.js"
import { sha512 } from "@noble/hashes/sha2.js"
import { concatBytes, randomBytes, utf8ToBytes } from "@noble/hashes/utils.js"

import { TAG_BYTE_COUNT } from "./fields"
import { ProtocolError } from "./ProtocolError"

// The primitives of draft-irtf-cfrg-cpace, suite CPACE-RISTR255-SHA512, initiator-responder.

const { Point } = ristretto255
// The type of every hasher declares `deriveToCurve` as optional; this hasher always has it.
const hasher = ristretto255_hasher as Required<typeof ristretto255_hasher>
const DOMAIN_SEPARATOR = "CPaceRistretto255"
const EMPTY_BYTES = new Uint8Array(0)

export interface GeneratorInput {
  pin: string
  level: "user" | "admin"
  serial: string
  sid: Uint8Array
}

export interface IskInput {
  sid: Uint8Array
  /** `K`, from `multiplyPoint(ownScalar, peerPoint)`. */
  sharedPoint: Uint8Array
  phonePoint: Uint8Array
  lockPoint: Uint8Array
}

export function createSid(challengeHash: Uint8Array, phoneNonce: Uint8Array): Uint8Array {
  return concatBytes(challengeHash, phoneNonce)
}

export function deriveGenerator({ pin, level, serial, sid }: GeneratorInput): Uint8Array {
  const prefix = concatWithLengths(utf8ToBytes(DOMAIN_SEPARATOR), utf8ToBytes(pin))
  // The padding and its length byte complete the first hash block.
  const padding = new Uint8Array(Math.max(0, sha512.blockLen - prefix.length - 1))
  const suffix = concatWithLengths(padding, utf8ToBytes(`dlc/1 ${level} ${serial}`), sid)
  return hasher.deriveToCurve(sha512(concatBytes(prefix, suffix))).toBytes()
}

/** Returns a uniformly random non-zero scalar, little-endian. */
export function createScalar(): Uint8Array {
  return mapHashToField(randomBytes(64), Point.Fn.ORDER, true)
}

/** Throws a `ProtocolError` if `point` is not a valid encoding or the product is the identity. */
export function multiplyPoint(scalar: Uint8Array, point: Uint8Array): Uint8Array {
  const product = decodePoint(point).multiply(bytesToNumberLE(scalar))
  if (product.is0()) {
    throw new ProtocolError("CPace point is the identity element")
  }
  return product.toBytes()
}

export function deriveIsk({ sid, sharedPoint, phonePoint, lockPoint }: IskInput): Uint8Array {
  return sha512(
    concatBytes(
      concatWithLengths(utf8ToBytes(`${DOMAIN_SEPARATOR}_ISK`), sid, sharedPoint),
      concatWithLengths(phonePoint, EMPTY_BYTES),
      concatWithLengths(lockPoint, EMPTY_BYTES),
    ),
  )
}

/** Returns `Ta` for the phone's point and `Tb` for the lock's. */
export function computeTag(isk: Uint8Array, sid: Uint8Array, senderPoint: Uint8Array): Uint8Array {
  const macKey = sha512(concatBytes(utf8ToBytes("CPaceMac"), sid, isk))
  return hmac(sha512, macKey, concatWithLengths(senderPoint, EMPTY_BYTES)).slice(0, TAG_BYTE_COUNT)
}

function decodePoint(point: Uint8Array): InstanceType<typeof Point> {
  try {
    return Point.fromBytes(point)
  } catch {
    throw new ProtocolError("CPace point is not a valid ristretto255 encoding")
  }
}

/** The draft's `lv_cat`. Every field here is under 128 bytes, so its LEB128 length is one byte. */
function concatWithLengths(...fields: Uint8Array[]): Uint8Array {
  return concatBytes(...fields.flatMap((field) => [Uint8Array.of(field.length), field]))
}
