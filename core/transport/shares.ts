import { toHex } from "@exodus/bytes/hex.js"
import { randomBytes } from "@noble/hashes/utils.js"

import { ID_BYTE_COUNT, KEY_BYTE_COUNT } from "core/protocol/fields"
import { truncateLabel } from "core/protocol/labels"
import { sealTicket, ticketClaimsSchema } from "core/protocol/tickets"

import { validateArgument } from "./arguments"
import { type Credential, encodeCredential } from "./credentialCodec"
import { LockError } from "./LockError"
import type { ShareClaims, ShareCredential } from "./LockTransport"

export function issueShare(issuer: Credential, claims: ShareClaims): ShareCredential {
  if (issuer.ticket) {
    throw new LockError("forbidden", "A share credential cannot issue shares")
  }
  const shareId = randomBytes(ID_BYTE_COUNT)
  const key = randomBytes(KEY_BYTE_COUNT)
  const ticketClaims = validateArgument(ticketClaimsSchema, {
    ...claims,
    key,
    label: truncateLabel(claims.label),
  })
  const ticket = sealTicket(issuer.key, shareId, ticketClaims)
  return {
    credential: encodeCredential({ credentialId: issuer.credentialId, key, ticket }),
    shareId: toHex(shareId),
  }
}
