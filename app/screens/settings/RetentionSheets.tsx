import { observer } from "mobx-react-lite"
import { type ReactElement, useState } from "react"

import { ExportActivityButton } from "app/components/activity/ExportActivityButton"
import { Banner } from "app/components/base/Banner"
import { Card } from "app/components/base/Card"
import { ConfirmationSheet } from "app/components/base/ConfirmationSheet"
import { OptionRow } from "app/components/base/OptionRow"
import { Sheet } from "app/components/base/Sheet"
import { showToast } from "app/components/base/showToast"
import { translate } from "app/i18n/translate"
import { useAppStores } from "app/models/AppContext"
import { RetentionChange } from "app/models/settings/RetentionChange"
import { useAsyncAction } from "app/utils/useAsyncAction"
import { ACTIVITY_RETENTION_RANGE } from "core/settings/settings"

import { RetentionProgress } from "./RetentionProgress"

const OPTIONS = [ACTIVITY_RETENTION_RANGE.min, 250, 500, 1_000, ACTIVITY_RETENTION_RANGE.max]

interface RetentionSheetsProps {
  isOpen: boolean
  onClose: () => void
}

/** The choice of a retention, followed by a confirmation if that choice deletes events. */
export const RetentionSheets = observer(function RetentionSheets({
  isOpen,
  onClose,
}: RetentionSheetsProps): ReactElement {
  const stores = useAppStores()
  const [change, setChange] = useState<RetentionChange | null>(null)
  const { run, isPending, errorMessage, clearError } = useAsyncAction()
  const count = change?.excessEventCount ?? 0

  function closeSheets(): void {
    change?.cancel()
    setChange(null)
    clearError()
    onClose()
  }

  async function selectRetention(retention: number): Promise<void> {
    const newChange = new RetentionChange(retention, stores)
    setChange(newChange)
    await newChange.countExcessEvents()
    if (newChange.excessEventCount === 0) {
      await applyChange(newChange)
    }
  }

  async function applyChange(confirmedChange: RetentionChange): Promise<void> {
    await confirmedChange.apply()
    const limit = confirmedChange.retention.toLocaleString()
    showToast(translate("settings.retention.saved", { limit }))
    closeSheets()
  }

  return (
    <>
      <Sheet
        isOpen={isOpen && count === 0}
        onClose={closeSheets}
        title={translate("settings.retention.title")}
        message={translate("settings.retention.message")}
      >
        {errorMessage && <Banner message={errorMessage} />}
        <Card>
          {OPTIONS.map((retention) => (
            <OptionRow
              key={retention}
              title={translate("settings.retention.option", { limit: retention.toLocaleString() })}
              isSelected={retention === stores.settings.values.activityRetention}
              isDisabled={isPending}
              onPress={() => run(() => selectRetention(retention))}
            />
          ))}
        </Card>
        {isPending && change && <RetentionProgress change={change} step="counting" />}
      </Sheet>
      <ConfirmationSheet
        isOpen={count > 0}
        onClose={closeSheets}
        title={translate("settings.retention.confirmTitle", {
          count,
          total: count.toLocaleString(),
        })}
        message={translate("settings.retention.confirmMessage", {
          limit: change?.retention.toLocaleString() ?? "",
        })}
        confirmLabel={translate("settings.retention.confirm")}
        isDestructive
        isLoading={isPending}
        onConfirm={() => change && run(() => applyChange(change))}
      >
        {errorMessage && <Banner message={errorMessage} />}
        {isPending && change ? (
          <RetentionProgress change={change} step="trimming" />
        ) : (
          <ExportActivityButton lockId={null} />
        )}
      </ConfirmationSheet>
    </>
  )
})
