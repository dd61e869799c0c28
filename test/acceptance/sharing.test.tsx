import { screen } from "@testing-library/react-native"
import { millisecondsInDay } from "date-fns/constants"

import { isLockKey } from "core/storage/storageKeys"
import { launchStores } from "test/launchStores"
import { advanceAppTime, press, renderApp } from "test/renderApp"
import { issueShare } from "test/steps/sharing"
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

describe("a link that launches a fresh install", () => {
  async function importLink(locks) {
    const office = await launchStores(site.phone)
    const { url } = await issueShare(office, locks)
    office.launcher.stop()
    const crewPhone = site.addPhone("crew")
    crewPhone.bluetoothPermission.status = "requestable"
    crewPhone.incomingUrls.openUrl(url)
    await renderApp(crewPhone)
    await advanceAppTime(300)
    await press("Add")
  }

  test("with one lock asks for the Bluetooth permission, and then unlocks", async () => {
    const lock = site.addPairedLock()
    await importLink([lock])

    await press("Allow Bluetooth")
    await press("Unlock", { settleMs: 3_000 })

    expect(lock.state).toBe("unlocked")
  })

  test("with two locks asks for the Bluetooth permission, and then unlocks", async () => {
    const locks = site.addPairedLocks(2)
    await importLink(locks)

    await press("Allow Bluetooth")
    await press(/^Lock 1/)
    await press("Unlock", { settleMs: 4_000 })

    expect(locks[0].state).toBe("unlocked")
  })
})
