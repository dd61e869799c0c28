import { chacha20poly1305 } from "@noble/ciphers/chacha.js"
import { hkdf } from "@noble/hashes/hkdf.js"
import { sha256 } from "@noble/hashes/sha2.js"
import { concatBytes, utf8ToBytes } from "@noble/hashes/utils.js"
import { z } from "zod"

import { KEY_BYTE_COUNT, keySchema, labelSchema, timeSchema, unsignedSchema } from "./fields"
import { encodeMessage } from "./messageCodec"

export const ticketClaimsSchema = z.object({
  key: keySchema,
  shareEpoch: unsignedSchema,
  afterSequence: unsignedSchema,
  expiresAt: timeSchema.nullable(),
  label: labelSchema,
})

export type TicketClaims = z.infer<typeof ticketClaimsSchema>

export function deriveTicketKey(credentialKey: Uint8Array): Uint8Array {
  return hkdf(sha256, credentialKey, undefined, utf8ToBytes("dlc/1 ticket"), KEY_BYTE_COUNT)
}

/** `shareId` is also the nonce, so it must be unique among the tickets of `credentialKey`. */
export function sealTicket(
  credentialKey: Uint8Array,
  shareId: Uint8Array,
  claims: TicketClaims,
): Uint8Array {
  const cipher = chacha20poly1305(deriveTicketKey(credentialKey), shareId)
  return concatBytes(shareId, cipher.encrypt(encodeMessage(claims)))
}
