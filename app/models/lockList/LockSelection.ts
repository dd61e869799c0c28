import { action, computed, makeObservable, observable } from "mobx"

import type { LockModel } from "app/models/locks/LockModel"
import type { LockStore } from "app/models/locks/LockStore"

/** The list's selection mode. A selected lock stays selected while a search hides it. */
export class LockSelection {
  isActive = false
  /** A map, because MobX observes its keys separately: a change renders only the affected rows. */
  private readonly selectedIds = observable.map<string, true>()

  constructor(private readonly lockStore: LockStore) {
    makeObservable(this, {
      isActive: observable,
      locks: computed,
      start: action,
      end: action,
      toggleLocks: action,
    })
  }

  get locks(): LockModel[] {
    return this.lockStore.sortedByName.filter((lock) => this.selectedIds.has(lock.id))
  }

  /** False if `locks` is empty. */
  includesAll(locks: readonly LockModel[]): boolean {
    return locks.length > 0 && locks.every((lock) => this.selectedIds.has(lock.id))
  }

  start(): void {
    this.isActive = true
  }

  end(): void {
    this.isActive = false
    this.selectedIds.clear()
  }

  /** Deselects `locks` if all of them are selected, and selects them otherwise. */
  toggleLocks(locks: readonly LockModel[]): void {
    if (this.includesAll(locks)) {
      locks.forEach((lock) => this.selectedIds.delete(lock.id))
    } else {
      locks.forEach((lock) => this.selectedIds.set(lock.id, true))
    }
  }
}
