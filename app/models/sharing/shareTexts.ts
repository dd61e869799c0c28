import { translate } from "app/i18n/translate"
import type { DateFormats } from "app/i18n/useDateFormats"

import type { CreatedShare } from "./ShareIssuer"

const MAX_LISTED_NAME_COUNT = 3

export function formatNameList(names: readonly string[]): string {
  const listedNames = names.slice(0, MAX_LISTED_NAME_COUNT).join(", ")
  const count = names.length - MAX_LISTED_NAME_COUNT
  return count > 0 ? translate("sharing.moreNames", { names: listedNames, count }) : listedNames
}

/** The name of the only lock, or else the group's name, or else the lock count. */
export function formatShareTitle(
  locks: readonly { name: string }[],
  groupName: string | null | undefined,
): string {
  const onlyLock = locks.length === 1 ? locks[0] : undefined
  return onlyLock?.name ?? groupName ?? translate("status.lockCount", { count: locks.length })
}

/** Says that a share is a bearer token, and until when. */
export function formatShareWarning(
  lockCount: number,
  expiresAt: number | null,
  { formatDateTime }: DateFormats,
): string {
  return expiresAt === null
    ? translate("sharing.warning.untilRevoked", { count: lockCount })
    : translate("sharing.warning.untilExpiry", {
        count: lockCount,
        endTime: formatDateTime(expiresAt),
      })
}

export function composeShareMessage(
  { share, url }: CreatedShare,
  sharer: string,
  dateFormats: DateFormats,
): { subject: string; body: string } {
  const params = { sharer, title: formatShareTitle(share.locks, share.groupName) }
  const paragraphs = [
    translate("sharing.message.introduction", params),
    url,
    translate("sharing.message.instructions"),
    formatShareWarning(share.locks.length, share.expiresAt, dateFormats),
  ]
  return { subject: translate("sharing.message.subject", params), body: paragraphs.join("\n\n") }
}
