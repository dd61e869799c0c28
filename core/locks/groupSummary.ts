import type { LockState } from "./lock"

export interface SummarizableLock {
  record: { state: LockState }
  isReachable: boolean
  hasRecentState: boolean
}

export interface SummaryPart {
  type: "unlocked" | "unreachable" | "unknown" | "all_locked"
  count: number
}

/**
 * Returns `all_locked` only if every lock is reachable and recently reported as locked. A lock that
 * was last seen unlocked and is now unreachable counts in both parts. An empty group has no parts.
 */
export function summarizeGroup(locks: readonly SummarizableLock[]): SummaryPart[] {
  const unlockedLocks = locks.filter((lock) => lock.record.state === "unlocked")
  const unreachableLocks = locks.filter((lock) => !lock.isReachable)
  const unknownLocks = locks.filter((lock) => lock.isReachable && isStateUnknown(lock))
  const warnings: SummaryPart[] = [
    { type: "unlocked", count: unlockedLocks.length },
    { type: "unreachable", count: unreachableLocks.length },
    { type: "unknown", count: unknownLocks.length },
  ]
  const parts = warnings.filter(({ count }) => count > 0)
  const isAllLocked = locks.length > 0 && parts.length === 0
  return isAllLocked ? [{ type: "all_locked", count: locks.length }] : parts
}

/** An old "unlocked" is still a warning, whereas an old "locked" is no assurance. */
function isStateUnknown({ record: { state }, hasRecentState }: SummarizableLock): boolean {
  return state === "unknown" || (state === "locked" && !hasRecentState)
}
