import { observer } from "mobx-react-lite"
import { type ReactElement, useEffect } from "react"

import { Stack } from "app/components/base/Stack"
import { PushedScreen } from "app/components/layout/PushedScreen"
import { BluetoothBanner } from "app/components/locks/BluetoothBanner"
import { CommandFailureBanner } from "app/components/locks/CommandFailureBanner"
import { StorageBanner } from "app/components/locks/StorageBanner"
import { useAppStores } from "app/models/AppContext"
import type { RootScreenProps } from "app/navigators/routes"
import { useRouteLock } from "app/navigators/useRouteLock"

import { AccessRecovery } from "./AccessRecovery"
import { BatteryBanner } from "./BatteryBanner"
import { CommandButtons } from "./CommandButtons"
import { DeviceSection } from "./DeviceSection"
import { LockLinks } from "./LockLinks"
import { LockMenu } from "./LockMenu"
import { ShareCard } from "./ShareCard"
import { StateHeading } from "./StateHeading"
import { StateRing } from "./StateRing"
import { StatusSummary } from "./StatusSummary"

export const LockDetailScreen = observer(function LockDetailScreen({
  route,
}: RootScreenProps<"LockDetail">): ReactElement {
  const { pool } = useAppStores()
  const lock = useRouteLock(route.params.lockId)
  useEffect(() => pool.watch(lock), [pool, lock])

  return (
    <PushedScreen title={lock.record.name} headerAction={<LockMenu lock={lock} />}>
      <BluetoothBanner />
      <StateRing lock={lock} />
      <StateHeading lock={lock} />
      <Stack gap="md">
        {lock.accessProblem ? (
          <AccessRecovery lockId={lock.id} problem={lock.accessProblem} />
        ) : (
          <CommandButtons lock={lock} />
        )}
        {/* A tap can add or remove these banners, so they are below the buttons. */}
        <CommandFailureBanner lock={lock} />
        <BatteryBanner lock={lock} />
        <StorageBanner />
        <StatusSummary lock={lock} />
        {lock.isShared && <ShareCard lock={lock} />}
        <LockLinks lock={lock} />
      </Stack>
      <DeviceSection lock={lock} />
    </PushedScreen>
  )
})
