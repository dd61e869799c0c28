import { expect, test } from "../support/fixtures"

test("the cover, its failures and the notice", async ({ preview, capture }) => {
  const { app } = preview
  await preview.open("fresh")
  await expect(app.getByText("App lock is off")).toBeVisible()
  await capture("app-lock-notice")

  await preview.setPhone({ "Device authentication": true })
  await preview.reload()
  await capture("app-lock-prompting")

  await preview.answerSystemDialog("Cancel")
  await expect(app.getByText("The app is still locked")).toBeVisible()
  await capture("app-lock-cancelled")

  await app.getByRole("button", { name: "Try again" }).click()
  await preview.answerSystemDialog("Lock out")
  await expect(app.getByText("Too many attempts")).toBeVisible()
  await capture("app-lock-locked-out")
})
