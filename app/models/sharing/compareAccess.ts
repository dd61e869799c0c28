import type { LockModel } from "app/models/locks/LockModel"
import type { SharePayload } from "core/sharing/sharePayload"

/** The access that this phone has to a lock, relative to an incoming share of it. */
export type CurrentAccess = "ended" | "pin" | "newer" | "longer" | "notLonger"

export function compareAccess(lock: LockModel, payload: SharePayload): CurrentAccess {
  const { shareExpiresAt, shareIssuedAt } = lock.record
  if (lock.accessProblem) return "ended"
  if (!lock.isShared) return "pin"
  // An older share may have been revoked when the current one replaced it.
  if ((shareIssuedAt ?? -Infinity) > (payload.issuedAt ?? Infinity)) return "newer"
  return (shareExpiresAt ?? Infinity) > (payload.expiresAt ?? Infinity) ? "longer" : "notLonger"
}
