/** The lock's end of one connection. */
export interface PeripheralLink {
  readonly mtu: number
  notify(packet: Uint8Array): void
  /** Ends the connection after the packets already passed to `notify` have been delivered. */
  close(): void
  /** Ends the connection now and discards undelivered packets. */
  drop(): void
}

export interface PeripheralLinkListener {
  onSubscribe(): void
  onPacket(packet: Uint8Array): void
  /** Called once, whichever side ended the connection. */
  onDisconnect(): void
}

/** What the radio needs from a lock. */
export interface Peripheral {
  readonly serial: string
  /** False while the lock has no power or is restarting. */
  readonly isRunning: boolean
  acceptConnection(link: PeripheralLink): PeripheralLinkListener
}
