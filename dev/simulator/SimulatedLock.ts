import { hexToBytes } from "@noble/hashes/utils.js"
import cloneDeep from "lodash/cloneDeep"

import { truncateLabel } from "core/protocol/labels"
import { encodeCredential } from "core/transport/credentialCodec"
import type { AccessLevel, LockSettings, LockStatus, LogEntry } from "core/transport/lockTypes"
import type { Clock } from "core/utils/Clock"
import type { Unsubscribe } from "core/utils/Emitter"
import { admitCaller } from "dev/simulator/lock/callers"
import type { LockClockSnapshot } from "dev/simulator/lock/LockClock"
import { LockConnection } from "dev/simulator/lock/LockConnection"
import { LockDevice } from "dev/simulator/lock/LockDevice"
import type { AttemptCounter, LockMemory, ShareRecord } from "dev/simulator/lock/LockMemory"
import { LOCK_MODELS, type LockModelName } from "dev/simulator/lock/lockModels"
import type {
  Peripheral,
  PeripheralLink,
  PeripheralLinkListener,
} from "dev/simulator/radio/Peripheral"

export interface SimulatedLockOptions {
  serial: string
  model: LockModelName
  userPin: string
  adminPin: string
  battery?: number
  firmwareVersion?: string
}

/** JSON-serializable. */
export interface LockSnapshot {
  memory: LockMemory
  clock: LockClockSnapshot
  blockedCounters: AttemptCounter[]
  hasPower: boolean
}

type PastLogEntry = Pick<LogEntry, "at" | "action"> & Partial<Omit<LogEntry, "sequence">>

/** A lock that enforces the protocol itself, with controls for tests and the preview. */
export class SimulatedLock implements Peripheral {
  readonly serial: string
  readonly model: LockModelName
  private readonly device: LockDevice

  constructor(options: SimulatedLockOptions, clock: Clock) {
    const { serial, model } = options
    this.serial = serial
    this.model = model
    this.device = new LockDevice({ serial, model }, createMemory(options), clock)
  }

  get state(): LockStatus["state"] {
    return this.device.memory.state
  }

  get status(): LockStatus {
    return this.device.getStatus()
  }

  get battery(): number {
    return this.device.memory.battery
  }

  get isJammed(): boolean {
    return this.device.memory.isJammed
  }

  get hasPower(): boolean {
    return this.device.powerState !== "unpowered"
  }

  get isRunning(): boolean {
    return this.device.powerState === "running"
  }

  get firmwareVersion(): string {
    return this.device.memory.firmwareVersion
  }

  get pins(): Readonly<Record<AccessLevel, string>> {
    return this.device.memory.pins
  }

  /** Oldest first. */
  get logEntries(): readonly LogEntry[] {
    return this.device.memory.logEntries
  }

  /** Includes auto-locks and jammed runs. */
  get motorRunCount(): number {
    return this.device.bolt.motor.runCount
  }

  get connectionCount(): number {
    return this.device.connections.size
  }

  acceptConnection(link: PeripheralLink): PeripheralLinkListener {
    return new LockConnection(this.device, link)
  }

  /** Calls `listener` after every request, auto-lock and control, whether or not a value changed. */
  subscribeToChanges(listener: () => void): Unsubscribe {
    return this.device.changes.subscribe(listener)
  }

  setBattery(battery: number): void {
    this.updateMemory({ battery })
  }

  setJammed(isJammed: boolean): void {
    this.updateMemory({ isJammed })
  }

  losePower(): void {
    this.device.losePower()
  }

  restorePower(): void {
    this.device.restorePower()
  }

  /** Sets the state with no motor run and no log entry. */
  setState(state: LockStatus["state"]): void {
    this.device.memory.state = state
    this.applyDelay()
  }

  /** Sets the settings with no range check and no log entry. */
  setSettings(settings: Partial<LockSettings>): void {
    const { memory } = this.device
    memory.settings = { ...memory.settings, ...settings }
    this.applyDelay()
  }

  /** Has the effect of a PIN handshake and its first session, and returns the phone's credential. */
  provisionCredential(level: AccessLevel, label: string): string {
    const { device } = this
    const credential = device.accessTable.createCredential(level, truncateLabel(label))
    const phoneTimeMs = device.hostClock.getWallTimeMs()
    admitCaller(device, { credential, share: null }, { phoneTimeMs })
    device.publishChanges()
    return encodeCredential({
      credentialId: hexToBytes(credential.credentialId),
      key: hexToBytes(credential.key),
    })
  }

  /** Has the effect of the first session of a share from the credential with `issuerLabel`. */
  provisionShare(
    issuerLabel: string,
    share: Pick<ShareRecord, "shareId" | "label" | "expiresAt">,
  ): ShareRecord {
    const { accessTable, clock, memory } = this.device
    const issuer = memory.credentials.find(({ label }) => label === issuerLabel)
    if (!issuer) throw new Error(`No credential has issuerLabel "${issuerLabel}"`)
    const record = accessTable.recordShare({ ...share, issuerId: issuer.credentialId })
    record.lastUsedAt = clock.getTimeMs()
    this.device.publishChanges()
    return record
  }

  /** Appends `entries`, oldest first, and returns them with their sequences. */
  appendLogEntries(entries: PastLogEntry[]): LogEntry[] {
    const logEntries = entries.map(
      ({ at, action, result = "ok", label = null, isTimeApproximate = false }) =>
        this.device.log.appendEntry({ at, action, result, label, isTimeApproximate }),
    )
    this.device.publishChanges()
    return logEntries
  }

  createSnapshot(): LockSnapshot {
    const { device } = this
    return {
      memory: cloneDeep(device.memory),
      clock: device.clock.createSnapshot(),
      blockedCounters: device.getBlockedCounters(),
      hasPower: this.hasPower,
    }
  }

  /** Restoring is a restart that keeps the clock: connections drop, and delays and blocks begin again. */
  restoreSnapshot(snapshot: LockSnapshot): void {
    const { device } = this
    device.losePower()
    Object.assign(device.memory, cloneDeep(snapshot.memory))
    device.clock.restoreSnapshot(snapshot.clock)
    device.boot(snapshot.blockedCounters)
    if (!snapshot.hasPower) device.losePower()
  }

  private updateMemory(changes: Partial<LockMemory>): void {
    Object.assign(this.device.memory, changes)
    this.device.publishChanges()
  }

  private applyDelay(): void {
    if (this.isRunning) this.device.bolt.restartDelay()
    this.device.publishChanges()
  }
}

function createMemory(options: SimulatedLockOptions): LockMemory {
  const { defaultSettings, defaultFirmwareVersion } = LOCK_MODELS[options.model]
  return {
    state: "locked",
    battery: options.battery ?? 100,
    isJammed: false,
    firmwareVersion: options.firmwareVersion ?? defaultFirmwareVersion,
    settings: defaultSettings,
    pins: { user: options.userPin, admin: options.adminPin },
    attemptCounts: { user: 0, admin: 0, session: 0 },
    shareEpoch: 0,
    credentials: [],
    shares: [],
    logEntries: [],
  }
}
