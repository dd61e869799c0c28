import { screen } from "@testing-library/react-native"
import { millisecondsInDay } from "date-fns/constants"

import { isLockKey } from "core/storage/storageKeys"
import { press, renderApp } from "test/renderApp"
import { TestSite } from "test/TestSite"

let site: TestSite
beforeEach(() => {
  site = new TestSite()
})

/** Returns the message that the first phone hands to the share sheet, and closes that app. */
async function shareForOneDay(lockName) {
  await renderApp(site.phone)
  await press(new RegExp(`^${lockName}`))
  await press("Share")
  await press("1 day", { role: "radio" })
  await press("Create share")
  await press("Share message")
  screen.unmount()
  return site.phone.shareSheet.lastMessage
}

async function pasteMessage(phone, message) {
  phone.clipboard.text = message
  await renderApp(phone)
  await press("Paste a share link")
  await press("Paste from clipboard")
}

test("acceptance 7: a 1-day share works on a second phone, without PIN or Admin", async () => {
  const lock = site.addPairedLock({ name: "Side door" })
  const message = await shareForOneDay("Side door")

  await pasteMessage(site.addPhone("crew"), message)
  expect(screen.getByText("Shared by Sam's phone")).toBeOnTheScreen()
  await press("Add", { settleMs: 3_000 })
  await press("Unlock", { settleMs: 3_000 })

  expect(lock.state).toBe("unlocked")
  expect(screen.queryByText(/PIN/)).not.toBeOnTheScreen()
  expect(screen.queryByRole("button", { name: /^Admin/ })).not.toBeOnTheScreen()
})

test("acceptance 8: an expired share shows This share has expired and adds nothing", async () => {
  site.addPairedLock({ name: "Side door" })
  const message = await shareForOneDay("Side door")
  jest.setSystemTime(Date.now() + millisecondsInDay)
  const crewPhone = site.addPhone("crew")

  await pasteMessage(crewPhone, message)

  expect(screen.getByText("This share has expired")).toBeOnTheScreen()
  expect([...crewPhone.keyValueStorage.entries.keys()].filter(isLockKey)).toEqual([])
  expect(crewPhone.credentialStorage.entries.size).toBe(0)
})
