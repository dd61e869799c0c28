import { seedGroups } from "dev/fixtures/seedPhone"
import { createGroups } from "test/builders/groups"
import { launchStores } from "test/launchStores"
import { TestSite } from "test/TestSite"

import { GroupOutline } from "./GroupOutline"

const INITIAL_ROWS = ["Vans", "Van 1", "Door", "Drawer", "Shop", "Ungrouped", "Gate"]

async function createOutline() {
  const site = new TestSite()
  seedGroups(site.phone, createGroups({ Vans: null, "Van 1": "Vans", Shop: null }))
  site.addPairedLock({ name: "Door", groupId: "Van 1" })
  site.addPairedLock({ name: "Drawer", groupId: "Van 1" })
  site.addPairedLock({ name: "Gate" })
  const { groups, locks } = await launchStores(site.phone)
  const { faults } = site.phone.keyValueStorage
  return { outline: new GroupOutline(groups, locks), groups, faults }
}

function getRowNames({ rows }: GroupOutline) {
  return rows.map((row) =>
    row.kind === "lock" ? row.lock.record.name : (row.group?.name ?? "Ungrouped"),
  )
}

test("lists each group with its locks, and Ungrouped last", async () => {
  const { outline } = await createOutline()
  expect(getRowNames(outline)).toEqual(INITIAL_ROWS)
})

test("counts the locks of subgroups in their parent", async () => {
  const { outline } = await createOutline()
  expect(outline.rows[0]).toMatchObject({ lockCount: 2, subgroupCount: 1 })
})

test.each([
  ["down into an empty group", "Door", 4, "Shop"],
  ["up into an empty group", "Gate", 5, "Shop"],
  ["up to just above a heading", "Gate", 4, "Van 1"],
  ["between a group and its subgroup", "Door", 1, "Vans"],
  ["above the first heading", "Gate", 0, "Vans"],
  ["to the end", "Door", 6, null],
])("stores a lock dragged %s", async (_, name, toIndex, groupId) => {
  const { outline, groups } = await createOutline()
  await outline.dropLock(INITIAL_ROWS.indexOf(name), toIndex)
  expect(groups.getDirectLocks(groupId).map((lock) => lock.record.name)).toContain(name)
})

test("changes nothing for a drop inside the same group", async () => {
  const { outline } = await createOutline()
  expect(await outline.dropLock(2, 3)).toBeNull()
  expect(getRowNames(outline)).toEqual(INITIAL_ROWS)
})

test("shows a dropped lock in its new group before the write finishes", async () => {
  const { outline } = await createOutline()
  const drop = outline.dropLock(2, 4)
  expect(getRowNames(outline).slice(3, 5)).toEqual(["Shop", "Door"])
  await drop
})

test("puts a dropped lock back and reports it if the write fails", async () => {
  const { outline, faults } = await createOutline()
  faults.failAll("write")
  await outline.dropLock(2, 4)
  expect(getRowNames(outline)).toEqual(INITIAL_ROWS)
  expect(outline.failure).toMatchObject({ name: "Door", error: { code: "write_failed" } })
})
