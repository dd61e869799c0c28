import { millisecondsInHour } from "date-fns/constants"
import { autorun } from "mobx"

import { launchStores } from "test/launchStores"
import { TestSite } from "test/TestSite"
import { advanceTime, waitForResult, waitUntil } from "test/time"

let site: TestSite
beforeEach(() => {
  site = new TestSite()
})

function getConnectedSerials(app) {
  return app.locks.all
    .filter((lock) => lock.connection === "connected")
    .map((lock) => lock.record.serial)
}

test("the most recently used lock connects first", async () => {
  site.addPairedLocks(10)
  const recent = site.addPairedLock({ lastUsedAt: Date.now() })
  const app = await launchStores(site.phone)

  await waitUntil(() => getConnectedSerials(app).length > 0)

  expect(getConnectedSerials(app)).toEqual([recent.serial])
})

test("six locks in range all stay connected", async () => {
  site.addPairedLocks(6)
  const app = await launchStores(site.phone)

  await advanceTime(120_000)

  expect(getConnectedSerials(app)).toHaveLength(6)
})

describe("with 20 locks in range", () => {
  test("each is synced", async () => {
    const locks = site.addPairedLocks(20)
    locks.forEach((lock) => lock.appendLogEntries([{ at: Date.now(), action: "lock" }]))
    const app = await launchStores(site.phone)

    await advanceTime(40_000)

    expect(app.locks.all.map((lock) => lock.record.logCursor)).toEqual(Array(20).fill(1))
  })

  test("each obeys a command", async () => {
    const locks = site.addPairedLocks(20)
    const app = await launchStores(site.phone)

    for (const lock of locks.toReversed()) {
      await waitForResult(app.commands.send(app.getModel(lock), "unlock"))
    }

    expect(locks.map((lock) => lock.state)).toEqual(Array(20).fill("unlocked"))
  })

  test("at most six are connected at any time", async () => {
    site.addPairedLocks(20)
    const app = await launchStores(site.phone)
    const connectionCounts = []
    const stop = site.radio.subscribeToPackets(() =>
      connectionCounts.push(site.phone.gattClient.connectionCount),
    )

    await waitForResult(app.quickActions.run("unlock", app.locks.all, null))
    await advanceTime(30_000)
    stop()

    expect(Math.max(...connectionCounts)).toBe(6)
  })

  test("the five most recently used keep their connections", async () => {
    const locks = site.addPairedLocks(20)
    const connect = jest.spyOn(site.phone.gattClient, "connect")
    const app = await launchStores(site.phone)

    await advanceTime(60_000)

    const residentSerials = locks.slice(0, 5).map((lock) => lock.serial)
    expect(getConnectedSerials(app)).toEqual(expect.arrayContaining(residentSerials))
    expect(connect).toHaveBeenCalledTimes(20)
  })

  test("the others are synced again after five minutes, not sooner", async () => {
    site.addPairedLocks(20)
    const connect = jest.spyOn(site.phone.gattClient, "connect")
    await launchStores(site.phone)

    await advanceTime(300_000)
    expect(connect).toHaveBeenCalledTimes(20)
    await advanceTime(20_000)
    expect(connect.mock.calls.length).toBeGreaterThan(25)
  })

  test("the others are synced at once after the phone has slept", async () => {
    site.addPairedLocks(20)
    const app = await launchStores(site.phone)
    await advanceTime(40_000)
    site.phone.appState.setStatus("background")

    site.phone.clock.wallTimeOffsetMs = millisecondsInHour
    site.phone.appState.setStatus("active")
    await advanceTime(40_000)

    expect(app.locks.all.map((lock) => lock.minutesSinceSeen)).toEqual(Array(20).fill(0))
  })

  test("one whose command was not answered is synced again without the interval", async () => {
    const locks = site.addPairedLocks(20)
    const app = await launchStores(site.phone)
    await advanceTime(40_000)
    const [lock, ...otherLocks] = locks
    site.radio.dropAfterPackets(lock.serial, "to_phone", 0)

    await waitForResult(app.commands.send(app.getModel(lock), "unlock"))
    await waitForResult(app.quickActions.run("lock", otherLocks.map(app.getModel), null))
    await advanceTime(20_000)

    expect(app.getModel(lock).record.state).toBe("unlocked")
  })

  test("an open detail screen gets a connection", async () => {
    const locks = site.addPairedLocks(20)
    const app = await launchStores(site.phone)
    await advanceTime(40_000)
    const model = app.locks.all.find((lock) => lock.connection === "disconnected")

    app.pool.watch(model)
    await advanceTime(2_000)

    expect(model.connection).toBe("connected")
    expect(locks.filter((lock) => lock.connectionCount > 0)).toHaveLength(6)
  })
})

test("a lock that is not advertising gets no connection attempt", async () => {
  const lock = site.addPairedLock()
  site.radio.setInRange(lock.serial, false)
  const connect = jest.spyOn(site.phone.gattClient, "connect")
  const app = await launchStores(site.phone)

  await advanceTime(60_000)

  expect(connect).not.toHaveBeenCalled()
  expect(app.getModel(lock).connection).toBe("out_of_range")
})

test("a lock reconnects when it returns to range", async () => {
  const lock = site.addPairedLock()
  const app = await launchStores(site.phone)
  await app.waitUntilConnected(lock)
  site.radio.setInRange(lock.serial, false)
  await advanceTime(60_000)

  site.radio.setInRange(lock.serial, true)
  await advanceTime(2_000)

  expect(app.getModel(lock).connection).toBe("connected")
})

test("failed attempts back off by 2, 4, 8 and then 30 seconds", async () => {
  site.addPairedLock()
  const attemptTimes = []
  jest.spyOn(site.phone.gattClient, "connect").mockImplementation(() => {
    attemptTimes.push(Date.now())
    return Promise.reject(new Error("GATT status 133"))
  })
  await launchStores(site.phone)

  await advanceTime(80_000)

  const delays = attemptTimes.slice(1).map((time, index) => time - attemptTimes[index])
  expect(delays).toEqual([2_000, 4_000, 8_000, 30_000, 30_000])
})

describe("a lock that drops each connection", () => {
  async function measureReconnectSeconds(sessionDurationMs) {
    const lock = site.addPairedLock()
    const app = await launchStores(site.phone)
    await app.waitUntilConnected(lock)
    const delaysSeconds = []
    for (let index = 0; index < 4; index += 1) {
      await advanceTime(sessionDurationMs)
      site.radio.dropConnections(lock.serial)
      await advanceTime(100)
      const delayMs = await waitUntil(() => app.getModel(lock).connection === "connecting")
      delaysSeconds.push(Math.round(delayMs / 1_000))
      await app.waitUntilConnected(lock)
    }
    return delaysSeconds
  }

  test("after a second gets a growing backoff", async () => {
    expect(await measureReconnectSeconds(1_000)).toEqual([2, 4, 8, 30])
  })

  test("after a minute gets the shortest backoff each time", async () => {
    expect(await measureReconnectSeconds(60_000)).toEqual([2, 2, 2, 2])
  })
})

test("connections close in the background", async () => {
  const lock = site.addPairedLock()
  const app = await launchStores(site.phone)
  await app.waitUntilConnected(lock)

  site.phone.appState.setStatus("background")
  await advanceTime(100)

  expect(lock.connectionCount).toBe(0)
})

test("connections return with the foreground", async () => {
  const lock = site.addPairedLock()
  const app = await launchStores(site.phone)
  site.phone.appState.setStatus("background")

  site.phone.appState.setStatus("active")
  await advanceTime(2_000)

  expect(app.getModel(lock).connection).toBe("connected")
})

test("Bluetooth off shows a lock as disconnected until it is on again", async () => {
  const lock = site.addPairedLock()
  const app = await launchStores(site.phone)
  await app.waitUntilConnected(lock)
  const states = []
  const stop = autorun(() => states.push(app.getModel(lock).connection))

  site.phone.gattClient.setBluetoothState("off")
  await advanceTime(5_000)
  const stateWhileOff = states.at(-1)
  site.phone.gattClient.setBluetoothState("on")
  await advanceTime(3_000)
  stop()

  expect([stateWhileOff, states.at(-1)]).toEqual(["disconnected", "connected"])
})

test("a permission granted in the phone's settings takes effect on return", async () => {
  const lock = site.addPairedLock()
  site.phone.bluetoothPermission.status = "blocked"
  const app = await launchStores(site.phone)
  site.phone.appState.setStatus("background")

  site.phone.bluetoothPermission.status = "granted"
  site.phone.appState.setStatus("active")
  await advanceTime(2_000)

  expect(app.getModel(lock).connection).toBe("connected")
})

test("a failed permission check offers the permission request", async () => {
  jest.spyOn(site.phone.bluetoothPermission, "check").mockRejectedValue(new Error("no activity"))

  const app = await launchStores(site.phone)

  expect(app.bluetooth.status).toBe("permission_needed")
})

test("an idle connection causes no storage write", async () => {
  const locks = site.addPairedLocks(6)
  const app = await launchStores(site.phone)
  await app.waitUntilConnected(...locks)
  const listener = jest.fn()
  site.phone.keyValueStorage.subscribeToAccess(listener)

  await advanceTime(120_000)

  expect(listener).not.toHaveBeenCalled()
})

test("a connection closes when its share expires", async () => {
  const lock = site.addPairedLock()
  const app = await launchStores(site.phone)
  await app.waitUntilConnected(lock)

  app.getModel(lock).assignFields({ shareExpiresAt: Date.now() })
  await advanceTime(250)

  expect(app.getModel(lock).connection).not.toBe("connected")
})

test("a lock whose share has expired gets no connection attempt", async () => {
  site.addPairedLock({ shareExpiresAt: Date.now() })
  const connect = jest.spyOn(site.phone.gattClient, "connect")
  await launchStores(site.phone)

  await advanceTime(10_000)

  expect(connect).not.toHaveBeenCalled()
})

test("the retry of a refused credential is not shown as connecting", async () => {
  const lock = site.addPairedLock({ accessProblem: "share_expired" })
  const app = await launchStores(site.phone)
  const model = app.getModel(lock)

  await waitUntil(() => model.link.state === "opening")

  expect(model.connection).toBe("disconnected")
})
