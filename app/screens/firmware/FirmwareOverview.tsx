import { observer } from "mobx-react-lite"
import type { ReactElement } from "react"

import { Banner } from "app/components/base/Banner"
import { Button } from "app/components/base/Button"
import { Card } from "app/components/base/Card"
import type { IconName } from "app/components/base/icons"
import { ListRow } from "app/components/base/ListRow"
import { PushedScreen } from "app/components/layout/PushedScreen"
import { ScreenIntro } from "app/components/layout/ScreenIntro"
import { BluetoothBanner } from "app/components/locks/BluetoothBanner"
import { translate } from "app/i18n/translate"
import { useAppStores } from "app/models/AppContext"
import type { FirmwareAvailability, FirmwareRefusal } from "app/models/firmware/FirmwareStore"
import type { LockModel } from "app/models/locks/LockModel"
import { MIN_UPDATE_BATTERY } from "core/firmware/firmwareRules"

import { UpdateChecks } from "./UpdateChecks"

const AVAILABILITY_ICONS: Record<FirmwareAvailability, IconName> = {
  available: "cpu-fill",
  current: "check-bold",
  unsupported: "prohibit",
}

interface FirmwareOverviewProps {
  lock: LockModel
  /** Why the last attempt to start was refused, for as long as that holds. */
  refusal: FirmwareRefusal | null
  onStart: () => void
}

export const FirmwareOverview = observer(function FirmwareOverview({
  lock,
  refusal,
  onStart,
}: FirmwareOverviewProps): ReactElement {
  const { bluetooth, firmware } = useAppStores()
  const { name, model, battery } = lock.record
  const availability = firmware.getAvailability(lock)
  const image = firmware.findUpdate(lock)
  const footer = image && (
    <>
      {refusal && (
        <Banner
          message={translate(`firmware.refusal.${refusal}`, {
            percent: battery ?? 0,
            minimum: MIN_UPDATE_BATTERY,
          })}
        />
      )}
      <Button
        label={translate("firmware.start", { version: image.version })}
        isDisabled={!bluetooth.isReady}
        onPress={onStart}
      />
    </>
  )
  return (
    <PushedScreen title={translate("firmware.title")} subtitle={name} footer={footer}>
      <BluetoothBanner />
      <ScreenIntro
        icon={AVAILABILITY_ICONS[availability]}
        tone={availability === "unsupported" ? "neutral" : "primary"}
        title={translate(`firmware.${availability}.title`)}
        message={translate(`firmware.${availability}.message`, { model })}
      />
      <Card>
        <ListRow title={translate("firmware.currentVersion")} value={lock.record.firmware ?? ""} />
        {image && (
          <ListRow
            title={translate("firmware.availableVersion")}
            value={image.version}
            valueColor="primary"
          />
        )}
      </Card>
      {image && <UpdateChecks lock={lock} />}
    </PushedScreen>
  )
})
