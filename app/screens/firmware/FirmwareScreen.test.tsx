import { act, screen } from "@testing-library/react-native"

import { createFirmwareFiles } from "test/builders/firmwareFiles"
import { advanceAppTime, press } from "test/renderApp"
import { enterAdminPin, openAdminSettings } from "test/steps/adminScreens"
import { TestSite } from "test/TestSite"

const UPDATE_DURATION_MS = 10_000

let site: TestSite
beforeEach(() => {
  site = new TestSite()
})

async function openFirmware(options = {}) {
  const lock = site.addPairedLock({}, options)
  await openAdminSettings({ ...site.phone, firmwareFiles: createFirmwareFiles() }, lock)
  await press(/^Firmware update/)
  return lock
}

test("a finished update leaves the lock up to date", async () => {
  await openFirmware()

  await press("Update to 1.3.0", { settleMs: UPDATE_DURATION_MS })
  expect(screen.getByText("Lock 1 now runs version 1.3.0.")).toBeOnTheScreen()
  await press("Done")
  await press("Firmware update, Up to date")

  expect(screen.getByRole("heading", { name: "Up to date" })).toBeOnTheScreen()
})

test("a model without firmware updates says so", async () => {
  await openFirmware({ model: "DLC-100" })

  expect(screen.getByText("Updates not supported")).toBeOnTheScreen()
})

test("a lock out of range is refused", async () => {
  const lock = await openFirmware()
  act(() => site.radio.setInRange(lock.serial, false))

  await press("Update to 1.3.0")

  expect(screen.getByText(/^The lock isn't connected/)).toBeOnTheScreen()
})

test("the screen cannot be left during an update", async () => {
  await openFirmware()
  await press("Update to 1.3.0")

  await press("Back")
  await press("Keep waiting")

  expect(screen.getByRole("progressbar", { name: "Update progress" })).toBeOnTheScreen()
})

describe("an interrupted update", () => {
  async function interruptUpdate() {
    const lock = await openFirmware()
    site.radio.dropAfterPackets(lock.serial, "to_lock", 10)
    await press("Update to 1.3.0", { settleMs: UPDATE_DURATION_MS })
    return lock
  }

  test("succeeds on a retry", async () => {
    await interruptUpdate()
    expect(screen.getByText("Update incomplete – retry")).toBeOnTheScreen()

    await press("Retry update", { settleMs: UPDATE_DURATION_MS })

    expect(screen.getByText("Firmware updated")).toBeOnTheScreen()
  })

  test("stays shown after the session ends, and its retry asks for the PIN", async () => {
    const lock = await interruptUpdate()
    await advanceAppTime(5 * 60_000)

    await press("Retry update")
    await enterAdminPin(lock.pins.admin)

    expect(screen.getByRole("button", { name: "Update to 1.3.0" })).toBeEnabled()
  })
})
