import memoize from "lodash/memoize"

import { translate, type TranslationKey } from "app/i18n/translate"
import type { GroupStore } from "app/models/groups/GroupStore"
import type { LockModel } from "app/models/locks/LockModel"
import {
  type ActivityCsvRow,
  formatActivityCsvHeader,
  formatActivityCsvRows,
} from "core/activity/activityCsv"
import type { ActivityEvent } from "core/activity/activityEvent"

interface CsvFormatter {
  header: string
  formatEvents: (events: readonly ActivityEvent[]) => string
}

/** Formats the events of `locks` in the user's language, with the names that they have now. */
export function createCsvFormatter(locks: readonly LockModel[], groups: GroupStore): CsvFormatter {
  const translateCached = memoize((key: TranslationKey) => translate(key))
  const cellsByLockId = new Map(
    locks.map(({ id, record: { name, serial, groupId } }) => {
      const groupNames = groups.getPath(groupId).map((group) => group.name)
      return [id, { lock: name, serial, group: groupNames.join(" / ") }]
    }),
  )

  function createRow(event: ActivityEvent): ActivityCsvRow {
    const lockCells = cellsByLockId.get(event.lockId)
    if (!lockCells) {
      throw new Error(`locks has no lock with lockId ${event.lockId}`)
    }
    const notes = [
      event.detail,
      event.isTimeApproximate && translateCached("activity.approximate"),
      event.hasGapBefore && translateCached("activity.csv.gap"),
    ]
    return {
      ...lockCells,
      at: event.at,
      action: translateCached(`activity.csv.action.${event.action}`),
      result: translateCached(`activity.csv.result.${event.result}`),
      source: translateCached(`activity.source.${event.source}`),
      who: event.actorLabel,
      notes: notes.filter(Boolean).join("; "),
    }
  }

  return {
    header: formatActivityCsvHeader((column) => translate(`activity.csv.column.${column}`)),
    formatEvents: (events) => formatActivityCsvRows(events.map(createRow)),
  }
}
