import { openAdminSettings } from "../support/adminSteps"
import { expectText, pressButton, searchLocks } from "../support/commonSteps"
import { test } from "../support/fixtures"
import type { PreviewPage } from "../support/PreviewPage"

const UPDATE_TIMEOUT_MS = 70_000

async function openFirmware(preview: PreviewPage, lockName: string) {
  await preview.open()
  await searchLocks(preview, lockName)
  await openAdminSettings(preview, lockName)
  await pressButton(preview, /^Firmware update/)
}

test("an update", async ({ preview, capture }) => {
  await openFirmware(preview, "Side door")
  await capture("firmware-available")

  await preview.setLock("Side door", { "Response delay": "1 s" })
  await pressButton(preview, "Update to 1.3.0")
  await expectText(preview, /^1\d%$/)
  await capture("firmware-sending")

  await pressButton(preview, "Back")
  await capture("firmware-leave")

  await preview.setLock("Side door", { "Response delay": "None" })
  await expectText(preview, "Firmware updated", UPDATE_TIMEOUT_MS)
  await capture("firmware-succeeded")
})

test("an interrupted update", async ({ preview, capture }) => {
  await openFirmware(preview, "Side door")
  await preview.setLock("Side door", { "Response delay": "1 s" })
  await pressButton(preview, "Update to 1.3.0")
  await preview.setLock("Side door", { "In range": false })
  await expectText(preview, "Update incomplete – retry")
  await capture("firmware-incomplete")

  await pressButton(preview, "Retry update")
  await capture("firmware-not-connected")
})

test("a lock that does not return after its restart", async ({ preview, capture }) => {
  test.slow()
  await openFirmware(preview, "Side door")
  await pressButton(preview, "Update to 1.3.0")
  await preview.app.getByText("100%").waitFor()
  await preview.setLock("Side door", { "In range": false })
  await capture("firmware-restarting")

  await expectText(preview, "Waiting for the lock", UPDATE_TIMEOUT_MS)
  await capture("firmware-unconfirmed")
})

test("low battery", async ({ preview, capture }) => {
  await openFirmware(preview, "Side door")
  await preview.setLock("Side door", { Battery: 25 })
  await expectText(preview, /^25%$/)
  await pressButton(preview, "Update to 1.3.0")
  await capture("firmware-low-battery")
})

test("up to date", async ({ preview, capture }) => {
  await openFirmware(preview, "Ladder rack")
  await capture("firmware-current")
})

test("not supported", async ({ preview, capture }) => {
  await openFirmware(preview, "Yard gate")
  await capture("firmware-unsupported")
})
