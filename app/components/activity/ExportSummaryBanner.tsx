import type { ReactElement } from "react"

import { Banner } from "app/components/base/Banner"
import { translate } from "app/i18n/translate"
import type { ExportSummary } from "app/models/activity/ActivityExport"

/** Reports what an export left out. Renders nothing after a complete export. */
export function ExportSummaryBanner({ summary }: { summary: ExportSummary }): ReactElement | null {
  const { eventCount, unreadableLockNames } = summary
  const [name] = unreadableLockNames
  if (name !== undefined) {
    return (
      <Banner
        title={translate(eventCount > 0 ? "activity.export.incomplete" : "activity.export.failed")}
        message={translate("activity.export.unreadable", {
          name,
          count: unreadableLockNames.length,
        })}
      />
    )
  }
  return eventCount === 0 ? (
    <Banner tone="unlocked" icon="info-fill" message={translate("activity.export.empty")} />
  ) : null
}
