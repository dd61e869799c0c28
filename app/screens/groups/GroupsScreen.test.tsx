import { screen } from "@testing-library/react-native"

import { GROUPS_KEY } from "core/storage/storageKeys"
import { seedGroups } from "dev/fixtures/seedPhone"
import { createGroups } from "test/builders/groups"
import { press, renderApp, typeText } from "test/renderApp"
import { TestSite } from "test/TestSite"

let site: TestSite

beforeEach(() => {
  site = new TestSite()
})

async function openGroups() {
  await renderApp(site.phone)
  await press("Groups", { role: "tab" })
}

async function openFleet() {
  seedGroups(site.phone, createGroups({ Vans: null, North: "Vans", Transit: "North", Shop: null }))
  site.addPairedLock({ name: "Side door", groupId: "North" })
  await openGroups()
}

function getGroupNames() {
  return screen.getAllByText(/^(Vans|North|Transit|Shop)$/).map(({ children }) => children[0])
}

test("creates the first group from the empty state", async () => {
  await openGroups()
  await press("Create a group")
  typeText("Group name", " Van 1 ")
  await press("Create")
  expect(screen.getByRole("button", { name: "Van 1, No locks" })).toBeVisible()
})

test.each([
  ["  ", "Enter a name."],
  ["x".repeat(31), "Use 30 characters or fewer."],
])("refuses the name %j with the reason", async (name, message) => {
  await openGroups()
  await press("New group")
  typeText("Group name", name)
  await press("Create")
  expect(screen.getByText(message)).toBeOnTheScreen()
})

test("renames a group", async () => {
  await openFleet()
  await press(/^Shop,/)
  await press("Rename")
  typeText("Group name", "Workshop")
  await press("Save")
  expect(screen.getByRole("button", { name: /^Workshop,/ })).toBeVisible()
})

test("adds a subgroup", async () => {
  await openFleet()
  await press(/^Shop,/)
  await press("Add subgroup")
  typeText("Group name", "Cage")
  await press("Create")
  expect(screen.getByRole("button", { name: "Shop, No locks · 1 subgroup" })).toBeVisible()
})

test("explains why a third-level group takes no subgroup", async () => {
  await openFleet()
  await press(/^Transit,/)
  expect(screen.getByRole("button", { name: "Add subgroup" })).toBeDisabled()
  expect(screen.getByText(/^This group is 3 levels deep/)).toBeOnTheScreen()
})

test("moves a group above its sibling", async () => {
  await openFleet()
  await press(/^Shop,/)
  await press("Move up")
  expect(getGroupNames()).toEqual(["Shop", "Vans", "North", "Transit"])
})

test("nests a group in another", async () => {
  await openFleet()
  await press(/^North,/)
  await press("Move to…")
  await press("Shop", { role: "radio" })
  expect(screen.getByRole("button", { name: "Shop, 1 lock · 1 subgroup" })).toBeVisible()
})

test.each([
  ["North", "A group can't go inside itself or one of its subgroups."],
  ["Shop", "Groups can be nested 3 levels deep at most."],
])("refuses to move a three-level group into %s with the reason", async (parent, message) => {
  await openFleet()
  await press(/^Vans,/)
  await press("Move to…")
  await press(parent, { role: "radio" })
  expect(screen.getByText(message)).toBeOnTheScreen()
})

test("says where a deleted group's contents go, and moves them there", async () => {
  await openFleet()
  await press(/^North,/)
  await press("Delete group")
  expect(
    screen.getByText(
      "Its lock moves to Ungrouped. Its subgroup moves to Vans and keeps its locks.",
    ),
  ).toBeOnTheScreen()

  await press("Delete group")
  expect(getGroupNames()).toEqual(["Vans", "Transit", "Shop"])
  expect(screen.getByLabelText("Ungrouped, 1 lock")).toBeVisible()
})

test("keeps a group and says so if its deletion cannot be stored", async () => {
  await openFleet()
  site.phone.keyValueStorage.faults.failAll("write")
  await press(/^Shop,/)
  await press("Delete group")
  await press("Delete group")
  expect(screen.getByText(/^Couldn't save/)).toBeOnTheScreen()

  await press("Cancel")
  expect(getGroupNames()).toContain("Shop")
})

test("moves a lock without dragging", async () => {
  await openFleet()
  await press("Side door, move to group")
  await press("Shop", { role: "radio" })
  expect(screen.getByRole("button", { name: "Shop, 1 lock" })).toBeVisible()
})

test("reports unreadable groups instead of showing none", async () => {
  site.phone.keyValueStorage.entries.set(GROUPS_KEY, "{")
  await openGroups()
  expect(screen.getByText("Some saved data can't be read")).toBeVisible()
  expect(screen.queryByText("No groups yet")).toBeNull()
})
