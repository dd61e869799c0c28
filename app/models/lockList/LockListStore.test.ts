import { autorun } from "mobx"

import { seedGroups } from "dev/fixtures/seedPhone"
import type { SimulatedLock } from "dev/simulator/SimulatedLock"
import { launchStores, type RunningApp } from "test/launchStores"
import { TestSite } from "test/TestSite"
import { advanceTime, waitForResult } from "test/time"

import { getOfferedCommand, LockListStore } from "./LockListStore"

let door: SimulatedLock
let app: RunningApp
let list: LockListStore

beforeEach(async () => {
  const site = new TestSite()
  seedGroups(site.phone, [{ id: "van", name: "Van 1", parentId: null, sortOrder: 0 }])
  door = site.addPairedLock({ name: "Door", groupId: "van" })
  const gate = site.addPairedLock({ name: "Gate" })
  app = await launchStores(site.phone)
  await app.waitUntilConnected(door, gate)
  list = new LockListStore(app)
})

function getListedNames() {
  return list.layout.items.flatMap((item) =>
    item.type === "lock" ? app.locks.getById(item.lockId).record.name : [],
  )
}

test("a search finds a lock inside a collapsed group", () => {
  list.toggleGroup("van")

  list.search.setQuery("door")

  expect(getListedNames()).toEqual(["Door"])
})

test("a group is collapsed again when the search ends", () => {
  list.toggleGroup("van")
  list.search.setQuery("door")

  list.search.clearCriteria()

  expect(getListedNames()).toEqual(["Gate"])
})

test("a status change does not change an unfiltered layout", async () => {
  const layouts = []
  const stop = autorun(() => layouts.push(list.layout))

  door.setState("unlocked")
  await advanceTime(500)
  stop()

  expect(layouts).toHaveLength(1)
})

test("a lock that stops matching leaves the list only a second after a touch", async () => {
  list.search.toggleFilter("locked")
  list.freezeLayout()
  door.setState("unlocked")

  await advanceTime(900)
  expect(getListedNames()).toEqual(["Door", "Gate"])
  await advanceTime(100)
  expect(getListedNames()).toEqual(["Gate"])
})

test("the low-battery banner does not appear during a touch", async () => {
  list.freezeLayout()

  door.setBattery(10)
  await advanceTime(900)

  expect(app.getModel(door).isLowBattery).toBe(true)
  expect(list.layout.lowBatteryLockIds).toEqual([])
})

test("the touch that changes a filter does not delay it", () => {
  list.freezeLayout()

  list.search.toggleFilter("unlocked")

  expect(getListedNames()).toEqual([])
})

test("a lock operated from its row stays listed until the criteria change", async () => {
  list.search.toggleFilter("locked")

  await waitForResult(list.sendCommand(app.getModel(door)))
  await advanceTime(5_000)
  expect(getListedNames()).toEqual(["Door", "Gate"])
  list.search.toggleFilter("connected")
  expect(getListedNames()).toEqual(["Gate"])
})

test("a tap on Lock does not unlock a lock that locked itself during the touch", async () => {
  door.setState("unlocked")
  await advanceTime(500)
  list.freezeLayout()
  door.setState("locked")
  await advanceTime(500)

  await waitForResult(list.sendCommand(app.getModel(door)))

  expect(door.state).toBe("locked")
})

test("a lock of unknown state offers to lock", () => {
  app.getModel(door).assignFields({ state: "unknown" })

  expect(getOfferedCommand(app.getModel(door))).toBe("lock")
})

test("toggling partly selected locks selects them all", () => {
  list.selection.toggleLocks([app.getModel(door)])

  list.selection.toggleLocks(app.locks.all)

  expect(list.selection.locks).toHaveLength(2)
})

test("a removed lock leaves the selection", async () => {
  list.selection.toggleLocks(app.locks.all)

  await waitForResult(app.locks.remove(app.getModel(door)))

  expect(list.selection.locks.map((lock) => lock.record.name)).toEqual(["Gate"])
})
