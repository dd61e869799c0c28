import { filterByTime, getTimeRange, setRangeDay } from "./dateFilter"

const NOW = new Date(2027, 2, 30, 9, 30).getTime()

test.each([
  ["today", new Date(2027, 2, 30)],
  ["last7Days", new Date(2027, 2, 24)],
  ["last30Days", new Date(2027, 2, 1)],
])("%s runs from a local midnight to the end of today", (preset, expectedStart) => {
  expect(getTimeRange(preset, NOW)).toEqual({
    startAt: expectedStart.getTime(),
    endAt: new Date(2027, 2, 31).getTime() - 1,
  })
})

test("a custom range includes all of its first and last day", () => {
  const startAt = new Date(2027, 0, 5).getTime()
  const nextDayAt = new Date(2027, 0, 8).getTime()
  const items = [startAt - 1, startAt, nextDayAt - 1, nextDayAt].map((at) => ({ at }))
  const range = getTimeRange({ firstDay: "2027-01-05", lastDay: "2027-01-07" }, NOW)

  expect(filterByTime(items, range)).toEqual([{ at: startAt }, { at: nextDayAt - 1 }])
})

test("the day on which daylight saving starts is 23 hours long", () => {
  expect(getTimeRange({ firstDay: "2027-03-28", lastDay: "2027-03-28" }, NOW)).toEqual({
    startAt: Date.parse("2027-03-28T00:00Z"),
    endAt: Date.parse("2027-03-28T23:00Z") - 1,
  })
})

test("moving one end of a range past the other moves both", () => {
  const range = { firstDay: "2027-01-05", lastDay: "2027-01-07" }

  expect(setRangeDay(range, "lastDay", "2026-12-24")).toEqual({
    firstDay: "2026-12-24",
    lastDay: "2026-12-24",
  })
})
