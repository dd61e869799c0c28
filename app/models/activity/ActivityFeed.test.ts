import { millisecondsInDay, millisecondsInHour } from "date-fns/constants"
import fc from "fast-check"
import orderBy from "lodash/orderBy"

import { addLockWithActivity, corruptActivity, createLogEntries } from "test/builders/activity"
import { launchStores } from "test/launchStores"
import { TestSite } from "test/TestSite"
import { advanceTime, waitForResult } from "test/time"

import { ActivityFeed, PAGE_SIZE } from "./ActivityFeed"

const LOAD_MS = 500
const PAST_RANGE = { firstDay: "2020-01-01", lastDay: "2020-01-31" }

let site: TestSite
let stopFeed
beforeEach(() => {
  site = new TestSite()
})
afterEach(() => stopFeed())

async function startFeed(lockId = null) {
  const app = await launchStores(site.phone)
  const feed = new ActivityFeed(app, lockId)
  stopFeed = feed.start()
  await advanceTime(LOAD_MS)
  return { app, feed }
}

function addInterleavedLocks(lockCount) {
  return Array.from({ length: lockCount }, (_, index) =>
    addLockWithActivity(site, createLogEntries(5, Date.now() - index, 1_000)),
  )
}

function trackActivityReads() {
  const keys = []
  site.phone.keyValueStorage.subscribeToAccess(({ operation, entries }) => {
    if (operation === "read") {
      keys.push(...Object.keys(entries).filter((key) => key.startsWith("activity:")))
    }
  })
  return keys
}

async function recordFailedUnlock(app, lockId) {
  const action = { action: "unlock", result: "timeout", source: "app", detail: null }
  app.activity.recordAction(app.locks.getById(lockId), { ...action, logEntry: null })
  await advanceTime(LOAD_MS)
}

test("all pages together equal a full sort of the stored events", async () => {
  const ageLists = fc.array(fc.array(fc.nat(50), { maxLength: 40, size: "max" }), { maxLength: 6 })
  await fc.assert(
    fc.asyncProperty(ageLists, async (agesByLock) => {
      site = new TestSite()
      const locks = agesByLock.map((ages) =>
        addLockWithActivity(
          site,
          orderBy(ages, [], "desc").map((age) => ({ at: Date.now() - age, action: "lock" })),
        ),
      )
      const { app, feed } = await startFeed()
      while (feed.hasMore) {
        feed.loadNextPage()
        await advanceTime(LOAD_MS)
      }
      stopFeed()

      const eventLists = await waitForResult(
        Promise.all(locks.map(({ id }) => app.activity.getEvents(id))),
      )
      app.launcher.stop()
      expect(feed.events).toEqual(orderBy(eventLists.flat(), ["at", "lockId"], ["desc", "asc"]))
    }),
    { seed: 35, numRuns: 15 },
  )
})

test("the first page of 200 interleaved locks reads one lock per event", async () => {
  addInterleavedLocks(200)
  const readKeys = trackActivityReads()

  const { feed } = await startFeed()

  expect(feed.events).toHaveLength(PAGE_SIZE)
  expect(readKeys).toHaveLength(PAGE_SIZE)
})

test("the next page does not read a lock again", async () => {
  addInterleavedLocks(PAGE_SIZE)
  const { feed } = await startFeed()
  const readKeys = trackActivityReads()

  feed.loadNextPage()
  await advanceTime(LOAD_MS)

  expect(feed.events).toHaveLength(2 * PAGE_SIZE)
  expect(readKeys).toEqual([])
})

test("a date filter in the past yields to the event loop between locks", async () => {
  addInterleavedLocks(20)
  const { feed } = await startFeed()
  const readKeys = trackActivityReads()

  feed.setDateFilter(PAST_RANGE)
  const readCountAtNextTask = await waitForResult(
    new Promise((resolve) => setTimeout(() => resolve(readKeys.length), 0)),
  )
  await advanceTime(LOAD_MS)

  expect(readCountAtNextTask).toBe(1)
  expect(readKeys).toHaveLength(20)
})

test("a lock whose newest event precedes the date filter is not read", async () => {
  addLockWithActivity(site, createLogEntries(1, Date.now() - millisecondsInDay))
  const { feed } = await startFeed()
  const readKeys = trackActivityReads()

  feed.setDateFilter("today")
  await advanceTime(LOAD_MS)

  expect(feed.emptyReason).toBe("no_match")
  expect(readKeys).toEqual([])
})

test("a load for an earlier filter does not replace the current one", async () => {
  const [lock] = addInterleavedLocks(20)
  const { feed } = await startFeed()

  feed.setDateFilter("today")
  feed.setLockFilter(lock.id)
  await advanceTime(LOAD_MS)

  expect(feed.events.map((event) => event.lockId)).toEqual(Array(5).fill(lock.id))
})

test("the filter for today moves on at midnight", async () => {
  addInterleavedLocks(1)
  const { feed } = await startFeed()
  feed.setDateFilter("today")
  await advanceTime(LOAD_MS)
  expect(feed.events).toHaveLength(5)

  jest.setSystemTime(Date.now() + 15 * millisecondsInHour)
  await advanceTime(2_000)

  expect(feed.events).toEqual([])
})

test("a stored event appears at the top", async () => {
  const [, lock] = addInterleavedLocks(2)
  const { app, feed } = await startFeed()

  await recordFailedUnlock(app, lock.id)

  expect(feed.events[0]).toMatchObject({ lockId: lock.id, result: "timeout" })
})

test("a stopped feed ignores events until it starts again", async () => {
  const [lock] = addInterleavedLocks(1)
  const { app, feed } = await startFeed()
  const eventsBeforeStop = feed.events

  stopFeed()
  await recordFailedUnlock(app, lock.id)
  expect(feed.events).toBe(eventsBeforeStop)

  stopFeed = feed.start()
  await advanceTime(LOAD_MS)
  expect(feed.events).toHaveLength(6)
})

test("removing the selected lock shows the remaining locks", async () => {
  const [removedLock, otherLock] = addInterleavedLocks(2)
  const { app, feed } = await startFeed(removedLock.id)

  await waitForResult(app.locks.remove(app.locks.getById(removedLock.id)))
  await advanceTime(LOAD_MS)

  expect(feed.events.map((event) => event.lockId)).toEqual(Array(5).fill(otherLock.id))
})

test("corrupt activity of one lock does not hide the other locks", async () => {
  const [corruptLock] = addInterleavedLocks(2)
  corruptActivity(site, corruptLock.id)

  const { feed } = await startFeed()

  expect(feed.events).toHaveLength(5)
})

test("corrupt activity is unreadable, not empty", async () => {
  corruptActivity(site, addLockWithActivity(site, []).id)

  const { feed } = await startFeed()

  expect(feed.emptyReason).toBe("unreadable")
})

test("a failed read is reported until a reload succeeds", async () => {
  addInterleavedLocks(1)
  const { feed } = await startFeed()
  site.phone.keyValueStorage.faults.failNext("read")
  feed.setDateFilter("today")
  await advanceTime(LOAD_MS)
  expect(feed.error).toMatchObject({ code: "read_failed" })

  feed.reload()
  await advanceTime(LOAD_MS)

  expect(feed.error).toBeNull()
  expect(feed.events).toHaveLength(5)
})
