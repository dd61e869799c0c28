import { observer } from "mobx-react-lite"
import { type ReactElement, useState } from "react"

import { Banner } from "app/components/base/Banner"
import { Card } from "app/components/base/Card"
import { ListRow } from "app/components/base/ListRow"
import { Stack } from "app/components/base/Stack"
import { translate } from "app/i18n/translate"
import type { ShareDraft } from "app/models/sharing/ShareDraft"
import { formatNameList, formatShareTitle } from "app/models/sharing/shareTexts"
import { MAX_SHARE_LOCK_COUNT } from "core/sharing/sharePayload"

import { formatExclusions } from "./formatExclusions"
import { LockSelectionSheet } from "./LockSelectionSheet"

/** What the share holds, what is left out and why. */
export const LockSelection = observer(function LockSelection({
  draft,
}: {
  draft: ShareDraft
}): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const { excessLockCount, excludedLocks, groupName } = draft
  const records = draft.selectedLocks.map(({ record }) => record)
  const onlyRecord = records.length === 1 ? records[0] : undefined
  const openSheet = (): void => setIsSheetOpen(true)
  return (
    <Stack gap="sm">
      <Card>
        <ListRow
          icon={groupName && !onlyRecord ? "folder-fill" : "locked"}
          tone="primary"
          title={formatShareTitle(records, groupName)}
          subtitle={
            onlyRecord
              ? `${onlyRecord.model} · ${onlyRecord.serial}`
              : formatNameList(records.map(({ name }) => name))
          }
          onPress={draft.shareableLocks.length > 1 ? openSheet : undefined}
        />
      </Card>
      {records.length === 0 && (
        <Banner message={translate("sharing.form.noSelection")} onPress={openSheet} />
      )}
      {excessLockCount > 0 && (
        <Banner
          title={translate("sharing.form.tooManyTitle", { limit: MAX_SHARE_LOCK_COUNT })}
          message={translate("sharing.form.tooManyMessage", { count: excessLockCount })}
          action={{ label: translate("sharing.form.chooseLocks"), onPress: openSheet }}
        />
      )}
      {excludedLocks.length > 0 && (
        <Banner
          tone="unlocked"
          title={translate("sharing.form.leftOut", { count: excludedLocks.length })}
          message={formatExclusions(excludedLocks)}
        />
      )}
      <LockSelectionSheet
        draft={draft}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </Stack>
  )
})
