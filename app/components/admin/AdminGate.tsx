import { observer } from "mobx-react-lite"
import { type ReactNode, useEffect } from "react"

import { OutcomeView } from "app/components/layout/OutcomeView"
import { PushedScreen } from "app/components/layout/PushedScreen"
import { translate } from "app/i18n/translate"
import { useAppStores } from "app/models/AppContext"
import type { LockModel } from "app/models/locks/LockModel"

import { AdminPinPrompt } from "./AdminPinPrompt"

interface AdminGateProps {
  lock: LockModel
  /** Keeps `children` without a session, while they show an action's progress or outcome. */
  isPromptDeferred?: boolean
  children: ReactNode
}

/** Shows the PIN prompt instead of `children` whenever `lock` has no admin session. */
export const AdminGate = observer(function AdminGate({
  lock,
  isPromptDeferred = false,
  children,
}: AdminGateProps): ReactNode {
  const { adminSessions, locks, pool } = useAppStores()
  useEffect(() => pool.watch(lock), [pool, lock])

  if (lock.isShared) {
    return (
      <PushedScreen title={translate("admin.prompt.title")}>
        <OutcomeView
          icon="share-network-fill"
          tone="neutral"
          title={translate("admin.shared.title")}
          message={translate("admin.shared.message", { name: lock.record.name })}
        />
      </PushedScreen>
    )
  }
  // A removal ends the session while the screen is still closing.
  const isRemoved = !locks.findById(lock.id)
  const isOpen = adminSessions.hasSession(lock) || isPromptDeferred || isRemoved
  return isOpen ? children : <AdminPinPrompt lock={lock} />
})
