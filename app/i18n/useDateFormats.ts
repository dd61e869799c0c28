import memoize from "lodash/memoize"

import { useAppServices } from "app/models/AppContext"

/** Each takes milliseconds since the Unix epoch. */
export interface DateFormats {
  formatTime: (at: number) => string
  /** With the weekday and the year. */
  formatLongDate: (at: number) => string
  /** Day and month only. */
  formatShortDate: (at: number) => string
  formatDateTime: (at: number) => string
}

/** A formatter is slow to construct and fixes the time zone, so each is cached per UTC offset. */
function createFormat(options: Intl.DateTimeFormatOptions): (at: number) => string {
  const getFormatter = memoize(
    () => new Intl.DateTimeFormat(undefined, options),
    () => new Date().getTimezoneOffset(),
  )
  return (at) => getFormatter().format(at)
}

const getDateFormats = memoize((uses24HourClock: boolean): DateFormats => {
  const time: Intl.DateTimeFormatOptions = uses24HourClock
    ? { hour: "2-digit", minute: "2-digit", hourCycle: "h23" }
    : { hour: "numeric", minute: "2-digit", hourCycle: "h12" }
  const date: Intl.DateTimeFormatOptions = { day: "numeric", month: "short" }
  return {
    formatTime: createFormat(time),
    formatLongDate: createFormat({ ...date, weekday: "short", year: "numeric" }),
    formatShortDate: createFormat(date),
    formatDateTime: createFormat({ ...date, ...time }),
  }
})

/** Formats dates in the phone's locale, time zone and 12- or 24-hour setting. */
export function useDateFormats(): DateFormats {
  return getDateFormats(useAppServices().deviceInformation.uses24HourClock)
}
