import { action, computed, makeObservable, observable } from "mobx"

import type { LifecycleStore } from "app/models/system/LifecycleStore"
import { runWhile } from "app/utils/runWhile"
import type { LockTransport } from "core/transport/LockTransport"
import type { LockAdvertisement } from "core/transport/lockTypes"
import type { Clock } from "core/utils/Clock"
import { Emitter, type Unsubscribe } from "core/utils/Emitter"

import type { BluetoothStore } from "./BluetoothStore"

/** A lock that has not advertised for this long is out of range. */
const ADVERTISEMENT_TIMEOUT_MS = 6_000
/** Exceeds `START_WINDOW_MS` of `SharedScan`, which is the longest delay of the scan. */
const RECENT_ADVERTISEMENT_MS = 40_000
const REFRESH_INTERVAL_MS = 1_000
const STRONG_SIGNAL_RSSI = -60
const GOOD_SIGNAL_RSSI = -78

export type SignalStrength = "strong" | "good" | "weak"

export interface ReceivedAdvertisement extends LockAdvertisement {
  /** Monotonic time. */
  receivedAtMs: number
}

function getSignalStrength(rssi: number): SignalStrength {
  if (rssi >= STRONG_SIGNAL_RSSI) {
    return "strong"
  }
  return rssi >= GOOD_SIGNAL_RSSI ? "good" : "weak"
}

/** The locks that are advertising, whether or not this phone has added them. */
export class ScanStore {
  /** In order of first advertisement. It changes far less often than advertisements arrive. */
  readonly signalsBySerial = observable.map<string, SignalStrength>()
  /** The scan is waiting to start, so a missing advertisement says nothing about a lock's range. */
  isDelayed = false
  private readonly advertisementsBySerial = new Map<string, ReceivedAdvertisement>()
  /** Unlike `advertisementsBySerial`, it is kept when the scan stops. */
  private readonly lastAdvertisementsBySerial = new Map<string, ReceivedAdvertisement>()
  private readonly advertisements = new Emitter<LockAdvertisement>()

  constructor(
    private readonly transport: LockTransport,
    private readonly clock: Clock,
    private readonly bluetooth: BluetoothStore,
    private readonly lifecycle: LifecycleStore,
  ) {
    makeObservable<this, "setSignal" | "refreshSignals">(this, {
      isDelayed: observable,
      isScanning: computed,
      removeAdvertisement: action,
      setSignal: action,
      refreshSignals: action,
    })
  }

  get isScanning(): boolean {
    return this.bluetooth.isReady && this.lifecycle.isForeground
  }

  start(): Unsubscribe {
    return runWhile(
      () => this.isScanning,
      () => this.startScan(),
    )
  }

  /** Not observable. */
  getAdvertisement(serial: string): ReceivedAdvertisement | undefined {
    return this.advertisementsBySerial.get(serial)
  }

  /** The address of a lock that was in range during this scan or just before it. Not observable. */
  getRecentBleId(serial: string): string | undefined {
    const advertisement = this.lastAdvertisementsBySerial.get(serial)
    const oldestTimeMs = this.clock.getMonotonicTimeMs() - RECENT_ADVERTISEMENT_MS
    return advertisement && advertisement.receivedAtMs > oldestTimeMs
      ? advertisement.bleId
      : undefined
  }

  subscribeToAdvertisements(listener: (advertisement: LockAdvertisement) => void): Unsubscribe {
    return this.advertisements.subscribe(listener)
  }

  /** Treats the lock as out of range until it advertises again. */
  removeAdvertisement(serial: string): void {
    this.advertisementsBySerial.delete(serial)
    this.lastAdvertisementsBySerial.delete(serial)
    this.signalsBySerial.delete(serial)
  }

  private startScan(): Unsubscribe {
    const stopScan = this.transport.scan((advertisement) => {
      this.handleAdvertisement(advertisement)
    })
    this.refreshSignals()
    const timer = setInterval(() => {
      this.refreshSignals()
    }, REFRESH_INTERVAL_MS)
    return action(() => {
      stopScan()
      clearInterval(timer)
      this.isDelayed = false
      this.advertisementsBySerial.clear()
      this.signalsBySerial.clear()
    })
  }

  private handleAdvertisement(advertisement: LockAdvertisement): void {
    const isNew = !this.advertisementsBySerial.has(advertisement.serial)
    const received = { ...advertisement, receivedAtMs: this.clock.getMonotonicTimeMs() }
    this.advertisementsBySerial.set(advertisement.serial, received)
    this.lastAdvertisementsBySerial.set(advertisement.serial, received)
    if (isNew) {
      this.setSignal(advertisement)
    }
    this.advertisements.emit(advertisement)
  }

  private setSignal({ serial, rssi }: LockAdvertisement): void {
    this.signalsBySerial.set(serial, getSignalStrength(rssi))
  }

  private refreshSignals(): void {
    this.isDelayed = this.transport.isScanDelayed()
    const now = this.clock.getMonotonicTimeMs()
    for (const advertisement of this.advertisementsBySerial.values()) {
      if (now - advertisement.receivedAtMs >= ADVERTISEMENT_TIMEOUT_MS) {
        this.removeAdvertisement(advertisement.serial)
      } else {
        this.setSignal(advertisement)
      }
    }
  }
}
