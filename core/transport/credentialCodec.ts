import { fromBase64url, toBase64url } from "@exodus/bytes/base64.js"
import { concatBytes } from "@noble/hashes/utils.js"
import attempt from "lodash/attempt"

import { ID_BYTE_COUNT, KEY_BYTE_COUNT } from "core/protocol/fields"

import { LockError } from "./LockError"

export interface Credential {
  /** For a share, the id of the issuer's credential. */
  credentialId: Uint8Array
  key: Uint8Array
  /** Present only in a share. */
  ticket?: Uint8Array
}

const FORMAT_VERSION = 1
const ID_OFFSET = 1
const KEY_OFFSET = ID_OFFSET + ID_BYTE_COUNT
const TICKET_OFFSET = KEY_OFFSET + KEY_BYTE_COUNT
const MAX_TICKET_BYTE_COUNT = 512

/** Returns base64url(format version ‖ credentialId ‖ key ‖ ticket). */
export function encodeCredential({ credentialId, key, ticket }: Credential): string {
  return toBase64url(
    concatBytes(Uint8Array.of(FORMAT_VERSION), credentialId, key, ticket ?? new Uint8Array(0)),
  )
}

/** Returns null if `text` is not an encoded credential. */
export function parseCredential(text: string): Credential | null {
  const bytes = attempt(() => fromBase64url(text))
  if (
    !(bytes instanceof Uint8Array) ||
    bytes[0] !== FORMAT_VERSION ||
    bytes.length < TICKET_OFFSET ||
    bytes.length > TICKET_OFFSET + MAX_TICKET_BYTE_COUNT
  ) {
    return null
  }
  return {
    credentialId: bytes.slice(ID_OFFSET, KEY_OFFSET),
    key: bytes.slice(KEY_OFFSET, TICKET_OFFSET),
    ticket: bytes.length > TICKET_OFFSET ? bytes.slice(TICKET_OFFSET) : undefined,
  }
}

export function decodeCredential(text: string): Credential {
  const credential = parseCredential(text)
  if (!credential) {
    throw new LockError("missing_credential", "credential is not a valid credential string")
  }
  return credential
}
