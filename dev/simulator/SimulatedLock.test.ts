import { readFileSync } from "node:fs"

import manifest from "assets/firmware/manifest.json"
import {
  checkAccess,
  createCredential,
  createLock,
  openSession,
  sendCommand,
} from "dev/simulator/testing/lockSetup"
import { waitForResult, waitUntil } from "test/time"
import { TransportHarness } from "test/transport/TransportHarness"

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.clearAllTimers())

test("the transport adds the lock by its admin PIN and unlocks it", async () => {
  const harness = new TransportHarness()
  const { lock, transport, bleId } = harness
  const { level } = await waitForResult(harness.startWritePin(lock.pins.admin))
  await waitForResult(transport.command(bleId, "unlock"))
  expect([level, lock.state]).toEqual(["admin", "unlocked"])
})

test("the lock restarts into the bundled firmware image", async () => {
  const harness = new TransportHarness()
  const { lock, transport, bleId } = harness
  const { fileName, version } = manifest[0]!
  const image = Uint8Array.from(readFileSync(`assets/firmware/${fileName}`))
  const credential = lock.provisionCredential("user", "Phone")
  await harness.connectAsAdmin()
  await waitForResult(transport.sendFirmware(bleId, image, jest.fn()))
  expect(lock.isRunning).toBe(false)
  await waitUntil(() => lock.isRunning)
  expect((await harness.connect(credential)).firmwareVersion).toBe(version)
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

test("a power loss drops the connections", () => {
  const lock = createLock()
  const client = openSession(lock)
  lock.losePower()
  expect(client.isConnected).toBe(false)
})

test("a power loss stops a running command", () => {
  const lock = createLock()
  sendCommand(openSession(lock), "unlocked")
  lock.losePower()
  expect([lock.state, jest.getTimerCount()]).toEqual(["locked", 0])
})

test("credentials survive a power loss", () => {
  const lock = createLock()
  const credential = createCredential(lock)
  lock.losePower()
  lock.restorePower()
  expect(checkAccess(lock, credential)).toBe("accepted")
})

test("a battery change sends a status event", () => {
  const lock = createLock()
  const client = openSession(lock)
  lock.setBattery(15)
  expect(client.messages.at(-1)).toMatchObject({ type: "status", status: { battery: 15 } })
})

test("a battery change notifies subscribers", () => {
  const lock = createLock()
  const listener = jest.fn()
  lock.subscribeToChanges(listener)
  lock.setBattery(15)
  expect(listener).toHaveBeenCalledTimes(1)
})
