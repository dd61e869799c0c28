import { isSameYear } from "date-fns/isSameYear"
import { parseISO } from "date-fns/parseISO"

import { translate } from "app/i18n/translate"
import type { DateFormats } from "app/i18n/useDateFormats"
import type { AppStores } from "app/models/AppStores"
import type { GroupStore } from "app/models/groups/GroupStore"
import type { LockModel } from "app/models/locks/LockModel"
import type { DateFilter } from "core/activity/dateFilter"

/** Includes the group, because every van has a "Side door". */
export function formatLockName({ record }: LockModel, groups: GroupStore): string {
  const group = groups.findById(record.groupId)
  return group ? `${group.name} · ${record.name}` : record.name
}

export function formatLockFilter(
  lockId: string | null,
  { locks, groups }: Pick<AppStores, "locks" | "groups">,
): string {
  return lockId === null
    ? translate("activity.lockFilter.all")
    : formatLockName(locks.getById(lockId), groups)
}

export function formatDateFilter(
  filter: DateFilter,
  todayAt: number,
  formats: DateFormats,
): string {
  if (typeof filter === "string") {
    return translate(`activity.dateFilter.preset.${filter}`)
  }
  const isThisYear = isSameYear(parseISO(filter.firstDay), todayAt)
  const formatDate = isThisYear ? formats.formatShortDate : formats.formatLongDate
  const first = formatDate(parseISO(filter.firstDay).getTime())
  const last = formatDate(parseISO(filter.lastDay).getTime())
  return filter.firstDay === filter.lastDay
    ? first
    : translate("activity.dateFilter.range", { first, last })
}
