export interface RadioOptions {
  connectionIntervalMs: number
  /** Per direction. */
  packetsPerInterval: number
  mtu: number
  advertisingIntervalMs: number
  connectDurationMs: number
  maxConnectionsPerPhone: number
  maxConnectionsPerLock: number
}

export const DEFAULT_RADIO_OPTIONS: RadioOptions = {
  connectionIntervalMs: 30,
  packetsPerInterval: 4,
  mtu: 185,
  advertisingIntervalMs: 250,
  connectDurationMs: 1_000,
  maxConnectionsPerPhone: 7,
  maxConnectionsPerLock: 4,
}

export type PacketDirection = "to_lock" | "to_phone"

export interface PacketEvent {
  serial: string
  bleId: string
  direction: PacketDirection
  packet: Uint8Array
}

/** Returns the packets to deliver instead of `event.packet`. An empty array discards it. */
export type PacketInterceptor = (event: PacketEvent) => Uint8Array[]
