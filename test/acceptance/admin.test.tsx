import { screen } from "@testing-library/react-native"

import { createFirmwareFiles } from "test/builders/firmwareFiles"
import { advanceAppTime, press } from "test/renderApp"
import { enterAdminPin, openAdminPrompt, openAdminSettings } from "test/steps/adminScreens"
import { TestSite } from "test/TestSite"

let site: TestSite
beforeEach(() => {
  site = new TestSite()
})

test("acceptance 9: three wrong admin PINs block the prompt for 60 s", async () => {
  const lock = site.addPairedLock()
  await openAdminPrompt(site.phone)

  await enterAdminPin("1111")
  expect(screen.getByText("PIN rejected. 2 tries left.")).toBeOnTheScreen()
  await enterAdminPin("2222")
  expect(screen.getByText(/^PIN rejected. 1 try left/)).toBeOnTheScreen()
  await enterAdminPin("3333")
  expect(screen.getByText("Try again in 1:00")).toBeOnTheScreen()
  expect(screen.getByLabelText("Admin PIN")).toBeDisabled()

  await advanceAppTime(59_000)
  expect(screen.getByText(/^Try again in 0:0[12]$/)).toBeOnTheScreen()
  expect(screen.getByRole("button", { name: "Continue" })).toBeDisabled()

  await advanceAppTime(2_000)
  await enterAdminPin(lock.pins.admin)
  expect(screen.getByRole("heading", { name: "Admin settings" })).toBeOnTheScreen()
})

test("acceptance 12: a firmware update at 25% battery is refused with a battery message", async () => {
  const lock = site.addPairedLock({}, { battery: 25 })
  await openAdminSettings({ ...site.phone, firmwareFiles: createFirmwareFiles() }, lock)
  await press(/^Firmware update/)

  await press("Update to 1.3.0", { settleMs: 10_000 })

  expect(screen.getByText("Battery is 25%. The update needs at least 30%.")).toBeOnTheScreen()
  expect(lock.firmwareVersion).toBe("1.2.0")
})
