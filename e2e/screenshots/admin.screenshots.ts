import { ADMIN_PIN, enterAdminPin, openAdminPrompt, openAdminSettings } from "../support/adminSteps"
import { expectText, fillField, pressButton, searchLocks } from "../support/commonSteps"
import { test } from "../support/fixtures"

test("PIN prompt", async ({ preview, capture }) => {
  await preview.open()
  await openAdminPrompt(preview, "Side door")
  await capture("admin-prompt")

  await enterAdminPin(preview, "1111")
  await expectText(preview, "2 tries left")
  await enterAdminPin(preview, "2222")
  await expectText(preview, "1 try left")
  await capture("admin-prompt-rejected")

  await enterAdminPin(preview, "3333")
  await expectText(preview, "Too many wrong PINs")
  await capture("admin-prompt-blocked")
})

test("PIN prompt out of range", async ({ preview, capture }) => {
  await preview.open()
  await openAdminPrompt(preview, "Parts cage")
  await enterAdminPin(preview, ADMIN_PIN)

  await expectText(preview, "Couldn't check the PIN")
  await capture("admin-prompt-out-of-range")
})

test("settings", async ({ preview, capture }) => {
  await preview.open()
  await openAdminSettings(preview, "Side door")
  await capture("admin-settings")

  await pressButton(preview, /^Rename lock/)
  await capture("admin-rename")
  await pressButton(preview, "Save")

  await pressButton(preview, /^Lock after/)
  await capture("admin-delay-sheet")

  await fillField(preview, "Time in seconds", "4")
  await pressButton(preview, "Save")
  await capture("admin-delay-sheet-invalid")
})

test("settings without a connection", async ({ preview, capture }) => {
  await preview.open()
  await searchLocks(preview, "Yard gate")
  await openAdminSettings(preview, "Yard gate")
  await preview.setLock("Yard gate", { "In range": false })
  await preview.app.getByRole("switch").click()
  await expectText(preview, "Couldn't reach the lock")
  await capture("admin-settings-out-of-range")

  await pressButton(preview, "Dismiss")
  await preview.setPhone({ Bluetooth: false })
  await capture("admin-settings-bluetooth-off")
})

test("long names", async ({ preview, capture }) => {
  await preview.open("long-names")
  await openAdminSettings(preview, "Porte latérale")
  await capture("admin-settings-long-name")

  await pressButton(preview, "Who has access")
  await expectText(preview, /^This phone$/)
  await capture("admin-grants-long-name")
})

test("changing a PIN", async ({ preview, capture }) => {
  await preview.open()
  await openAdminSettings(preview, "Side door")
  await pressButton(preview, "Change user PIN")
  await capture("admin-pin")

  await fillField(preview, "New user PIN", "0471")
  await fillField(preview, "Repeat the new PIN", "0472")
  await pressButton(preview, "Change PIN")
  await capture("admin-pin-mismatch")

  await fillField(preview, "Repeat the new PIN", "0471")
  await pressButton(preview, "Change PIN")
  await expectText(preview, "User PIN changed")
  await capture("admin-pin-changed")
})

test("a PIN change out of range", async ({ preview, capture }) => {
  await preview.open()
  await openAdminSettings(preview, "Side door")
  await pressButton(preview, "Change admin PIN")
  await fillField(preview, "New admin PIN", "004711")
  await fillField(preview, "Repeat the new PIN", "004711")
  await preview.setLock("Side door", { "In range": false })
  await pressButton(preview, "Change PIN")
  await expectText(preview, "The PIN wasn't changed")
  await capture("admin-pin-failed")
})

test("an unanswered PIN change", async ({ preview, capture }) => {
  await preview.open()
  await openAdminSettings(preview, "Side door")
  await pressButton(preview, "Change admin PIN")
  await fillField(preview, "New admin PIN", "004711")
  await fillField(preview, "Repeat the new PIN", "004711")
  await preview.setLock("Side door", { "Response delay": "8 s" })
  await pressButton(preview, "Change PIN")
  await expectText(preview, "The lock didn't answer")
  await capture("admin-pin-unconfirmed")

  await pressButton(preview, "Done")
  await capture("admin-prompt-unconfirmed")
})

test("who has access", async ({ preview, capture }) => {
  await preview.open()
  await openAdminSettings(preview, "Side door")
  await pressButton(preview, "Who has access")
  await expectText(preview, /^This phone$/)
  await capture("admin-grants")

  await pressButton(preview, /^Priya's iPhone, Revoke/)
  await capture("admin-grants-revoke")

  await preview.setLock("Side door", { "Response delay": "8 s" })
  await pressButton(preview, "Revoke access")
  await expectText(preview, /^Couldn't confirm that/)
  await capture("admin-grants-unconfirmed")
})

test("who has access, out of range", async ({ preview, capture }) => {
  await preview.open()
  await openAdminSettings(preview, "Side door")
  await preview.setLock("Side door", { "In range": false })
  await pressButton(preview, "Who has access")
  await capture("admin-grants-loading")

  await expectText(preview, "Couldn't get the list")
  await capture("admin-grants-failed")
})
