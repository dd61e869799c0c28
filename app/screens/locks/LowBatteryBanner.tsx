import { observer } from "mobx-react-lite"
import type { ReactElement } from "react"

import { Banner } from "app/components/base/Banner"
import { translate } from "app/i18n/translate"
import { useAppStores } from "app/models/AppContext"
import type { LockListStore } from "app/models/lockList/LockListStore"
import { useRootNavigation } from "app/navigators/routes"

/** Opens the lock if one has a low battery, and filters the list if several have. */
export const LowBatteryBanner = observer(function LowBatteryBanner({
  list,
}: {
  list: LockListStore
}): ReactElement | null {
  const { locks } = useAppStores()
  const navigation = useRootNavigation()
  const [lock, ...otherLocks] = list.layout.lowBatteryLockIds.flatMap(
    (lockId) => locks.findById(lockId) ?? [],
  )
  if (!lock) {
    return null
  }
  const { name, battery } = lock.record
  return otherLocks.length === 0 ? (
    <Banner
      icon="battery-warning-fill"
      message={translate("status.lowBatteryOf", { name, percent: battery ?? 0 })}
      onPress={() => navigation.navigate("LockDetail", { lockId: lock.id })}
    />
  ) : (
    <Banner
      icon="battery-warning-fill"
      message={translate("locks.lowBatteryCount", { count: otherLocks.length + 1 })}
      onPress={() => list.search.toggleFilter("battery_low")}
    />
  )
})
