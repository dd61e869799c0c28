import { FRESH_LOCKS } from "dev/fixtures/locks"

import { expect, test } from "./support/fixtures"

test("a new user adds a lock, unlocks it, and finds it after a reload", async ({ preview }) => {
  const { app } = preview
  const [{ serial, userPin }] = FRESH_LOCKS
  await preview.open("fresh")

  await app.getByRole("button", { name: "Add lock" }).click()
  await app.getByRole("button", { name: "Continue" }).click()
  await preview.answerSystemDialog("Allow")
  await app.getByRole("button", { name: `DLC-${serial}` }).click()
  await app.getByLabel("PIN", { exact: true }).fill(userPin)
  await app.getByLabel("Name", { exact: true }).fill("Side door")
  await app.getByRole("button", { name: "Add lock" }).click()

  await app.getByRole("button", { name: "Unlock", exact: true }).click()
  await expect(app.getByRole("heading", { name: "Unlocked" })).toBeVisible()
  await expect(app.getByText(/^Since \d/)).toBeVisible()

  await preview.reload()
  await app.getByRole("button", { name: /^Side door,/ }).click()
  await expect(app.getByRole("heading", { name: "Unlocked" })).toBeVisible()
  await expect(app.getByRole("group", { name: "Connection: Connected" })).toBeVisible()
})
