import type { ActivityStore } from "app/models/activity/ActivityStore"
import type { LockModel } from "app/models/locks/LockModel"
import type { StorageStore } from "app/models/system/StorageStore"
import { yieldToEventLoop } from "app/utils/yieldToEventLoop"
import { LockError } from "core/transport/LockError"
import type { LockTransport } from "core/transport/LockTransport"
import type { Unsubscribe } from "core/utils/Emitter"

import type { SessionStore } from "./SessionStore"

/** Something that this phone has stored for a lock and sends when it next meets it. */
export type Delivery = (lock: LockModel, bleId: string) => Promise<void>

/** Runs deliveries and reads the log, at the start of a session and whenever the log grows. */
export class SyncStore {
  private readonly deliveries: Delivery[] = []
  /** The locks with a sync in progress, and whether each needs another pass after it. */
  private readonly runningSyncs = new Map<LockModel, { needsPass: boolean }>()

  constructor(
    private readonly transport: LockTransport,
    private readonly sessions: SessionStore,
    private readonly activity: ActivityStore,
    private readonly storage: StorageStore,
  ) {}

  start(): Unsubscribe {
    return this.sessions.subscribe(({ type, lock }) => {
      if (type === "opened" || (type === "status" && hasUnreadEntries(lock))) {
        void this.sync(lock)
      }
    })
  }

  addDelivery(delivery: Delivery): void {
    this.deliveries.push(delivery)
  }

  /** Syncs `lock` now if it is connected, and otherwise at the pool's next opportunity. */
  requestSync(lock: LockModel): void {
    lock.link.syncedAtMs = -Infinity
    void this.sync(lock)
  }

  private async sync(lock: LockModel): Promise<void> {
    const running = this.runningSyncs.get(lock)
    if (running) {
      running.needsPass = true
      return
    }
    const sync = { needsPass: true }
    this.runningSyncs.set(lock, sync)
    while (sync.needsPass) {
      sync.needsPass = false
      lock.link.isSyncing = lock.link.state === "open"
      // A command that was waiting for this session is written first.
      await yieldToEventLoop()
      await this.storage.runRetryable(`sync:${lock.id}`, () => this.runPass(lock))
    }
    lock.link.isSyncing = false
    this.runningSyncs.delete(lock)
  }

  private async runPass(lock: LockModel): Promise<void> {
    const { state, bleId } = lock.link
    if (state !== "open" || bleId === null) {
      return
    }
    try {
      for (const deliver of this.deliveries) {
        await deliver(lock, bleId)
      }
      await this.readLog(lock, bleId)
    } catch (error) {
      // After a radio failure, the next session continues from the stored cursor.
      if (!(error instanceof LockError)) {
        throw error
      }
    }
  }

  private async readLog(lock: LockModel, bleId: string): Promise<void> {
    const { generation } = lock.link
    while (hasUnreadEntries(lock) && lock.link.generation === generation) {
      const { credentialRevision } = lock
      const { logCursor, logSequence } = lock.record
      const page = await this.transport.readLog(bleId, logCursor)
      // A share gets an empty page if the whole log predates it.
      const nextCursor = page.logEntries.at(-1)?.sequence ?? logSequence
      if (nextCursor <= logCursor) {
        return
      }
      const cursor = { from: logCursor, to: nextCursor, credentialRevision }
      await this.activity.storeLogPage(lock, page, cursor)
    }
  }
}

function hasUnreadEntries({ record }: LockModel): boolean {
  return record.logSequence > record.logCursor
}
