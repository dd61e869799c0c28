import orderBy from "lodash/orderBy"
import { nanoid } from "nanoid"

import type { LogEntry, LogPage } from "core/transport/lockTypes"

import type { ActivityEvent } from "./activityEvent"

/**
 * A lock's clock can move back after a power loss, so two of its entries can share `at` and
 * `action`. The sequence tells them apart. An event that the lock did not log has only its id.
 */
function getMergeKey(event: ActivityEvent): string {
  return event.logSequence === null ? event.id : `${event.at}/${event.action}/${event.logSequence}`
}

/** The app's own record wins over the log's copy, because it knows the source and the detail. */
function combineDuplicates(stored: ActivityEvent, incoming: ActivityEvent): ActivityEvent {
  const preferred = incoming.source === "lock_log" ? stored : incoming
  return { ...preferred, id: stored.id, hasGapBefore: stored.hasGapBefore || incoming.hasGapBefore }
}

/** Merges the events of one lock. Returns the newest `retention` events, newest first. */
export function mergeEvents(
  storedEvents: readonly ActivityEvent[],
  incomingEvents: readonly ActivityEvent[],
  retention: number,
): ActivityEvent[] {
  const eventsByKey = new Map(storedEvents.map((event) => [getMergeKey(event), event]))
  for (const incoming of incomingEvents) {
    const key = getMergeKey(incoming)
    const stored = eventsByKey.get(key)
    eventsByKey.set(key, stored ? combineDuplicates(stored, incoming) : incoming)
  }
  const events = [...eventsByKey.values()]
  return orderBy(events, ["at", "logSequence", "id"], ["desc", "desc", "desc"]).slice(0, retention)
}

export function convertLogEntry(lockId: string, entry: LogEntry): ActivityEvent {
  return {
    id: nanoid(),
    lockId,
    at: entry.at,
    action: entry.action,
    result: entry.result,
    source: "lock_log",
    detail: null,
    actorLabel: entry.label,
    logSequence: entry.sequence,
    isTimeApproximate: entry.isTimeApproximate,
    hasGapBefore: false,
  }
}

/** A gap is marked only if `storedEvents` lacks the entry just before the page. */
export function convertLogPage(
  lockId: string,
  page: LogPage,
  storedEvents: readonly ActivityEvent[],
): ActivityEvent[] {
  return page.logEntries.map((entry, index) => ({
    ...convertLogEntry(lockId, entry),
    hasGapBefore:
      page.hasGap &&
      index === 0 &&
      !storedEvents.some((event) => event.logSequence === entry.sequence - 1),
  }))
}
