import type { AccessProblem } from "core/locks/lock"
import { isLockError } from "core/transport/LockError"

/** Only a missing credential or the lock's refusal is an access problem. A radio error never is. */
export function getAccessProblem(error: unknown): AccessProblem | null {
  if (isLockError(error, "missing_credential")) {
    return "missing_credential"
  }
  if (isLockError(error, "share_expired")) {
    return "share_expired"
  }
  return isLockError(error, "revoked", "unknown_credential") ? "revoked" : null
}
