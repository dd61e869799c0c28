import { observer } from "mobx-react-lite"
import type { ReactElement } from "react"

import { AppLockNotice } from "app/components/appLock/AppLockNotice"
import { Button } from "app/components/base/Button"
import { EmptyState } from "app/components/base/EmptyState"
import { ErrorIllustration } from "app/components/illustrations/ErrorIllustration"
import { VanIllustration } from "app/components/illustrations/VanIllustration"
import { BluetoothBanner } from "app/components/locks/BluetoothBanner"
import { StorageBanner } from "app/components/locks/StorageBanner"
import { translate } from "app/i18n/translate"
import { useAppStores } from "app/models/AppContext"
import { useRootNavigation } from "app/navigators/routes"

export const NoLocks = observer(function NoLocks(): ReactElement {
  const { bluetooth, storage } = useAppStores()
  const navigation = useRootNavigation()
  return (
    <>
      {/* On a fresh install, Add lock asks for the permission. */}
      {bluetooth.status !== "permission_needed" && <BluetoothBanner />}
      <StorageBanner />
      {storage.hasUnreadableLocks ? (
        <EmptyState
          illustration={<ErrorIllustration />}
          title={translate("locks.unreadable.title")}
          message={translate("locks.unreadable.message")}
        />
      ) : (
        <EmptyState
          illustration={<VanIllustration />}
          title={translate("locks.empty.title")}
          message={translate("locks.empty.message")}
        >
          <Button label={translate("locks.add")} onPress={() => navigation.navigate("AddLock")} />
          <Button
            preset="plain"
            label={translate("locks.empty.paste")}
            onPress={() => navigation.navigate("ImportShare")}
          />
        </EmptyState>
      )}
      <AppLockNotice />
    </>
  )
})
