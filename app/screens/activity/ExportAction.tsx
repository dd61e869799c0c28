import { observer } from "mobx-react-lite"
import { type ReactElement, useState } from "react"

import { ExportActivityButton } from "app/components/activity/ExportActivityButton"
import { Card } from "app/components/base/Card"
import { IconButton } from "app/components/base/IconButton"
import { ListRow } from "app/components/base/ListRow"
import { Sheet } from "app/components/base/Sheet"
import { translate } from "app/i18n/translate"
import { useDateFormats } from "app/i18n/useDateFormats"
import type { ActivityFeed } from "app/models/activity/ActivityFeed"
import { useAppStores } from "app/models/AppContext"

import { formatDateFilter, formatLockFilter } from "./filterLabels"

/** The header button, and the sheet that exports what the filters of `feed` select. */
export const ExportAction = observer(function ExportAction({
  feed,
}: {
  feed: ActivityFeed
}): ReactElement {
  const stores = useAppStores()
  const dateFormats = useDateFormats()
  const [isOpen, setIsOpen] = useState(false)
  const { lockId, date } = feed.filter
  const title = translate("activity.export.title")
  return (
    <>
      <IconButton icon="export" label={title} onPress={() => setIsOpen(true)} />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={title}
        message={translate("activity.export.message")}
      >
        <Card>
          <ListRow
            icon="lock-key"
            title={translate("activity.export.locks")}
            value={formatLockFilter(lockId, stores)}
          />
          <ListRow
            icon="calendar-blank"
            title={translate("activity.export.dates")}
            value={formatDateFilter(date, feed.todayAt, dateFormats)}
          />
        </Card>
        <ExportActivityButton
          preset="primary"
          label={translate("activity.export.confirm")}
          lockId={lockId}
          date={date}
        />
      </Sheet>
    </>
  )
})
