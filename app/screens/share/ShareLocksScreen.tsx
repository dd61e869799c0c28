import { observer } from "mobx-react-lite"
import { type ReactElement, useState } from "react"

import { useAppStores } from "app/models/AppContext"
import { ShareDraft } from "app/models/sharing/ShareDraft"
import type { RootScreenProps } from "app/navigators/routes"

import { NothingToShare } from "./NothingToShare"
import { ShareForm } from "./ShareForm"
import { ShareReady } from "./ShareReady"

export const ShareLocksScreen = observer(function ShareLocksScreen({
  navigation,
  route,
}: RootScreenProps<"ShareLocks">): ReactElement {
  const stores = useAppStores()
  const { lockIds, groupId } = route.params
  const [draft] = useState(() => new ShareDraft(stores, lockIds, groupId))

  function shareRemainingLocks(): void {
    navigation.replace("ShareLocks", {
      lockIds: draft.deselectedLocks.map(({ id }) => id),
      groupId,
    })
  }

  if (draft.createdShare) {
    return (
      <ShareReady
        createdShare={draft.createdShare}
        remainingLockCount={draft.deselectedLocks.length}
        onShareRemaining={shareRemainingLocks}
      />
    )
  }
  if (draft.shareableLocks.length === 0) {
    return <NothingToShare excludedLocks={draft.excludedLocks} />
  }
  return <ShareForm draft={draft} />
})
