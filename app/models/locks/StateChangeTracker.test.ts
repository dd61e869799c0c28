import { launchStores } from "test/launchStores"
import { TestSite } from "test/TestSite"
import { advanceTime } from "test/time"

import { StateChangeTracker } from "./StateChangeTracker"

async function trackLog(entries) {
  const site = new TestSite()
  const lock = site.addPairedLock()
  lock.appendLogEntries(entries.map((entry, index) => ({ at: Date.now() + index, ...entry })))
  const app = await launchStores(site.phone)
  const model = app.getModel(lock)
  const tracker = new StateChangeTracker(model, app.activity)
  tracker.start()
  await app.waitUntilConnected(lock)
  await advanceTime(0)
  return { tracker, model }
}

test("failed commands and settings do not count as state changes", async () => {
  const { tracker } = await trackLog([
    { action: "auto_lock" },
    { action: "unlock", result: "failed" },
    { action: "settings" },
  ])

  expect(tracker.event).toMatchObject({ action: "auto_lock" })
})

test("an event that contradicts the reported state is withheld", async () => {
  const { tracker } = await trackLog([{ action: "lock" }, { action: "unlock" }])

  expect(tracker.event).toBeNull()
})

test("an event with an approximate time is withheld", async () => {
  const { tracker } = await trackLog([{ action: "lock", isTimeApproximate: true }])

  expect(tracker.event).toBeNull()
})

test("an event is withheld while the log has unread entries", async () => {
  const { tracker, model } = await trackLog([{ action: "lock" }])

  model.assignFields({ logSequence: 3 })

  expect(tracker.event).toBeNull()
})
