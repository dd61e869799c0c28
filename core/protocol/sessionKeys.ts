import { hkdf } from "@noble/hashes/hkdf.js"
import { sha256 } from "@noble/hashes/sha2.js"
import { concatBytes, utf8ToBytes } from "@noble/hashes/utils.js"

import { KEY_BYTE_COUNT } from "./fields"

export interface SessionKeys {
  phoneToLock: Uint8Array
  lockToPhone: Uint8Array
}

export function hashChallenge(challengeBody: Uint8Array): Uint8Array {
  return sha256(challengeBody)
}

/** `handshakeBody` is the body of the `start_credential_handshake` frame. */
export function createCredentialSalt(
  challengeHash: Uint8Array,
  handshakeBody: Uint8Array,
): Uint8Array {
  return concatBytes(challengeHash, sha256(handshakeBody))
}

export function deriveSessionKeys(secret: Uint8Array, salt: Uint8Array): SessionKeys {
  const keys = hkdf(sha256, secret, salt, utf8ToBytes("dlc/1 session"), 2 * KEY_BYTE_COUNT)
  return { phoneToLock: keys.slice(0, KEY_BYTE_COUNT), lockToPhone: keys.slice(KEY_BYTE_COUNT) }
}
