import { observer } from "mobx-react-lite"
import { type ReactElement, useEffect, useRef, useState } from "react"
import type { TextInput } from "react-native"

import { Card } from "app/components/base/Card"
import { showToast } from "app/components/base/showToast"
import { TextField } from "app/components/base/TextField"
import { DiscardGuard } from "app/components/forms/DiscardGuard"
import { GroupChoiceRow } from "app/components/groups/GroupChoiceRow"
import { PushedScreen } from "app/components/layout/PushedScreen"
import { BluetoothBanner } from "app/components/locks/BluetoothBanner"
import { translate } from "app/i18n/translate"
import { useAppStores } from "app/models/AppContext"
import type { RootScreenProps } from "app/navigators/routes"
import { useAsyncAction } from "app/utils/useAsyncAction"

import { getFormErrors } from "./getFormErrors"
import { PairingFooter } from "./PairingFooter"
import { PinEntryField } from "./PinEntryField"
import { SignalRow } from "./SignalRow"
import { usePinEntry } from "./usePinEntry"

export const PairLockScreen = observer(function PairLockScreen({
  navigation,
  route,
}: RootScreenProps<"PairLock">): ReactElement {
  const { serial } = route.params
  const { groups, pairing } = useAppStores()
  const pinEntry = usePinEntry()
  const [name, setName] = useState("")
  const [groupId, setGroupId] = useState<string | null>(null)
  const { run, isPending, error, clearError } = useAsyncAction()
  const errors = getFormErrors(error)
  const nameRef = useRef<TextInput>(null)

  // The keyboard can hide the name field. Focusing it scrolls its error into view.
  useEffect(() => {
    if (errors.name) {
      nameRef.current?.focus()
    }
  }, [errors.name])

  function addLock(): void {
    run(async () => {
      const lock = await pinEntry.submit((pin, signal) =>
        pairing.addLock({ serial, pin, name, groupId }, signal),
      )
      showToast(translate("addLock.pair.done", { name: lock.record.name }))
      if (navigation.isFocused()) {
        navigation.popToTop()
        navigation.navigate("LockDetail", { lockId: lock.id })
      }
    })
  }

  return (
    <PushedScreen
      title={translate("addLock.pair.title")}
      footer={
        <PairingFooter
          label={translate("addLock.pair.submit")}
          isPending={isPending}
          error={errors.form}
          onDismissError={clearError}
          onSubmit={addLock}
        />
      }
    >
      <BluetoothBanner />
      <Card>
        <SignalRow serial={serial} />
      </Card>
      <PinEntryField
        entry={pinEntry}
        error={errors.pin}
        isDisabled={isPending}
        onClearError={clearError}
        onSubmit={name === "" ? () => nameRef.current?.focus() : addLock}
      />
      <TextField
        ref={nameRef}
        label={translate("addLock.pair.name")}
        placeholder={translate("addLock.pair.namePlaceholder")}
        value={name}
        error={errors.name}
        isDisabled={isPending}
        enterKeyHint="done"
        onChangeText={(text) => {
          setName(text)
          if (errors.name) {
            clearError()
          }
        }}
        onSubmitEditing={addLock}
      />
      {groups.all.length > 0 && (
        <Card>
          <GroupChoiceRow groupId={groupId} onChange={setGroupId} />
        </Card>
      )}
      <DiscardGuard hasInput={pinEntry.text !== "" || name !== ""} />
    </PushedScreen>
  )
})
