import { observer } from "mobx-react-lite"
import { type ReactElement, useState } from "react"

import { Chip } from "app/components/base/Chip"
import { Sheet } from "app/components/base/Sheet"
import { translate } from "app/i18n/translate"
import { useDateFormats } from "app/i18n/useDateFormats"
import type { ActivityFeed } from "app/models/activity/ActivityFeed"
import type { DateFilter } from "core/activity/dateFilter"

import { DateFilterForm } from "./DateFilterForm"
import { formatDateFilter } from "./filterLabels"

export const DateFilterChip = observer(function DateFilterChip({
  feed,
}: {
  feed: ActivityFeed
}): ReactElement {
  const [isOpen, setIsOpen] = useState(false)
  const { date } = feed.filter
  const value = formatDateFilter(date, feed.todayAt, useDateFormats())

  function applyFilter(filter: DateFilter): void {
    setIsOpen(false)
    feed.setDateFilter(filter)
  }

  return (
    <>
      <Chip
        hasCaret
        icon="calendar-blank"
        label={value}
        accessibilityLabel={translate("activity.dateFilter.chipLabel", { value })}
        isSelected={date !== "any"}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={translate("activity.dateFilter.title")}
      >
        <DateFilterForm filter={date} todayAt={feed.todayAt} onApply={applyFilter} />
      </Sheet>
    </>
  )
})
