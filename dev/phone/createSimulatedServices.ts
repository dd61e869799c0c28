import { createAsyncStorage } from "@react-native-async-storage/async-storage"

import type { AppServices } from "app/services/AppServices"
import { KeychainCredentialStorage } from "app/services/native/keychain/KeychainCredentialStorage"
import { createNativeServices } from "app/services/native/nativeServices"
import { BluetoothLockTransport } from "core/transport/BluetoothLockTransport"
import { FakeBluetoothPermission } from "dev/fakes/FakeBluetoothPermission"
import { SimulatedRadio } from "dev/simulator/SimulatedRadio"

import { loadLocks } from "./loadLocks"

/** The phone's services with a simulated radio, and with storage apart from that of real locks. */
export async function createSimulatedServices(): Promise<AppServices> {
  const services = createNativeServices()
  const radio = new SimulatedRadio(services.clock)
  await loadLocks(radio, createAsyncStorage("simulated-locks"))
  return {
    ...services,
    lockTransport: new BluetoothLockTransport(radio.createClient(), services.clock),
    bluetoothPermission: new FakeBluetoothPermission(),
    // Replace both or neither: the app deletes each credential that has no lock record.
    keyValueStorage: createAsyncStorage("simulated-app"),
    credentialStorage: new KeychainCredentialStorage("simulated-credential"),
  }
}
