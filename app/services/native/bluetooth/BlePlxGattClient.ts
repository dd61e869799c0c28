import noop from "lodash/noop"
import once from "lodash/once"
import { BleManager, ScanMode, type State } from "react-native-ble-plx"

import { LOCK_SERVICE_UUID } from "core/protocol/gatt"
import type {
  BluetoothState,
  GattAdvertisement,
  GattClient,
  GattConnection,
} from "core/transport/GattClient"
import type { Unsubscribe } from "core/utils/Emitter"

import { BlePlxConnection } from "./BlePlxConnection"

const BLUETOOTH_STATES: Record<State, BluetoothState> = {
  Unknown: "unknown",
  Resetting: "unknown",
  PoweredOn: "on",
  PoweredOff: "off",
  Unauthorized: "unauthorized",
  Unsupported: "unsupported",
}

/** The defaults report a lock only once on iOS, and seconds late on Android. */
const SCAN_OPTIONS = { allowDuplicates: true, scanMode: ScanMode.LowLatency }

export class BlePlxGattClient implements GattClient {
  /** Lazy, because constructing a BleManager shows the permission dialog on iOS. */
  private readonly getManager = once(() => new BleManager())
  /** The latest connection to each lock. A closed one stays, so that the next can wait for it. */
  private readonly connections = new Map<string, BlePlxConnection>()
  private stopScan: Unsubscribe = noop

  subscribeToBluetoothState(listener: (state: BluetoothState) => void): Unsubscribe {
    const subscription = this.getManager().onStateChange(
      (state) => listener(BLUETOOTH_STATES[state]),
      true,
    )
    return () => subscription.remove()
  }

  startScan(
    onAdvertisement: (advertisement: GattAdvertisement) => void,
    onError: (error: Error) => void,
  ): Unsubscribe {
    // The library cannot stop a scan once a second one has started.
    this.stopScan()

    const manager = this.getManager()
    const stopScan = once(() => void manager.stopDeviceScan())
    const failScan = (error: Error): void => {
      stopScan()
      onError(error)
    }
    this.stopScan = stopScan

    manager
      .startDeviceScan([LOCK_SERVICE_UUID], SCAN_OPTIONS, (error, device) => {
        if (error) {
          failScan(error)
        } else if (device && device.rssi !== null) {
          // `device.name` comes from the system's cache and can be stale.
          onAdvertisement({ bleId: device.id, localName: device.localName, rssi: device.rssi })
        }
      })
      .catch(failScan)
    return stopScan
  }

  async connect(
    bleId: string,
    timeoutMs: number,
    onDisconnect: () => void,
  ): Promise<GattConnection> {
    const previousCleanup = this.connections.get(bleId)?.close()
    const connection = new BlePlxConnection(this.getManager(), bleId, onDisconnect)
    this.connections.set(bleId, connection)
    await connection.open(timeoutMs, previousCleanup)
    return connection
  }

  disconnect(bleId: string): void {
    void this.connections.get(bleId)?.close()
  }
}
