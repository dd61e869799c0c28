import { observer } from "mobx-react-lite"
import { type ReactElement, useState } from "react"

import { Chip } from "app/components/base/Chip"
import { translate } from "app/i18n/translate"
import type { ActivityFeed } from "app/models/activity/ActivityFeed"
import { useAppStores } from "app/models/AppContext"

import { formatLockFilter } from "./filterLabels"
import { LockFilterSheet } from "./LockFilterSheet"

/** Keeps part of the date chip on screen. */
const MAX_LABEL_WIDTH = 180
/** Beyond it, the group would hide the name of the lock. */
const MAX_LENGTH_WITH_GROUP = 26

export const LockFilterChip = observer(function LockFilterChip({
  feed,
}: {
  feed: ActivityFeed
}): ReactElement {
  const stores = useAppStores()
  const [isOpen, setIsOpen] = useState(false)
  const { lockId } = feed.filter
  const value = formatLockFilter(lockId, stores)
  const isGroupOmitted = lockId !== null && value.length > MAX_LENGTH_WITH_GROUP
  const label = isGroupOmitted ? stores.locks.getById(lockId).record.name : value

  function selectLock(selectedLockId: string | null): void {
    setIsOpen(false)
    feed.setLockFilter(selectedLockId)
  }

  return (
    <>
      <Chip
        hasCaret
        label={label}
        maxLabelWidth={MAX_LABEL_WIDTH}
        accessibilityLabel={translate("activity.lockFilter.chipLabel", { value })}
        isSelected={lockId !== null}
        onPress={() => setIsOpen(true)}
      />
      <LockFilterSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        selectedLockId={lockId}
        onSelect={selectLock}
      />
    </>
  )
})
