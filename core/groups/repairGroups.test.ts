import fc from "fast-check"

import { createGroups, formatOutline } from "test/builders/groups"

import { MAX_GROUP_DEPTH } from "./group"
import { listGroupsDepthFirst } from "./groupTree"
import { repairGroups } from "./repairGroups"

test("a valid tree is unchanged", () => {
  const groups = createGroups({ a: null, b: "a", c: "b", d: null })

  expect(repairGroups(groups)).toEqual(groups)
})

test("a group with a missing parent moves to the top level with its subgroups", () => {
  expect(formatOutline(repairGroups(createGroups({ a: "missing", b: "a" })))).toEqual(["a", "-b"])
})

test("a cycle is broken at its first group", () => {
  const groups = createGroups({ leaf: "b", a: "b", b: "a" })

  expect(formatOutline(repairGroups(groups))).toEqual(["a", "-b", "--leaf"])
})

test("a fourth level moves up to the third", () => {
  const groups = createGroups({ a: null, b: "a", c: "b", d: "c" })

  expect(formatOutline(repairGroups(groups))).toEqual(["a", "-b", "--c", "--d"])
})

test("any parent references give a tree that shows every group within the depth limit", () => {
  const id = fc.constantFrom(..."abcdefgh")
  const parentIds = fc.dictionary(id, fc.oneof(id, id, id, fc.constantFrom(null, "", "missing")))
  fc.assert(
    fc.property(parentIds.map(createGroups), (groups) => {
      const nodes = listGroupsDepthFirst(repairGroups(groups))
      expect(nodes).toHaveLength(groups.length)
      expect(nodes.filter(({ depth }) => depth > MAX_GROUP_DEPTH)).toEqual([])
    }),
    { seed: 3, numRuns: 500 },
  )
})
