import { chacha20poly1305 } from "@noble/ciphers/chacha.js"
import { bytesToHex, hexToBytes } from "@noble/hashes/utils.js"

import { ID_BYTE_COUNT } from "core/protocol/fields"
import { decodeMessage, parseMessage } from "core/protocol/messageCodec"
import { deriveTicketKey, type TicketClaims, ticketClaimsSchema } from "core/protocol/tickets"

import { isExpired } from "./AccessTable"
import type { LockDevice } from "./LockDevice"
import type { CredentialRecord } from "./LockMemory"
import { RequestError } from "./RequestError"

interface Share {
  shareId: string
  claims: TicketClaims
  /** The phone's declared time minus the host's monotonic time. Null until `open_session`. */
  phoneTimeOffsetMs: number | null
}

/** Whose access a session uses. With a `share`, `credential` is its issuer. */
export interface Caller {
  credential: CredentialRecord
  share: Share | null
}

/** Throws `unknown_credential` if the credential is missing or `ticket` cannot be decrypted. */
export function identifyCaller(
  device: LockDevice,
  credentialId: Uint8Array,
  ticket: Uint8Array | undefined,
): Caller {
  const credential = device.accessTable.findCredential(bytesToHex(credentialId))
  if (!credential) throw new RequestError("unknown_credential")
  return { credential, share: ticket ? openTicket(credential, ticket) : null }
}

export function getCallerKey({ credential, share }: Caller): Uint8Array {
  return share?.claims.key ?? hexToBytes(credential.key)
}

export function getCallerLabel({ credential, share }: Caller): string {
  return share?.claims.label ?? credential.label
}

/** Returns null while the caller still has access. */
export function findAccessError(
  { accessTable, memory, clock, hostClock }: LockDevice,
  { credential: { credentialId }, share }: Caller,
): RequestError | null {
  if (!accessTable.findCredential(credentialId)) return new RequestError("revoked")
  if (!share) return null
  const { shareId, claims, phoneTimeOffsetMs } = share
  if (
    claims.shareEpoch !== memory.shareEpoch ||
    accessTable.findShare(credentialId, shareId)?.isRevoked
  ) {
    return new RequestError("revoked")
  }
  const phoneTimeMs =
    phoneTimeOffsetMs === null ? 0 : hostClock.getMonotonicTimeMs() + phoneTimeOffsetMs
  const timeMs = Math.max(clock.getTimeMs(), phoneTimeMs)
  return isExpired(claims.expiresAt, timeMs) ? new RequestError("share_expired") : null
}

/** Applies `open_session` to the caller's record and to the lock's clock. */
export function admitCaller(
  device: LockDevice,
  caller: Caller,
  { phoneTimeMs, label }: { phoneTimeMs: number; label?: string },
): void {
  const { credential, share } = caller
  const { accessTable, clock, hostClock } = device
  if (!share) {
    if (credential.level === "admin" || !clock.isSet) clock.setTime(phoneTimeMs)
    credential.label = label ?? credential.label
    credential.lastUsedAt = clock.getTimeMs()
    return
  }
  share.phoneTimeOffsetMs = phoneTimeMs - hostClock.getMonotonicTimeMs()
  const accessError = findAccessError(device, caller)
  if (accessError) throw accessError
  const record = accessTable.recordShare({
    issuerId: credential.credentialId,
    shareId: share.shareId,
    label: share.claims.label,
    expiresAt: share.claims.expiresAt,
  })
  record.lastUsedAt = clock.getTimeMs()
}

function openTicket(issuer: CredentialRecord, ticket: Uint8Array): Share {
  const shareId = ticket.slice(0, ID_BYTE_COUNT)
  try {
    const cipher = chacha20poly1305(deriveTicketKey(hexToBytes(issuer.key)), shareId)
    const message = decodeMessage(cipher.decrypt(ticket.slice(ID_BYTE_COUNT)))
    const claims = parseMessage(ticketClaimsSchema, message)
    return { shareId: bytesToHex(shareId), claims, phoneTimeOffsetMs: null }
  } catch {
    throw new RequestError("unknown_credential")
  }
}
