import { readFileSync } from "node:fs"

import range from "lodash/range"

import manifest from "assets/firmware/manifest.json"
import { BluetoothLockTransport } from "core/transport/BluetoothLockTransport"
import { systemClock } from "core/utils/Clock"
import { createLockOptions } from "dev/fixtures/locks"
import {
  checkAccess,
  createCredential,
  createLock,
  openSession,
  sendCommand,
} from "dev/simulator/testing/lockSetup"

import { SimulatedLock } from "./SimulatedLock"
import { SimulatedRadio } from "./SimulatedRadio"

function createTransport(lock: SimulatedLock) {
  const radio = new SimulatedRadio(systemClock)
  radio.addLock(lock)
  const client = radio.createClient()
  const transport = new BluetoothLockTransport(client, systemClock)
  return { transport, bleId: client.getBleId(lock.serial) }
}

async function runUntilSettled<Value>(promise: Promise<Value>, durationMs = 2_000) {
  const [value] = await Promise.all([promise, jest.advanceTimersByTimeAsync(durationMs)])
  return value
}

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.clearAllTimers())

test("the transport adds the lock by its admin PIN and unlocks it", async () => {
  const lock = createLock()
  const { transport, bleId } = createTransport(lock)
  const options = { serial: lock.serial, pin: lock.pins.admin, label: "Phone" }
  const { level } = await runUntilSettled(transport.writePin(bleId, options))
  await runUntilSettled(transport.command(bleId, "unlock"))
  expect([level, lock.state]).toEqual(["admin", "unlocked"])
})

test("the lock restarts into the bundled firmware image and keeps its credentials", async () => {
  const lock = createLock()
  const { transport, bleId } = createTransport(lock)
  const { fileName, version } = manifest[0]!
  const image = Uint8Array.from(readFileSync(`assets/firmware/${fileName}`))
  const credential = lock.provisionCredential("user", "Phone")
  const options = { serial: lock.serial, credential, label: "Phone" }
  await runUntilSettled(transport.connect(bleId, options))
  await runUntilSettled(transport.verifyAdminPin(bleId, lock.pins.admin))
  await runUntilSettled(transport.sendFirmware(bleId, image, jest.fn()), 4_000)
  expect(lock.isRunning).toBe(false)
  const session = await runUntilSettled(transport.connect(bleId, options), 5_000)
  expect(session.firmwareVersion).toBe(version)
})

test("a snapshot restored from JSON keeps the credentials, the log and the running clock", () => {
  const lock = createLock()
  const credential = createCredential(lock)
  lock.appendLogEntries([{ at: 1, action: "lock" }])
  const json = JSON.stringify(lock.createSnapshot())
  jest.advanceTimersByTime(60_000)
  const restoredLock = createLock()
  restoredLock.restoreSnapshot(JSON.parse(json))
  sendCommand(openSession(restoredLock, credential, { phoneTimeMs: 0 }), "unlocked")
  jest.advanceTimersByTime(300)
  expect(restoredLock.logEntries).toMatchObject([{ at: 1 }, { at: Date.now(), sequence: 2 }])
})

test("a power loss drops connections and stops the motor", () => {
  const lock = createLock()
  const client = openSession(lock)
  sendCommand(client, "unlocked")
  lock.losePower()
  expect([client.isConnected, lock.state, jest.getTimerCount()]).toEqual([false, "locked", 0])
})

test("credentials survive a power loss", () => {
  const lock = createLock()
  const credential = createCredential(lock)
  lock.losePower()
  lock.restorePower()
  expect(checkAccess(lock, credential)).toBe("accepted")
})

test("a battery change reaches sessions and subscribers", () => {
  const lock = createLock()
  const client = openSession(lock)
  const listener = jest.fn()
  lock.subscribeToChanges(listener)
  lock.setBattery(15)
  expect(client.messages.at(-1)).toMatchObject({ type: "status", status: { battery: 15 } })
  expect(listener).toHaveBeenCalledTimes(1)
})

test("500 generated locks have distinct, well-formed serials", () => {
  const serials = range(500).map(
    (index) => new SimulatedLock(createLockOptions(index), systemClock).serial,
  )
  expect(new Set(serials.filter((serial) => /^[0-9A-F]{8}$/.test(serial))).size).toBe(500)
})
