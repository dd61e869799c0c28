import isEqual from "lodash/isEqual"
import { nanoid } from "nanoid"
import { z } from "zod"

import type { LockModel } from "app/models/locks/LockModel"
import type { LockStore } from "app/models/locks/LockStore"
import type { SettingsStore } from "app/models/settings/SettingsStore"
import type { StorageStore } from "app/models/system/StorageStore"
import { type ActivityEvent, activityEventSchema } from "core/activity/activityEvent"
import { convertLogPage, mergeEvents } from "core/activity/mergeEvents"
import type { Lock } from "core/locks/lock"
import type { Database } from "core/storage/Database"
import { StorageError } from "core/storage/StorageError"
import { getActivityKey } from "core/storage/storageKeys"
import type { LogEntry, LogPage } from "core/transport/lockTypes"
import type { Clock } from "core/utils/Clock"
import { Emitter, type Unsubscribe } from "core/utils/Emitter"

const eventListSchema = z.array(activityEventSchema)

/** Something that this phone did, or tried to do, to a lock. */
export interface AppAction extends Pick<ActivityEvent, "action" | "result" | "source" | "detail"> {
  /** The lock's own entry for the action, which the event replaces when the log is merged. */
  logEntry: LogEntry | null
}

export interface ActivityChange {
  lockId: string
  /** All of the lock's events after the change, newest first. */
  events: ActivityEvent[]
}

/** Reads and writes each lock's stored events. It keeps none of them in memory. */
export class ActivityStore {
  private readonly changes = new Emitter<ActivityChange>()

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly locks: LockStore,
    private readonly settings: SettingsStore,
    private readonly storage: StorageStore,
  ) {}

  subscribe(listener: (change: ActivityChange) => void): Unsubscribe {
    return this.changes.subscribe(listener)
  }

  /** Newest first, including every write requested earlier. Throws `unreadable` for corrupt data. */
  getEvents(lockId: string): Promise<ActivityEvent[]> {
    return this.database.runExclusive(() => this.readEvents(lockId))
  }

  /** Stores an event in the background. `StorageStore` reports and retries a failed write. */
  recordAction(lock: LockModel, { logEntry, ...action }: AppAction): void {
    const event: ActivityEvent = {
      ...action,
      id: nanoid(),
      lockId: lock.id,
      at: logEntry?.at ?? this.clock.getWallTimeMs(),
      actorLabel: this.settings.userLabel,
      logSequence: logEntry?.sequence ?? null,
      isTimeApproximate: logEntry?.isTimeApproximate ?? false,
      hasGapBefore: false,
    }
    void this.storage.runRetryable(`event:${event.id}`, () =>
      this.database.runExclusive(async () => {
        await this.writeEvents(lock, await this.readEvents(lock.id), [event])
      }),
    )
  }

  /**
   * Stores `page` and moves the cursor in one transaction, unless the cursor or the credential has
   * changed since the page was requested.
   */
  storeLogPage(
    lock: LockModel,
    page: LogPage,
    cursor: { from: number; to: number; credentialRevision: number },
  ): Promise<void> {
    return this.database.runExclusive(async () => {
      const storedEvents = await this.readEvents(lock.id)
      const { record, credentialRevision } = lock
      if (record.logCursor === cursor.from && credentialRevision === cursor.credentialRevision) {
        const incomingEvents = convertLogPage(lock.id, page, storedEvents)
        await this.writeEvents(lock, storedEvents, incomingEvents, { logCursor: cursor.to })
      }
    })
  }

  /** Deletes the events of `lock` after the newest `retention`. */
  trimEvents(lock: LockModel, retention: number): Promise<void> {
    return this.database.runExclusive(async () => {
      const storedEvents = await this.readEvents(lock.id)
      if (storedEvents.length > retention) {
        await this.writeEvents(lock, storedEvents, [], {}, retention)
      }
    })
  }

  private async readEvents(lockId: string): Promise<ActivityEvent[]> {
    const key = getActivityKey(lockId)
    const events = await this.database.read(key, eventListSchema)
    if (this.database.isUnreadable(key)) {
      throw new StorageError("unreadable", `the value of key ${key} is invalid`)
    }
    return events ?? []
  }

  private async writeEvents(
    lock: LockModel,
    storedEvents: ActivityEvent[],
    incomingEvents: ActivityEvent[],
    otherFields: Partial<Lock> = {},
    retention = this.settings.values.activityRetention,
  ): Promise<void> {
    if (!this.locks.findById(lock.id)) {
      return
    }
    const events = mergeEvents(storedEvents, incomingEvents, retention)
    const fields = { ...otherFields, latestEventAt: events[0]?.at ?? null }
    // The log page that follows a command usually holds only the event that is already stored.
    const entries = isEqual(events, storedEvents) ? {} : { [getActivityKey(lock.id)]: events }
    await this.locks.commit([{ lock, fields }], entries)
    this.changes.emit({ lockId: lock.id, events })
  }
}
