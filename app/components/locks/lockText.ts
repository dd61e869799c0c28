import compact from "lodash/compact"

import { formatAge, formatCountdown } from "app/i18n/formatDuration"
import { translate } from "app/i18n/translate"
import type { LockModel } from "app/models/locks/LockModel"
import type { LockCommand } from "core/transport/lockTypes"

/** An access problem replaces the state, which the lock no longer reports to this phone. */
export function getStateText(lock: LockModel): string {
  return lock.accessProblem
    ? translate(`status.accessProblem.${lock.accessProblem}`)
    : translate(`status.state.${lock.record.state}`)
}

/** The command in progress, or else the state with its countdown or, if it is cached, its age. */
export function getStatusText(lock: LockModel, pendingCommand: LockCommand | undefined): string {
  if (pendingCommand) {
    return translate(`status.pendingCommand.${pendingCommand}`)
  }
  const isCached = lock.connection !== "connected" && lock.minutesSinceSeen !== null
  return compact([
    getStateText(lock),
    lock.relockInSeconds !== null && formatCountdown(lock.relockInSeconds),
    isCached && !lock.accessProblem && formatAge(lock.minutesSinceSeen),
  ]).join(" · ")
}

/** Starts with the row's visible text, in order, so that voice control can match it. */
export function getLockLabel(lock: LockModel, statusText: string): string {
  const { name, battery } = lock.record
  return compact([
    name,
    lock.isLowBattery && translate("status.lowBattery"),
    statusText,
    battery !== null && translate("locks.row.battery", { percent: battery }),
    translate(`status.connection.${lock.connection}`),
  ]).join(", ")
}
