import type { ActivityEvent } from "core/activity/activityEvent"
import { StorageError } from "core/storage/StorageError"

import type { ActivityStore } from "./ActivityStore"

/** Lets touches and rendering run. Awaiting a resolved promise would not. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0))
}

/** For loops over many locks: yields first, and returns null if the lock's activity is corrupt. */
export async function readEventsOrNull(
  activity: ActivityStore,
  lockId: string,
): Promise<ActivityEvent[] | null> {
  await yieldToEventLoop()
  try {
    return await activity.getEvents(lockId)
  } catch (error) {
    if (error instanceof StorageError && error.code === "unreadable") {
      return null
    }
    throw error
  }
}
