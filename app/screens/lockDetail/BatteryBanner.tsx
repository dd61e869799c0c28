import { observer } from "mobx-react-lite"
import type { ReactElement } from "react"

import { Banner } from "app/components/base/Banner"
import { translate } from "app/i18n/translate"
import type { LockModel } from "app/models/locks/LockModel"

export const BatteryBanner = observer(function BatteryBanner({
  lock,
}: {
  lock: LockModel
}): ReactElement | null {
  const { name, battery } = lock.record
  if (battery === null || !lock.isLowBattery) {
    return null
  }
  return (
    <Banner
      icon="battery-warning-fill"
      title={translate("status.lowBatteryOf", { name, percent: battery })}
      message={translate("lockDetail.lowBatteryAdvice")}
    />
  )
})
