import { openTab } from "./support/commonSteps"
import { expect, test } from "./support/fixtures"
import { dragLockBelow, getGroupHeading } from "./support/groupSteps"

// Tall enough for every row of the sample fleet, so that no drag scrolls the list.
test.use({ viewport: { width: 390, height: 1400 } })

test("a lock dragged into another group is still there after a reload", async ({
  page,
  preview,
}) => {
  await preview.open()
  await openTab(preview, "Groups")
  await dragLockBelow(page, "Side door", getGroupHeading(preview, "Van 2"))
  await page.mouse.up()
  await expect(preview.app.getByText("Moved to Van 2")).toBeVisible()

  await preview.reload()
  await openTab(preview, "Groups")
  await expect(getGroupHeading(preview, "Van 1")).toHaveAccessibleName("Van 1, 2 locks")
  await expect(getGroupHeading(preview, "Van 2")).toHaveAccessibleName("Van 2, 3 locks")
})

test("a new, empty group takes one dragged lock after another", async ({ page, preview }) => {
  await preview.open()
  await openTab(preview, "Groups")
  await preview.app.getByRole("button", { name: "New group" }).click()
  await preview.app.getByRole("textbox", { name: "Group name" }).fill("Yard")
  await preview.app.getByRole("button", { name: "Create" }).click()
  await expect(preview.app.getByRole("dialog", { includeHidden: true })).toHaveCount(0)
  const heading = getGroupHeading(preview, "Yard")

  await dragLockBelow(page, "Yard gate", heading)
  await page.mouse.up()
  await expect(heading).toHaveAccessibleName("Yard, 1 lock")

  await dragLockBelow(page, "Rear door", heading)
  await page.mouse.up()
  await expect(heading).toHaveAccessibleName("Yard, 2 locks")
})

test("a drop that cannot be stored puts the lock back and says so", async ({ page, preview }) => {
  await preview.open()
  await openTab(preview, "Groups")
  await preview.setPhone({ Storage: "Writes fail" })
  await dragLockBelow(page, "Side door", getGroupHeading(preview, "Van 2"))
  await page.mouse.up()

  await expect(preview.app.getByText("Couldn't move Side door")).toBeVisible()
  await expect(getGroupHeading(preview, "Van 1")).toHaveAccessibleName("Van 1, 3 locks")
  const handleBox = await page.getByTestId("drag-handle:Side door").boundingBox()
  const headingBox = await getGroupHeading(preview, "Van 2").boundingBox()
  expect(handleBox!.y).toBeLessThan(headingBox!.y)
})

test("a lock can be dragged at the end of 200 locks in 40 groups", async ({ page, preview }) => {
  await preview.open("large")
  await openTab(preview, "Groups")
  const hint = preview.app.getByText(/^Hold a lock to drag it/)
  const lastHeading = preview.app.getByText("Ungrouped", { exact: true }).filter({ visible: true })
  // Waits for the last row, because a drag to a target at the viewport's edge scrolls the list.
  await expect(async () => {
    await hint.scrollIntoViewIfNeeded()
    await expect(lastHeading).toBeInViewport({ timeout: 200 })
  }).toPass({ intervals: [100] })
  await expect(page.getByTestId("drag-handle:Side door 20")).not.toBeAttached()

  await dragLockBelow(page, "Side door 39", getGroupHeading(preview, "Van 40"))
  await page.mouse.up()
  await expect(getGroupHeading(preview, "Van 40")).toHaveAccessibleName("Van 40, 6 locks")
})
