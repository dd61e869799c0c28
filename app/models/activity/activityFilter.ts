import type { LockModel } from "app/models/locks/LockModel"
import type { LockStore } from "app/models/locks/LockStore"
import type { DateFilter } from "core/activity/dateFilter"

export interface ActivityFilter {
  /** Null selects all locks. */
  lockId: string | null
  date: DateFilter
}

export function selectLocks(locks: LockStore, { lockId }: ActivityFilter): LockModel[] {
  return locks.all.filter((lock) => lockId === null || lock.id === lockId)
}
