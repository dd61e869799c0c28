import { autorun } from "mobx"

import type { SimulatedLock } from "dev/simulator/SimulatedLock"
import { launchStores, type RunningApp } from "test/launchStores"
import { TestSite } from "test/TestSite"
import { advanceTime, waitForResult, waitUntil } from "test/time"

let site: TestSite
beforeEach(() => {
  site = new TestSite()
})

function addAbsentLocks(count: number) {
  const locks = site.addPairedLocks(count)
  locks.forEach((lock) => site.radio.setInRange(lock.serial, false))
  return locks
}

async function launchConnected(locks: SimulatedLock[]) {
  const app = await launchStores(site.phone)
  await app.waitUntilConnected(...locks)
  return app
}

function unlockLocks(app: RunningApp, locks: SimulatedLock[]) {
  return app.quickActions.run("unlock", locks.map(app.getModel), null)
}

function getResults({ quickActions: { current } }: RunningApp) {
  return current?.locks.map((lock) => current.getProgress(lock).result)
}

function countUnlocked(locks: SimulatedLock[]) {
  return locks.filter((lock) => lock.state === "unlocked").length
}

function waitUntilSending(app: RunningApp) {
  return waitUntil(() => getResults(app)?.includes("sending") === true)
}

test("at most three commands are in flight", async () => {
  const locks = site.addPairedLocks(6)
  const app = await launchConnected(locks)
  const sendingCounts: number[] = []
  const stop = autorun(() =>
    sendingCounts.push(getResults(app)?.filter((result) => result === "sending").length ?? 0),
  )

  await waitForResult(unlockLocks(app, locks))
  stop()

  expect(Math.max(...sendingCounts)).toBe(3)
})

test("connected locks go first", async () => {
  const locks = site.addPairedLocks(9)
  const app = await launchStores(site.phone)
  await advanceTime(30_000)
  const connected = locks.filter((lock) => app.getModel(lock).connection === "connected")
  const others = locks.filter((lock) => !connected.includes(lock))

  void unlockLocks(app, [...others, ...connected])
  await waitUntil(() => countUnlocked(others) > 0)

  expect(connected.length).toBeGreaterThanOrEqual(5)
  expect(countUnlocked(connected)).toBe(connected.length)
})

test("absent locks do not delay reachable ones", async () => {
  const absent = addAbsentLocks(5)
  const reachable = site.addPairedLocks(3)
  const app = await launchConnected(reachable)

  void unlockLocks(app, [...absent, ...reachable])
  const elapsedMs = await waitUntil(() => countUnlocked(reachable) === 3)

  expect(elapsedMs).toBeLessThan(500)
})

test("absent locks share one 10 s wait", async () => {
  const absent = addAbsentLocks(8)
  const app = await launchStores(site.phone)

  void unlockLocks(app, absent)
  const elapsedMs = await waitUntil(() => app.quickActions.current?.isRunning === false)

  expect(Math.floor(elapsedMs / 1_000)).toBe(10)
  expect(getResults(app)).toEqual(Array(8).fill("timeout"))
})

test("60 locks in range all succeed", async () => {
  const locks = site.addPairedLocks(60)
  const app = await launchStores(site.phone)

  await waitForResult(unlockLocks(app, locks))

  expect(getResults(app)).toEqual(Array(60).fill("ok"))
  expect(countUnlocked(locks)).toBe(60)
})

test("Stop lets commands in flight finish and cancels the rest", async () => {
  const locks = site.addPairedLocks(5)
  const app = await launchConnected(locks)
  const finished = unlockLocks(app, locks)
  await waitUntilSending(app)

  app.quickActions.current?.stop()
  await waitForResult(finished)

  expect(getResults(app)).toEqual(["ok", "ok", "ok", "cancelled", "cancelled"])
  expect(countUnlocked(locks)).toBe(3)
})

test("a stopped action can be sent to the locks that it had not reached", async () => {
  const locks = site.addPairedLocks(5)
  const app = await launchConnected(locks)
  const finished = unlockLocks(app, locks)
  await waitUntilSending(app)
  app.quickActions.current?.stop()
  await waitForResult(finished)

  await waitForResult(app.quickActions.sendCancelled())

  expect(locks.map((lock) => lock.motorRunCount)).toEqual([1, 1, 1, 1, 1])
})

test("Stop cancels a command that is queued behind another request", async () => {
  const lock = site.addPairedLock()
  const app = await launchConnected([lock])
  site.radio.setResponseDelay(lock.serial, 2_000)
  void site.phone.lockTransport.readStatus(site.phone.gattClient.getBleId(lock.serial))
  const finished = unlockLocks(app, [lock])
  await waitUntilSending(app)

  app.quickActions.current?.stop()
  await waitForResult(finished)

  expect([getResults(app), lock.motorRunCount]).toEqual([["cancelled"], 0])
})

test("a lock with a tap in progress fails as busy and gets no second command", async () => {
  const lock = site.addPairedLock()
  const app = await launchConnected([lock])
  const model = app.getModel(lock)
  void app.commands.send(model, "unlock")

  await waitForResult(app.quickActions.run("lock", [model], null))
  await advanceTime(5_000)

  expect(app.quickActions.current?.getProgress(model)).toEqual({ result: "failed", reason: "busy" })
  expect(lock.motorRunCount).toBe(1)
})

test("20 locks succeed with slow connects, sparse advertisements and slow storage", async () => {
  site = new TestSite({ connectDurationMs: 3_000, advertisingIntervalMs: 2_500 })
  const locks = site.addPairedLocks(20)
  const app = await launchStores(site.phone)
  site.phone.keyValueStorage.faults.latencyMs = 100
  site.phone.credentialStorage.faults.latencyMs = 400

  await waitForResult(unlockLocks(app, locks))

  expect(getResults(app)).toEqual(Array(20).fill("ok"))
})

test("commands unsent when the app enters the background are not sent on its return", async () => {
  const locks = site.addPairedLocks(5)
  const app = await launchConnected(locks)
  void unlockLocks(app, locks)
  await waitUntilSending(app)

  site.phone.appState.setStatus("background")
  await advanceTime(100)
  site.phone.appState.setStatus("active")
  await advanceTime(15_000)

  expect(getResults(app)).toEqual(["ok", "ok", "ok", "cancelled", "cancelled"])
  expect(countUnlocked(locks)).toBe(3)
})

describe("after one of two locks has jammed", () => {
  let working: SimulatedLock
  let jammed: SimulatedLock
  let app: RunningApp
  beforeEach(async () => {
    working = site.addPairedLock()
    jammed = site.addPairedLock()
    jammed.setJammed(true)
    app = await launchConnected([working, jammed])
    await waitForResult(unlockLocks(app, [working, jammed]))
  })

  test("the failure is listed first", () => {
    expect(app.quickActions.current?.sortedLocks[0]?.record.serial).toBe(jammed.serial)
  })

  test("a retry sends only to the lock that failed", async () => {
    jammed.setJammed(false)
    working.setState("locked")

    await waitForResult(app.quickActions.retryFailed())

    expect([working.state, jammed.state]).toEqual(["locked", "unlocked"])
    expect(getResults(app)).toEqual(["ok", "ok"])
  })
})

test.each([
  ["unlock", 10, true],
  ["unlock", 11, false],
  ["lock", 11, true],
] as const)(
  "a request to %s %i locks starts unconfirmed: %s",
  async (command, count, isStarted) => {
    site.addPairedLocks(count)
    const app = await launchStores(site.phone)

    app.quickActions.request(command, app.locks.all, null)

    expect(app.quickActions.current !== null).toBe(isStarted)
  },
)
