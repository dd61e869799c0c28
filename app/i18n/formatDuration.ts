import { minutesInDay, minutesInHour, secondsInMinute } from "date-fns/constants"

import { translate } from "./translate"

/** Formats 84 as "1:24". */
export function formatCountdown(totalSeconds: number): string {
  const seconds = String(totalSeconds % secondsInMinute).padStart(2, "0")
  return `${Math.floor(totalSeconds / secondsInMinute)}:${seconds}`
}

/** Formats the age of a cached value. Null means that there has never been one. */
export function formatAge(minutes: number | null): string {
  if (minutes === null) {
    return translate("status.age.never")
  }
  if (minutes >= minutesInDay) {
    return translate("status.age.days", { count: Math.floor(minutes / minutesInDay) })
  }
  if (minutes >= minutesInHour) {
    return translate("status.age.hours", { count: Math.floor(minutes / minutesInHour) })
  }
  return minutes === 0
    ? translate("status.age.justNow")
    : translate("status.age.minutes", { count: minutes })
}
