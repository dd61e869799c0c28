import { observer } from "mobx-react-lite"
import type { ReactElement } from "react"

import { IconButton } from "app/components/base/IconButton"
import { TabHeader } from "app/components/base/TabHeader"
import { translate } from "app/i18n/translate"
import { useAppStores } from "app/models/AppContext"
import type { LockSelection } from "app/models/lockList/LockSelection"
import type { LockModel } from "app/models/locks/LockModel"
import { useRootNavigation } from "app/navigators/routes"

function formatCounts(locks: LockModel[]): string {
  const total = translate("status.lockCount", { count: locks.length })
  const count = locks.filter((lock) => lock.record.state === "unlocked").length
  return count === 0 ? total : `${total} · ${translate("locks.summary.unlocked", { count })}`
}

export const LocksHeader = observer(function LocksHeader({
  selection,
}: {
  selection: LockSelection
}): ReactElement {
  const { locks } = useAppStores()
  const navigation = useRootNavigation()
  const hasLocks = locks.all.length > 0
  return (
    <TabHeader
      title={translate("locks.title")}
      subtitle={hasLocks ? formatCounts(locks.all) : undefined}
      actions={
        <>
          {hasLocks && (
            <IconButton
              icon="list-checks"
              label={translate("locks.selection.start")}
              onPress={() => selection.start()}
            />
          )}
          <IconButton
            preset="primary"
            icon="plus"
            label={translate("locks.addNew")}
            onPress={() => navigation.navigate("AddLock")}
          />
        </>
      }
    />
  )
})
