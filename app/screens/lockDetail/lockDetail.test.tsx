import { act, screen } from "@testing-library/react-native"
import { AccessibilityInfo } from "react-native"

import { FakeFirmwareFiles } from "dev/fakes/FakeFirmwareFiles"
import { seedGroups } from "dev/fixtures/seedPhone"
import { launchStores } from "test/launchStores"
import { advanceAppTime, press, renderApp, typeText } from "test/renderApp"
import { TestSite } from "test/TestSite"
import { waitForResult } from "test/time"

const HOUR_MS = 3_600_000

let site: TestSite
beforeEach(() => {
  site = new TestSite()
})

function addLock(fields = {}, options = {}) {
  return site.addPairedLock({ name: "Side door", ...fields }, options)
}

async function openDetail() {
  await renderApp(site.phone)
  await press(/^Side door,/, { settleMs: 3_000 })
}

describe("commands", () => {
  test("the new state is announced", async () => {
    addLock()
    await openDetail()

    await press("Unlock", { settleMs: 2_000 })

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith("Side door: Unlocked")
  })

  test("the second tap of a double tap does not reverse the command", async () => {
    const lock = addLock()
    await openDetail()

    await press("Unlock", { settleMs: 750 })
    await press(/^(Lock|Unlocking…)$/, { settleMs: 2_000 })

    expect(lock.logEntries.map(({ action }) => action)).toEqual(["unlock"])
  })

  test("a jam is shown and the state stays", async () => {
    addLock().setJammed(true)
    await openDetail()

    await press("Unlock", { settleMs: 2_000 })

    expect(screen.getByText(/It's jammed/)).toBeOnTheScreen()
    expect(screen.getByRole("heading", { name: "Locked" })).toBeOnTheScreen()
  })

  test("Bluetooth off disables the button", async () => {
    addLock()
    await openDetail()

    act(() => site.phone.gattClient.setBluetoothState("off"))
    await advanceAppTime(300)

    expect(screen.getByRole("button", { name: "Unlock" })).toBeDisabled()
    expect(screen.getByText("Bluetooth is off")).toBeOnTheScreen()
  })
})

describe("delayed locking", () => {
  let lock
  beforeEach(async () => {
    lock = addLock()
    lock.setSettings({ delayEnabled: true, delaySeconds: 5 })
    await openDetail()
    await press("Unlock", { settleMs: 2_000 })
  })

  test("at 0 the state stays until the lock reports", async () => {
    site.radio.setResponseDelay(lock.serial, 4_000)

    await advanceAppTime(5_500)

    expect(screen.getByText("Waiting for the lock…")).toBeOnTheScreen()
    expect(screen.getByRole("heading", { name: "Unlocked" })).toBeOnTheScreen()
  })

  test("an automatic lock is shown with its time", async () => {
    await advanceAppTime(7_000)

    expect(screen.getByText("Since 09:00 · locked automatically")).toBeOnTheScreen()
  })
})

test("a cached state shows its age", async () => {
  const lock = addLock({ lastSeenAt: Date.now() - 2 * HOUR_MS })
  site.radio.setInRange(lock.serial, false)

  await openDetail()

  expect(screen.getByText("Last seen 2 h ago")).toBeOnTheScreen()
})

test("the Admin link mentions a firmware update", async () => {
  addLock({}, { firmwareVersion: "1.2.0" })
  site.phone.firmwareFiles = new FakeFirmwareFiles([{ model: "DLC-200", version: "9.0.0" }])

  await openDetail()

  expect(screen.getByRole("button", { name: /^Admin.*Firmware 9.0.0/ })).toBeOnTheScreen()
})

test("a shared lock shows its end time instead of Share and Admin", async () => {
  const lock = addLock({ addedVia: "share", shareExpiresAt: Date.now() + HOUR_MS })
  site.radio.setInRange(lock.serial, false)
  site.phone.credentialStorage.entries.clear()

  await openDetail()

  expect(screen.getByText(/^Your access ends .*10:00/)).toBeOnTheScreen()
  expect(screen.queryByRole("button", { name: /^(Share|Admin)/ })).toBeNull()
})

test("entering the PIN replaces a missing credential", async () => {
  const lock = addLock()
  site.phone.credentialStorage.entries.clear()
  await openDetail()

  await press("Enter PIN")
  typeText("PIN", lock.pins.user)
  await press("Use this PIN", { settleMs: 3_000 })
  await press("Unlock", { settleMs: 2_000 })

  expect(lock.state).toBe("unlocked")
})

test("the menu moves the lock to a group", async () => {
  seedGroups(site.phone, [{ id: "van", name: "Van 1", parentId: null, sortOrder: 0 }])
  addLock()
  await openDetail()

  await press("More options")
  await press("Move to group")
  await press("Van 1", { role: "radio" })

  expect(screen.getByLabelText("Group, Van 1")).toBeOnTheScreen()
})

describe("removal", () => {
  async function openRemoveSheet() {
    await openDetail()
    await press("More options")
    await press("Remove lock")
  }

  test("confirming deletes the credential and returns to the list", async () => {
    addLock()
    await openRemoveSheet()

    await press("Remove lock")

    expect(screen.getByText("No locks yet")).toBeOnTheScreen()
    expect(site.phone.credentialStorage.getSnapshot()).toEqual({})
  })

  test("a failed write is shown and keeps the credential", async () => {
    addLock()
    await openRemoveSheet()
    site.phone.keyValueStorage.faults.failNext("write")

    await press("Remove lock")

    expect(screen.getByText(/^Couldn't save/)).toBeOnTheScreen()
    expect(site.phone.credentialStorage.entries.size).toBe(1)
  })

  test("live shares and pending revocations are warned of", async () => {
    const lock = addLock()
    site.radio.setInRange(lock.serial, false)
    const app = await launchStores(site.phone)
    const input = { locks: [app.getModel(lock)], groupName: null, recipient: "" }
    await waitForResult(app.shareIssuer.createShare({ ...input, expiryDays: 1 }))
    await waitForResult(app.shareIssuer.createShare({ ...input, expiryDays: 7 }))
    await app.issuedShares.revoke(app.issuedShares.all[0])
    app.launcher.stop()

    await openRemoveSheet()

    expect(screen.getByText("1 share may still work")).toBeOnTheScreen()
    expect(screen.getByText("1 revocation hasn't reached the lock")).toBeOnTheScreen()
  })
})
