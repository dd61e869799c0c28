import { action, computed, makeObservable, observable } from "mobx"

import type { BluetoothStore } from "app/models/connections/BluetoothStore"
import { PoolLink } from "app/models/connections/PoolLink"
import type { ScanStore } from "app/models/connections/ScanStore"
import type { SettingsStore } from "app/models/settings/SettingsStore"
import type { TimeStore } from "app/models/system/TimeStore"
import { SYNC_INTERVAL_MS } from "core/connections/poolRules"
import type { AccessProblem, ConnectionState, Lock } from "core/locks/lock"
import { isShareExpired } from "core/sharing/shareExpiry"

/** Twice the interval at which the pool syncs a lock that is in range. */
const RECENT_STATE_MINUTES = (2 * SYNC_INTERVAL_MS) / 60_000

export interface LockContext {
  bluetooth: BluetoothStore
  scan: ScanStore
  settings: SettingsStore
  time: TimeStore
}

/** One lock: its stored record, its connection, and the values that screens derive from them. */
export class LockModel {
  readonly id: string
  /** Equals `record.serial`, without the cost of an observable read on each advertisement. */
  readonly serial: string
  /** Each field is observable separately. Change it through `LockStore`, which also stores it. */
  readonly record: Readonly<Lock>
  readonly link = new PoolLink()
  /** Increments when the credential is replaced. Two shares can have the same `credentialId`. */
  credentialRevision = 0
  /** When the lock expects to lock itself, in monotonic time. */
  private relockAtMs: number | null = null

  constructor(
    record: Lock,
    private readonly context: LockContext,
  ) {
    this.id = record.id
    this.serial = record.serial
    this.record = observable(record, undefined, { deep: false })
    makeObservable<this, "relockAtMs">(this, {
      relockAtMs: observable,
      connection: computed,
      accessProblem: computed,
      isReachable: computed,
      isLowBattery: computed,
      relockInSeconds: computed,
      minutesSinceSeen: computed,
      hasRecentState: computed,
      assignFields: action,
      setRelockTime: action,
    })
  }

  get connection(): ConnectionState {
    const { bluetooth, scan } = this.context
    if (this.link.state === "open") {
      return "connected"
    }
    // The retry of a refused credential is not shown, because it is expected to fail.
    if (this.accessProblem) {
      return "disconnected"
    }
    if (this.link.state === "opening") {
      return "connecting"
    }
    const isAbsent = bluetooth.isReady && !scan.isDelayed && !scan.signalsBySerial.has(this.serial)
    return isAbsent ? "out_of_range" : "disconnected"
  }

  get accessProblem(): AccessProblem | null {
    const { shareExpiresAt, accessProblem } = this.record
    // Only a share with an expiry observes the clock.
    const isExpired =
      shareExpiresAt !== null && isShareExpired(shareExpiresAt, this.context.time.getWallTimeMs())
    return isExpired ? "share_expired" : accessProblem
  }

  /** Connected, or advertising and open to this phone. */
  get isReachable(): boolean {
    const isAdvertising = this.context.scan.signalsBySerial.has(this.record.serial)
    return !this.accessProblem && (this.link.state === "open" || isAdvertising)
  }

  get isShared(): boolean {
    return this.record.addedVia === "share"
  }

  get isLowBattery(): boolean {
    const { battery } = this.record
    return battery !== null && battery <= this.context.settings.values.lowBatteryThreshold
  }

  /** For display only. It stays at 0 until the lock reports its next status. */
  get relockInSeconds(): number | null {
    if (this.relockAtMs === null) {
      return null
    }
    const remainingMs = this.relockAtMs - this.context.time.getMonotonicTimeMs()
    return Math.max(0, Math.ceil(remainingMs / 1_000))
  }

  /** The age of `record.state` and `record.battery`, or null if the lock was never seen. */
  get minutesSinceSeen(): number | null {
    if (this.link.state === "open") {
      return 0
    }
    if (this.record.lastSeenAt === null) {
      return null
    }
    const ageMs = this.context.time.getWallTimeMs() - this.record.lastSeenAt
    return Math.max(0, Math.floor(ageMs / 60_000))
  }

  get hasRecentState(): boolean {
    return this.minutesSinceSeen !== null && this.minutesSinceSeen < RECENT_STATE_MINUTES
  }

  assignFields(fields: Partial<Lock>): void {
    Object.assign(this.record, fields)
  }

  setRelockTime(relockAtMs: number | null): void {
    this.relockAtMs = relockAtMs
  }
}
