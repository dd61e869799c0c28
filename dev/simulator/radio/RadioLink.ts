import takeWhile from "lodash/takeWhile"

import { getPacketByteCount } from "core/protocol/gatt"
import type { GattConnection } from "core/transport/GattClient"
import type { Clock } from "core/utils/Clock"
import type { Emitter } from "core/utils/Emitter"

import type { LockChannel } from "./LockChannel"
import type { PeripheralLink, PeripheralLinkListener } from "./Peripheral"
import type { PacketDirection, PacketEvent, RadioOptions } from "./radioTypes"

export interface RadioContext {
  clock: Clock
  options: RadioOptions
  packetEvents: Emitter<PacketEvent>
}

interface QueuedPacket {
  packet: Uint8Array
  readyAtMs: number
}

/** One connection. Packets cross it only at connection events, one interval apart. */
export class RadioLink implements GattConnection, PeripheralLink {
  readonly mtu: number
  private readonly queues: Record<PacketDirection, QueuedPacket[]> = { to_lock: [], to_phone: [] }
  private readonly connectedAtMs: number
  private readonly lockListener: PeripheralLinkListener
  private phoneListener: ((packet: Uint8Array) => void) | null = null
  private state: "open" | "closing" | "closed" = "open"
  private isSubscriptionPending = false
  private eventTimer: ReturnType<typeof setTimeout> | undefined

  constructor(
    private readonly context: RadioContext,
    private readonly channel: LockChannel,
    private readonly bleId: string,
    private readonly onDisconnect: () => void,
  ) {
    this.mtu = context.options.mtu
    this.connectedAtMs = context.clock.getMonotonicTimeMs()
    channel.links.add(this)
    this.lockListener = channel.lock.acceptConnection(this)
  }

  subscribe(onPacket: (packet: Uint8Array) => void): void {
    this.phoneListener = onPacket
    this.isSubscriptionPending = true
    this.scheduleConnectionEvent()
  }

  write(packet: Uint8Array): Promise<void> {
    if (this.state === "closed") {
      return Promise.reject(new Error(`Device ${this.bleId} is not connected`))
    }
    if (packet.length > getPacketByteCount(this.mtu)) {
      return Promise.reject(new Error(`Packet of ${packet.length} bytes exceeds MTU ${this.mtu}`))
    }
    this.send("to_lock", packet)
    return Promise.resolve()
  }

  notify(packet: Uint8Array): void {
    this.send("to_phone", packet)
  }

  close(): void {
    if (this.state === "open") {
      this.state = "closing"
      this.scheduleConnectionEvent()
    }
  }

  drop(): void {
    if (this.state === "closed") return
    this.state = "closed"
    clearTimeout(this.eventTimer)
    this.channel.links.delete(this)
    this.lockListener.onDisconnect()
    this.onDisconnect()
  }

  /** Queues `packet` without passing it to the channel's interceptor. */
  enqueuePacket(direction: PacketDirection, packet: Uint8Array): void {
    const readyAtMs = this.context.clock.getMonotonicTimeMs() + this.channel.delaysMs[direction]
    this.queues[direction].push({ packet, readyAtMs })
    this.scheduleConnectionEvent()
  }

  private send(direction: PacketDirection, packet: Uint8Array): void {
    if (this.state !== "open") return
    const event = this.createPacketEvent(direction, packet.slice())
    for (const sentPacket of this.channel.interceptor?.(event) ?? [event.packet]) {
      this.enqueuePacket(direction, sentPacket)
    }
  }

  private scheduleConnectionEvent(): void {
    if (this.eventTimer !== undefined || this.state === "closed") return
    const { clock, options } = this.context
    const elapsedMs = clock.getMonotonicTimeMs() - this.connectedAtMs
    const delayMs = options.connectionIntervalMs - (elapsedMs % options.connectionIntervalMs)
    this.eventTimer = setTimeout(() => this.runConnectionEvent(), delayMs)
  }

  private runConnectionEvent(): void {
    this.eventTimer = undefined
    if (this.state === "closing" && this.queues.to_phone.length === 0) {
      this.drop()
      return
    }
    // Both batches are taken first, so that a reply leaves at the next event at the earliest.
    const requestPackets = this.takeReadyPackets("to_lock")
    const responsePackets = this.takeReadyPackets("to_phone")
    if (this.isSubscriptionPending) {
      this.isSubscriptionPending = false
      this.lockListener.onSubscribe()
    }
    requestPackets.forEach((packet) => this.deliverPacket("to_lock", packet))
    responsePackets.forEach((packet) => this.deliverPacket("to_phone", packet))
    if (this.state === "closing" || this.queues.to_lock.length + this.queues.to_phone.length > 0) {
      this.scheduleConnectionEvent()
    }
  }

  private takeReadyPackets(direction: PacketDirection): Uint8Array[] {
    const nowMs = this.context.clock.getMonotonicTimeMs()
    const queue = this.queues[direction]
    const batch = queue.slice(0, this.context.options.packetsPerInterval)
    const readyCount = takeWhile(batch, ({ readyAtMs }) => readyAtMs <= nowMs).length
    return queue.splice(0, readyCount).map(({ packet }) => packet)
  }

  private deliverPacket(direction: PacketDirection, packet: Uint8Array): void {
    this.dropIfScheduled(direction)
    if (this.state === "closed") return
    if (this.channel.scheduledDrop?.direction === direction) {
      this.channel.scheduledDrop.remainingPacketCount -= 1
    }
    this.context.packetEvents.emit(this.createPacketEvent(direction, packet))
    if (direction === "to_lock") {
      this.lockListener.onPacket(packet)
    } else {
      this.phoneListener?.(packet)
    }
    this.dropIfScheduled(direction)
  }

  private dropIfScheduled(direction: PacketDirection): void {
    const { scheduledDrop } = this.channel
    if (scheduledDrop?.direction === direction && scheduledDrop.remainingPacketCount === 0) {
      this.channel.scheduledDrop = null
      this.drop()
    }
  }

  private createPacketEvent(direction: PacketDirection, packet: Uint8Array): PacketEvent {
    return { serial: this.channel.lock.serial, bleId: this.bleId, direction, packet }
  }
}
