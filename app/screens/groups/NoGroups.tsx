import { observer } from "mobx-react-lite"
import type { ReactElement } from "react"

import { Button } from "app/components/base/Button"
import { EmptyState } from "app/components/base/EmptyState"
import { GroupsIllustration } from "app/components/illustrations/GroupsIllustration"
import { StorageBanner } from "app/components/locks/StorageBanner"
import { translate } from "app/i18n/translate"
import { useAppStores } from "app/models/AppContext"
import { GROUPS_KEY } from "core/storage/storageKeys"

/** Unreadable groups are reported instead of being shown as none. */
export const NoGroups = observer(function NoGroups({
  onCreate,
}: {
  onCreate: () => void
}): ReactElement {
  const { storage } = useAppStores()
  if (storage.unreadableKeys.includes(GROUPS_KEY)) {
    return <StorageBanner />
  }
  return (
    <EmptyState
      illustration={<GroupsIllustration />}
      title={translate("groups.empty.title")}
      message={translate("groups.empty.message")}
    >
      <Button label={translate("groups.empty.action")} onPress={onCreate} />
    </EmptyState>
  )
})
