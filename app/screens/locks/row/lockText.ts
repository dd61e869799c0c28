import compact from "lodash/compact"

import { formatAge } from "app/i18n/formatDuration"
import { translate } from "app/i18n/translate"
import type { LockModel } from "app/models/locks/LockModel"

/** An access problem replaces the state, which the lock no longer reports to this phone. */
export function getStateText(lock: LockModel): string {
  return lock.accessProblem
    ? translate(`status.accessProblem.${lock.accessProblem}`)
    : translate(`status.state.${lock.record.state}`)
}

/** Null if the values are live, or if there are none. */
export function getAgeText(lock: LockModel): string | null {
  const isCached = lock.connection !== "connected" && lock.minutesSinceSeen !== null
  return isCached ? formatAge(lock.minutesSinceSeen) : null
}

export function getLockLabel(lock: LockModel): string {
  const { name, battery } = lock.record
  const age = getAgeText(lock)
  return compact([
    name,
    getStateText(lock),
    translate(`status.connection.${lock.connection}`),
    age !== null && translate("locks.row.lastSeen", { age }),
    battery !== null && translate("status.battery", { percent: battery }),
    lock.isLowBattery && translate("status.lowBattery"),
  ]).join(", ")
}
