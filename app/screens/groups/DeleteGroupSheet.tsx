import compact from "lodash/compact"
import { observer } from "mobx-react-lite"
import type { ReactElement } from "react"

import { Banner } from "app/components/base/Banner"
import { ConfirmationSheet } from "app/components/base/ConfirmationSheet"
import { showToast } from "app/components/base/showToast"
import { translate } from "app/i18n/translate"
import { useAppStores } from "app/models/AppContext"
import type { GroupStore } from "app/models/groups/GroupStore"
import { useAsyncAction } from "app/utils/useAsyncAction"
import type { Group } from "core/groups/group"
import { getChildGroups } from "core/groups/groupTree"

interface DeleteGroupSheetProps {
  isOpen: boolean
  group: Group
  onClose: () => void
}

function describeDeletion(groups: GroupStore, group: Group): string {
  const lockCount = groups.getDirectLocks(group.id).length
  const subgroupCount = getChildGroups(groups.all, group.id).length
  const parent = groups.findById(group.parentId)?.name ?? translate("groups.delete.topLevel")
  const sentences = compact([
    lockCount > 0 && translate("groups.delete.locks", { count: lockCount }),
    subgroupCount > 0 && translate("groups.delete.subgroups", { count: subgroupCount, parent }),
  ])
  return sentences.length > 0 ? sentences.join(" ") : translate("groups.delete.empty")
}

export const DeleteGroupSheet = observer(function DeleteGroupSheet({
  isOpen,
  group,
  onClose,
}: DeleteGroupSheetProps): ReactElement {
  const { groups } = useAppStores()
  const { run, isPending, errorMessage, clearError } = useAsyncAction()

  async function deleteGroup(): Promise<void> {
    await groups.remove(group.id)
    showToast(translate("groups.delete.done", { name: group.name }))
    onClose()
  }

  return (
    <ConfirmationSheet
      // Closing as soon as the group is gone keeps its last description during the exit animation.
      isOpen={isOpen && groups.findById(group.id) !== undefined}
      onClose={() => {
        clearError()
        onClose()
      }}
      title={translate("groups.delete.title", { name: group.name })}
      message={describeDeletion(groups, group)}
      confirmLabel={translate("groups.delete.action")}
      isDestructive
      isLoading={isPending}
      onConfirm={() => run(deleteGroup)}
    >
      {errorMessage && <Banner message={errorMessage} />}
    </ConfirmationSheet>
  )
})
