import { startOfDay } from "date-fns/startOfDay"
import sortBy from "lodash/sortBy"
import {
  action,
  compareShallow,
  computed,
  makeObservable,
  observable,
  observableRef,
  reaction,
  runInAction,
} from "mobx"

import type { AppStores } from "app/models/AppStores"
import type { LockModel } from "app/models/locks/LockModel"
import { combineUnsubscribes } from "app/utils/combineUnsubscribes"
import type { ActivityEvent } from "core/activity/activityEvent"
import { type DateFilter, getTimeRange } from "core/activity/dateFilter"
import { EventPager } from "core/activity/EventPager"
import { StorageError } from "core/storage/StorageError"
import { getActivityKey } from "core/storage/storageKeys"
import type { Unsubscribe } from "core/utils/Emitter"

import { type ActivityFilter, selectLocks } from "./activityFilter"
import { EventCache } from "./EventCache"

/**
 * About one screen of rows, because each event can cost the read of another lock's whole activity.
 * A page reads at most this many locks, unless a date filter excludes their newest events.
 */
export const PAGE_SIZE = 12

export type EmptyReason = "no_activity" | "no_match" | "unreadable"

/** The filtered events of one screen, newest first. It reads and listens only while started. */
export class ActivityFeed {
  events: readonly ActivityEvent[] = []
  /** True until the last page has loaded. */
  hasMore = true
  error: StorageError | null = null
  /** The start of the current local day. */
  todayAt = 0
  private requestedFilter: ActivityFilter
  private eventLimit = PAGE_SIZE
  /** Null while stopped. */
  private cache: EventCache | null = null
  /** Null unless a load is in progress. */
  private pager: EventPager | null = null

  constructor(
    private readonly stores: Pick<AppStores, "activity" | "locks" | "storage" | "time">,
    lockId: string | null,
  ) {
    this.requestedFilter = { lockId, date: "any" }
    makeObservable<this, "requestedFilter" | "locks" | "setFilter">(this, {
      events: observableRef,
      hasMore: observable,
      error: observableRef,
      todayAt: observable,
      requestedFilter: observableRef,
      filter: computed,
      locks: computed,
      setFilter: action,
      reload: action,
    })
  }

  /** Falls back to all locks when the selected lock is removed. */
  get filter(): ActivityFilter {
    const { lockId, date } = this.requestedFilter
    return { lockId: lockId !== null && this.stores.locks.findById(lockId) ? lockId : null, date }
  }

  /** Why `events` is empty once loading has ended. */
  get emptyReason(): EmptyReason {
    const { unreadableKeys, hasUnreadableLocks } = this.stores.storage
    if (
      this.locks.some((lock) => unreadableKeys.includes(getActivityKey(lock.id))) ||
      (this.filter.lockId === null && hasUnreadableLocks)
    ) {
      return "unreadable"
    }
    const hasEvents = this.locks.some((lock) => lock.record.latestEventAt !== null)
    return hasEvents && this.filter.date !== "any" ? "no_match" : "no_activity"
  }

  private get locks(): LockModel[] {
    return selectLocks(this.stores.locks, this.filter)
  }

  /** A restart keeps the loaded events on screen until the same number has been read again. */
  start(): Unsubscribe {
    const { activity, time } = this.stores
    return combineUnsubscribes([
      reaction(
        () => startOfDay(time.getWallTimeMs()).getTime(),
        (todayAt) => {
          this.todayAt = todayAt
          this.reload()
        },
        { fireImmediately: true },
      ),
      reaction(
        () => this.locks,
        () => void this.load(),
        { equals: compareShallow },
      ),
      activity.subscribe(({ lockId, events }) => {
        if (this.filter.lockId === null || this.filter.lockId === lockId) {
          this.cache?.setEvents(lockId, events)
          void this.load()
        }
      }),
      () => {
        this.cancelLoad()
        this.cache = null
      },
    ])
  }

  setLockFilter(lockId: string | null): void {
    this.setFilter({ ...this.filter, lockId })
  }

  setDateFilter(date: DateFilter): void {
    this.setFilter({ ...this.filter, date })
  }

  loadNextPage(): void {
    if (this.hasMore && !this.pager && !this.error) {
      this.eventLimit += PAGE_SIZE
      void this.load()
    }
  }

  /** Reads the loaded pages from storage again. */
  reload(): void {
    this.error = null
    this.cache = new EventCache(this.stores.activity, getTimeRange(this.filter.date, this.todayAt))
    void this.load()
  }

  private setFilter(filter: ActivityFilter): void {
    this.requestedFilter = filter
    this.events = []
    this.hasMore = true
    this.eventLimit = PAGE_SIZE
    this.reload()
  }

  /** Merges from the first event each time, which is cheap because the cache holds the reads. */
  private async load(): Promise<void> {
    this.cancelLoad()
    if (!this.cache) {
      return
    }
    const pager = new EventPager(this.cache.createSources(sortBy(this.locks, "id")))
    this.pager = pager
    try {
      const events = await pager.readPage(this.eventLimit)
      this.finishLoad(pager, { events, hasMore: pager.hasMore, error: null })
    } catch (error) {
      if (!(error instanceof StorageError)) {
        throw error
      }
      this.finishLoad(pager, { error })
    }
  }

  private finishLoad(
    pager: EventPager,
    result: Partial<Pick<ActivityFeed, "events" | "hasMore" | "error">>,
  ): void {
    if (this.pager === pager) {
      this.pager = null
      runInAction(() => Object.assign(this, result))
    }
  }

  private cancelLoad(): void {
    this.pager?.cancel()
    this.pager = null
  }
}
