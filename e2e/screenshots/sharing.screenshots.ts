import { expectText, fillField, openTab, pressButton } from "../support/commonSteps"
import { test } from "../support/fixtures"
import type { PreviewPage } from "../support/PreviewPage"
import {
  createShare,
  openGroupShare,
  openLinkOnSecondPhone,
  openLockShare,
  shareMessage,
} from "../support/sharingSteps"

const LONG_GROUP_NAME = "Région Île-de-France Nord-Est🚐"

async function shareAllLocks(preview: PreviewPage) {
  await pressButton(preview, "Select locks")
  await pressButton(preview, "Select all")
  await pressButton(preview, "Share")
}

async function openFromSettings(preview: PreviewPage, name: string) {
  await openTab(preview, "Settings")
  await pressButton(preview, name)
}

test("sharing and importing one lock", async ({ preview, capture, page }) => {
  await preview.open()
  await openLockShare(preview, "Side door")
  await capture("share-form")
  await createShare(preview, "Alex")
  await capture("share-ready")
  await pressButton(preview, "QR code")
  await capture("share-qr-code")
  await preview.app.getByRole("button", { name: "Close" }).last().click()
  await shareMessage(preview)

  await openLinkOnSecondPhone(preview)
  await capture("import-lock")
  await page.clock.setSystemTime(Date.now() + 2 * 24 * 60 * 60_000)
  await preview.pressPanelButton("Open link on this phone")
  await expectText(preview, "This share has expired")
  await capture("import-expired")
})

test("revoking a share", async ({ preview, capture }) => {
  await preview.open()
  await shareAllLocks(preview)
  await createShare(preview, "Night crew")
  await preview.setPhone({ "Mail app": false })
  await pressButton(preview, "Email")
  await capture("share-ready-without-mail-or-qr-code")

  await pressButton(preview, "Shares I issued")
  await pressButton(preview, /^Night crew/)
  await capture("issued-share-active")
  await pressButton(preview, "Revoke")
  await capture("issued-share-revoke")
  await pressButton(preview, "Revoke share")
  await expectText(preview, "Revoked on 6 of 8 locks", 60_000)
  await capture("issued-share-pending")
  await pressButton(preview, "Back")
  await capture("issued-shares")
  await pressButton(preview, /^Parts courier/)
  await capture("issued-share-expired")
  await pressButton(preview, "Remove from list")
  await capture("issued-share-remove")
})

test("importing a group", async ({ preview, capture }) => {
  await preview.open()
  await openGroupShare(preview, "Van 1")
  await createShare(preview, "Alex")
  await shareMessage(preview)
  await preview.pressPanelButton("Open link on this phone")
  await preview.app.getByRole("switch", { name: /^Update Side door/ }).click()
  await capture("import-present-locks")

  await openLinkOnSecondPhone(preview)
  await capture("import-group")
  await pressButton(preview, "Add")
  await openGroupShare(preview, "Van 1")
  await capture("share-nothing-to-share")
})

test("empty and refused states", async ({ preview, capture }) => {
  await preview.open("fresh")
  await openFromSettings(preview, "Shares I issued")
  await capture("issued-shares-empty")
  await pressButton(preview, "Back")
  await pressButton(preview, "Paste a share link")
  await capture("import-paste")
  await fillField(preview, "Share message", "See you at the yard at 8")
  await pressButton(preview, "Continue")
  await capture("import-paste-refused")
})

test("too many locks", async ({ preview, capture }) => {
  test.slow()
  await preview.open("large")
  await shareAllLocks(preview)
  await capture("share-too-many")
  await pressButton(preview, "Choose locks")
  await capture("share-choose-locks")
})

test("long names and a share that cannot be revoked", async ({ preview, capture }) => {
  await preview.open("long-names")
  await openGroupShare(preview, LONG_GROUP_NAME)
  await preview.app.getByRole("radio", { name: "Never" }).click()
  await capture("share-form-long-names")
  await createShare(preview, "Wolfgang Müller-Lüdenscheidt 🚐")
  await shareMessage(preview)

  await preview.pressPanelButton("Open link on this phone")
  await preview.app.getByRole("switch").first().click()
  await pressButton(preview, "Update")
  await openGroupShare(preview, LONG_GROUP_NAME)
  await capture("share-lock-left-out")
  await pressButton(preview, "Back")
  await openFromSettings(preview, "Shares I issued")
  await capture("issued-shares-long-names")
  await pressButton(preview, /^Wolfgang/)
  await capture("issued-share-not-revocable")
})
