import type { ReactElement } from "react"

import { BluetoothBanner } from "app/components/locks/BluetoothBanner"
import { translate } from "app/i18n/translate"
import type { RootScreenProps } from "app/navigators/routes"
import { useRouteLock } from "app/navigators/useRouteLock"

import { AccessSection } from "./AccessSection"
import { AdminGate } from "./AdminGate"
import { DeviceSection } from "./DeviceSection"
import { LockingSection } from "./LockingSection"
import { NameCard } from "./NameCard"
import { PushedScreen } from "./PushedScreen"

export function AdminScreen({ route }: RootScreenProps<"Admin">): ReactElement {
  const lock = useRouteLock(route.params.lockId)
  return (
    <AdminGate lock={lock}>
      <PushedScreen title={translate("admin.title")}>
        <BluetoothBanner />
        <NameCard lock={lock} />
        <LockingSection lock={lock} />
        <AccessSection lock={lock} />
        <DeviceSection lock={lock} />
      </PushedScreen>
    </AdminGate>
  )
}
