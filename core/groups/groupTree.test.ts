import { createGroups, formatOutline } from "test/builders/groups"

import { getDescendantIds, getGroupDepth, getGroupPath, getMaxParentDepth } from "./groupTree"

const GROUPS = createGroups({ fleet: null, shop: null, van: "fleet", rack: "van", bay: "shop" })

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

test.each([
  [null, 2],
  ["rack", 2],
  ["shop", 1],
  ["fleet", 0],
])("a parent of group %s can be at depth %i at most", (groupId, expectedDepth) => {
  expect(getMaxParentDepth(GROUPS, groupId)).toBe(expectedDepth)
})
