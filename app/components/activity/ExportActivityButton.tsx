import { observer } from "mobx-react-lite"
import { type ReactElement, useEffect, useState } from "react"

import { Banner } from "app/components/base/Banner"
import { Button } from "app/components/base/Button"
import { Stack } from "app/components/base/Stack"
import { translate } from "app/i18n/translate"
import { ActivityExport } from "app/models/activity/ActivityExport"
import { useAppServices, useAppStores } from "app/models/AppContext"
import { useAsyncAction } from "app/utils/useAsyncAction"
import type { DateFilter } from "core/activity/dateFilter"

import { ExportProgress } from "./ExportProgress"
import { ExportSummaryBanner } from "./ExportSummaryBanner"

interface ExportActivityButtonProps {
  /** Null exports the activity of all locks. */
  lockId: string | null
  date?: DateFilter
  preset?: "primary" | "secondary"
  label?: string
}

/** Exports activity as CSV, with its progress and errors inline. Unmounting cancels the export. */
export const ExportActivityButton = observer(function ExportActivityButton({
  lockId,
  date = "any",
  preset = "secondary",
  label = translate("activity.export.title"),
}: ExportActivityButtonProps): ReactElement {
  const stores = useAppStores()
  const { fileExport } = useAppServices()
  const [activityExport] = useState(() => new ActivityExport(stores, fileExport))
  const { run, isPending, errorMessage } = useAsyncAction()
  useEffect(() => () => activityExport.cancel(), [activityExport])

  const { percent, summary } = activityExport
  if (percent !== null) {
    return <ExportProgress percent={percent} onStop={() => activityExport.cancel()} />
  }
  return (
    <Stack gap="md">
      {errorMessage ? (
        <Banner title={translate("activity.export.failed")} message={errorMessage} />
      ) : (
        summary && <ExportSummaryBanner summary={summary} />
      )}
      <Button
        preset={preset}
        icon="export"
        label={label}
        isLoading={isPending}
        onPress={() => run(() => activityExport.run({ lockId, date }))}
      />
    </Stack>
  )
})
