import { equalBytes } from "@noble/ciphers/utils.js"
import { randomBytes } from "@noble/hashes/utils.js"

import {
  computeTag,
  createScalar,
  createSid,
  deriveGenerator,
  deriveIsk,
  type GeneratorInput,
  multiplyPoint,
} from "./cpace"
import { NONCE_BYTE_COUNT } from "./fields"
import { deriveSessionKeys, type SessionKeys } from "./sessionKeys"

export interface PinProof {
  /** `Ta`. */
  tag: Uint8Array
  keys: SessionKeys
}

/** The phone's side of one PIN attempt. */
export class CpaceInitiator {
  readonly nonce: Uint8Array = randomBytes(NONCE_BYTE_COUNT)
  readonly point: Uint8Array
  private readonly scalar = createScalar()
  private readonly sid: Uint8Array

  constructor(challengeHash: Uint8Array, input: Omit<GeneratorInput, "sid">) {
    this.sid = createSid(challengeHash, this.nonce)
    this.point = multiplyPoint(this.scalar, deriveGenerator({ ...input, sid: this.sid }))
  }

  /** Returns null if the lock's `tag` shows that it holds a different PIN. */
  verifyReply(reply: { point: Uint8Array; tag: Uint8Array }): PinProof | null {
    const isk = deriveIsk({
      sid: this.sid,
      sharedPoint: multiplyPoint(this.scalar, reply.point),
      phonePoint: this.point,
      lockPoint: reply.point,
    })
    if (!equalBytes(reply.tag, computeTag(isk, this.sid, reply.point))) {
      return null
    }
    return { tag: computeTag(isk, this.sid, this.point), keys: deriveSessionKeys(isk, this.sid) }
  }
}
