import maxBy from "lodash/maxBy"
import pull from "lodash/pull"

import type { ActivityEvent } from "./activityEvent"

/** The events of one lock. */
export interface EventSource {
  /** An upper bound of the events' times. */
  latestAt: number
  /** Resolves with the events, newest first. */
  readEvents: () => Promise<readonly ActivityEvent[]>
}

interface Cursor {
  source: EventSource
  /** Null until the source has been read. */
  events: readonly ActivityEvent[] | null
  index: number
  /** The time of the event at `index`, or `latestAt` until the source has been read. */
  nextAt: number
}

/**
 * Merges sources into pages, newest first. A source is read only when it could hold the next event.
 * Events with equal times keep the order of `sources`.
 */
export class EventPager {
  private cursors: Cursor[]

  constructor(sources: readonly EventSource[]) {
    this.cursors = sources.map((source) => ({
      source,
      events: null,
      index: 0,
      nextAt: source.latestAt,
    }))
  }

  /** Can be true before an empty last page, because an unread source may have no events. */
  get hasMore(): boolean {
    return this.cursors.length > 0
  }

  /** Returns the next `pageSize` events, or fewer at the end. Calls must not overlap. */
  async readPage(pageSize: number): Promise<ActivityEvent[]> {
    const page: ActivityEvent[] = []
    while (page.length < pageSize) {
      const cursor = maxBy(this.cursors, ({ nextAt }) => nextAt)
      if (!cursor) {
        break
      }
      const event = cursor.events?.[cursor.index]
      if (event) {
        page.push(event)
        cursor.index += 1
      } else {
        cursor.events = await cursor.source.readEvents()
      }
      this.updateCursor(cursor)
    }
    return page
  }

  /** Ends a `readPage` in progress after its current read. */
  cancel(): void {
    this.cursors = []
  }

  private updateCursor(cursor: Cursor): void {
    const nextEvent = cursor.events?.[cursor.index]
    if (nextEvent) {
      cursor.nextAt = nextEvent.at
    } else {
      pull(this.cursors, cursor)
    }
  }
}
