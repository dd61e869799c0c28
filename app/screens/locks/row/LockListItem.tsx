import { observer } from "mobx-react-lite"
import type { ReactElement } from "react"

import { CardSegment } from "app/components/base/CardSegment"
import { Stack } from "app/components/base/Stack"
import { CommandFailureBanner } from "app/components/locks/CommandFailureBanner"
import { useAppStores } from "app/models/AppContext"
import type { LockListStore } from "app/models/lockList/LockListStore"
import type { LockModel } from "app/models/locks/LockModel"
import { useRootNavigation } from "app/navigators/routes"
import type { LockItem } from "core/locks/lockTree"

import { LockRow } from "./LockRow"
import { SwipeActions } from "./SwipeActions"

interface LockListItemProps extends LockItem {
  list: LockListStore
  hasFailure: boolean
  onMove: (locks: LockModel[]) => void
}

export const LockListItem = observer(function LockListItem({
  lockId,
  isFirst,
  isLast,
  list,
  hasFailure,
  onMove,
}: LockListItemProps): ReactElement | null {
  const { locks, commands } = useAppStores()
  const navigation = useRootNavigation()
  const lock = locks.findById(lockId)
  // A frozen layout can still list a lock that has been removed.
  if (!lock) {
    return null
  }
  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <SwipeActions
        lockId={lockId}
        isEnabled={!list.selection.isActive}
        onMove={() => onMove([lock])}
        onOpenActivity={() => navigation.navigate("LockActivity", { lockId })}
      >
        {(isSwiped) => <LockRow list={list} lock={lock} isDisabled={isSwiped} />}
      </SwipeActions>
      {hasFailure && commands.getFailure(lock) && (
        <Stack padding="sm">
          <CommandFailureBanner lock={lock} />
        </Stack>
      )}
    </CardSegment>
  )
})
