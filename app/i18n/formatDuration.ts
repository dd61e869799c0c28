import { minutesInDay, minutesInHour, secondsInMinute } from "date-fns/constants"

import { translate } from "./translate"

/** Formats 84 as "1:24". */
export function formatCountdown(totalSeconds: number): string {
  const seconds = String(totalSeconds % secondsInMinute).padStart(2, "0")
  return `${Math.floor(totalSeconds / secondsInMinute)}:${seconds}`
}

/** Formats 90 as "1 min 30 s" and 120 as "2 min". */
export function formatSeconds(totalSeconds: number): string {
  const minutes = Math.floor(totalSeconds / secondsInMinute)
  const seconds = totalSeconds % secondsInMinute
  return [
    minutes > 0 && translate("status.duration.minutes", { minutes }),
    seconds > 0 && translate("status.duration.seconds", { seconds }),
  ]
    .filter(Boolean)
    .join(" ")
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
