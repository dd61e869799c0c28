import type { ReactElement } from "react"

import { AdminGate } from "app/components/admin/AdminGate"
import { PushedScreen } from "app/components/layout/PushedScreen"
import { BluetoothBanner } from "app/components/locks/BluetoothBanner"
import { translate } from "app/i18n/translate"
import type { RootScreenProps } from "app/navigators/routes"
import { useRouteLock } from "app/navigators/useRouteLock"

import { AccessSection } from "./AccessSection"
import { DeviceSection } from "./DeviceSection"
import { LockingSection } from "./LockingSection"
import { NameCard } from "./NameCard"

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
