import sumBy from "lodash/sumBy"
import { action, makeObservable, observable, observableRef, runInAction } from "mobx"

import type { AppStores } from "app/models/AppStores"
import type { LockModel } from "app/models/locks/LockModel"
import type { ExportFile, FileExport } from "app/services/AppServices"
import { yieldToEventLoop } from "app/utils/yieldToEventLoop"
import type { ActivityEvent } from "core/activity/activityEvent"
import { filterByTime, formatIsoDay, getTimeRange } from "core/activity/dateFilter"
import { EventPager } from "core/activity/EventPager"
import { wrapStorageFailure } from "core/storage/StorageError"

import { type ActivityFilter, selectLocks } from "./activityFilter"
import { createCsvFormatter } from "./createCsvFormatter"
import { readEventsOrNull } from "./readEventsOrNull"

/** Rows formatted between two yields. */
const CHUNK_SIZE = 100
/** The part of the progress that reading takes. Writing takes the rest. */
const READ_PERCENT = 30

export interface ExportSummary {
  eventCount: number
  /** The locks whose activity is corrupt, and so is not in the file. */
  unreadableLockNames: string[]
}

/** Writes activity to a CSV file and opens the share sheet. It lives as long as its button. */
export class ActivityExport {
  /** Null unless a file is being prepared. */
  percent: number | null = null
  /** Null until a run has prepared its file, or has found no events. */
  summary: ExportSummary | null = null
  private isCancelled = false

  constructor(
    private readonly stores: Pick<AppStores, "activity" | "groups" | "locks" | "time">,
    private readonly fileExport: FileExport,
  ) {
    makeObservable<this, "setPercent">(this, {
      percent: observable,
      summary: observableRef,
      setPercent: action,
    })
  }

  /** Rejects with a `StorageError` if a read or a write fails. Calls must not overlap. */
  async run(filter: ActivityFilter): Promise<void> {
    this.isCancelled = false
    runInAction(() => (this.summary = null))
    this.setPercent(0)
    const file = await this.prepareFile(filter).finally(() => this.setPercent(null))
    await file?.share()
  }

  cancel(): void {
    this.isCancelled = true
  }

  private async prepareFile(filter: ActivityFilter): Promise<ExportFile | null> {
    const locks = selectLocks(this.stores.locks, filter)
    const { eventLists, unreadableLockNames } = await this.readLocks(locks, filter)
    const eventCount = sumBy(eventLists, (events) => events.length)
    const file = eventCount > 0 ? await this.writeFile(locks, eventLists, eventCount) : null
    if (this.isCancelled) {
      return null
    }
    runInAction(() => (this.summary = { eventCount, unreadableLockNames }))
    return file
  }

  private async readLocks(
    locks: LockModel[],
    filter: ActivityFilter,
  ): Promise<{ eventLists: ActivityEvent[][]; unreadableLockNames: string[] }> {
    const range = getTimeRange(filter.date, this.stores.time.getWallTimeMs())
    const eventLists: ActivityEvent[][] = []
    const unreadableLockNames: string[] = []
    for (const [index, lock] of locks.entries()) {
      if (this.isCancelled) {
        return { eventLists: [], unreadableLockNames: [] }
      }
      const events = await readEventsOrNull(this.stores.activity, lock.id)
      if (events) {
        eventLists.push(filterByTime(events, range))
      } else {
        unreadableLockNames.push(lock.record.name)
      }
      this.setPercent((READ_PERCENT * (index + 1)) / locks.length)
    }
    return { eventLists, unreadableLockNames }
  }

  private async writeFile(
    locks: LockModel[],
    eventLists: ActivityEvent[][],
    eventCount: number,
  ): Promise<ExportFile> {
    const { header, formatEvents } = createCsvFormatter(locks, this.stores.groups)
    const pager = new EventPager(
      eventLists.map((events) => ({
        latestAt: Infinity,
        readEvents: () => Promise.resolve(events),
      })),
    )
    const fileName = `lock-activity-${formatIsoDay(this.stores.time.getWallTimeMs())}.csv`
    const file = await wrapStorageFailure("write_failed", () =>
      this.fileExport.createFile(fileName, "text/csv"),
    )
    await appendText(file, header)
    for (let index = 0; index < eventCount && !this.isCancelled; index += CHUNK_SIZE) {
      await appendText(file, formatEvents(await pager.readPage(CHUNK_SIZE)))
      this.setPercent(READ_PERCENT + ((100 - READ_PERCENT) * index) / eventCount)
      await yieldToEventLoop()
    }
    return file
  }

  /** Whole numbers limit an export to 100 renders. */
  private setPercent(percent: number | null): void {
    this.percent = percent === null ? null : Math.floor(percent)
  }
}

function appendText(file: ExportFile, text: string): Promise<void> {
  return wrapStorageFailure("write_failed", () => file.append(text))
}
