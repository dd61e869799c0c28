import { parseSerial } from "core/protocol/gatt"
import type { Clock } from "core/utils/Clock"
import { Emitter, type Unsubscribe } from "core/utils/Emitter"

import type { GattAdvertisement, GattClient } from "./GattClient"
import type { LockAdvertisement } from "./lockTypes"

// Android refuses the sixth start in 30 s. The extra second covers its native operation queue.
const MAX_START_COUNT = 4
const START_WINDOW_MS = 31_000
// Spaces the retries of a persistent error evenly within the start limit.
const RETRY_DELAY_MS = 8_000
// Android silently downgrades a long-running scan.
const RESTART_INTERVAL_MS = 5 * 60_000

/** Runs the phone's single scan while Bluetooth is on and there is a listener. */
export class SharedScan {
  /** True while the scan waits for the start limit, or for its retry after an error. */
  isDelayed = false
  private readonly advertisements = new Emitter<LockAdvertisement>()
  private recentStartTimesMs: number[] = []
  private isBluetoothOn = false
  private unsubscribeFromBluetoothState: Unsubscribe | null = null
  private stopGattScan: Unsubscribe | null = null
  private startTimer: ReturnType<typeof setTimeout> | undefined

  constructor(
    private readonly gattClient: GattClient,
    private readonly clock: Clock,
  ) {}

  subscribe(listener: (advertisement: LockAdvertisement) => void): Unsubscribe {
    const unsubscribe = this.advertisements.subscribe(listener)
    this.unsubscribeFromBluetoothState ??= this.gattClient.subscribeToBluetoothState((state) => {
      this.setBluetoothOn(state === "on")
    })
    return () => {
      unsubscribe()
      if (this.advertisements.listenerCount === 0) {
        this.unsubscribeFromBluetoothState?.()
        this.unsubscribeFromBluetoothState = null
        this.setBluetoothOn(false)
      }
    }
  }

  private setBluetoothOn(isBluetoothOn: boolean): void {
    if (isBluetoothOn === this.isBluetoothOn) {
      return
    }
    this.isBluetoothOn = isBluetoothOn
    if (isBluetoothOn) {
      this.restartScan()
    } else {
      this.stopScan()
    }
  }

  private restartScan(): void {
    this.stopScan()
    const nowMs = this.clock.getMonotonicTimeMs()
    const windowStartMs = this.recentStartTimesMs.at(-MAX_START_COUNT) ?? -Infinity
    const delayMs = windowStartMs + START_WINDOW_MS - nowMs
    if (delayMs > 0) {
      this.delayScan(delayMs)
      return
    }
    this.recentStartTimesMs = [...this.recentStartTimesMs, nowMs].slice(-MAX_START_COUNT)
    this.scheduleRestart(RESTART_INTERVAL_MS)
    this.stopGattScan = this.gattClient.startScan(
      (advertisement) => {
        this.handleAdvertisement(advertisement)
      },
      () => {
        this.handleScanError()
      },
    )
  }

  private stopScan(): void {
    clearTimeout(this.startTimer)
    this.stopGattScan?.()
    this.stopGattScan = null
    this.isDelayed = false
  }

  private delayScan(delayMs: number): void {
    this.isDelayed = true
    this.scheduleRestart(delayMs)
  }

  private scheduleRestart(delayMs: number): void {
    clearTimeout(this.startTimer)
    this.startTimer = setTimeout(() => {
      this.restartScan()
    }, delayMs)
  }

  private handleAdvertisement({ bleId, localName, rssi }: GattAdvertisement): void {
    const serial = parseSerial(localName)
    if (serial) {
      this.advertisements.emit({ bleId, serial, rssi })
    }
  }

  private handleScanError(): void {
    if (this.isBluetoothOn) {
      this.delayScan(RETRY_DELAY_MS)
    }
  }
}
