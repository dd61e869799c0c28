import { endOfDay } from "date-fns/endOfDay"
import { lightFormat } from "date-fns/lightFormat"
import { parseISO } from "date-fns/parseISO"
import { startOfDay } from "date-fns/startOfDay"
import { subDays } from "date-fns/subDays"

export const DATE_PRESETS = ["any", "today", "last7Days", "last30Days"] as const

/** Both days are included. They are `yyyy-MM-dd`, so a change of time zone does not shift them. */
export interface DayRange {
  firstDay: string
  lastDay: string
}

export type DateFilter = (typeof DATE_PRESETS)[number] | DayRange

/** Milliseconds since the Unix epoch. Both ends are included. */
export interface TimeRange {
  startAt: number
  endAt: number
}

const PRESET_DAY_COUNTS = { today: 1, last7Days: 7, last30Days: 30 }

/** Returns the local day of `time` as `yyyy-MM-dd`. */
export function formatIsoDay(time: Date | number): string {
  return lightFormat(time, "yyyy-MM-dd")
}

/** Resolves `filter` to whole days of the phone's time zone. */
export function getTimeRange(filter: DateFilter, now: number): TimeRange {
  if (filter === "any") {
    return { startAt: -Infinity, endAt: Infinity }
  }
  const [firstDay, lastDay] =
    typeof filter === "string"
      ? [subDays(now, PRESET_DAY_COUNTS[filter] - 1), now]
      : [parseISO(filter.firstDay), parseISO(filter.lastDay)]
  return { startAt: startOfDay(firstDay).getTime(), endAt: endOfDay(lastDay).getTime() }
}

export function filterByTime<Item extends { at: number }>(
  items: readonly Item[],
  { startAt, endAt }: TimeRange,
): Item[] {
  return items.filter(({ at }) => at >= startAt && at <= endAt)
}

/** Moves one end of `range` to `day`, and the other end too if the range would be reversed. */
export function setRangeDay(range: DayRange, field: keyof DayRange, day: string): DayRange {
  const nextRange = { ...range, [field]: day }
  return nextRange.firstDay <= nextRange.lastDay ? nextRange : { firstDay: day, lastDay: day }
}
