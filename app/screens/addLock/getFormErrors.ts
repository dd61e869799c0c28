import { getErrorMessage } from "app/i18n/getErrorMessage"
import { translate } from "app/i18n/translate"
import { isLockError } from "core/transport/LockError"
import { InputError } from "core/validation/InputError"

export interface FormErrors {
  pin?: string
  name?: string
  /** A failure that no field caused. */
  form?: string
}

/** Assigns the error of a pairing attempt to the part of the form that shows it. */
export function getFormErrors(error: unknown): FormErrors {
  if (error === null) {
    return {}
  }
  if (isLockError(error, "pin_rejected")) {
    return { pin: translate("addLock.pin.rejected") }
  }
  if (isLockError(error, "throttled")) {
    const { rejectedLevel } = error.details
    const textKey = rejectedLevel ? (`rejectedAs.${rejectedLevel}` as const) : "throttled"
    return { pin: translate(`addLock.pin.${textKey}`) }
  }
  const message = getErrorMessage(error)
  switch (error instanceof InputError ? error.code : null) {
    case "invalid_pin":
      return { pin: message }
    case "empty_name":
    case "long_name":
      return { name: message }
    default:
      return { form: message }
  }
}
