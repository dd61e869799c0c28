import type { IconName } from "app/components/base/icons"
import { translate } from "app/i18n/translate"
import type { ShareState } from "app/models/sharing/IssuedShareStore"
import type { Tone } from "app/theme/colors"
import { hasAccessEnded, type SharedLockStatus } from "core/sharing/issuedShare"

export const STATUS_STYLES: Record<SharedLockStatus, { icon: IconName; tone: Tone }> = {
  active: { icon: "key-fill", tone: "primary" },
  revocation_pending: { icon: "hourglass", tone: "unlocked" },
  not_revocable: { icon: "warning-fill", tone: "error" },
  revoked: { icon: "prohibit", tone: "neutral" },
  expired: { icon: "clock", tone: "neutral" },
  ended_by_pin_change: { icon: "password", tone: "neutral" },
}

/** While some locks have confirmed a revocation and others may still open, this counts them. */
export function formatShareStatus({ status, locks }: ShareState): string {
  const count = locks.filter((lock) => lock.status === "revoked").length
  return count > 0 && !hasAccessEnded(status)
    ? translate("sharing.issued.revokedCount", { count, total: locks.length })
    : translate(`sharing.issued.status.${status}`)
}
