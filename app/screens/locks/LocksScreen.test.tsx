import { screen } from "@testing-library/react-native"
import { spy } from "mobx"

import { getLockKey } from "core/storage/storageKeys"
import { seedGroups } from "dev/fixtures/seedPhone"
import { advanceAppTime, press, renderApp, typeText } from "test/renderApp"
import { TestSite } from "test/TestSite"

let site: TestSite
beforeEach(() => {
  site = new TestSite()
})

async function renderConnected() {
  await renderApp(site.phone)
  await advanceAppTime(4_000)
}

function addVans() {
  seedGroups(site.phone, [
    { id: "vans", name: "Vans", parentId: null, sortOrder: 0 },
    { id: "van", name: "Van 1", parentId: "vans", sortOrder: 0 },
  ])
  return {
    gate: site.addPairedLock({ name: "Gate", groupId: "vans" }),
    door: site.addPairedLock({ name: "Door", groupId: "van" }),
  }
}

function getButton(name: string | RegExp) {
  return screen.getByRole("button", { name })
}

test("a phone without locks offers to add one or paste a share", async () => {
  await renderApp(site.phone)

  expect(screen.getByText("No locks yet")).toBeOnTheScreen()
  expect(getButton("Add lock")).toBeEnabled()
  expect(getButton("Paste a share link")).toBeEnabled()
})

test("unreadable locks are not shown as an empty list", async () => {
  site.phone.keyValueStorage.entries.set(getLockKey("damaged"), "{")

  await renderApp(site.phone)

  expect(screen.getByText("Some saved data can't be read")).toBeOnTheScreen()
  expect(screen.queryByText("No locks yet")).not.toBeOnTheScreen()
})

test("a row's button unlocks its lock", async () => {
  const { door } = addVans()
  await renderConnected()

  await press("Unlock Door", { settleMs: 1_000 })

  expect(door.state).toBe("unlocked")
  expect(getButton("Lock Door")).toBeEnabled()
  expect(getButton("Vans, 2 locks, 1 unlocked")).toBeOnTheScreen()
})

test("a failed command stays at its row until it is dismissed", async () => {
  addVans().door.setJammed(true)
  await renderConnected()

  await press("Unlock Door", { settleMs: 20_000 })
  expect(screen.getByText("Couldn't unlock Door")).toBeOnTheScreen()
  await press("Dismiss")

  expect(screen.queryByText("Couldn't unlock Door")).not.toBeOnTheScreen()
})

test("a lock without a credential offers Enter PIN instead of a command", async () => {
  site.phone.credentialStorage.entries.delete(`lock-${addVans().door.serial}`)

  await renderConnected()

  expect(getButton("Enter PIN for Door")).toBeEnabled()
  expect(screen.queryByRole("button", { name: "Unlock Door" })).not.toBeOnTheScreen()
})

test("with Bluetooth off, rows show their age and commands are disabled", async () => {
  addVans()
  site.phone.gattClient.setBluetoothState("off")
  await renderApp(site.phone)
  await advanceAppTime(120_000)

  expect(screen.getByText("Bluetooth is off")).toBeOnTheScreen()
  expect(getButton(/^Door, /)).toHaveTextContent(/Locked · 2 min ago/)
  expect(getButton("Unlock Door")).toBeDisabled()
  await press("Actions for Vans")
  expect(getButton(/^Unlock all/)).toBeDisabled()
})

test("the no-match state clears the search and the filters", async () => {
  addVans()
  await renderConnected()
  typeText("Search locks", "shed")
  await press("Unlocked", { role: "checkbox" })
  expect(screen.getByText("No matching locks")).toBeOnTheScreen()

  await press("Show all locks")

  expect(screen.getByText("Door")).toBeOnTheScreen()
})

test("the banner for several low batteries lists those locks", async () => {
  addVans()
  site.addPairedLock({ name: "Bike" }, { battery: 20 })
  site.addPairedLock({ name: "Shed" }, { battery: 5 })
  await renderConnected()

  await press("2 locks have a low battery")

  expect(screen.getByText("2 of 4 locks · Low battery")).toBeOnTheScreen()
})

test("Unlock all includes subgroups and ignores the search", async () => {
  const { gate, door } = addVans()
  await renderConnected()
  typeText("Search locks", "gate")

  await press("Actions for Vans")
  await press("Unlock all", { settleMs: 1_000 })

  expect([gate.state, door.state]).toEqual(["unlocked", "unlocked"])
})

test("Unlock selected unlocks only the selected locks", async () => {
  const { gate, door } = addVans()
  await renderConnected()

  await press("Select locks")
  await press("Select Van 1", { role: "checkbox" })
  await press("Unlock selected", { settleMs: 1_000 })

  expect([gate.state, door.state]).toEqual(["locked", "unlocked"])
})

test("the selection counts the locks that a search hides", async () => {
  addVans()
  await renderConnected()
  await press("Select locks")
  await press("Select all")

  typeText("Search locks", "gate")

  expect(screen.getByText("Includes 1 not shown")).toBeOnTheScreen()
})

test("unlocking 11 locks waits for a confirmation", async () => {
  const locks = site.addPairedLocks(11)
  await renderConnected()
  await press("Select locks")
  await press("Select all")

  await press("Unlock selected", { settleMs: 2_000 })
  expect(locks.filter((lock) => lock.state === "unlocked")).toEqual([])
  await press("Unlock 11 locks", { settleMs: 20_000 })

  expect(screen.getByText("11 succeeded, 0 failed")).toBeOnTheScreen()
})

test("with 200 locks, one status change renders one row once", async () => {
  const first = site.addPairedLock()
  site.addPairedLocks(199).forEach((lock) => site.radio.setInRange(lock.serial, false))
  await renderConnected()
  const renderedNames: string[] = []
  const stop = spy((event) => event.type === "reaction" && renderedNames.push(event.name))

  first.setState("unlocked")
  await advanceAppTime(500)
  stop()

  expect(getButton(/^Lock 1, Unlocked/)).toBeOnTheScreen()
  expect(renderedNames.filter((name) => name === "observerLockRow")).toHaveLength(1)
  expect(renderedNames).not.toContain("observerLockList")
})
