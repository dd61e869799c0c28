import isMatch from "lodash/isMatch"
import { action, makeObservable } from "mobx"

import type { CredentialStore } from "app/models/locks/CredentialStore"
import type { LockModel } from "app/models/locks/LockModel"
import type { LockStore } from "app/models/locks/LockStore"
import type { SettingsStore } from "app/models/settings/SettingsStore"
import { combineUnsubscribes } from "app/utils/combineUnsubscribes"
import { getAccessProblem } from "core/connections/accessProblem"
import { getBackoffMs } from "core/connections/backoff"
import { SYNC_INTERVAL_MS } from "core/connections/poolRules"
import { getSessionFields, getStatusFields } from "core/locks/lockRecords"
import { isLockError } from "core/transport/LockError"
import type { LockTransport } from "core/transport/LockTransport"
import type { LockSession, LockStatus } from "core/transport/lockTypes"
import type { Clock } from "core/utils/Clock"
import { Emitter, type Unsubscribe } from "core/utils/Emitter"

import type { ScanStore } from "./ScanStore"

/** A session that is lost sooner than this does not reset the backoff. */
const STABLE_SESSION_MS = 10_000

export type SessionEvent =
  | { type: "opened" | "status"; lock: LockModel }
  | { type: "failed"; lock: LockModel; error: unknown }

/** Opens and closes sessions, and copies what each lock reports into its model. */
export class SessionStore {
  private readonly events = new Emitter<SessionEvent>()

  constructor(
    private readonly transport: LockTransport,
    private readonly clock: Clock,
    private readonly locks: LockStore,
    private readonly credentials: CredentialStore,
    private readonly settings: SettingsStore,
    private readonly scan: ScanStore,
  ) {
    makeObservable<this, "handleStatus" | "handleFailure">(this, {
      adopt: action,
      close: action,
      handleStatus: action,
      handleFailure: action,
    })
  }

  start(): Unsubscribe {
    return combineUnsubscribes([
      this.transport.subscribeToStatus(({ bleId, status }) => {
        const lock = this.findOpenLock(bleId)
        if (lock) {
          this.handleStatus(lock, status)
        }
      }),
      this.transport.subscribeToDisconnection(({ bleId, cause }) => {
        const lock = this.findOpenLock(bleId)
        if (lock) {
          this.handleFailure(lock, cause)
        }
      }),
      this.locks.subscribeToRemovals((lock) => {
        this.close(lock)
      }),
    ])
  }

  subscribe(listener: (event: SessionEvent) => void): Unsubscribe {
    return this.events.subscribe(listener)
  }

  /** Never rejects: the outcome is a `SessionEvent`, unless `close` cancels the attempt first. */
  async open(lock: LockModel, bleId: string): Promise<void> {
    const { generation } = lock.link
    const isCurrent = (): boolean => lock.link.generation === generation
    lock.link.activate("opening", bleId)
    try {
      const credential = await this.credentials.getCredential(lock)
      if (!isCurrent()) {
        return
      }
      const options = { serial: lock.record.serial, credential, label: this.settings.userLabel }
      const session = await this.transport.connect(bleId, options)
      if (isCurrent()) {
        this.adopt(lock, bleId, session)
      }
    } catch (error) {
      if (isCurrent()) {
        this.handleFailure(lock, error)
      }
    }
  }

  /** Takes over a session that the transport has already opened. */
  adopt(lock: LockModel, bleId: string, session: LockSession): void {
    lock.link.activate("open", bleId)
    lock.link.openedAtMs = this.clock.getMonotonicTimeMs()
    this.locks.report(lock, getSessionFields(bleId, session, this.clock.getWallTimeMs()))
    this.updateCountdown(lock, session.status)
    this.events.emit({ type: "opened", lock })
  }

  close(lock: LockModel): void {
    const { link } = lock
    if (link.bleId === null) {
      return
    }
    this.transport.disconnect(link.bleId)
    if (link.state === "open") {
      link.clearBackoff()
      if (!link.isSyncing) {
        link.syncedAtMs = this.clock.getMonotonicTimeMs()
      }
    }
    this.resetLink(lock)
  }

  /** Makes the next session start from the stored credential, as soon as the pool allows. */
  restart(lock: LockModel): void {
    this.close(lock)
    lock.link.clearBackoff()
    lock.link.syncedAtMs = -Infinity
  }

  private findOpenLock(bleId: string): LockModel | undefined {
    return this.locks.all.find(({ link }) => link.bleId === bleId && link.state === "open")
  }

  private handleStatus(lock: LockModel, status: LockStatus): void {
    const fields = getStatusFields(status)
    if (!isMatch(lock.record, fields)) {
      this.locks.report(lock, { ...fields, lastSeenAt: this.clock.getWallTimeMs() })
    }
    this.updateCountdown(lock, status)
    this.events.emit({ type: "status", lock })
  }

  private updateCountdown(lock: LockModel, { relockInMs }: LockStatus): void {
    lock.setRelockTime(relockInMs === null ? null : this.clock.getMonotonicTimeMs() + relockInMs)
  }

  private handleFailure(lock: LockModel, error: unknown): void {
    const { link } = lock
    const nowMs = this.clock.getMonotonicTimeMs()
    const wasStable = link.state === "open" && nowMs - link.openedAtMs >= STABLE_SESSION_MS
    this.resetLink(lock)
    link.failureCount = wasStable ? 1 : link.failureCount + 1
    // An unanswered command may have changed the state.
    link.syncedAtMs = -Infinity
    const accessProblem = getAccessProblem(error)
    // A refusal can be forged, so the credential is kept and tried again, though rarely.
    const backoffMs = accessProblem ? SYNC_INTERVAL_MS : getBackoffMs(link.failureCount)
    link.retryAtMs = nowMs + backoffMs
    if (accessProblem && accessProblem !== lock.record.accessProblem) {
      this.locks.report(lock, { accessProblem })
    }
    if (isLockError(error, "connection_lost", "out_of_range")) {
      this.scan.removeAdvertisement(lock.record.serial)
    }
    this.events.emit({ type: "failed", lock, error })
  }

  private resetLink(lock: LockModel): void {
    if (lock.link.state === "open") {
      this.locks.report(lock, { lastSeenAt: this.clock.getWallTimeMs() })
    }
    lock.link.reset()
    lock.setRelockTime(null)
  }
}
