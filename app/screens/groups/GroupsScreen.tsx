import { observer } from "mobx-react-lite"
import { type ReactElement, useCallback, useState } from "react"

import { Banner } from "app/components/base/Banner"
import { IconButton } from "app/components/base/IconButton"
import { Screen } from "app/components/base/Screen"
import { Stack } from "app/components/base/Stack"
import { TabHeader } from "app/components/base/TabHeader"
import { MoveLocksSheet } from "app/components/groups/MoveLocksSheet"
import { getErrorMessage } from "app/i18n/getErrorMessage"
import { translate } from "app/i18n/translate"
import { useAppStores } from "app/models/AppContext"
import { GroupOutline } from "app/models/groups/GroupOutline"
import type { LockModel } from "app/models/locks/LockModel"
import type { Group } from "core/groups/group"

import { CreateGroupSheet } from "./CreateGroupSheet"
import { type GroupSheetName, GroupSheets } from "./GroupSheets"
import { NoGroups } from "./NoGroups"
import { OutlineList } from "./OutlineList"

export const GroupsScreen = observer(function GroupsScreen(): ReactElement {
  const { groups, locks } = useAppStores()
  const [outline] = useState(() => new GroupOutline(groups, locks))
  const [isCreating, setIsCreating] = useState(false)
  const [movingLocks, setMovingLocks] = useState<LockModel[]>([])
  // The group outlives its open sheet, which needs it while closing.
  const [selectedGroup, setSelectedGroup] = useState<Group | null>(null)
  const [openSheet, setOpenSheet] = useState<GroupSheetName | null>(null)
  const hasGroups = groups.all.length > 0
  const counts = [
    translate("groups.groupCount", { count: groups.all.length }),
    translate("status.lockCount", { count: locks.all.length }),
  ]

  const openGroupMenu = useCallback((group: Group) => {
    setSelectedGroup(group)
    setOpenSheet("menu")
  }, [])
  const openMoveSheet = useCallback((lock: LockModel) => setMovingLocks([lock]), [])

  return (
    <>
      <Screen
        preset={hasGroups ? "fixed" : "scroll"}
        header={
          <TabHeader
            title={translate("groups.title")}
            subtitle={hasGroups ? counts.join(" · ") : undefined}
            actions={
              <IconButton
                preset="primary"
                icon="plus"
                label={translate("groups.newGroup")}
                onPress={() => setIsCreating(true)}
              />
            }
          />
        }
      >
        {outline.failure && (
          <Stack paddingX="lg" paddingY="xs">
            <Banner
              title={translate("groups.moveFailed", { name: outline.failure.name })}
              message={getErrorMessage(outline.failure.error)}
              onDismiss={() => outline.dismissFailure()}
            />
          </Stack>
        )}
        {hasGroups ? (
          <OutlineList outline={outline} onOpenGroup={openGroupMenu} onMoveLock={openMoveSheet} />
        ) : (
          <NoGroups onCreate={() => setIsCreating(true)} />
        )}
      </Screen>
      <CreateGroupSheet isOpen={isCreating} parent={null} onClose={() => setIsCreating(false)} />
      <MoveLocksSheet locks={movingLocks} onClose={() => setMovingLocks([])} />
      {selectedGroup && (
        <GroupSheets
          group={selectedGroup}
          outline={outline}
          openSheet={openSheet}
          onChangeSheet={setOpenSheet}
        />
      )}
    </>
  )
})
