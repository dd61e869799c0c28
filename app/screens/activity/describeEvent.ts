import type { IconName } from "app/components/base/icons"
import { translate } from "app/i18n/translate"
import type { Tone } from "app/theme/colors"
import type { ActivityEvent } from "core/activity/activityEvent"

interface EventIcon {
  icon: IconName
  tone: Tone
}

interface EventDescription extends EventIcon {
  title: string
  /** The detail, who acted, and the source. */
  caption: string
}

const FAILURE_ICON: EventIcon = { icon: "warning-fill", tone: "error" }
const SUCCESS_ICONS: Record<ActivityEvent["action"], EventIcon> = {
  lock: { icon: "locked", tone: "primary" },
  unlock: { icon: "unlocked", tone: "unlocked" },
  auto_lock: { icon: "timer-fill", tone: "primary" },
  settings: { icon: "sliders-horizontal", tone: "neutral" },
  firmware: { icon: "cpu-fill", tone: "neutral" },
  pin_change: { icon: "password-fill", tone: "neutral" },
}

export function describeEvent(event: ActivityEvent): EventDescription {
  const { action, result, detail } = event
  const icon = result === "ok" ? SUCCESS_ICONS[action] : FAILURE_ICON
  const origin = describeOrigin(event)
  if (action === "pin_change" && result === "ok" && detail) {
    const title = translate("activity.namedPinChanged", { pinName: detail })
    return { ...icon, title, caption: origin }
  }
  const title = translate(`activity.event.${action}.${result}`)
  return { ...icon, title, caption: detail ? `${detail} · ${origin}` : origin }
}

/** Labels are not unique, so only the source proves that this phone acted. */
function describeOrigin({ source, actorLabel }: ActivityEvent): string {
  const actor = source === "lock_log" ? actorLabel : translate("activity.you")
  return actor
    ? translate(`activity.actorAndSource.${source}`, { actor })
    : translate(`activity.source.${source}`)
}
