import truncate from "lodash/truncate"
import { observer } from "mobx-react-lite"
import { type ReactElement, useState } from "react"

import { Chip } from "app/components/base/Chip"
import { translate } from "app/i18n/translate"
import type { ActivityFeed } from "app/models/activity/ActivityFeed"
import { useAppStores } from "app/models/AppContext"

import { formatLockFilter } from "./filterLabels"
import { LockFilterSheet } from "./LockFilterSheet"

/** Keeps part of the date chip on screen. */
const MAX_LABEL_LENGTH = 26

export const LockFilterChip = observer(function LockFilterChip({
  feed,
}: {
  feed: ActivityFeed
}): ReactElement {
  const [isOpen, setIsOpen] = useState(false)
  const { lockId } = feed.filter
  const value = formatLockFilter(lockId, useAppStores())

  function selectLock(selectedLockId: string | null): void {
    setIsOpen(false)
    feed.setLockFilter(selectedLockId)
  }

  return (
    <>
      <Chip
        hasCaret
        label={truncate(value, { length: MAX_LABEL_LENGTH, omission: "…" })}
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
