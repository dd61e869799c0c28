import type { Peripheral } from "./Peripheral"
import type { RadioLink } from "./RadioLink"
import type { PacketDirection, PacketInterceptor, RadioOptions } from "./radioTypes"

/** The radio conditions of one lock, which apply to its connections with every phone. */
export class LockChannel {
  readonly links = new Set<RadioLink>()
  readonly delaysMs: Record<PacketDirection, number> = { to_lock: 0, to_phone: 0 }
  isInRange = true
  rssi = -60
  interceptor: PacketInterceptor | null = null
  scheduledDrop: { direction: PacketDirection; remainingPacketCount: number } | null = null

  constructor(
    readonly lock: Peripheral,
    private readonly options: RadioOptions,
  ) {}

  get isAdvertising(): boolean {
    return (
      this.isInRange && this.lock.isRunning && this.links.size < this.options.maxConnectionsPerLock
    )
  }

  dropLinks(): void {
    for (const link of [...this.links]) {
      link.drop()
    }
  }
}
