import { observer } from "mobx-react-lite"
import type { ReactElement } from "react"

import { Card } from "app/components/base/Card"
import { Section } from "app/components/base/Section"
import { showToast } from "app/components/base/showToast"
import { DiscardGuard } from "app/components/forms/DiscardGuard"
import { PushedScreen } from "app/components/layout/PushedScreen"
import { BluetoothBanner } from "app/components/locks/BluetoothBanner"
import { translate } from "app/i18n/translate"
import { useAppStores } from "app/models/AppContext"
import type { RootScreenProps } from "app/navigators/routes"
import { useRouteLock } from "app/navigators/useRouteLock"
import { useAsyncAction } from "app/utils/useAsyncAction"

import { getFormErrors } from "./getFormErrors"
import { PairingFooter } from "./PairingFooter"
import { PinEntryField } from "./PinEntryField"
import { SignalRow } from "./SignalRow"
import { usePinEntry } from "./usePinEntry"

export const RestoreAccessScreen = observer(function RestoreAccessScreen({
  navigation,
  route,
}: RootScreenProps<"RestoreAccess">): ReactElement {
  const { pairing } = useAppStores()
  const lock = useRouteLock(route.params.lockId)
  const pinEntry = usePinEntry()
  const { run, isPending, error, clearError } = useAsyncAction()
  const errors = getFormErrors(error)
  const { name, serial } = lock.record

  function restoreAccess(): void {
    run(async () => {
      await pinEntry.submit((pin, signal) => pairing.restoreAccess(lock, pin, signal))
      showToast(translate("addLock.restore.done", { name }))
      if (navigation.isFocused()) {
        navigation.popTo("LockDetail", { lockId: lock.id })
      }
    })
  }

  return (
    <PushedScreen
      title={translate("addLock.restore.title")}
      footer={
        <PairingFooter
          label={translate("addLock.restore.submit")}
          isPending={isPending}
          error={errors.form}
          onDismissError={clearError}
          onSubmit={restoreAccess}
        />
      }
    >
      <BluetoothBanner />
      <Section footnote={translate("addLock.restore.message")}>
        <Card>
          <SignalRow serial={serial} name={name} />
        </Card>
      </Section>
      <PinEntryField
        entry={pinEntry}
        error={errors.pin}
        isDisabled={isPending}
        onClearError={clearError}
        onSubmit={restoreAccess}
      />
      <DiscardGuard hasInput={pinEntry.text !== ""} />
    </PushedScreen>
  )
})
