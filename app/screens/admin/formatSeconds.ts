import { secondsInMinute } from "date-fns/constants"

import { translate } from "app/i18n/translate"

/** Formats 90 as "90 s" and 120 as "2 min". */
export function formatSeconds(seconds: number): string {
  return seconds % secondsInMinute === 0
    ? translate("admin.locking.minutes", { count: seconds / secondsInMinute })
    : translate("admin.locking.seconds", { count: seconds })
}
