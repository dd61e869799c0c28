import { action, makeObservable, observable } from "mobx"

import type { LockModel } from "app/models/locks/LockModel"
import type { LockStore } from "app/models/locks/LockStore"
import type { LifecycleStore } from "app/models/system/LifecycleStore"
import { combineUnsubscribes } from "app/utils/combineUnsubscribes"
import { LockError } from "core/transport/LockError"
import type { Unsubscribe } from "core/utils/Emitter"

const IDLE_TIMEOUT_MS = 5 * 60_000

/** Why a session's PIN can no longer be relied on. */
export type PinInvalidation = "rejected" | "change_unconfirmed"

interface AdminSession {
  pin: string
  runningTaskCount: number
  idleTimer?: ReturnType<typeof setTimeout>
}

/** The admin PINs that have been proved recently. They are held in memory only. */
export class AdminSessionStore {
  private readonly sessionsByLockId = observable.map<string, AdminSession>([], { deep: false })
  private readonly invalidationsByLockId = observable.map<string, PinInvalidation>()

  constructor(
    private readonly locks: LockStore,
    private readonly lifecycle: LifecycleStore,
  ) {
    makeObservable(this, { openSession: action, endSession: action, invalidatePin: action })
  }

  start(): Unsubscribe {
    const endAllSessions = (): void => {
      for (const lock of this.locks.all) {
        this.endSession(lock)
      }
    }
    return combineUnsubscribes([
      this.lifecycle.subscribeToBackgroundTimeout(endAllSessions),
      this.locks.subscribeToRemovals((lock) => {
        this.endSession(lock)
      }),
      endAllSessions,
    ])
  }

  hasSession(lock: LockModel): boolean {
    return this.sessionsByLockId.has(lock.id)
  }

  /** Call it only after the lock has accepted `pin` as its admin PIN. */
  openSession(lock: LockModel, pin: string): void {
    this.endSession(lock)
    this.invalidationsByLockId.delete(lock.id)
    const session = { pin, runningTaskCount: 0 }
    this.sessionsByLockId.set(lock.id, session)
    this.restartIdleTimer(lock, session)
  }

  endSession(lock: LockModel): void {
    clearTimeout(this.sessionsByLockId.get(lock.id)?.idleTimer)
    this.sessionsByLockId.delete(lock.id)
  }

  /** Ends the session, and keeps `cause` for the PIN prompt until the next session opens. */
  invalidatePin(lock: LockModel, cause: PinInvalidation): void {
    this.endSession(lock)
    this.invalidationsByLockId.set(lock.id, cause)
  }

  getPinInvalidation(lock: LockModel): PinInvalidation | undefined {
    return this.invalidationsByLockId.get(lock.id)
  }

  /** Runs `task` with the session's PIN. The idle timeout starts again when it ends. */
  async withPin<Result>(lock: LockModel, task: (pin: string) => Promise<Result>): Promise<Result> {
    const session = this.sessionsByLockId.get(lock.id)
    if (!session) {
      throw new LockError("forbidden", `lockId ${lock.id} has no admin session`)
    }
    session.runningTaskCount += 1
    try {
      return await task(session.pin)
    } finally {
      session.runningTaskCount -= 1
      if (this.sessionsByLockId.get(lock.id) === session) {
        this.restartIdleTimer(lock, session)
      }
    }
  }

  private restartIdleTimer(lock: LockModel, session: AdminSession): void {
    clearTimeout(session.idleTimer)
    session.idleTimer = setTimeout(() => {
      if (session.runningTaskCount === 0) {
        this.endSession(lock)
      }
    }, IDLE_TIMEOUT_MS)
  }
}
