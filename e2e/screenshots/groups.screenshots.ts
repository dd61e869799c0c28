import { openTab } from "../support/commonSteps"
import { expect, test } from "../support/fixtures"
import { chooseGroupAction, dragLockBelow, getGroupHeading } from "../support/groupSteps"

test("no groups, and a refused name", async ({ preview, capture }) => {
  await preview.open("fresh")
  await openTab(preview, "Groups")
  await capture("groups-empty")

  await preview.app.getByRole("button", { name: "Create a group" }).click()
  await preview.app.getByRole("button", { name: "Create", exact: true }).click()
  await expect(preview.app.getByText("Enter a name.")).toBeVisible()
  await capture("groups-name-refused")
})

test("the tree, a group's menu and its deletion", async ({ preview, capture }) => {
  await preview.open()
  await openTab(preview, "Groups")
  await capture("groups-tree")

  await getGroupHeading(preview, "Van 1").click()
  await capture("groups-menu")

  await preview.app.getByRole("button", { name: "Delete group" }).click()
  await capture("groups-delete")
})

test("refused and failed moves", async ({ page, preview, capture }) => {
  await preview.open()
  await openTab(preview, "Groups")
  await preview.setPhone({ Storage: "Writes fail" })
  await dragLockBelow(page, "Side door", getGroupHeading(preview, "Van 2"))
  await page.mouse.up()
  await expect(preview.app.getByText("Couldn't move Side door")).toBeVisible()
  await capture("groups-drop-failed")

  await chooseGroupAction(preview, "Vans", "Move to…")
  await preview.app.getByRole("radio", { name: "Van 1" }).click()
  await expect(preview.app.getByText(/can't go inside itself/)).toBeVisible()
  await capture("groups-cycle-refused")
})

test("long names at the maximum depth", async ({ preview, capture }) => {
  await preview.open("long-names")
  await openTab(preview, "Groups")
  await capture("groups-long-names")

  await getGroupHeading(preview, "Kühltransporterfahrzeugflotten").click()
  await capture("groups-menu-max-depth")
})
