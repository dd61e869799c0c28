import { createGroups, formatOutline } from "test/groupTrees"

import { getDescendantIds, getGroupDepth, getGroupPath, listValidParents } from "./groupTree"

const GROUPS = createGroups({ fleet: null, shop: null, van: "fleet", rack: "van", bay: "shop" })

function getValidParentIds(groupId) {
  return listValidParents(GROUPS, groupId).map(({ group }) => group.id)
}

test("depth-first order follows sortOrder, not the order of the list", () => {
  expect(formatOutline([...GROUPS].reverse())).toEqual(["fleet", "-van", "--rack", "shop", "-bay"])
})

test("a path runs from the top level to the group", () => {
  expect(getGroupPath(GROUPS, "rack").map(({ id }) => id)).toEqual(["fleet", "van", "rack"])
})

test("depth counts from 1 for a top-level group", () => {
  expect([null, "fleet", "rack"].map((id) => getGroupDepth(GROUPS, id))).toEqual([0, 1, 3])
})

test("descendants include every lower level and exclude the group", () => {
  expect(getDescendantIds(GROUPS, "fleet")).toEqual(["van", "rack"])
})

test("a new group can go into any group above the third level", () => {
  expect(getValidParentIds(null)).toEqual(["fleet", "van", "shop", "bay"])
})

test("a group with subgroups can go only where its subgroups fit", () => {
  expect(getValidParentIds("shop")).toEqual(["fleet"])
})
