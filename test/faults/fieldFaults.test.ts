/** Faults that are common in lock apps, each reproduced against the simulator. */

import { millisecondsInDay } from "date-fns/constants"

import { summarizeGroup } from "core/locks/groupSummary"
import { seedLock, seedSettings } from "dev/fixtures/seedPhone"
import type { SimulatedLock } from "dev/simulator/SimulatedLock"
import { createLogEntries } from "test/builders/activity"
import { launchStores } from "test/launchStores"
import { TestSite } from "test/TestSite"
import { advanceTime, waitForResult, waitUntil } from "test/time"

let site: TestSite
let lock: SimulatedLock

beforeEach(() => {
  site = new TestSite()
  lock = site.addPairedLock()
})

async function launchConnected(phone = site.phone) {
  const app = await launchStores(phone)
  await app.waitUntilConnected(lock)
  return { app, model: app.getModel(lock) }
}

function launchCrewPhone(userLabel = "Crew") {
  const phone = site.addPhone(userLabel)
  seedSettings(phone, { appLock: false, userLabel })
  seedLock(phone, lock, { name: "Door" })
  return launchConnected(phone)
}

describe("commands", () => {
  test("a command whose response is lost is not sent again", async () => {
    const { app, model } = await launchConnected()
    site.radio.dropAfterPackets(lock.serial, "to_phone", 0)

    await waitForResult(app.commands.send(model, "unlock"))
    await advanceTime(60_000)

    expect(lock.motorRunCount).toBe(1)
  })

  test("a command that arrives after its deadline does not start", async () => {
    const { app, model } = await launchConnected()
    site.radio.setRequestDelay(lock.serial, 4_000)

    await waitForResult(app.commands.send(model, "unlock"))
    await advanceTime(60_000)

    expect(lock.motorRunCount).toBe(0)
  })

  test("a lock that returns after the tap has timed out does not move", async () => {
    site.radio.setInRange(lock.serial, false)
    const app = await launchStores(site.phone)
    await waitForResult(app.commands.send(app.getModel(lock), "unlock"))

    site.radio.setInRange(lock.serial, true)
    await app.waitUntilConnected(lock)

    expect(lock.motorRunCount).toBe(0)
  })

  test("a jam keeps the state, is logged as failed and is named as the reason", async () => {
    lock.setState("unlocked")
    lock.setJammed(true)
    const { app, model } = await launchConnected()

    const outcome = await waitForResult(app.commands.send(model, "lock"))

    expect(outcome).toEqual({ result: "failed", reason: "jammed" })
    expect(model.record.state).toBe("unlocked")
    expect(await app.activity.getEvents(model.id)).toMatchObject([{ result: "failed" }])
  })
})

describe("state", () => {
  test("the state follows another phone's command", async () => {
    const { model } = await launchConnected()
    const crew = await launchCrewPhone()

    await waitForResult(crew.app.commands.send(crew.model, "unlock"))
    await advanceTime(100)

    expect(model.record.state).toBe("unlocked")
  })

  test("the state is read on connecting", async () => {
    lock.setState("unlocked")

    const { model } = await launchConnected()

    expect(model.record.state).toBe("unlocked")
  })

  test("a group is not all locked until a lock with an old state has reported", async () => {
    site.phone.clock.wallTimeOffsetMs = millisecondsInDay
    const app = await launchStores(site.phone)
    await waitUntil(() => app.getModel(lock).isReachable)
    expect(summarizeGroup(app.locks.all)).toEqual([{ type: "unknown", count: 1 }])

    await app.waitUntilConnected(lock)
    expect(summarizeGroup(app.locks.all)).toEqual([{ type: "all_locked", count: 1 }])
  })

  test("a failed connection keeps the last state and its age", async () => {
    const { app, model } = await launchConnected()
    site.radio.setInRange(lock.serial, false)
    await advanceTime(180_000)

    await waitForResult(app.commands.send(model, "unlock"))

    expect([model.record.state, model.minutesSinceSeen]).toEqual(["locked", 3])
  })
})

describe("log", () => {
  test("trimmed entries do not return after a restart with a higher retention", async () => {
    seedSettings(site.phone, { appLock: false, activityRetention: 100 })
    lock.appendLogEntries(createLogEntries(150, Date.now()))
    const first = await launchConnected()
    await first.app.settings.update({ activityRetention: 500 })
    first.app.launcher.stop()

    const { app, model } = await launchConnected()

    expect(await app.activity.getEvents(model.id)).toHaveLength(100)
  })

  test("after a long absence every page is read and the overwritten range is a gap", async () => {
    seedSettings(site.phone, { appLock: false, activityRetention: 2_000 })
    lock.appendLogEntries(createLogEntries(1_200, Date.now()))

    const { app, model } = await launchConnected()

    const events = await app.activity.getEvents(model.id)
    expect(events).toHaveLength(1_000)
    expect(events.filter((event) => event.hasGapBefore)).toMatchObject([{ logSequence: 201 }])
  })

  test("each event keeps the label of the phone that caused it", async () => {
    for (const label of ["Ana", "Ben"]) {
      const crew = await launchCrewPhone(label)
      await waitForResult(crew.app.commands.send(crew.model, "unlock"))
    }

    const { app, model } = await launchConnected()

    const events = await app.activity.getEvents(model.id)
    expect(events.map((event) => event.actorLabel)).toEqual(["Ben", "Ana"])
  })
})

describe("connections", () => {
  test("absent locks take no connection slot", async () => {
    const absentLocks = site.addPairedLocks(10, { lastUsedAt: Date.now() + 1 })
    absentLocks.forEach(({ serial }) => site.radio.setInRange(serial, false))
    const app = await launchStores(site.phone)

    const elapsedMs = await waitUntil(() => app.getModel(lock).connection === "connected")

    expect(elapsedMs).toBeLessThan(2_000)
  })

  test("phones in the background leave the lock's slots to others", async () => {
    for (const label of ["Ana", "Ben", "Cai", "Dev"]) {
      const phone = site.addPhone(label)
      seedLock(phone, lock, { name: "Door" })
      await launchConnected(phone)
      phone.appState.setStatus("background")
    }

    await launchConnected()

    expect(lock.connectionCount).toBe(1)
  })

  test("a Bluetooth error is not an access problem", async () => {
    site.radio.setInterceptor(lock.serial, () => [new Uint8Array([0, 1, 9])])
    const app = await launchStores(site.phone)

    await advanceTime(20_000)

    expect(app.getModel(lock)).toMatchObject({ accessProblem: null })
  })

  test("quick returns to the foreground start at most 4 scans in 30 seconds", async () => {
    const startScan = jest.spyOn(site.phone.gattClient, "startScan")
    await launchStores(site.phone)

    for (let index = 0; index < 14; index += 1) {
      site.phone.appState.setStatus("background")
      await advanceTime(1_000)
      site.phone.appState.setStatus("active")
      await advanceTime(1_000)
    }

    expect(startScan.mock.calls.length).toBeLessThanOrEqual(4)
  })
})

test("revoking a lost phone leaves the other phones connected", async () => {
  const { app, model } = await launchConnected()
  const [lost, kept] = [await launchCrewPhone("Lost"), await launchCrewPhone("Kept")]
  await waitForResult(app.admin.signIn(model, lock.pins.admin))
  const grants = await waitForResult(app.admin.listGrants(model))

  const lostGrant = grants.find(({ label }) => label === "Lost")!
  await waitForResult(app.admin.revokeGrant(model, lostGrant))
  await advanceTime(10_000)

  expect([lost.model.accessProblem, kept.model.connection]).toEqual(["revoked", "connected"])
})
