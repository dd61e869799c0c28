import orderBy from "lodash/orderBy"
import sortBy from "lodash/sortBy"

export const MAX_CONNECTION_COUNT = 6
/** A lock outside the resident set is synced at most this often. */
export const SYNC_INTERVAL_MS = 5 * 60_000
/** The radio connects to one lock at a time. A second attempt overlaps the first's handshake. */
const MAX_ATTEMPT_COUNT = 2

export type LinkState = "closed" | "opening" | "open"

/** A lock that is advertising or has a connection. */
export interface PoolEntry {
  lockId: string
  linkState: LinkState
  isAdvertising: boolean
  /** An attempt may start now: the lock has just advertised, and no backoff applies. */
  isConnectable: boolean
  /** A user's action is waiting for the connection or using it. */
  isLeased: boolean
  /** The lock's detail screen is open. */
  isWatched: boolean
  isSyncing: boolean
  /** Infinity if the lock has never been synced. */
  syncAgeMs: number
  lastUsedAt: number
}

export interface PoolLimits {
  capacity: number
  isAutoConnectEnabled: boolean
}

export interface PoolStep {
  type: "connect" | "disconnect"
  lockId: string
}

/** Returns the next change to the pool, or null if it needs none. Apply it and call again. */
export function getNextPoolStep(entries: PoolEntry[], limits: PoolLimits): PoolStep | null {
  const ranked = orderBy(entries, ["isWatched", "lastUsedAt", "lockId"], ["desc", "desc", "asc"])
  const active = ranked.filter((entry) => entry.linkState !== "closed")
  const attempts = active.filter((entry) => entry.linkState === "opening")
  const evictable = active.filter((entry) => !entry.isLeased)
  const waiting = ranked.filter((entry) => entry.isLeased && canStartAttempt(entry))
  const hasFreeSlot = active.length < limits.capacity

  const blocker = findBlockingAttempt(attempts, waiting)
  if (blocker) {
    return createStep("disconnect", blocker)
  }
  if (active.length > limits.capacity) {
    return createStep("disconnect", evictable.at(-1))
  }
  if (waiting.length > 0 && attempts.length < MAX_ATTEMPT_COUNT) {
    return hasFreeSlot
      ? createStep("connect", waiting[0])
      : createStep("disconnect", evictable.at(-1))
  }
  if (attempts.length > 0 || !limits.isAutoConnectEnabled) {
    return null
  }
  return getAutoConnectStep(ranked, limits.capacity, hasFreeSlot)
}

/** An attempt that occupies the radio, for nobody or for an absent lock, while a user waits. */
function findBlockingAttempt(attempts: PoolEntry[], waiting: PoolEntry[]): PoolEntry | undefined {
  const isUserWaiting = [...attempts, ...waiting].some(
    (entry) => entry.isLeased && entry.isAdvertising,
  )
  return attempts.find((entry) => isUserWaiting && !(entry.isLeased && entry.isAdvertising))
}

/** Residents keep their connections. If the locks do not all fit, the others share the last slot. */
function getAutoConnectStep(
  ranked: PoolEntry[],
  capacity: number,
  hasFreeSlot: boolean,
): PoolStep | null {
  const residentCount = ranked.length <= capacity ? capacity : capacity - 1
  const residents = ranked.slice(0, residentCount)
  const others = ranked.slice(residentCount)
  const next = residents.find(canStartAttempt) ?? findNextToSync(others)
  if (!next || hasFreeSlot) {
    return createStep("connect", next)
  }
  const evictable = others.filter((entry) => entry.linkState === "open" && !entry.isLeased)
  return createStep("disconnect", evictable.at(-1))
}

function findNextToSync(others: PoolEntry[]): PoolEntry | undefined {
  if (others.some((entry) => entry.linkState === "open" && entry.isSyncing)) {
    return undefined
  }
  const due = others.filter(
    (entry) => canStartAttempt(entry) && entry.syncAgeMs >= SYNC_INTERVAL_MS,
  )
  return sortBy(due, (entry) => -entry.syncAgeMs)[0]
}

function canStartAttempt(entry: PoolEntry): boolean {
  return entry.linkState === "closed" && entry.isConnectable
}

function createStep(type: PoolStep["type"], entry: PoolEntry | undefined): PoolStep | null {
  return entry ? { type, lockId: entry.lockId } : null
}
