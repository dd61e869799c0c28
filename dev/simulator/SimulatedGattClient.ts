import type {
  BluetoothState,
  GattAdvertisement,
  GattClient,
  GattConnection,
} from "core/transport/GattClient"
import { Emitter, type Unsubscribe } from "core/utils/Emitter"
import type { Advertiser } from "dev/simulator/radio/Advertiser"
import { ConnectQueue } from "dev/simulator/radio/ConnectQueue"
import type { LockChannel } from "dev/simulator/radio/LockChannel"
import { type RadioContext, RadioLink } from "dev/simulator/radio/RadioLink"

const SCAN_WINDOW_MS = 30_000
const MAX_SCAN_STARTS_PER_WINDOW = 5

interface Scan {
  stop: Unsubscribe
  onError(error: Error): void
}

/** One phone's radio, with Android's limits. `SimulatedRadio.createClient` creates it. */
export class SimulatedGattClient implements GattClient {
  private readonly stateChanges = new Emitter<BluetoothState>()
  private readonly links = new Map<string, RadioLink>()
  private readonly scans = new Set<Scan>()
  private readonly connectQueue: ConnectQueue
  private state: BluetoothState = "on"
  private scanStartTimesMs: number[] = []

  constructor(
    private readonly phoneId: string,
    private readonly context: RadioContext,
    private readonly channels: ReadonlyMap<string, LockChannel>,
    private readonly advertiser: Advertiser,
  ) {
    this.connectQueue = new ConnectQueue(context.options)
  }

  get bluetoothState(): BluetoothState {
    return this.state
  }

  get connectionCount(): number {
    return this.links.size
  }

  get isScanning(): boolean {
    return this.scans.size > 0
  }

  /** As on iOS, each phone knows a lock under a different id. */
  getBleId(serial: string): string {
    return `${this.phoneId}:${serial}`
  }

  /** Any state but `on` ends the scan, the pending attempts and the connections. */
  setBluetoothState(state: BluetoothState): void {
    if (state === this.state) return
    this.state = state
    this.stateChanges.emit(state)
    if (state === "on") return
    for (const scan of [...this.scans]) {
      this.stopScan(scan)
      scan.onError(new Error(`Scan failed: Bluetooth state is ${state}`))
    }
    this.connectQueue.cancelAll(`failed: Bluetooth state is ${state}`)
    for (const link of [...this.links.values()]) {
      link.drop()
    }
  }

  subscribeToBluetoothState(listener: (state: BluetoothState) => void): Unsubscribe {
    listener(this.state)
    return this.stateChanges.subscribe(listener)
  }

  startScan(
    onAdvertisement: (advertisement: GattAdvertisement) => void,
    onError: (error: Error) => void,
  ): Unsubscribe {
    const refusalReason = this.findScanRefusalReason()
    if (refusalReason !== null) {
      const timer = setTimeout(() => onError(new Error(`Scan failed: ${refusalReason}`)), 0)
      return () => clearTimeout(timer)
    }
    this.scanStartTimesMs.push(this.context.clock.getMonotonicTimeMs())
    const stop = this.advertiser.subscribe(({ lock: { serial }, rssi }) =>
      onAdvertisement({ bleId: this.getBleId(serial), localName: `DLC-${serial}`, rssi }),
    )
    const scan = { stop, onError }
    this.scans.add(scan)
    return () => this.stopScan(scan)
  }

  connect(bleId: string, timeoutMs: number, onDisconnect: () => void): Promise<GattConnection> {
    this.disconnect(bleId)
    if (this.state !== "on") {
      return Promise.reject(
        new Error(`Connecting to ${bleId} failed: Bluetooth state is ${this.state}`),
      )
    }
    const channel = [...this.channels.values()].find(
      ({ lock }) => this.getBleId(lock.serial) === bleId,
    )
    return this.connectQueue.add({
      bleId,
      timeoutMs,
      channel,
      openConnection: (advertisingChannel) =>
        this.openLink(advertisingChannel, bleId, onDisconnect),
    })
  }

  disconnect(bleId: string): void {
    this.connectQueue.cancel(bleId, "was cancelled")
    const link = this.links.get(bleId)
    this.links.delete(bleId)
    link?.drop()
  }

  private openLink(
    channel: LockChannel,
    bleId: string,
    onDisconnect: () => void,
  ): RadioLink | Error {
    if (this.links.size >= this.context.options.maxConnectionsPerPhone) {
      return new Error(`Connecting to ${bleId} failed: ${this.links.size} connections are open`)
    }
    const link = new RadioLink(this.context, channel, bleId, () => {
      // `disconnect` deletes the entry first, which suppresses `onDisconnect`.
      if (this.links.delete(bleId)) onDisconnect()
    })
    this.links.set(bleId, link)
    return link
  }

  private findScanRefusalReason(): string | null {
    if (this.state !== "on") return `Bluetooth state is ${this.state}`
    const nowMs = this.context.clock.getMonotonicTimeMs()
    this.scanStartTimesMs = this.scanStartTimesMs.filter((atMs) => nowMs - atMs < SCAN_WINDOW_MS)
    if (this.scanStartTimesMs.length >= MAX_SCAN_STARTS_PER_WINDOW) {
      return `more than ${MAX_SCAN_STARTS_PER_WINDOW} starts in ${SCAN_WINDOW_MS} ms`
    }
    return null
  }

  private stopScan(scan: Scan): void {
    this.scans.delete(scan)
    scan.stop()
  }
}
