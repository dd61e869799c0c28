import { observer } from "mobx-react-lite"
import type { ReactElement } from "react"

import { ListRow } from "app/components/base/ListRow"
import { translate } from "app/i18n/translate"
import { useAppStores } from "app/models/AppContext"
import { useRootNavigation } from "app/navigators/routes"

import { SignalRow } from "./SignalRow"

export const NearbyLockRow = observer(function NearbyLockRow({
  serial,
}: {
  serial: string
}): ReactElement {
  const navigation = useRootNavigation()
  const lock = useAppStores().locks.findBySerial(serial)
  if (!lock) {
    return <SignalRow serial={serial} onPress={() => navigation.navigate("PairLock", { serial })} />
  }
  return (
    <ListRow
      icon="check-bold"
      tone="primary"
      title={translate("addLock.advertisedName", { serial })}
      subtitle={translate("addLock.scan.addedAs", { name: lock.record.name })}
      onPress={() => navigation.navigate("LockDetail", { lockId: lock.id })}
    />
  )
})
