import { isSameDay } from "date-fns/isSameDay"
import { observer } from "mobx-react-lite"
import { type ReactElement, useEffect, useState } from "react"

import { useAnnouncement } from "app/components/base/announcements"
import { Stack } from "app/components/base/Stack"
import { Text } from "app/components/base/Text"
import { getStateText } from "app/components/locks/lockText"
import { formatAge, formatCountdown } from "app/i18n/formatDuration"
import { translate } from "app/i18n/translate"
import { type DateFormats, useDateFormats } from "app/i18n/useDateFormats"
import { useAppStores } from "app/models/AppContext"
import type { LockModel } from "app/models/locks/LockModel"
import { StateChangeTracker } from "app/models/locks/StateChangeTracker"
import type { ActivityEvent } from "core/activity/activityEvent"

function formatCachedState(lock: LockModel): string {
  const { state } = lock.record
  if (state === "unknown") {
    return translate(lock.accessProblem ? "status.state.unknown" : "lockDetail.caption.neverSeen")
  }
  return translate(
    lock.accessProblem ? "lockDetail.caption.cachedState" : "lockDetail.caption.cached",
    {
      state: translate(`status.state.${state}`),
      age: formatAge(lock.minutesSinceSeen).toLowerCase(),
    },
  )
}

function formatStateChange(event: ActivityEvent, now: number, formats: DateFormats): string {
  const time = isSameDay(event.at, now)
    ? formats.formatTime(event.at)
    : formats.formatDateTime(event.at)
  if (event.action === "auto_lock") {
    return translate("lockDetail.caption.sinceAutoLock", { time })
  }
  return event.source === "lock_log" && event.actorLabel
    ? translate("lockDetail.caption.sinceActor", { time, actor: event.actorLabel })
    : translate("lockDetail.caption.since", { time })
}

export const StateHeading = observer(function StateHeading({
  lock,
}: {
  lock: LockModel
}): ReactElement {
  const { activity, commands, time } = useAppStores()
  const formats = useDateFormats()
  const [stateChange] = useState(() => new StateChangeTracker(lock, activity))
  useEffect(() => stateChange.start(), [stateChange])

  const title = getStateText(lock)
  useAnnouncement(translate("lockDetail.announcement", { name: lock.record.name, state: title }))

  function getCaption(): string {
    const isPending = commands.getPendingCommand(lock) !== undefined
    if (lock.accessProblem || lock.connection !== "connected") {
      return isPending ? translate("lockDetail.caption.connecting") : formatCachedState(lock)
    }
    if (isPending || lock.relockInSeconds === 0) {
      return translate("lockDetail.caption.waiting")
    }
    if (lock.relockInSeconds !== null) {
      const countdown = formatCountdown(lock.relockInSeconds)
      return translate("lockDetail.caption.relockIn", { countdown })
    }
    return stateChange.event
      ? formatStateChange(stateChange.event, time.getWallTimeMs(), formats)
      : translate("lockDetail.caption.current")
  }

  return (
    <Stack gap="xxs">
      <Text role="heading" preset="largeTitle" align="center">
        {title}
      </Text>
      <Text preset="callout" color="textSecondary" align="center" isTabular>
        {getCaption()}
      </Text>
    </Stack>
  )
})
