import { yieldToEventLoop } from "app/utils/yieldToEventLoop"
import type { ActivityEvent } from "core/activity/activityEvent"
import { StorageError } from "core/storage/StorageError"

import type { ActivityStore } from "./ActivityStore"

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
