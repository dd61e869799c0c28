import { observer } from "mobx-react-lite"
import { type ReactElement, useRef } from "react"
import { Keyboard, type TextInput } from "react-native"

import { Banner } from "app/components/base/Banner"
import { Button } from "app/components/base/Button"
import { PinField } from "app/components/base/PinField"
import { PushedScreen } from "app/components/layout/PushedScreen"
import { BluetoothBanner } from "app/components/locks/BluetoothBanner"
import { translate } from "app/i18n/translate"
import { useAppStores } from "app/models/AppContext"
import type { LockModel } from "app/models/locks/LockModel"
import type { AccessLevel } from "core/transport/lockTypes"

import type { PinChange } from "./usePinChange"

/** Valid, and shorter than recommended. */
const SHORT_PIN = /^\d{4,5}$/

interface ChangePinFormProps {
  lock: LockModel
  level: AccessLevel
  change: PinChange
}

export const ChangePinForm = observer(function ChangePinForm({
  lock,
  level,
  change,
}: ChangePinFormProps): ReactElement {
  const { bluetooth } = useAppStores()
  const repeatedPinInput = useRef<TextInput>(null)
  const { pin, repeatedPin, isPending } = change

  function submitPins(): void {
    // The iOS number pad stays open otherwise, and hides the error below the second field.
    Keyboard.dismiss()
    change.submit()
  }

  return (
    <PushedScreen
      title={translate(`admin.changePin.${level}.title`)}
      subtitle={lock.record.name}
      footer={
        <>
          {change.failure !== null && (
            <Banner
              title={translate("admin.changePin.failed")}
              message={change.failure}
              onDismiss={change.clearFailure}
            />
          )}
          <Button
            label={translate(isPending ? "admin.changePin.submitting" : "admin.changePin.submit")}
            isLoading={isPending}
            isDisabled={!bluetooth.isReady}
            onPress={submitPins}
          />
        </>
      }
    >
      <BluetoothBanner />
      <Banner
        tone="unlocked"
        title={translate(`admin.changePin.${level}.warningTitle`)}
        message={translate(`admin.changePin.${level}.warning`, { name: lock.record.name })}
      />
      <PinField
        label={translate(`admin.changePin.${level}.label`)}
        value={pin}
        hint={translate(SHORT_PIN.test(pin) ? "admin.changePin.shortHint" : "admin.changePin.hint")}
        error={change.pinError}
        isDisabled={isPending}
        returnKeyType="next"
        submitBehavior="submit"
        onChangeText={(text) => change.setEntries({ pin: text })}
        onSubmitEditing={() => repeatedPinInput.current?.focus()}
      />
      <PinField
        ref={repeatedPinInput}
        label={translate("admin.changePin.repeatLabel")}
        value={repeatedPin}
        error={change.repeatedPinError}
        isDisabled={isPending}
        returnKeyType="done"
        onChangeText={(text) => change.setEntries({ repeatedPin: text })}
        onSubmitEditing={submitPins}
      />
    </PushedScreen>
  )
})
