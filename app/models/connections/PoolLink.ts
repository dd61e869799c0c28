import { action, makeObservable, observable } from "mobx"

import type { LinkState } from "core/connections/poolRules"

/** The in-memory connection state of one lock. Times are monotonic. Only `state` is observable. */
export class PoolLink {
  state: LinkState = "closed"
  /** The address of the current attempt or session. */
  bleId: string | null = null
  /** Increments whenever an attempt or session ends, so that its late results can be discarded. */
  generation = 0
  /** The number of `withConnection` calls in progress. */
  leaseCount = 0
  watcherCount = 0
  openedAtMs = -Infinity
  /** Failed attempts and short-lived sessions in a row. */
  failureCount = 0
  retryAtMs = -Infinity
  /** True from the start of a session until `SyncStore` has caught up with the lock. */
  isSyncing = false
  syncedAtMs = -Infinity

  constructor() {
    makeObservable(this, { state: observable, activate: action, reset: action })
  }

  activate(state: "opening" | "open", bleId: string): void {
    this.state = state
    this.bleId = bleId
    this.isSyncing = state === "open"
  }

  reset(): void {
    this.state = "closed"
    this.bleId = null
    this.isSyncing = false
    this.generation += 1
  }

  clearBackoff(): void {
    this.failureCount = 0
    this.retryAtMs = -Infinity
  }
}
