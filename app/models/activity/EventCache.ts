import type { LockModel } from "app/models/locks/LockModel"
import type { ActivityEvent } from "core/activity/activityEvent"
import { filterByTime, type TimeRange } from "core/activity/dateFilter"
import type { EventSource } from "core/activity/EventPager"

import type { ActivityStore } from "./ActivityStore"
import { readEventsOrNull } from "./readEventsOrNull"

/** Each lock's events within `range`. A lock is read from storage at most once, on first use. */
export class EventCache {
  private readonly eventsByLockId = new Map<string, Promise<ActivityEvent[]>>()

  constructor(
    private readonly activity: ActivityStore,
    private readonly range: TimeRange,
  ) {}

  /** Omits the locks whose newest event precedes the range. */
  createSources(locks: readonly LockModel[]): EventSource[] {
    return locks
      .map((lock) => ({
        // A lock without events is read last, so that corrupt data is still reported.
        latestAt: lock.record.latestEventAt ?? 0,
        readEvents: () => this.getEvents(lock.id),
      }))
      .filter(({ latestAt }) => latestAt >= this.range.startAt)
  }

  setEvents(lockId: string, events: readonly ActivityEvent[]): void {
    this.eventsByLockId.set(lockId, Promise.resolve(filterByTime(events, this.range)))
  }

  private getEvents(lockId: string): Promise<ActivityEvent[]> {
    const events = this.eventsByLockId.get(lockId) ?? this.readEvents(lockId)
    this.eventsByLockId.set(lockId, events)
    return events
  }

  /** `StorageStore` reports a corrupt value, and the other locks still show. */
  private async readEvents(lockId: string): Promise<ActivityEvent[]> {
    return filterByTime((await readEventsOrNull(this.activity, lockId)) ?? [], this.range)
  }
}
