import { launchStores } from "test/launchStores"
import { TestSite } from "test/TestSite"
import { advanceTime } from "test/time"

import { NearbyLockList } from "./NearbyLockList"

let site: TestSite
beforeEach(() => {
  site = new TestSite()
})

function addLock(rssi) {
  const { serial } = site.addLock()
  site.radio.setRssi(serial, rssi)
  return serial
}

async function startList() {
  const app = await launchStores(site.phone)
  await advanceTime(2_000)
  const list = new NearbyLockList(app.scan, app.locks)
  list.start()
  return list
}

test("the locks in range at the start are ordered strongest first", async () => {
  const [weak, strong, good] = [-90, -50, -70].map(addLock)

  const list = await startList()

  expect(list.matches.newSerials).toEqual([strong, good, weak])
})

test("a serial keeps its index when signals change and locks leave or arrive", async () => {
  const [first, second] = [-60, -80].map(addLock)
  const list = await startList()

  site.radio.setInRange(first, false)
  site.radio.setRssi(second, -45)
  const third = addLock(-40)
  await advanceTime(10_000)

  expect(list.matches.newSerials).toEqual([first, second, third])
})

test.each(["DLC-4F2A91C7", " dlc 4f2a", "91c7"])("%p finds one lock among 200", async (query) => {
  Array(199).fill(-60).forEach(addLock)
  site.addLock({ serial: "4F2A91C7" })
  const list = await startList()

  list.setQuery(query)

  expect(list.matches.newSerials).toEqual(["4F2A91C7"])
})

test("stored locks do not count as found", async () => {
  const { serial } = site.addPairedLock()
  const list = await startList()

  await advanceTime(10_000)

  expect(list.matches).toEqual({ newSerials: [], addedSerials: [serial] })
  expect(list.isEmptyAfterTimeout).toBe(true)
})
