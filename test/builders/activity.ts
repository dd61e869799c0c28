import type { ActivityEvent } from "core/activity/activityEvent"
import type { Lock } from "core/locks/lock"
import { getActivityKey } from "core/storage/storageKeys"
import { seedLock } from "dev/fixtures/seedPhone"
import type { SimulatedLock } from "dev/simulator/SimulatedLock"
import type { TestSite } from "test/TestSite"

type LogEntries = Parameters<SimulatedLock["appendLogEntries"]>[0]

/** Returns `count` unlock entries, oldest first, the newest of which is at `latestAt`. */
export function createLogEntries(count: number, latestAt: number, intervalMs = 1_000): LogEntries {
  return Array.from({ length: count }, (_, index) => ({
    at: latestAt - (count - 1 - index) * intervalMs,
    action: "unlock",
  }))
}

/** Adds a lock, out of range, whose `entries` the first phone has stored. Call it before launch. */
export function addLockWithActivity(
  site: TestSite,
  entries: LogEntries,
  fields: Partial<Lock> = {},
): Lock {
  const lock = site.addLock()
  lock.appendLogEntries(entries)
  site.radio.setInRange(lock.serial, false)
  return seedLock(site.phone, lock, { name: "Side door", ...fields })
}

export function corruptActivity(site: TestSite, lockId: string): void {
  site.phone.keyValueStorage.entries.set(getActivityKey(lockId), "{corrupt")
}

export function createEvent(fields: Partial<ActivityEvent> & { at: number }): ActivityEvent {
  return {
    id: `event-${fields.at}`,
    lockId: "lock",
    action: "unlock",
    result: "ok",
    source: "lock_log",
    detail: null,
    actorLabel: null,
    logSequence: null,
    isTimeApproximate: false,
    hasGapBefore: false,
    ...fields,
  }
}
