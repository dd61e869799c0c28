import { z } from "zod"

import type { Lock } from "core/locks/lock"
import { truncateLabel } from "core/protocol/labels"
import type { Grant } from "core/transport/lockTypes"

import { isShareExpired } from "./shareExpiry"

const sharedLockSchema = z.object({
  serial: z.string(),
  /** Shown if the lock has since been removed from this phone. */
  name: z.string(),
  shareId: z.string(),
  shareEpoch: z.int(),
  /** A lock accepts the revocation only from the credential that issued the share. */
  issuerCredentialId: z.string(),
  /** Set only after the lock has confirmed. */
  isRevoked: z.boolean(),
})

/** What this phone remembers of a share that it issued. It holds no secret. */
export const issuedShareSchema = z.object({
  id: z.string().min(1),
  recipient: z.string().nullable(),
  groupName: z.string().nullable(),
  createdAt: z.int(),
  expiresAt: z.int().nullable(),
  isRevocationRequested: z.boolean(),
  locks: z.array(sharedLockSchema).min(1),
})

export type IssuedShare = z.infer<typeof issuedShareSchema>
export type SharedLock = z.infer<typeof sharedLockSchema>

/** In order of precedence: a whole share has the first status that any of its locks has. */
const STATUSES = [
  "revocation_pending",
  "active", // No end is known. A lock does not tell the issuer which share another phone revoked.
  "not_revocable", // The share may still work, but this phone no longer has the issuing credential.
  "expired",
  "ended_by_pin_change",
  "revoked",
] as const

export type SharedLockStatus = (typeof STATUSES)[number]

export function combineStatuses(statuses: readonly SharedLockStatus[]): SharedLockStatus {
  return STATUSES.find((status) => statuses.includes(status)) ?? "revoked"
}

export function hasAccessEnded(status: SharedLockStatus): boolean {
  return status === "revoked" || status === "expired" || status === "ended_by_pin_change"
}

/** `lock` is this phone's current record for `sharedLock.serial`, if it has one. */
export function getSharedLockStatus(
  share: IssuedShare,
  sharedLock: SharedLock,
  lock: Readonly<Lock> | undefined,
  wallTimeMs: number,
): SharedLockStatus {
  if (sharedLock.isRevoked) {
    return "revoked"
  }
  if (isShareExpired(share.expiresAt, wallTimeMs)) {
    return "expired"
  }
  if (lock && lock.shareEpoch > sharedLock.shareEpoch) {
    return "ended_by_pin_change"
  }
  const isIssuer = lock?.addedVia === "pin" && lock.credentialId === sharedLock.issuerCredentialId
  if (!isIssuer || lock.accessProblem) {
    return "not_revocable"
  }
  return share.isRevocationRequested ? "revocation_pending" : "active"
}

/** Ignores the expiry, because the phone's clock may be ahead of the lock's. */
export function isRevocationUndelivered(
  share: IssuedShare,
  sharedLock: SharedLock,
  lock: Readonly<Lock>,
): boolean {
  return getSharedLockStatus(share, sharedLock, lock, -Infinity) === "revocation_pending"
}

/**
 * A grant does not carry its share's id, so it is matched by expiry and label. Returns undefined
 * unless exactly one of `shares` matches.
 */
export function findShareOfGrant(
  shares: readonly IssuedShare[],
  { expiresAt, label }: Grant,
): IssuedShare | undefined {
  const candidates = shares.filter((share) => share.expiresAt === expiresAt)
  const named = candidates.filter(
    ({ recipient }) => recipient && truncateLabel(recipient) === label,
  )
  const matches = named.length > 0 ? named : candidates.filter(({ recipient }) => !recipient)
  return matches.length === 1 ? matches[0] : undefined
}
