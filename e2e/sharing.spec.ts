import { expectText, pressButton } from "./support/commonSteps"
import { expect, test } from "./support/fixtures"
import {
  createShare,
  openGroupShare,
  openLinkOnSecondPhone,
  openLockShare,
  shareMessage,
} from "./support/sharingSteps"

test("acceptance 7: a 1-day share works on a second phone, without PIN or Admin", async ({
  preview,
}) => {
  const { app } = preview
  await preview.open()
  await openLockShare(preview, "Tool drawer")
  await app.getByRole("radio", { name: "1 day" }).click()
  await createShare(preview, "Alex")
  await shareMessage(preview)

  await openLinkOnSecondPhone(preview)
  await expectText(preview, "Shared by Sam's phone")
  await pressButton(preview, "Add")
  await pressButton(preview, "Unlock")

  await expect(app.getByRole("button", { name: "Lock", exact: true })).toBeVisible()
  await expect(app.getByRole("button", { name: /^Admin/ })).toHaveCount(0)
})

test("a pasted message adds a shared group to a second phone", async ({ preview }) => {
  await preview.open()
  await openGroupShare(preview, "Van 1")
  await createShare(preview, "Alex")
  await shareMessage(preview)

  await preview.setPhone({ Phone: "Alex's phone" })
  await preview.pressPanelButton("Copy message")
  await pressButton(preview, "Paste a share link")
  await pressButton(preview, "Paste from clipboard")
  await pressButton(preview, "Add")

  await expect(preview.app.getByRole("button", { name: "Actions for Van 1" })).toBeVisible()
  await expect(preview.app.getByRole("button", { name: /^Roof box, / })).toBeVisible()
})
