import { type FilterableLock, LOCK_FILTERS, matchesFilters } from "./lockFilters"

const LOCK: FilterableLock = {
  record: { state: "locked", battery: 80 },
  connection: "connected",
  isLowBattery: false,
}

test("every lock matches when no filter is active", () => {
  expect(matchesFilters(LOCK, [])).toBe(true)
})

test("filters of one category combine with OR", () => {
  expect(matchesFilters(LOCK, ["unlocked", "locked"])).toBe(true)
})

test("filters of different categories combine with AND", () => {
  expect(matchesFilters(LOCK, ["locked", "connected"])).toBe(true)
  expect(matchesFilters(LOCK, ["locked", "out_of_range"])).toBe(false)
})

test.each(["connected", "connecting", "disconnected", "out_of_range"] as const)(
  "a lock that is %s matches only that connection filter",
  (connection) => {
    const lock = { ...LOCK, connection }

    const matches = LOCK_FILTERS.filter((filter) => matchesFilters(lock, [filter]))

    expect(matches).toEqual(["locked", connection, "battery_ok"])
  },
)

test("a low battery is only in the low band", () => {
  const lock = { ...LOCK, isLowBattery: true }

  expect(matchesFilters(lock, ["battery_low"])).toBe(true)
  expect(matchesFilters(lock, ["battery_ok"])).toBe(false)
})

test("an unknown battery is in neither band", () => {
  const lock = { ...LOCK, record: { ...LOCK.record, battery: null } }

  expect(matchesFilters(lock, ["battery_low", "battery_ok"])).toBe(false)
})
