import { makeObservable, observable, runInAction } from "mobx"

import type { AppStores } from "app/models/AppStores"
import type { LockModel } from "app/models/locks/LockModel"
import { yieldToEventLoop } from "app/utils/yieldToEventLoop"
import { StorageError } from "core/storage/StorageError"

/** One change of the activity retention: counts the events that it would delete, then applies it. */
export class RetentionChange {
  /** Null until `countExcessEvents` has finished. */
  excessEventCount: number | null = null
  /** From 0 to 1, for the step that is running. */
  progress = 0
  private isCancelled = false

  constructor(
    readonly retention: number,
    private readonly stores: Pick<AppStores, "activity" | "locks" | "settings">,
  ) {
    makeObservable(this, { excessEventCount: observable, progress: observable })
  }

  async countExcessEvents(): Promise<void> {
    let count = 0
    if (this.retention < this.stores.settings.values.activityRetention) {
      await this.visitLocks(async (lock) => {
        const events = await this.stores.activity.getEvents(lock.id)
        count += Math.max(0, events.length - this.retention)
      })
    }
    if (!this.isCancelled) {
      runInAction(() => (this.excessEventCount = count))
    }
  }

  /** Stores the retention last, so that an interrupted trim is not shown as finished. */
  async apply(): Promise<void> {
    if (this.excessEventCount !== 0) {
      await this.visitLocks((lock) => this.stores.activity.trimEvents(lock, this.retention))
    }
    await this.stores.settings.update({ activityRetention: this.retention })
  }

  cancel(): void {
    this.isCancelled = true
  }

  /** Skips unreadable activity, which is kept as it is and which `StorageStore` reports. */
  private async visitLocks(visit: (lock: LockModel) => Promise<void>): Promise<void> {
    const locks = this.stores.locks.all
    for (const [index, lock] of locks.entries()) {
      if (this.isCancelled) {
        return
      }
      runInAction(() => (this.progress = index / locks.length))
      await yieldToEventLoop()
      await visit(lock).catch(ignoreUnreadable)
    }
  }
}

function ignoreUnreadable(error: unknown): void {
  if (!(error instanceof StorageError && error.code === "unreadable")) {
    throw error
  }
}
