import {
  computeTag,
  createScalar,
  createSid,
  deriveGenerator,
  deriveIsk,
  multiplyPoint,
} from "core/protocol/cpace"
import { deriveSessionKeys, type SessionKeys } from "core/protocol/sessionKeys"
import type { AccessLevel } from "core/transport/lockTypes"

import type { LockDevice } from "./LockDevice"

export interface PinExchange {
  reply: { point: Uint8Array; tag: Uint8Array }
  expectedPhoneTag: Uint8Array
  keys: SessionKeys
}

/** Runs the responder's side of CPace. Throws `ProtocolError` if the phone's point is invalid. */
export function answerPinExchange(
  device: LockDevice,
  level: AccessLevel,
  challengeHash: Uint8Array,
  { nonce, point: phonePoint }: { nonce: Uint8Array; point: Uint8Array },
): PinExchange {
  const sid = createSid(challengeHash, nonce)
  const pin = device.memory.pins[level]
  const scalar = createScalar()
  const sharedPoint = multiplyPoint(scalar, phonePoint)
  const generator = deriveGenerator({ pin, level, serial: device.identity.serial, sid })
  const lockPoint = multiplyPoint(scalar, generator)
  const isk = deriveIsk({ sid, sharedPoint, phonePoint, lockPoint })
  return {
    reply: { point: lockPoint, tag: computeTag(isk, sid, lockPoint) },
    expectedPhoneTag: computeTag(isk, sid, phonePoint),
    keys: deriveSessionKeys(isk, sid),
  }
}
