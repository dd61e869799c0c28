import { getErrorMessage } from "app/i18n/getErrorMessage"
import { translate } from "app/i18n/translate"
import { isLockError } from "core/transport/LockError"

/** For a failed admin action, which is known to have changed nothing on the lock. */
export function getAdminErrorMessage(error: unknown): string {
  if (isLockError(error, "connection_lost", "timeout")) {
    return translate("admin.connectionDropped")
  }
  return isLockError(error, "pin_rejected")
    ? translate("admin.pinOutdated")
    : getErrorMessage(error)
}
