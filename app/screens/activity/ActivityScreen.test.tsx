import { screen } from "@testing-library/react-native"
import { millisecondsInDay } from "date-fns/constants"

import { seedGroups, seedSettings } from "dev/fixtures/seedPhone"
import { addLockWithActivity, corruptActivity, createLogEntries } from "test/builders/activity"
import { advanceAppTime, press, renderApp, typeText } from "test/renderApp"
import { TestSite } from "test/TestSite"

let site: TestSite
beforeEach(() => {
  site = new TestSite()
})

async function openActivityTab() {
  await renderApp(site.phone)
  await press("Activity", { role: "tab" })
  await advanceAppTime(300)
}

function addTwoLocks() {
  seedGroups(site.phone, [{ id: "van", name: "Van 1", parentId: null, sortOrder: 0 }])
  addLockWithActivity(site, [{ at: Date.now(), action: "unlock", label: "Zoë" }], {
    groupId: "van",
  })
  addLockWithActivity(site, [{ at: Date.now() - millisecondsInDay, action: "auto_lock" }], {
    name: "Café shutter",
  })
}

async function chooseOption(name) {
  await press(name, { role: "radio" })
  await advanceAppTime(300)
}

test("events show under day headings with their lock, actor and source", async () => {
  addTwoLocks()

  await openActivityTab()

  expect(screen.getByRole("heading", { name: "Today" })).toBeOnTheScreen()
  expect(screen.getByRole("heading", { name: "Yesterday" })).toBeOnTheScreen()
  expect(
    screen.getByLabelText(/^Unlocked, .+, Van 1 · Side door, Zoë · lock log/),
  ).toBeOnTheScreen()
  expect(
    screen.getByLabelText(/^Locked automatically, .+, Café shutter, Lock log/),
  ).toBeOnTheScreen()
})

test("an approximate time is labelled", async () => {
  addLockWithActivity(site, [{ at: Date.now(), action: "lock", isTimeApproximate: true }])

  await openActivityTab()

  expect(screen.getByText("Lock log · Approximate time")).toBeOnTheScreen()
})

test("an overwritten range shows as a gap", async () => {
  seedSettings(site.phone, { appLock: false, activityRetention: 2_000 })
  const entries = createLogEntries(1_001, Date.now() - millisecondsInDay)
  entries[1].at = Date.now()
  site.addPairedLock().appendLogEntries(entries)
  await renderApp(site.phone)
  await advanceAppTime(30_000)

  await press("Activity", { role: "tab" })
  await advanceAppTime(300)

  expect(screen.getByText(/^Some earlier activity is missing/)).toBeOnTheScreen()
})

test("the lock filter finds a lock without its accent and shows only its events", async () => {
  addTwoLocks()
  await openActivityTab()

  await press("Filter by lock: All locks")
  typeText("Search locks", "cafe")
  expect(screen.getAllByRole("radio")).toHaveLength(1)
  await chooseOption(/Café shutter/)

  expect(screen.getByLabelText(/^Locked automatically/)).toBeOnTheScreen()
  expect(screen.queryByLabelText(/^Unlocked/)).toBeNull()
})

test("a custom range without events offers to show any date", async () => {
  addTwoLocks()
  await openActivityTab()

  await press("Filter by date: Any date")
  await chooseOption("Choose dates")
  typeText("To", "2027-01-10")
  await press("Show activity")
  expect(screen.getByText("No activity on these dates")).toBeOnTheScreen()
  await press("Show any date")

  expect(screen.getByLabelText(/^Unlocked/)).toBeOnTheScreen()
})

test("the export applies the current filter", async () => {
  addTwoLocks()
  await openActivityTab()
  await press("Filter by date: Any date")
  await chooseOption("Today")

  await press("Export activity")
  await press("Export CSV file")

  const { text } = site.phone.fileExport.lastSharedFile
  expect(text).toContain("Side door")
  expect(text).not.toContain("Café shutter")
})

describe("without events", () => {
  test("the list says that none are recorded", async () => {
    await openActivityTab()

    expect(screen.getByText("No activity recorded")).toBeOnTheScreen()
  })

  test("the export says that there is nothing to export", async () => {
    await openActivityTab()

    await press("Export activity")
    await press("Export CSV file")

    expect(screen.getByText("There is no activity to export.")).toBeOnTheScreen()
  })
})

test("corrupt activity is not shown as empty", async () => {
  corruptActivity(site, addLockWithActivity(site, createLogEntries(1, Date.now())).id)

  await openActivityTab()

  expect(screen.getByText("Activity can't be read")).toBeOnTheScreen()
  expect(screen.queryByText("No activity recorded")).toBeNull()
})
