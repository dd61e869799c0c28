import type { Clock } from "core/utils/Clock"
import { Emitter, type Unsubscribe } from "core/utils/Emitter"
import { Advertiser } from "dev/simulator/radio/Advertiser"
import { LockChannel } from "dev/simulator/radio/LockChannel"
import type { Peripheral } from "dev/simulator/radio/Peripheral"
import type { RadioContext } from "dev/simulator/radio/RadioLink"
import {
  DEFAULT_RADIO_OPTIONS,
  type PacketDirection,
  type PacketEvent,
  type PacketInterceptor,
  type RadioOptions,
} from "dev/simulator/radio/radioTypes"

import { SimulatedGattClient } from "./SimulatedGattClient"

/** The medium between simulated phones and locks. Every control names a lock by its serial. */
export class SimulatedRadio {
  private readonly context: RadioContext
  private readonly channels = new Map<string, LockChannel>()
  private readonly advertiser: Advertiser
  private clientCount = 0

  constructor(clock: Clock, options: Partial<RadioOptions> = {}) {
    this.context = {
      clock,
      options: { ...DEFAULT_RADIO_OPTIONS, ...options },
      packetEvents: new Emitter(),
    }
    this.advertiser = new Advertiser(this.context.options.advertisingIntervalMs)
  }

  addLock(lock: Peripheral): void {
    if (this.channels.has(lock.serial)) {
      throw new Error(`The radio already has a lock with serial ${lock.serial}`)
    }
    const channel = new LockChannel(lock, this.context.options)
    this.channels.set(lock.serial, channel)
    this.advertiser.addChannel(channel)
  }

  /** Adds a phone. Its `bleId`s depend only on `phoneId`, so they survive a reload. */
  createClient(phoneId = `phone-${this.clientCount + 1}`): SimulatedGattClient {
    this.clientCount += 1
    return new SimulatedGattClient(phoneId, this.context, this.channels, this.advertiser)
  }

  isInRange(serial: string): boolean {
    return this.getChannel(serial).isInRange
  }

  /** Leaving range drops the lock's connections. */
  setInRange(serial: string, isInRange: boolean): void {
    const channel = this.getChannel(serial)
    channel.isInRange = isInRange
    if (!isInRange) channel.dropLinks()
  }

  setRssi(serial: string, rssi: number): void {
    this.getChannel(serial).rssi = rssi
  }

  /** Delays each packet that the lock sends from now on, handshakes included. */
  setResponseDelay(serial: string, delayMs: number): void {
    this.getChannel(serial).delaysMs.to_phone = delayMs
  }

  /** Delays each packet that a phone sends to the lock from now on. */
  setRequestDelay(serial: string, delayMs: number): void {
    this.getChannel(serial).delaysMs.to_lock = delayMs
  }

  dropConnections(serial: string): void {
    this.getChannel(serial).dropLinks()
  }

  /**
   * Drops a connection once, right after `packetCount` more packets have arrived in `direction`.
   * With a `packetCount` of 0, the next such packet is lost and its connection drops.
   */
  dropAfterPackets(serial: string, direction: PacketDirection, packetCount: number): void {
    this.getChannel(serial).scheduledDrop = { direction, remainingPacketCount: packetCount }
  }

  /** Passes each packet through `interceptor` as it is sent. Null removes the interceptor. */
  setInterceptor(serial: string, interceptor: PacketInterceptor | null): void {
    this.getChannel(serial).interceptor = interceptor
  }

  /** Queues `packet` on each of the lock's connections. */
  injectPacket(serial: string, direction: PacketDirection, packet: Uint8Array): void {
    for (const link of this.getChannel(serial).links) {
      link.enqueuePacket(direction, packet)
    }
  }

  /** Reports each packet of every lock as it arrives. */
  subscribeToPackets(listener: (event: PacketEvent) => void): Unsubscribe {
    return this.context.packetEvents.subscribe(listener)
  }

  private getChannel(serial: string): LockChannel {
    const channel = this.channels.get(serial)
    if (!channel) throw new Error(`The radio has no lock with serial ${serial}`)
    return channel
  }
}
