import uniq from "lodash/uniq"
import { observer } from "mobx-react-lite"
import type { ReactElement } from "react"

import { showToast } from "app/components/base/showToast"
import { translate } from "app/i18n/translate"
import { useAppStores } from "app/models/AppContext"
import type { LockModel } from "app/models/locks/LockModel"
import { useAsyncAction } from "app/utils/useAsyncAction"

import { getGroupName } from "./groupLabels"
import { GroupPickerSheet } from "./GroupPickerSheet"

interface MoveLocksSheetProps {
  /** The sheet is open while this is not empty. */
  locks: readonly LockModel[]
  onClose: () => void
}

export const MoveLocksSheet = observer(function MoveLocksSheet({
  locks,
  onClose,
}: MoveLocksSheetProps): ReactElement {
  const { groups } = useAppStores()
  const { run, errorMessage, clearError } = useAsyncAction()
  const currentGroupIds = uniq(locks.map((lock) => lock.record.groupId))

  async function moveLocks(groupId: string | null): Promise<void> {
    await groups.moveLocks(locks, groupId)
    const name = getGroupName(groups, groupId)
    showToast(translate("status.movedTo", { name }))
    onClose()
  }

  return (
    <GroupPickerSheet
      isOpen={locks.length > 0}
      onClose={() => {
        clearError()
        onClose()
      }}
      overline={
        locks.length === 1
          ? locks[0]?.record.name
          : translate("status.lockCount", { count: locks.length })
      }
      title={translate("status.moveToGroup")}
      selectedGroupId={currentGroupIds.length === 1 ? currentGroupIds[0] : undefined}
      errorMessage={errorMessage}
      onSelect={(groupId) => run(() => moveLocks(groupId))}
    />
  )
})
