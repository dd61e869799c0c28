import { concatBytes } from "@noble/hashes/utils.js"

import { BluetoothLockTransport } from "core/transport/BluetoothLockTransport"
import type { DisconnectionEvent } from "core/transport/LockTransport"
import type { LockStatus } from "core/transport/lockTypes"
import { systemClock } from "core/utils/Clock"
import { FRESH_LOCKS } from "dev/fixtures/locks"
import type { PacketDirection, PacketEvent, RadioOptions } from "dev/simulator/radio/radioTypes"
import { SimulatedLock } from "dev/simulator/SimulatedLock"
import { SimulatedRadio } from "dev/simulator/SimulatedRadio"
import { waitForResult } from "test/time"

export const LOCK_OPTIONS = FRESH_LOCKS[0]

export async function expectLockError(promise: Promise<unknown>, code: string, details = {}) {
  await expect(waitForResult(promise)).rejects.toMatchObject({
    name: "LockError",
    code,
    details,
  })
}

export async function measureSimulatedTimeMs(promise: Promise<unknown>) {
  const startTimeMs = systemClock.getMonotonicTimeMs()
  await waitForResult(Promise.allSettled([promise]))
  return systemClock.getMonotonicTimeMs() - startTimeMs
}

/** One phone's transport and one simulated lock, with a record of their events. Needs fake timers. */
export class TransportHarness {
  readonly serial = LOCK_OPTIONS.serial
  readonly lock = new SimulatedLock(LOCK_OPTIONS, systemClock)
  readonly radio
  readonly gattClient
  readonly transport
  readonly bleId
  readonly statuses: LockStatus[] = []
  readonly disconnections: DisconnectionEvent[] = []
  readonly packets: PacketEvent[] = []

  constructor(radioOptions: Partial<RadioOptions> = {}) {
    this.radio = new SimulatedRadio(systemClock, radioOptions)
    this.radio.addLock(this.lock)
    this.radio.subscribeToPackets((event) => this.packets.push(event))
    this.gattClient = this.radio.createClient()
    this.bleId = this.gattClient.getBleId(this.serial)
    this.transport = new BluetoothLockTransport(this.gattClient, systemClock)
    this.transport.subscribeToStatus(({ status }) => this.statuses.push(status))
    this.transport.subscribeToDisconnection((event) => this.disconnections.push(event))
  }

  get disconnectionCodes() {
    return this.disconnections.map(({ cause }) => cause.code)
  }

  startConnect(
    credential = this.lock.provisionCredential("user", "Phone"),
    serial: string = this.serial,
  ) {
    const bleId = this.gattClient.getBleId(serial)
    return this.transport.connect(bleId, { serial, credential, label: "Phone" })
  }

  connect(credential?: string, serial?: string) {
    return waitForResult(this.startConnect(credential, serial))
  }

  async connectAsAdmin() {
    await this.connect()
    await waitForResult(this.transport.verifyAdminPin(this.bleId, LOCK_OPTIONS.adminPin))
  }

  startWritePin(pin: string, label = "Phone") {
    return this.transport.writePin(this.bleId, { serial: this.serial, pin, label })
  }

  getPackets(direction: PacketDirection) {
    return this.packets.filter((event) => event.direction === direction).map(({ packet }) => packet)
  }

  getByteStream(direction: PacketDirection) {
    return concatBytes(...this.getPackets(direction))
  }

  /** Counts the recorded runs of packets from the lock, each of which the phone had to wait for. */
  countRoundTrips() {
    return this.packets.filter(
      ({ direction }, index) =>
        direction === "to_phone" && this.packets[index - 1]?.direction !== "to_phone",
    ).length
  }
}
