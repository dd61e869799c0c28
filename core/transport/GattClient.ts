import type { Unsubscribe } from "core/utils/Emitter"

/** `unknown` covers the transitional states. Android never reports `unauthorized`. */
export type BluetoothState = "unknown" | "on" | "off" | "unauthorized" | "unsupported"

export interface GattAdvertisement {
  bleId: string
  localName: string | null
  rssi: number
}

export interface GattConnection {
  readonly mtu: number
  /** Enables notifications of the response characteristic until the connection ends. */
  subscribe(onPacket: (packet: Uint8Array) => void): void
  /** Writes to the request characteristic. Resolves when the local stack accepts `packet`. */
  write(packet: Uint8Array): Promise<void>
}

/** The phone's radio, limited to the lock service and its two characteristics. */
export interface GattClient {
  /** Reports the current state, possibly asynchronously, and then every change. */
  subscribeToBluetoothState(listener: (state: BluetoothState) => void): Unsubscribe
  /** Starts the single scan and returns the function that stops it. `onError` ends the scan. */
  startScan(
    onAdvertisement: (advertisement: GattAdvertisement) => void,
    onError: (error: Error) => void,
  ): Unsubscribe
  /**
   * Connects, negotiates the MTU and discovers services. `onDisconnect` is called at most once:
   * after the promise has resolved, and only for a disconnection that `disconnect` did not cause.
   */
  connect(bleId: string, timeoutMs: number, onDisconnect: () => void): Promise<GattConnection>
  /** Ends the connection or rejects the pending attempt. Does nothing if there is neither. */
  disconnect(bleId: string): void
}
