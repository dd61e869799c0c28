import groupBy from "lodash/groupBy"

import type { ActivityEvent } from "./activityEvent"
import { formatIsoDay } from "./dateFilter"

interface EventItem {
  type: "event"
  key: string
  event: ActivityEvent
  isFirstOfDay: boolean
  isLastOfDay: boolean
}

export type FeedItem = EventItem | { type: "day"; key: string; day: string }

/** Flattens `events`, newest first, into list items with a heading before each local day. */
export function createFeedItems(events: readonly ActivityEvent[]): FeedItem[] {
  const eventsByDay = groupBy(events, (event) => formatIsoDay(event.at))
  return Object.entries(eventsByDay).flatMap(([day, dayEvents]): FeedItem[] => [
    { type: "day", key: day, day },
    ...dayEvents.map((event, index): EventItem => ({
      type: "event",
      key: event.id,
      event,
      isFirstOfDay: index === 0,
      isLastOfDay: index === dayEvents.length - 1,
    })),
  ])
}
