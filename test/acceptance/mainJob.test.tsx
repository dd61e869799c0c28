import { screen } from "@testing-library/react-native"

import { isLockKey } from "core/storage/storageKeys"
import { advanceAppTime, press, renderApp, typeText } from "test/renderApp"
import { TestSite } from "test/TestSite"

let site: TestSite
beforeEach(() => {
  site = new TestSite()
})

async function addLock(lock, pin) {
  await renderApp(site.phone)
  await press("Add lock", { settleMs: 2_000 })
  await press(new RegExp(`DLC-${lock.serial}`))
  typeText("PIN", pin)
  typeText("Name", "Side door")
  await press("Add lock", { settleMs: 4_000 })
}

test("acceptance 1: a lock added with its PIN appears in Ungrouped with its state and battery", async () => {
  const lock = site.addLock({ battery: 87 })

  await addLock(lock, lock.pins.user)
  expect(screen.getByRole("heading", { name: "Side door" })).toBeOnTheScreen()
  await press("Back")

  expect(screen.getByText("Ungrouped")).toBeOnTheScreen()
  expect(screen.getByRole("button", { name: /^Side door.*Locked.*87%/ })).toBeOnTheScreen()
})

test("acceptance 2: a wrong PIN shows PIN rejected and saves no record", async () => {
  await addLock(site.addLock(), "9999")

  expect(screen.getByText(/^PIN rejected/)).toBeOnTheScreen()
  expect([...site.phone.keyValueStorage.entries.keys()].filter(isLockKey)).toEqual([])
  expect(site.phone.credentialStorage.getSnapshot()).toEqual({})
})

test("acceptance 5: a second unlock at 7 s restarts a delay of 10 s", async () => {
  const lock = site.addPairedLock({ name: "Side door" })
  lock.setSettings({ delayEnabled: true, delaySeconds: 10 })
  await renderApp(site.phone)
  await press(/^Side door/, { settleMs: 3_000 })

  await press("Unlock", { settleMs: 7_000 })
  await press("Unlock again", { settleMs: 9_500 })
  expect(lock.state).toBe("unlocked")
  expect(screen.getByText(/^Locks again in 0:0[12]$/)).toBeOnTheScreen()

  await advanceAppTime(2_500)
  expect(lock.state).toBe("locked")
  expect(screen.getByRole("heading", { name: "Locked" })).toBeOnTheScreen()
})
