import { BluetoothLockTransport } from "core/transport/BluetoothLockTransport"
import type { LockTransport } from "core/transport/LockTransport"
import type { SimulatedGattClient } from "dev/simulator/SimulatedGattClient"
import type { SimulatedRadio } from "dev/simulator/SimulatedRadio"

import { createFakeServices, type FakeServices } from "./createFakeServices"

/** Every member of `AppServices` except `crashReporter` and `DatePicker`, and the phone's radio. */
export interface SimulatedPhone extends FakeServices {
  gattClient: SimulatedGattClient
  lockTransport: LockTransport
}

/** Fake services with the production transport, running over `radio`. */
export function createSimulatedPhone(
  radio: SimulatedRadio,
  phoneId: string,
  overrides: Partial<FakeServices> = {},
): SimulatedPhone {
  const services = createFakeServices(overrides)
  const gattClient = radio.createClient(phoneId)
  const lockTransport = new BluetoothLockTransport(gattClient, services.clock)
  return { ...services, gattClient, lockTransport }
}
