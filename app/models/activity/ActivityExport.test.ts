import { millisecondsInDay } from "date-fns/constants"
import { reaction } from "mobx"
import { parse } from "papaparse"

import { getActivityKey } from "core/storage/storageKeys"
import { encodeStoredValue } from "core/storage/storedValue"
import { seedGroups } from "dev/fixtures/seedPhone"
import {
  addLockWithActivity,
  corruptActivity,
  createEvent,
  createLogEntries,
} from "test/builders/activity"
import { launchStores } from "test/launchStores"
import { TestSite } from "test/TestSite"
import { waitForResult } from "test/time"

import { ActivityExport } from "./ActivityExport"

const ALL_ACTIVITY = { lockId: null, date: "any" }

let site: TestSite
beforeEach(() => {
  site = new TestSite()
})

async function createExport() {
  return new ActivityExport(await launchStores(site.phone), site.phone.fileExport)
}

async function runExport(filter = {}) {
  const activityExport = await createExport()
  await waitForResult(activityExport.run({ ...ALL_ACTIVITY, ...filter }))
  return activityExport
}

function getSharedRows() {
  const { text } = site.phone.fileExport.lastSharedFile
  return parse(text, { header: true, skipEmptyLines: true }).data
}

test("a row names the lock, its group path, the action and who acted", async () => {
  seedGroups(site.phone, [
    { id: "vans", name: "Vans", parentId: null, sortOrder: 0 },
    { id: "van", name: "Van 1", parentId: "vans", sortOrder: 0 },
  ])
  const entry = { at: Date.now(), action: "lock", result: "failed", label: "Zoë" }
  const lock = addLockWithActivity(site, [entry], { groupId: "van" })

  await runExport()

  expect(getSharedRows()).toEqual([
    {
      Time: expect.stringMatching(/^2027-01-15T09:00:00[+-]\d\d:\d\d$/),
      Lock: "Side door",
      Serial: `DLC-${lock.serial}`,
      Group: "Vans / Van 1",
      Action: "Lock",
      Result: "Failed",
      Source: "Lock log",
      Who: "Zoë",
      Notes: "",
    },
  ])
})

test("the notes hold the detail, an approximate time and a gap", async () => {
  const { id: lockId } = addLockWithActivity(site, [])
  const fields = { detail: "Jammed", isTimeApproximate: true, hasGapBefore: true }
  const events = [createEvent({ at: Date.now(), lockId, ...fields })]
  site.phone.keyValueStorage.entries.set(getActivityKey(lockId), encodeStoredValue(events))

  await runExport()

  expect(getSharedRows()[0].Notes).toMatch(/^Jammed; Approximate time; .* is missing$/)
})

test("rows are newest first across locks and chunks", async () => {
  addLockWithActivity(site, createLogEntries(250, Date.now(), 2_000))
  addLockWithActivity(site, createLogEntries(250, Date.now() - 1_000, 2_000))
  const expectedTimes = createLogEntries(500, Date.now()).map(({ at }) => at)

  await runExport()

  expect(getSharedRows().map((row) => Date.parse(row.Time))).toEqual(expectedTimes.reverse())
  expect(site.phone.fileExport.lastSharedFile.chunkCount).toBeGreaterThan(2)
})

test("only the filtered lock and dates are exported", async () => {
  const entries = createLogEntries(10, Date.now(), millisecondsInDay)
  const lock = addLockWithActivity(site, entries, { name: "Roof box" })
  addLockWithActivity(site, entries)

  await runExport({ lockId: lock.id, date: "last7Days" })

  expect(getSharedRows().map((row) => row.Lock)).toEqual(Array(7).fill("Roof box"))
})

test("the progress rises in steps and is cleared at the end", async () => {
  addLockWithActivity(site, createLogEntries(500, Date.now()))
  const activityExport = await createExport()
  const percents = []
  const dispose = reaction(
    () => activityExport.percent,
    (percent) => percents.push(percent),
  )

  await waitForResult(activityExport.run(ALL_ACTIVITY))
  dispose()

  expect(percents).toEqual([0, 30, 44, 58, 72, 86, null])
})

test.each([
  ["reading", 1],
  ["writing", 50],
])("cancelling while %s shares no file", async (_phase, cancelPercent) => {
  addLockWithActivity(site, createLogEntries(500, Date.now()))
  addLockWithActivity(site, createLogEntries(500, Date.now()))
  const activityExport = await createExport()
  const dispose = reaction(
    () => activityExport.percent >= cancelPercent,
    () => activityExport.cancel(),
  )

  await waitForResult(activityExport.run(ALL_ACTIVITY))
  dispose()

  expect(site.phone.fileExport.lastSharedFile).toBeNull()
  expect(activityExport.summary).toBeNull()
})

test("without events, no file is shared and the summary says so", async () => {
  addLockWithActivity(site, [])

  const { summary } = await runExport()

  expect(summary).toEqual({ eventCount: 0, unreadableLockNames: [] })
  expect(site.phone.fileExport.lastSharedFile).toBeNull()
})

test("a lock with corrupt activity is named, and the others are exported", async () => {
  addLockWithActivity(site, createLogEntries(2, Date.now()))
  corruptActivity(site, addLockWithActivity(site, [], { name: "Roof box" }).id)

  const { summary } = await runExport()

  expect(summary.unreadableLockNames).toEqual(["Roof box"])
  expect(getSharedRows()).toHaveLength(2)
})

test("a failed file write rejects with write_failed", async () => {
  addLockWithActivity(site, createLogEntries(2, Date.now()))
  site.phone.fileExport.faults.failNext("write")

  await expect(runExport()).rejects.toMatchObject({ code: "write_failed" })
})
