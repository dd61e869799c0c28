import type { ConnectionState, LockState } from "./lock"

const FILTERS_BY_CATEGORY = {
  state: ["locked", "unlocked"],
  connection: ["connected", "disconnected", "out_of_range", "connecting"],
  battery: ["battery_low", "battery_ok"],
} as const

export const LOCK_FILTERS = Object.values(FILTERS_BY_CATEGORY).flat()

export type LockFilter = (typeof LOCK_FILTERS)[number]

export interface FilterableLock {
  record: { state: LockState; battery: number | null }
  connection: ConnectionState
  isLowBattery: boolean
}

function matchesFilter(lock: FilterableLock, filter: LockFilter): boolean {
  switch (filter) {
    case "locked":
    case "unlocked":
      return lock.record.state === filter
    case "battery_low":
      return lock.isLowBattery
    case "battery_ok":
      return lock.record.battery !== null && !lock.isLowBattery
    default:
      return lock.connection === filter
  }
}

/** Combines `filters` with OR inside a category and AND across categories. */
export function matchesFilters(lock: FilterableLock, filters: readonly LockFilter[]): boolean {
  return Object.values(FILTERS_BY_CATEGORY).every((category: readonly LockFilter[]) => {
    const activeFilters = category.filter((filter) => filters.includes(filter))
    return activeFilters.length === 0 || activeFilters.some((filter) => matchesFilter(lock, filter))
  })
}
