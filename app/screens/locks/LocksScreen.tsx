import { observer } from "mobx-react-lite"
import { type ReactElement, useEffect, useState } from "react"

import { Screen } from "app/components/base/Screen"
import { MoveLocksSheet } from "app/components/groups/MoveLocksSheet"
import { useAppStores } from "app/models/AppContext"
import { LockListStore } from "app/models/lockList/LockListStore"
import type { LockModel } from "app/models/locks/LockModel"

import { GroupActionSheet } from "./GroupActionSheet"
import { LockList } from "./LockList"
import { LocksHeader } from "./LocksHeader"
import { NoLocks } from "./NoLocks"
import { QuickActionSheet } from "./quickAction/QuickActionSheet"
import { UnlockConfirmationSheet } from "./quickAction/UnlockConfirmationSheet"
import { SelectionActions } from "./SelectionActions"
import { SelectionHeader } from "./SelectionHeader"

export const LocksScreen = observer(function LocksScreen(): ReactElement {
  const stores = useAppStores()
  const [list] = useState(() => new LockListStore(stores))
  // Undefined while the menu is closed, because null is the ID of Ungrouped.
  const [menuGroupId, setMenuGroupId] = useState<string | null>()
  const [locksToMove, setLocksToMove] = useState<readonly LockModel[]>([])
  const { selection } = list

  useEffect(() => () => list.unfreezeLayout(), [list])

  if (stores.locks.all.length === 0) {
    return (
      <Screen header={<LocksHeader selection={selection} />}>
        <NoLocks />
      </Screen>
    )
  }
  return (
    <Screen
      preset="fixed"
      header={
        selection.isActive ? <SelectionHeader list={list} /> : <LocksHeader selection={selection} />
      }
      footer={
        selection.isActive && <SelectionActions selection={selection} onMove={setLocksToMove} />
      }
    >
      <LockList list={list} onOpenGroupMenu={setMenuGroupId} onMove={setLocksToMove} />
      <GroupActionSheet
        list={list}
        groupId={menuGroupId}
        onClose={() => setMenuGroupId(undefined)}
      />
      <MoveLocksSheet locks={locksToMove} onClose={() => setLocksToMove([])} />
      <UnlockConfirmationSheet />
      <QuickActionSheet onDone={() => selection.end()} />
    </Screen>
  )
})
