import { useState } from "react"

import { getAdminErrorMessage } from "app/components/admin/getAdminErrorMessage"
import { translate } from "app/i18n/translate"
import type { AdminChangeOutcome } from "app/models/admin/AdminStore"
import { useAppStores } from "app/models/AppContext"
import type { LockModel } from "app/models/locks/LockModel"
import { useAsyncAction } from "app/utils/useAsyncAction"
import { isLockError } from "core/transport/LockError"
import type { AccessLevel } from "core/transport/lockTypes"
import { InputError } from "core/validation/InputError"
import { parsePin } from "core/validation/parsePin"

type PinEntries = Record<"pin" | "repeatedPin", string>

export interface PinChange extends PinEntries {
  pinError: string | null
  repeatedPinError: string | null
  /** A failure that neither field caused. */
  failure: string | null
  isPending: boolean
  outcome: AdminChangeOutcome | null
  setEntries: (entries: Partial<PinEntries>) => void
  submit: () => void
  clearFailure: () => void
}

export function usePinChange(lock: LockModel, level: AccessLevel): PinChange {
  const { admin } = useAppStores()
  const [entries, setEntries] = useState<PinEntries>({ pin: "", repeatedPin: "" })
  const [hasMismatch, setHasMismatch] = useState(false)
  const [outcome, setOutcome] = useState<AdminChangeOutcome | null>(null)
  const { run, isPending, error, clearError } = useAsyncAction()
  const errorMessage = error === null ? null : getAdminErrorMessage(error)
  const isPinError = error instanceof InputError || isLockError(error, "pin_conflict")

  return {
    ...entries,
    pinError: isPinError ? errorMessage : null,
    repeatedPinError: hasMismatch ? translate("admin.changePin.mismatch") : null,
    failure: isPinError ? null : errorMessage,
    isPending,
    outcome,
    clearFailure: clearError,
    setEntries: (changes) => {
      setEntries((previous) => ({ ...previous, ...changes }))
      setHasMismatch(false)
      clearError()
    },
    submit: () =>
      run(async () => {
        const pin = parsePin(entries.pin)
        if (entries.repeatedPin === entries.pin) {
          setOutcome(await admin.changePin(lock, level, pin))
        } else {
          setHasMismatch(true)
        }
      }),
  }
}
