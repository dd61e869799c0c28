import { useState } from "react"

import { getAdminErrorMessage } from "app/components/admin/getAdminErrorMessage"
import { showToast } from "app/components/base/showToast"
import { translate } from "app/i18n/translate"
import type { AdminChangeOutcome } from "app/models/admin/AdminStore"
import { useAsyncAction } from "app/utils/useAsyncAction"

interface SettingChange {
  isPending: boolean
  /** Why the last change failed or is in doubt. */
  problem: string | null
  save: (sendChange: () => Promise<AdminChangeOutcome>) => void
  clearProblem: () => void
}

/** Tracks a change to a setting that the lock stores. */
export function useSettingChange(onConfirmed?: () => void): SettingChange {
  const { run, isPending, error, clearError } = useAsyncAction()
  const [isUnconfirmed, setIsUnconfirmed] = useState(false)
  const errorMessage = error === null ? null : getAdminErrorMessage(error)
  return {
    isPending,
    problem: isUnconfirmed ? translate("admin.locking.unconfirmed") : errorMessage,
    save: (sendChange) =>
      run(async () => {
        setIsUnconfirmed(false)
        if ((await sendChange()) === "unconfirmed") {
          setIsUnconfirmed(true)
          return
        }
        showToast(translate("admin.locking.saved"))
        onConfirmed?.()
      }),
    clearProblem: () => {
      setIsUnconfirmed(false)
      clearError()
    },
  }
}
