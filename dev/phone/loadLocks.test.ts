import { systemClock } from "core/utils/Clock"
import { FakeKeyValueStorage } from "dev/fakes/FakeKeyValueStorage"
import { FRESH_LOCKS } from "dev/fixtures/locks"
import { SimulatedRadio } from "dev/simulator/SimulatedRadio"
import { advanceTime } from "test/time"

import { loadLocks } from "./loadLocks"

beforeEach(() => jest.useFakeTimers())

test("the first launch has the fresh locks", async () => {
  const locks = await loadLocks(new SimulatedRadio(systemClock), new FakeKeyValueStorage())

  expect(locks.map(({ options }) => options)).toEqual(FRESH_LOCKS)
})

test("a lock's state survives a restart", async () => {
  const storage = new FakeKeyValueStorage()
  const [lock] = await loadLocks(new SimulatedRadio(systemClock), storage)
  lock?.device.setState("unlocked")
  await advanceTime(0)

  const locks = await loadLocks(new SimulatedRadio(systemClock), storage)

  expect(locks.map(({ device }) => device.state)).toEqual(["unlocked", "locked", "locked"])
})
