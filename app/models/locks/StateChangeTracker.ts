import { action, makeObservable, observableRef } from "mobx"

import type { ActivityStore } from "app/models/activity/ActivityStore"
import type { ActivityEvent } from "core/activity/activityEvent"
import type { LockState } from "core/locks/lock"
import { StorageError } from "core/storage/StorageError"
import type { Unsubscribe } from "core/utils/Emitter"

import type { LockModel } from "./LockModel"

const STATE_BY_ACTION: Partial<Record<ActivityEvent["action"], LockState>> = {
  lock: "locked",
  auto_lock: "locked",
  unlock: "unlocked",
}

/** Finds the stored event that put one lock in its current state. */
export class StateChangeTracker {
  private latestEvent: ActivityEvent | null = null

  constructor(
    private readonly lock: LockModel,
    private readonly activity: ActivityStore,
  ) {
    makeObservable<this, "latestEvent" | "setEvents">(this, {
      latestEvent: observableRef,
      setEvents: action,
    })
  }

  /** Null if the event's time is approximate, or if an unread log entry could supersede it. */
  get event(): ActivityEvent | null {
    const event = this.latestEvent
    const { state, logCursor, logSequence } = this.lock.record
    if (!event || event.isTimeApproximate || STATE_BY_ACTION[event.action] !== state) {
      return null
    }
    return logCursor >= logSequence || event.logSequence === logSequence ? event : null
  }

  start(): Unsubscribe {
    void this.loadEvents()
    return this.activity.subscribe(({ lockId, events }) => {
      if (lockId === this.lock.id) {
        this.setEvents(events)
      }
    })
  }

  private async loadEvents(): Promise<void> {
    try {
      this.setEvents(await this.activity.getEvents(this.lock.id))
    } catch (error) {
      // `event` is optional, and the activity screen reports a failed read.
      if (!(error instanceof StorageError)) {
        throw error
      }
    }
  }

  private setEvents(events: ActivityEvent[]): void {
    this.latestEvent =
      events.find((event) => event.result === "ok" && event.action in STATE_BY_ACTION) ?? null
  }
}
