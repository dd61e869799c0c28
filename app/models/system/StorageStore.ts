import { computed, makeObservable, observable, observableRef, runInAction } from "mobx"

import { runWhile } from "app/utils/runWhile"
import type { Database } from "core/storage/Database"
import { StorageError } from "core/storage/StorageError"
import { isLockKey } from "core/storage/storageKeys"
import type { Clock } from "core/utils/Clock"
import type { Unsubscribe } from "core/utils/Emitter"

const RETRY_INTERVAL_MS = 10_000

/** Storage problems that no form can show: unreadable values and failed background writes. */
export class StorageStore {
  unreadableKeys: string[] = []
  private readonly failedTasks = observable.map<string, () => Promise<void>>([], { deep: false })

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {
    makeObservable(this, {
      unreadableKeys: observableRef,
      hasUnreadableLocks: computed,
      hasFailedWrites: computed,
    })
    database.subscribeToUnreadableKeys((keys) => {
      runInAction(() => (this.unreadableKeys = keys))
    })
  }

  get hasUnreadableLocks(): boolean {
    return this.unreadableKeys.some(isLockKey)
  }

  get hasFailedWrites(): boolean {
    return this.failedTasks.size > 0
  }

  start(): Unsubscribe {
    return runWhile(
      () => this.hasFailedWrites,
      () => {
        const timer = setInterval(() => void this.retryFailedWrites(), RETRY_INTERVAL_MS)
        return () => {
          clearInterval(timer)
        }
      },
    )
  }

  /**
   * Runs `task`, which must be idempotent. After a `StorageError` it is kept for
   * `retryFailedWrites`, until a task with the same `taskId` succeeds. Other errors propagate.
   */
  async runRetryable(taskId: string, task: () => Promise<void>): Promise<void> {
    try {
      await task()
      runInAction(() => this.failedTasks.delete(taskId))
    } catch (error) {
      if (!(error instanceof StorageError)) {
        throw error
      }
      runInAction(() => this.failedTasks.set(taskId, task))
    }
  }

  async retryFailedWrites(): Promise<void> {
    for (const [taskId, task] of [...this.failedTasks]) {
      await this.runRetryable(taskId, task)
    }
  }

  /** Keeps a copy of each unreadable value and lets the app use its key again. */
  async archiveUnreadableValues(): Promise<void> {
    await this.database.runExclusive(() =>
      this.database.archiveUnreadableValues(this.clock.getWallTimeMs()),
    )
    await this.retryFailedWrites()
  }
}
