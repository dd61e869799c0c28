import range from "lodash/range"

import { resultSchemas } from "core/protocol/responses"
import type { SimulatedLock } from "dev/simulator/SimulatedLock"
import {
  createCredential,
  createLock,
  createShare,
  openAdminSession,
  openSession,
  sendCommand,
} from "dev/simulator/testing/lockSetup"
import type { RawClient } from "dev/simulator/testing/RawClient"

const HOUR_MS = 3_600_000

function createLockWithEntries(entryCount: number) {
  const lock = createLock()
  lock.appendLogEntries(
    range(entryCount).map((at) => ({ at, action: "lock", label: "x".repeat(64) })),
  )
  return lock
}

function readLog(client: RawClient, afterSequence: number) {
  return resultSchemas.read_log.parse(client.sendRequest("read_log", { afterSequence })?.result)
}

/** Unlocks, and returns the log entry with its time reduced by the motor's 300 ms. */
function readLockClock(lock: SimulatedLock, client: RawClient) {
  sendCommand(client, "unlocked")
  jest.advanceTimersByTime(300)
  const { at, isTimeApproximate } = lock.logEntries.at(-1)!
  return { timeMs: at - 300, isTimeApproximate }
}

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.clearAllTimers())

describe("log", () => {
  test.each([
    [4, true],
    [5, false],
  ])("after 1,005 entries, a read after sequence %i has hasGap %s", (afterSequence, hasGap) => {
    const page = readLog(openSession(createLockWithEntries(1_005)), afterSequence)
    expect(page).toMatchObject({ hasGap, hasMore: true })
    expect(page.logEntries[0]?.sequence).toBe(6)
  })

  test.each([23, 185, 517])("a page has entries and at most 16 packets at MTU %i", (mtu) => {
    const client = openSession(createLockWithEntries(100), undefined, { mtu })
    client.receivedPacketCount = 0
    expect(readLog(client, 0).logEntries).not.toHaveLength(0)
    expect(client.receivedPacketCount).toBeLessThanOrEqual(16)
  })

  test("a share reads only the entries after its ticket's afterSequence", () => {
    const lock = createLockWithEntries(5)
    const client = openSession(lock, createShare(createCredential(lock), { afterSequence: 3 }))
    expect(readLog(client, 0).logEntries.map(({ sequence }) => sequence)).toEqual([4, 5])
  })

  test("events in the same millisecond get different times", () => {
    const lock = createLock()
    const client = openAdminSession(lock)
    range(3).forEach(() => client.sendRequest("set_settings", {}))
    expect(lock.logEntries.map(({ at }) => at - Date.now())).toEqual([0, 1, 2])
  })
})

describe("clock", () => {
  test("after a power loss it resumes from the last hourly write", () => {
    const lock = createLock()
    const startTimeMs = Date.now()
    const share = createShare(createCredential(lock))
    jest.advanceTimersByTime(2.5 * HOUR_MS)
    lock.losePower()
    jest.advanceTimersByTime(HOUR_MS)
    lock.restorePower()
    expect(readLockClock(lock, openSession(lock, share)).timeMs).toBe(startTimeMs + 2 * HOUR_MS)
  })

  test("a share does not set it", () => {
    const lock = createLock()
    const share = createShare(createCredential(lock))
    lock.losePower()
    lock.restorePower()
    expect(readLockClock(lock, openSession(lock, share)).isTimeApproximate).toBe(true)
  })

  test("a user-level credential sets it while it is unset", () => {
    const lock = createLock()
    const credential = createCredential(lock)
    lock.losePower()
    lock.restorePower()
    const client = openSession(lock, credential, { phoneTimeMs: 5_000 })
    expect(readLockClock(lock, client)).toEqual({ timeMs: 5_000, isTimeApproximate: false })
  })

  test.each([
    ["user", 0],
    ["admin", -HOUR_MS],
  ] as const)("a %s-level phone that is an hour behind moves it by %i ms", (level, offsetMs) => {
    const lock = createLock()
    const startTimeMs = Date.now()
    const client = openSession(lock, createCredential(lock, level), {
      phoneTimeMs: startTimeMs - HOUR_MS,
    })
    expect(readLockClock(lock, client).timeMs).toBe(startTimeMs + offsetMs)
  })

  test("proof of the admin PIN sets it", () => {
    const lock = createLock()
    const client = openSession(lock)
    client.runAdminHandshake(lock.pins.admin, 5_000)
    expect(readLockClock(lock, client).timeMs).toBe(5_000)
  })
})
