import { summarizeGroup } from "./groupSummary"
import type { LockState } from "./lock"

function createLock(state: LockState, isReachable = true) {
  return { record: { state }, isReachable, hasRecentState: true }
}

test("a group of reachable, locked locks is all locked", () => {
  const summary = summarizeGroup([createLock("locked"), createLock("locked")])

  expect(summary).toEqual([{ type: "all_locked", count: 2 }])
})

test("a group with an unreachable lock is not all locked", () => {
  const summary = summarizeGroup([createLock("locked"), createLock("locked", false)])

  expect(summary).toEqual([{ type: "unreachable", count: 1 }])
})

test("a group with a lock of unknown state is not all locked", () => {
  const summary = summarizeGroup([createLock("locked"), createLock("unknown")])

  expect(summary).toEqual([{ type: "unknown", count: 1 }])
})

test("unlocked and unreachable locks are both reported", () => {
  const summary = summarizeGroup([createLock("unlocked"), createLock("locked", false)])

  expect(summary.map(({ type }) => type)).toEqual(["unlocked", "unreachable"])
})

test("an empty group has no summary", () => {
  expect(summarizeGroup([])).toEqual([])
})
