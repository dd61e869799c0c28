import fc from "fast-check"
import times from "lodash/times"
import uniqBy from "lodash/uniqBy"

import { createGroups, formatOutline } from "test/builders/groups"

import { MAX_GROUP_COUNT, MAX_GROUP_DEPTH } from "./group"
import { GroupError } from "./GroupError"
import { createGroup, deleteGroup, moveGroup, renameGroup, reorderGroup } from "./groupOperations"
import { listGroupsDepthFirst } from "./groupTree"

const GROUPS = createGroups({ fleet: null, van: "fleet", rack: "van", car: "fleet", shop: null })

function addGroup(groups, id, parentId) {
  return createGroup(groups, { id, name: id, parentId })
}

test("a new group follows its siblings", () => {
  const groups = addGroup(GROUPS, "bus", "fleet")

  expect(formatOutline(groups)).toEqual(["fleet", "-van", "--rack", "-car", "-bus", "shop"])
})

test("renaming changes only that group's name", () => {
  const groups = renameGroup(GROUPS, "van", "truck")

  expect(formatOutline(groups)).toEqual(["fleet", "-truck", "--rack", "-car", "shop"])
})

test("a moved group takes its subgroups along", () => {
  const groups = moveGroup(GROUPS, "van", "shop")

  expect(formatOutline(groups)).toEqual(["fleet", "-car", "shop", "-van", "--rack"])
})

test("a move to the current parent changes nothing", () => {
  expect(moveGroup(GROUPS, "van", "fleet")).toEqual(GROUPS)
})

test.each([0, -1])("reordering to index %i puts a group before its siblings", (index) => {
  const groups = reorderGroup(GROUPS, "car", index)

  expect(formatOutline(groups)).toEqual(["fleet", "-car", "-van", "--rack", "shop"])
})

test("a deleted group's subgroups take its position in the parent", () => {
  const { groups } = deleteGroup(GROUPS, "van", [])

  expect(formatOutline(groups)).toEqual(["fleet", "-rack", "-car", "shop"])
})

test("deleting a group ungroups its own locks and not its subgroups' locks", () => {
  const locks = [
    { id: "door", groupId: "van" },
    { id: "drawer", groupId: "rack" },
  ]

  expect(deleteGroup(GROUPS, "van", locks).ungroupedLockIds).toEqual(["door"])
})

test.each([
  ["a move into the group itself", "cycle", () => moveGroup(GROUPS, "van", "van")],
  ["a move into a descendant", "cycle", () => moveGroup(GROUPS, "fleet", "rack")],
  ["a new group on the fourth level", "too_deep", () => addGroup(GROUPS, "box", "rack")],
  ["a move that puts a subgroup too deep", "too_deep", () => moveGroup(GROUPS, "van", "car")],
  ["an unknown parent", "not_found", () => addGroup(GROUPS, "box", "missing")],
  ["an unknown group", "not_found", () => renameGroup(GROUPS, "missing", "Name")],
])("%s is refused as %s", (_description, code, operation) => {
  expect(operation).toThrow(expect.objectContaining({ name: "GroupError", code }))
})

test("group 201 is refused", () => {
  const groups = times(MAX_GROUP_COUNT, String).reduce((list, id) => addGroup(list, id, null), [])

  expect(() => addGroup(groups, "extra", null)).toThrow(
    expect.objectContaining({ code: "too_many_groups" }),
  )
})

describe("after any sequence of operations", () => {
  const stepArbitrary = fc.record({
    type: fc.constantFrom("create", "create", "move", "move", "reorder", "delete"),
    groupIndex: fc.nat(),
    parentIndex: fc.nat(),
    siblingIndex: fc.integer({ min: -1, max: 5 }),
  })
  const treeArbitrary = fc
    .array(stepArbitrary, { maxLength: 40, size: "max" })
    .map((steps) => steps.reduce(applyStep, GROUPS))

  function applyStep(groups, step, stepIndex) {
    const groupId = groups[step.groupIndex % groups.length]?.id
    const parentId = groups[step.parentIndex % (groups.length + 1)]?.id ?? null
    const operations = {
      create: () => addGroup(groups, `group${stepIndex}`, parentId),
      move: () => moveGroup(groups, groupId, parentId),
      reorder: () => reorderGroup(groups, groupId, step.siblingIndex),
      delete: () => deleteGroup(groups, groupId, []).groups,
    }
    return runUnlessRefused(operations[step.type]) ?? groups
  }

  function runUnlessRefused(operation) {
    try {
      return operation()
    } catch (error) {
      if (error instanceof GroupError) {
        return null
      }
      throw error
    }
  }

  test("every group is reachable, within the depth limit and ordered among its siblings", () => {
    fc.assert(
      fc.property(treeArbitrary, (groups) => {
        const nodes = listGroupsDepthFirst(groups)
        expect(nodes).toHaveLength(groups.length)
        expect(nodes.filter(({ depth }) => depth > MAX_GROUP_DEPTH)).toEqual([])
        expect(uniqBy(groups, (group) => `${group.parentId} ${group.sortOrder}`)).toEqual(groups)
      }),
      { seed: 3, numRuns: 300 },
    )
  })
})
