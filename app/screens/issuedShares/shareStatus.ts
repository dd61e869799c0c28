import type { IconName } from "app/components/base/icons"
import { translate } from "app/i18n/translate"
import type { DateFormats } from "app/i18n/useDateFormats"
import type { ShareState } from "app/models/sharing/IssuedShareStore"
import { formatShareTitle } from "app/models/sharing/shareTexts"
import type { Tone } from "app/theme/colors"
import { hasAccessEnded, type IssuedShare, type SharedLockStatus } from "core/sharing/issuedShare"

export const STATUS_STYLES: Record<SharedLockStatus, { icon: IconName; tone: Tone }> = {
  active: { icon: "key-fill", tone: "primary" },
  revocation_pending: { icon: "hourglass", tone: "unlocked" },
  not_revocable: { icon: "warning-fill", tone: "error" },
  revoked: { icon: "prohibit", tone: "neutral" },
  expired: { icon: "clock", tone: "neutral" },
  ended_by_pin_change: { icon: "password", tone: "neutral" },
}

export function formatRecipient({ recipient }: IssuedShare): string {
  return recipient ?? translate("sharing.issued.noRecipient")
}

/** The share's locks and its expiry. */
export function formatShareTerms(
  { groupName, expiresAt }: IssuedShare,
  { locks }: ShareState,
  { formatDateTime }: DateFormats,
): string {
  const expiry =
    expiresAt === null
      ? translate("sharing.noExpiry")
      : translate("sharing.issued.until", { endTime: formatDateTime(expiresAt) })
  return `${formatShareTitle(locks, groupName)} · ${expiry}`
}

/** While some locks have confirmed a revocation and others may still open, this counts them. */
export function formatShareStatus({ status, locks }: ShareState): string {
  const count = locks.filter((lock) => lock.status === "revoked").length
  return count > 0 && !hasAccessEnded(status)
    ? translate("sharing.issued.revokedCount", { count, total: locks.length })
    : translate(`sharing.issued.status.${status}`)
}
