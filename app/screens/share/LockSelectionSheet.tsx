import { observer } from "mobx-react-lite"
import type { ReactElement } from "react"

import { Button } from "app/components/base/Button"
import { ListSheet } from "app/components/base/ListSheet"
import { OptionRow } from "app/components/base/OptionRow"
import { translate } from "app/i18n/translate"
import { useAppStores } from "app/models/AppContext"
import type { ShareDraft } from "app/models/sharing/ShareDraft"
import { MAX_SHARE_LOCK_COUNT } from "core/sharing/sharePayload"

interface LockSelectionSheetProps {
  draft: ShareDraft
  isOpen: boolean
  onClose: () => void
}

export const LockSelectionSheet = observer(function LockSelectionSheet({
  draft,
  isOpen,
  onClose,
}: LockSelectionSheetProps): ReactElement {
  const { groups } = useAppStores()
  const { shareableLocks, selectedLocks } = draft
  const isOverLimit = draft.excessLockCount > 0
  const counts = {
    count: selectedLocks.length,
    total: shareableLocks.length,
    limit: MAX_SHARE_LOCK_COUNT,
  }
  return (
    <ListSheet
      isOpen={isOpen}
      onClose={onClose}
      title={translate("sharing.form.chooseLocks")}
      message={translate(
        isOverLimit ? "sharing.form.selectedOverLimit" : "sharing.form.selectedCount",
        counts,
      )}
      items={shareableLocks}
      getKey={({ id }) => id}
      renderItem={(lock) => (
        <OptionRow
          role="checkbox"
          icon="lock-key"
          title={lock.record.name}
          subtitle={groups.findById(lock.record.groupId)?.name}
          isSelected={selectedLocks.includes(lock)}
          onPress={() => draft.toggleLock(lock)}
        />
      )}
      footer={
        <>
          {isOverLimit && (
            <Button
              preset="secondary"
              label={translate("sharing.form.keepFirst", counts)}
              onPress={() => draft.deselectExcessLocks()}
            />
          )}
          <Button label={translate("common.done")} onPress={onClose} />
        </>
      }
    />
  )
})
