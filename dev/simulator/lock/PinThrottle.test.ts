import range from "lodash/range"

import type { SimulatedLock } from "dev/simulator/SimulatedLock"
import {
  checkAccess,
  createCredential,
  createLock,
  openSession,
} from "dev/simulator/testing/lockSetup"
import { RawClient } from "dev/simulator/testing/RawClient"

const WRONG_PIN = "0000"

function attemptUserPin(lock: SimulatedLock, pin = WRONG_PIN) {
  return new RawClient(lock).startPinHandshake("user", pin)
}

function createBlockedLock() {
  const lock = createLock()
  range(3).forEach(() => attemptUserPin(lock))
  return lock
}

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.clearAllTimers())

test("every third attempt starts a block, which lasts 1 hour from the twelfth", () => {
  const lock = createLock()
  const delaysMs = range(12).map(() => {
    jest.advanceTimersByTime(60_000)
    return attemptUserPin(lock).retryAfterMs ?? 0
  })
  expect(delaysMs).toEqual([0, 0, 60_000, 0, 0, 60_000, 0, 0, 60_000, 0, 0, 3_600_000])
})

test("the correct PIN is not checked during a block", () => {
  const lock = createBlockedLock()
  jest.advanceTimersByTime(20_000)
  expect(attemptUserPin(lock, lock.pins.user)).toMatchObject({
    error: "throttled",
    retryAfterMs: 40_000,
  })
})

test("a credential works during a block", () => {
  const lock = createBlockedLock()
  expect(checkAccess(lock, createCredential(lock))).toBe("accepted")
})

test("a power loss starts the block again", () => {
  const lock = createBlockedLock()
  jest.advanceTimersByTime(50_000)
  lock.losePower()
  jest.advanceTimersByTime(50_000)
  lock.restorePower()
  expect(attemptUserPin(lock)).toMatchObject({ error: "throttled", retryAfterMs: 60_000 })
})

test("proof of the user PIN at the third attempt clears the block", () => {
  const lock = createLock()
  range(2).forEach(() => attemptUserPin(lock))
  const client = new RawClient(lock)
  client.startPinHandshake("user", lock.pins.user)
  client.sendRequest("create_credential", { label: "Phone" })
  expect(attemptUserPin(lock).type).toBe("pin_reply")
})

test("proof of the admin PIN clears the user block", () => {
  const lock = createBlockedLock()
  openSession(lock).runAdminHandshake(lock.pins.admin)
  expect(attemptUserPin(lock).type).toBe("pin_reply")
})

test("admin handshakes count down to a block", () => {
  const client = openSession(createLock())
  expect(range(4).map(() => client.runAdminHandshake(WRONG_PIN))).toMatchObject([
    { result: { remainingAttemptCount: 2 } },
    { result: { remainingAttemptCount: 1 } },
    { result: { remainingAttemptCount: 0, retryAfterMs: 60_000 } },
    { error: "throttled", retryAfterMs: 60_000 },
  ])
})

test("the block of admin handshakes stays at 60 s from the twelfth attempt", () => {
  const client = openSession(createLock())
  const responses = range(12).map(() => {
    jest.advanceTimersByTime(60_000)
    return client.runAdminHandshake(WRONG_PIN)
  })
  expect(responses.at(-1)).toMatchObject({ result: { retryAfterMs: 60_000 } })
})
