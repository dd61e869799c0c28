import fc from "fast-check"
import range from "lodash/range"

import { MAX_GROUP_COUNT, MAX_GROUP_DEPTH } from "core/groups/group"
import { GroupError } from "core/groups/GroupError"
import { listGroupsDepthFirst } from "core/groups/groupTree"
import { StorageError } from "core/storage/StorageError"
import { seedGroups } from "dev/fixtures/seedPhone"
import { createGroups } from "test/builders/groups"
import { launchStores, type RunningApp } from "test/launchStores"
import { TestSite } from "test/TestSite"

const LOCK_COUNT = 4

const stepArbitrary = fc.record({
  operation: fc.constantFrom(
    "create",
    "rename",
    "move",
    "reorder",
    "remove",
    "moveLock",
    "restart",
  ),
  subjectIndex: fc.nat(20),
  targetIndex: fc.nat(20),
  isWriteFailing: fc.nat(3).map((value) => value === 0),
})

type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never

function runStep({ groups, locks }: RunningApp, { operation, subjectIndex, targetIndex }: Step) {
  const groupId = groups.all[subjectIndex % groups.all.length]?.id ?? "unknown"
  const targetId = groups.all[targetIndex % (groups.all.length + 1)]?.id ?? null
  const operations = {
    create: () => groups.create(`Group ${subjectIndex}`, targetId),
    rename: () => groups.rename(groupId, `Name ${targetIndex}`),
    move: () => groups.move(groupId, targetId),
    reorder: () => groups.reorder(groupId, targetIndex % 4),
    remove: () => groups.remove(groupId),
    moveLock: () => groups.moveLocks(locks.all.slice(subjectIndex % LOCK_COUNT), targetId),
    restart: () => Promise.resolve(),
  }
  return operations[operation]()
}

function getSnapshot({ groups, locks }: RunningApp) {
  return {
    tree: listGroupsDepthFirst(groups.all).map(({ group, depth }) => [group.id, group.name, depth]),
    groupIds: locks.sortedByName.map((lock) => lock.record.groupId),
  }
}

function expectValidTree({ groups, locks }: RunningApp) {
  const nodes = listGroupsDepthFirst(groups.all)
  const groupIds = [null, ...nodes.map(({ group }) => group.id)]
  expect(nodes).toHaveLength(groups.all.length)
  expect(nodes.filter(({ depth }) => depth > MAX_GROUP_DEPTH)).toEqual([])
  expect(groupIds.flatMap((id) => groups.getDirectLocks(id))).toHaveLength(LOCK_COUNT)
  expect(groupIds).toEqual(expect.arrayContaining(locks.all.map((lock) => lock.record.groupId)))
}

/** Returns whether the operation was refused. Any other error fails the test. */
async function tryStep(app: RunningApp, step: Step) {
  try {
    await runStep(app, step)
    return false
  } catch (error) {
    if (error instanceof GroupError || error instanceof StorageError) return true
    throw error
  }
}

test("never loses a lock or breaks the tree, through failed writes and restarts", async () => {
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 10, maxLength: 40 })
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const site = new TestSite()
    const { phone } = site
    site.addPairedLocks(LOCK_COUNT, { groupId: "c" })
    seedGroups(phone, createGroups({ a: null, b: "a", c: "b", d: null }))
    let app = await launchStores(phone)

    for (const step of steps) {
      const snapshot = getSnapshot(app)
      if (step.isWriteFailing) phone.keyValueStorage.faults.failAll("write")
      const isRefused = await tryStep(app, step)
      phone.keyValueStorage.faults.clear()
      if (step.operation === "restart") {
        app.launcher.stop()
        app = await launchStores(phone)
      }

      expectValidTree(app)
      const mustBeUnchanged = isRefused || step.isWriteFailing || step.operation === "restart"
      expect(getSnapshot(app)).toEqual(mustBeUnchanged ? snapshot : expect.anything())
    }
    app.launcher.stop()
  })
  await fc.assert(property, { seed: 20270115, numRuns: 60 })
})

test("refuses the second of two concurrent moves that together make a cycle", async () => {
  const { phone } = new TestSite()
  seedGroups(phone, createGroups({ a: null, b: null }))
  const { groups } = await launchStores(phone)
  const results = await Promise.allSettled([groups.move("a", "b"), groups.move("b", "a")])
  expect(results).toMatchObject([{ status: "fulfilled" }, { reason: { code: "cycle" } }])
})

test("refuses a group beyond the limit", async () => {
  const { phone } = new TestSite()
  const parentIds = Object.fromEntries(range(MAX_GROUP_COUNT).map((index) => [`g${index}`, null]))
  seedGroups(phone, createGroups(parentIds))
  const { groups } = await launchStores(phone)
  await expect(groups.create("Extra", null)).rejects.toMatchObject({ code: "too_many_groups" })
})
