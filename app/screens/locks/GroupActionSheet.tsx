import { observer } from "mobx-react-lite"
import type { ReactElement } from "react"

import { ActionSheet, type SheetAction } from "app/components/base/ActionSheet"
import { getGroupName } from "app/components/groups/groupLabels"
import { translate } from "app/i18n/translate"
import { useAppStores } from "app/models/AppContext"
import type { LockListStore } from "app/models/lockList/LockListStore"
import { useRootNavigation } from "app/navigators/routes"
import type { LockCommand } from "core/transport/lockTypes"

interface GroupActionSheetProps {
  list: LockListStore
  /** Null for Ungrouped. The sheet is closed while this is undefined. */
  groupId: string | null | undefined
  onClose: () => void
}

export const GroupActionSheet = observer(function GroupActionSheet({
  list,
  groupId: openGroupId,
  onClose,
}: GroupActionSheetProps): ReactElement {
  const { bluetooth, groups, quickActions } = useAppStores()
  const navigation = useRootNavigation()
  const groupId = openGroupId ?? null
  const name = getGroupName(groups, groupId)
  const locks = groups.getLocksWithSubgroups(groupId)
  const isEmpty = locks.length === 0

  function getScopeMessage(): string | undefined {
    if (isEmpty) {
      return translate("locks.group.empty")
    }
    if (list.getMatchingLocks(groupId).length < locks.length) {
      return translate("locks.group.includesHidden")
    }
    const hasSubgroupLocks = groups.getDirectLocks(groupId).length < locks.length
    return hasSubgroupLocks ? translate("locks.group.includesSubgroups") : undefined
  }

  function createCommandAction(command: LockCommand): SheetAction {
    return {
      title: translate(`quickAction.group.${command}`),
      subtitle: bluetooth.isReady ? undefined : translate("locks.group.needsBluetooth"),
      icon: command === "lock" ? "locked" : "unlocked",
      isDisabled: isEmpty || !bluetooth.isReady,
      onPress: () => quickActions.request(command, locks, name),
    }
  }

  return (
    <ActionSheet
      isOpen={openGroupId !== undefined}
      onClose={onClose}
      overline={translate("status.lockCount", { count: locks.length })}
      title={name}
      message={getScopeMessage()}
      actions={[
        createCommandAction("lock"),
        createCommandAction("unlock"),
        {
          title: translate("locks.group.share"),
          icon: "share-network",
          isDisabled: isEmpty,
          onPress: () =>
            navigation.navigate("ShareLocks", { lockIds: locks.map((lock) => lock.id), groupId }),
        },
      ]}
    />
  )
})
