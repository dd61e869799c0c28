import compact from "lodash/compact"
import { observer } from "mobx-react-lite"
import type { ReactElement } from "react"

import { Card } from "app/components/base/Card"
import { ListRow } from "app/components/base/ListRow"
import { translate } from "app/i18n/translate"
import { useAppStores } from "app/models/AppContext"
import type { LockModel } from "app/models/locks/LockModel"
import { useRootNavigation } from "app/navigators/routes"

export const LockLinks = observer(function LockLinks({ lock }: { lock: LockModel }): ReactElement {
  const { adminSessions, bluetooth, firmware } = useAppStores()
  const navigation = useRootNavigation()
  const lockId = lock.id
  const hasPinAccess = !lock.isShared && !lock.accessProblem
  const update = firmware.findUpdate(lock)
  const updateHint = update && translate("lockDetail.links.update", { version: update.version })
  const pinHint = adminSessions.hasSession(lock)
    ? undefined
    : translate("lockDetail.links.pinNeeded")
  return (
    <Card>
      <ListRow
        icon="clock-counter-clockwise"
        title={translate("lockDetail.links.activity")}
        onPress={() => navigation.navigate("LockActivity", { lockId })}
      />
      {hasPinAccess && (
        <ListRow
          icon="share-network"
          title={translate("lockDetail.links.share")}
          onPress={() => navigation.navigate("ShareLocks", { lockIds: [lockId], groupId: null })}
        />
      )}
      {hasPinAccess && (
        <ListRow
          icon="shield-check"
          title={translate("lockDetail.links.admin")}
          value={updateHint ? undefined : pinHint}
          subtitle={updateHint && compact([pinHint, updateHint]).join(" · ")}
          isDisabled={!bluetooth.isReady}
          onPress={() => navigation.navigate("Admin", { lockId })}
        />
      )}
    </Card>
  )
})
