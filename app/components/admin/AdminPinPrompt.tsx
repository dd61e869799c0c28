import { useIsFocused } from "@react-navigation/native"
import { observer } from "mobx-react-lite"
import { type ReactElement, useState } from "react"

import { useAnnouncement } from "app/components/base/announcements"
import { Banner } from "app/components/base/Banner"
import { Button } from "app/components/base/Button"
import { PinField } from "app/components/base/PinField"
import { PushedScreen } from "app/components/layout/PushedScreen"
import { ScreenIntro } from "app/components/layout/ScreenIntro"
import { BluetoothBanner } from "app/components/locks/BluetoothBanner"
import { formatCountdown } from "app/i18n/formatDuration"
import { getErrorMessage } from "app/i18n/getErrorMessage"
import { translate } from "app/i18n/translate"
import { useAppStores } from "app/models/AppContext"
import type { LockModel } from "app/models/locks/LockModel"
import { useAsyncAction } from "app/utils/useAsyncAction"
import { isLockError } from "core/transport/LockError"
import { InputError } from "core/validation/InputError"

import { getAdminErrorMessage } from "./getAdminErrorMessage"

const INVALIDATION_KEYS = {
  rejected: "admin.prompt.pinOutdated",
  change_unconfirmed: "admin.pinUnconfirmed",
} as const

export const AdminPinPrompt = observer(function AdminPinPrompt({
  lock,
}: {
  lock: LockModel
}): ReactElement {
  const { admin, adminSessions, appLock, bluetooth } = useAppStores()
  const isScreenVisible = useIsFocused() && !appLock.isLocked
  const [pin, setPin] = useState("")
  const { run, isPending, error, clearError } = useAsyncAction()
  const blockedSeconds = admin.getBlockedSeconds(lock)
  const isBlocked = blockedSeconds > 0
  const isDisabled = isBlocked || !bluetooth.isReady
  const invalidation = adminSessions.getPinInvalidation(lock)
  const isPinError = error instanceof InputError || isLockError(error, "pin_rejected", "throttled")
  useAnnouncement(isBlocked ? translate("admin.prompt.blockedMessage") : null)

  function submitPin(): void {
    run(() =>
      admin.signIn(lock, pin).catch((signInError: unknown) => {
        if (isLockError(signInError, "pin_rejected")) setPin("")
        throw signInError
      }),
    )
  }

  return (
    <PushedScreen
      title={translate("admin.prompt.title")}
      footer={
        <>
          {error !== null && !isPinError && (
            <Banner
              title={translate("admin.prompt.uncheckedTitle")}
              message={getAdminErrorMessage(error)}
              onDismiss={clearError}
            />
          )}
          <Button
            label={translate(isPending ? "admin.prompt.checking" : "admin.prompt.submit")}
            isLoading={isPending}
            isDisabled={isDisabled}
            onPress={submitPin}
          />
        </>
      }
    >
      <BluetoothBanner />
      {invalidation && (
        <Banner tone="unlocked" message={translate(INVALIDATION_KEYS[invalidation])} />
      )}
      {isBlocked ? (
        <ScreenIntro
          icon="timer-fill"
          tone="error"
          title={translate("admin.prompt.blockedCountdown", {
            countdown: formatCountdown(blockedSeconds),
          })}
          message={translate("admin.prompt.blockedMessage")}
        />
      ) : (
        <ScreenIntro
          icon="shield-check-fill"
          title={translate("admin.prompt.heading")}
          message={translate("admin.prompt.message", { name: lock.record.name })}
        />
      )}
      <PinField
        label={translate("admin.prompt.label")}
        value={pin}
        error={getFieldError(error)}
        isDisabled={isDisabled}
        autoFocus={isScreenVisible && !isDisabled}
        submitBehavior="submit"
        onChangeText={(text) => {
          setPin(text)
          clearError()
        }}
        onSubmitEditing={submitPin}
      />
    </PushedScreen>
  )
})

/** A rejection with no attempts left has no field error, because the block explains it. */
function getFieldError(error: unknown): string | null {
  if (isLockError(error, "pin_rejected") && error.details.remainingAttemptCount) {
    return translate("admin.prompt.rejected", { count: error.details.remainingAttemptCount })
  }
  return error instanceof InputError ? getErrorMessage(error) : null
}
