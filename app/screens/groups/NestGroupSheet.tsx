import type { ReactElement } from "react"

import { showToast } from "app/components/base/showToast"
import { GroupPickerSheet } from "app/components/groups/GroupPickerSheet"
import { translate } from "app/i18n/translate"
import { useAppStores } from "app/models/AppContext"
import { useAsyncAction } from "app/utils/useAsyncAction"
import type { Group } from "core/groups/group"

interface NestGroupSheetProps {
  isOpen: boolean
  group: Group
  onClose: () => void
}

/** Lists every group as a parent, so that an impossible choice is answered with its reason. */
export function NestGroupSheet({ isOpen, group, onClose }: NestGroupSheetProps): ReactElement {
  const { groups } = useAppStores()
  const { run, errorMessage, clearError } = useAsyncAction()

  async function moveGroup(parentId: string | null): Promise<void> {
    await groups.move(group.id, parentId)
    const parent = groups.findById(parentId)
    showToast(
      parent
        ? translate("status.movedTo", { name: parent.name })
        : translate("groups.movedToTopLevel"),
    )
    onClose()
  }

  return (
    <GroupPickerSheet
      isOpen={isOpen}
      onClose={() => {
        clearError()
        onClose()
      }}
      overline={group.name}
      title={translate("groups.nestTitle")}
      noGroupLabel={translate("groups.topLevel")}
      selectedGroupId={group.parentId}
      errorMessage={errorMessage}
      onSelect={(parentId) => run(() => moveGroup(parentId))}
    />
  )
}
