import isEqual from "lodash/isEqual"

import type { LockStatus } from "core/transport/lockTypes"
import type { Clock } from "core/utils/Clock"
import { Emitter } from "core/utils/Emitter"

import { AccessTable } from "./AccessTable"
import { Bolt } from "./Bolt"
import { EventLog } from "./EventLog"
import { FirmwareSlot } from "./FirmwareSlot"
import { LockClock } from "./LockClock"
import type { LockConnection } from "./LockConnection"
import type { AttemptCounter, LockMemory } from "./LockMemory"
import type { LockModelName } from "./lockModels"
import { PinThrottle } from "./PinThrottle"

const RESTART_DURATION_MS = 3_000

interface LockIdentity {
  serial: string
  model: LockModelName
}

/** The parts of a lock that its connections share, and its power state. */
export class LockDevice {
  readonly clock: LockClock
  readonly log: EventLog
  readonly accessTable: AccessTable
  readonly throttle: PinThrottle
  readonly bolt: Bolt
  readonly firmwareSlot = new FirmwareSlot()
  readonly connections = new Set<LockConnection>()
  readonly changes = new Emitter<void>()
  powerState: "running" | "restarting" | "unpowered" = "running"
  private publishedStatus: LockStatus
  private countersBlockedAtHalt: AttemptCounter[] = []
  private restartTimer: ReturnType<typeof setTimeout> | undefined

  constructor(
    readonly identity: LockIdentity,
    readonly memory: LockMemory,
    readonly hostClock: Clock,
  ) {
    this.clock = new LockClock(hostClock)
    this.log = new EventLog(memory, this.clock)
    this.accessTable = new AccessTable(memory, this.clock)
    this.throttle = new PinThrottle(memory, hostClock)
    this.bolt = new Bolt(memory, this.log, hostClock, () => this.publishChanges())
    this.publishedStatus = this.getStatus()
  }

  getStatus(): LockStatus {
    const { state, battery, settings, shareEpoch } = this.memory
    const { relockInMs } = this.bolt
    return { state, battery, relockInMs, settings, shareEpoch, logSequence: this.log.lastSequence }
  }

  getBlockedCounters(): AttemptCounter[] {
    return this.powerState === "running"
      ? this.throttle.getBlockedCounters()
      : this.countersBlockedAtHalt
  }

  /** Ends the sessions that lost access, and sends the others the status if it has changed. */
  publishChanges(): void {
    // The countdown alone is not a change.
    const status = { ...this.getStatus(), relockInMs: null }
    const hasStatusChanged = !isEqual(status, this.publishedStatus)
    this.publishedStatus = status
    for (const { session } of [...this.connections]) {
      if (session?.enforceAccess() && hasStatusChanged) session.sendStatusEvent()
    }
    this.changes.emit()
  }

  /** Restarts after delivering the packets already sent. The clock keeps running. */
  restart(): void {
    this.halt("restarting")
    this.connections.forEach((connection) => connection.close())
    this.restartTimer = setTimeout(() => this.boot(this.countersBlockedAtHalt), RESTART_DURATION_MS)
  }

  losePower(): void {
    this.halt("unpowered")
    this.clock.losePower()
    this.connections.forEach((connection) => connection.drop())
    this.publishChanges()
  }

  restorePower(): void {
    if (this.powerState !== "unpowered") return
    this.clock.restorePower()
    this.boot(this.countersBlockedAtHalt)
  }

  /** Starts the delay, and the blocks of `blockedCounters`, from their beginning. */
  boot(blockedCounters: AttemptCounter[]): void {
    this.powerState = "running"
    this.throttle.restartBlocks(blockedCounters)
    this.bolt.restartDelay()
    this.publishChanges()
  }

  private halt(powerState: "restarting" | "unpowered"): void {
    clearTimeout(this.restartTimer)
    this.countersBlockedAtHalt = this.getBlockedCounters()
    this.powerState = powerState
    this.bolt.stop()
  }
}
