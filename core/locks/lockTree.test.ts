import { flattenLockTree } from "./lockTree"

const GROUPS = [
  { id: "shed", name: "Shed", parentId: null, sortOrder: 1 },
  { id: "vans", name: "Vans", parentId: null, sortOrder: 0 },
  { id: "van", name: "Van 1", parentId: "vans", sortOrder: 0 },
]
const LOCK_IDS = new Map([
  ["vans", ["gate"]],
  ["van", ["door", "drawer"]],
  [null, ["bike"]],
])

function listItems(options = {}) {
  const items = flattenLockTree(GROUPS, {
    getDirectLockIds: (groupId) => LOCK_IDS.get(groupId) ?? [],
    collapsedGroupIds: [],
    includesEmptyGroups: true,
    ...options,
  })
  return items.map((item) =>
    item.type === "lock" ? item.lockId : `${item.groupId}:${item.lockCount}`,
  )
}

test("a group's locks precede its subgroups, and Ungrouped is last", () => {
  expect(listItems()).toEqual([
    "vans:3",
    "gate",
    "van:2",
    "door",
    "drawer",
    "shed:0",
    "null:1",
    "bike",
  ])
})

test("a collapsed group hides its locks and subgroups but keeps its count", () => {
  expect(listItems({ collapsedGroupIds: ["vans"] })).toEqual(["vans:3", "shed:0", "null:1", "bike"])
})

test("empty groups can be omitted", () => {
  expect(listItems({ includesEmptyGroups: false })).not.toContain("shed:0")
})

test("an empty Ungrouped is always omitted", () => {
  expect(listItems({ getDirectLockIds: () => [] })).toEqual(["vans:0", "van:0", "shed:0"])
})
