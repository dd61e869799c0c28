import fc from "fast-check"

import { getActivityKey, getLockKey } from "core/storage/storageKeys"
import { seedLock, seedSettings } from "dev/fixtures/seedPhone"
import { corruptActivity, createLogEntries } from "test/builders/activity"
import { launchStores } from "test/launchStores"
import { importShare, issueShare } from "test/steps/sharing"
import { TestSite } from "test/TestSite"
import { advanceTime, waitForResult, waitUntil } from "test/time"

const RETENTION = 100

let site: TestSite
let lock
beforeEach(createSite)

function createSite() {
  site = new TestSite()
  lock = site.addPairedLock()
}

function setRetention(activityRetention) {
  seedSettings(site.phone, { appLock: false, activityRetention })
}

async function launchConnected(phone = site.phone) {
  const app = await launchStores(phone)
  await app.waitUntilConnected(lock)
  return app
}

async function sendCommand(app, command) {
  await waitForResult(app.commands.send(app.getModel(lock), command))
  await advanceTime(1_000)
}

function getEvents(app) {
  return waitForResult(app.activity.getEvents(app.getModel(lock).id))
}

async function getSequences(app) {
  return (await getEvents(app)).map((event) => event.logSequence)
}

async function stopApp(app) {
  app.launcher.stop()
  await advanceTime(1_000)
}

test("this phone's command is stored once, with source app", async () => {
  const app = await launchConnected()

  await sendCommand(app, "unlock")

  expect(app.getModel(lock).record.logCursor).toBe(lock.status.logSequence)
  expect(await getEvents(app)).toMatchObject([{ action: "unlock", result: "ok", source: "app" }])
})

test("another phone's command is stored with its label as the log grows", async () => {
  const crewPhone = site.addPhone("crew")
  seedLock(crewPhone, lock, { name: "Side door" })
  seedSettings(crewPhone, { appLock: false, userLabel: "Van 1 crew" })
  const app = await launchConnected()

  await sendCommand(await launchConnected(crewPhone), "unlock")

  expect(await getEvents(app)).toMatchObject([{ source: "lock_log", actorLabel: "Van 1 crew" }])
})

test("all pages are read after a long absence", async () => {
  lock.appendLogEntries(createLogEntries(400, Date.now()))

  const events = await getEvents(await launchConnected())

  expect(events).toHaveLength(400)
  expect(events.some((event) => event.hasGapBefore)).toBe(false)
})

test("a range that the lock has overwritten is stored as a gap", async () => {
  setRetention(2_000)
  lock.appendLogEntries(createLogEntries(1_050, Date.now()))

  const events = await getEvents(await launchConnected())

  expect(events.filter((event) => event.hasGapBefore)).toMatchObject([{ logSequence: 51 }])
})

test("a write trims the oldest events beyond the retention", async () => {
  setRetention(RETENTION)
  lock.appendLogEntries(createLogEntries(RETENTION, Date.now()))
  const app = await launchConnected()

  await sendCommand(app, "unlock")

  const sequences = await getSequences(app)
  expect(sequences).toHaveLength(RETENTION)
  expect([sequences[0], sequences.at(-1)]).toEqual([RETENTION + 1, 2])
})

test("a reconnect never brings back a trimmed event, even after the retention rises", async () => {
  const entryCounts = fc.record({
    before: fc.integer({ min: RETENTION + 1, max: 160 }),
    after: fc.nat(40),
  })
  await fc.assert(
    fc.asyncProperty(entryCounts, async ({ before, after }) => {
      createSite()
      setRetention(RETENTION)
      lock.appendLogEntries(createLogEntries(before, Date.now()))
      await stopApp(await launchConnected())
      setRetention(500)
      lock.appendLogEntries(createLogEntries(after, Date.now(), 1))

      const app = await launchConnected()

      const sequences = await getSequences(app)
      await stopApp(app)
      expect(sequences).toHaveLength(RETENTION + after)
      expect(sequences.at(-1)).toBe(before - RETENTION + 1)
    }),
    { seed: 34, numRuns: 8 },
  )
})

test("each write of log entries holds the matching cursor", async () => {
  lock.appendLogEntries(createLogEntries(120, Date.now()))
  const lockId = `lock-${lock.serial}`
  const writes = []
  site.phone.keyValueStorage.subscribeToAccess(({ operation, entries }) => {
    if (operation === "write" && entries[getActivityKey(lockId)]) {
      writes.push({
        cursor: JSON.parse(entries[getLockKey(lockId)]).data.logCursor,
        newestSequence: JSON.parse(entries[getActivityKey(lockId)]).data[0].logSequence,
      })
    }
  })

  await launchConnected()

  expect(writes.length).toBeGreaterThan(1)
  expect(writes.filter(({ cursor, newestSequence }) => cursor !== newestSequence)).toEqual([])
})

test("a share imported during the first log read gets the older entries too", async () => {
  const office = await launchConnected()
  const olderShare = await issueShare(office, [lock], { expiryDays: null })
  await sendCommand(office, "unlock")
  const newerShare = await issueShare(office, [lock])
  await sendCommand(office, "lock")
  const crewPhone = site.addPhone("crew")
  const crew = await launchStores(crewPhone)
  await importShare(crew, newerShare.url)
  await waitUntil(() => crew.getModel(lock).link.isSyncing)
  crewPhone.credentialStorage.faults.latencyMs = 1_000

  await waitForResult(
    crew.shareImport.importLocks(crew.shareImport.parseShare(olderShare.url), null),
  )
  await advanceTime(10_000)

  expect(await getSequences(crew)).toEqual([2, 1])
})

describe("after a failed write", () => {
  test("a command that the lock did not log is stored by the retry", async () => {
    site.radio.setInRange(lock.serial, false)
    const app = await launchStores(site.phone)
    site.phone.keyValueStorage.faults.failAll("write")
    await sendCommand(app, "unlock")
    expect(app.storage.hasFailedWrites).toBe(true)

    site.phone.keyValueStorage.faults.clear()
    await waitUntil(() => !app.storage.hasFailedWrites)

    expect(await getEvents(app)).toMatchObject([{ result: "timeout", source: "app" }])
  })

  test("log entries are read again at the next launch", async () => {
    const app = await launchConnected()
    site.phone.keyValueStorage.faults.failAll("write")
    lock.appendLogEntries(createLogEntries(3, Date.now()))
    await waitUntil(() => app.storage.hasFailedWrites)
    await stopApp(app)

    site.phone.keyValueStorage.faults.clear()

    expect(await getSequences(await launchConnected())).toEqual([3, 2, 1])
  })
})

test("a command does not overwrite corrupt activity", async () => {
  const lockId = `lock-${lock.serial}`
  corruptActivity(site, lockId)
  const storedText = site.phone.keyValueStorage.entries.get(getActivityKey(lockId))

  await sendCommand(await launchConnected(), "unlock")

  expect(site.phone.keyValueStorage.entries.get(getActivityKey(lockId))).toBe(storedText)
})

test("a command writes the lock's activity once", async () => {
  const app = await launchConnected()
  const activityKey = getActivityKey(app.getModel(lock).id)
  let writeCount = 0
  site.phone.keyValueStorage.subscribeToAccess(({ operation, entries }) => {
    writeCount += Number(operation === "write" && activityKey in entries)
  })

  await sendCommand(app, "unlock")

  expect(writeCount).toBe(1)
})
