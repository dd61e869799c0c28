import type { LockModel } from "app/models/locks/LockModel"
import type { PoolEntry } from "core/connections/poolRules"
import { isShareExpired } from "core/sharing/shareExpiry"

import type { ConnectTarget } from "./findConnectTarget"
import type { SessionRequest } from "./SessionRequest"

const MAX_ADVERTISEMENT_AGE_MS = 2_000

/** Describes `lock` to the pool rules, or returns null if it has no claim to a slot. */
export function createPoolEntry(
  lock: LockModel,
  target: ConnectTarget | undefined,
  request: SessionRequest | undefined,
  { nowMs, wallTimeMs }: { nowMs: number; wallTimeMs: number },
): PoolEntry | null {
  const { link, record } = lock
  const linkState = link.state
  // The lock checks a share's expiry against this phone's time too, so it would refuse.
  const isExpired = isShareExpired(record.shareExpiresAt, wallTimeMs)
  const mayAttempt = request ? request.hasNewAdvertisement : !isExpired && nowMs >= link.retryAtMs
  const isRefused = isExpired || record.accessProblem !== null
  if (linkState === "closed" && (!target || (isRefused && !mayAttempt))) {
    return null
  }
  const advertisementAgeMs = target ? nowMs - target.receivedAtMs : Infinity
  return {
    lockId: lock.id,
    linkState,
    isAdvertising: target !== undefined && (request?.hasNewAdvertisement ?? true),
    isConnectable: mayAttempt && advertisementAgeMs <= MAX_ADVERTISEMENT_AGE_MS,
    isLeased: link.leaseCount > 0,
    isWatched: link.watcherCount > 0,
    isSyncing: link.isSyncing,
    // The monotonic clock pauses while the phone sleeps.
    syncAgeMs: Math.max(nowMs - link.syncedAtMs, wallTimeMs - (record.lastSeenAt ?? -Infinity)),
    lastUsedAt: record.lastUsedAt,
  }
}
