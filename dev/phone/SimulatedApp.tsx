import { createAsyncStorage } from "@react-native-async-storage/async-storage"
import { type ReactElement, use } from "react"

import { App } from "app/App"
import type { AppServices } from "app/services/AppServices"
import { createNativeServices } from "app/services/native/nativeServices"
import { BluetoothLockTransport } from "core/transport/BluetoothLockTransport"
import { FakeBluetoothPermission } from "dev/fakes/FakeBluetoothPermission"
import { SimulatedRadio } from "dev/simulator/SimulatedRadio"

import { loadLocks } from "./loadLocks"

/** The native transport is replaced before its first use, so the phone's Bluetooth stays unused. */
async function createServices(): Promise<AppServices> {
  const services = createNativeServices()
  const radio = new SimulatedRadio(services.clock)
  await loadLocks(radio, createAsyncStorage("simulated-locks"))
  return {
    ...services,
    lockTransport: new BluetoothLockTransport(radio.createClient(), services.clock),
    bluetoothPermission: new FakeBluetoothPermission(),
  }
}

const servicesPromise = createServices()

/** Suspends, behind the splash screen, until the locks are restored. */
export function SimulatedApp(): ReactElement {
  return <App services={use(servicesPromise)} />
}
