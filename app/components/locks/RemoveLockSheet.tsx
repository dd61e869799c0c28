import { observer } from "mobx-react-lite"
import type { ReactElement } from "react"

import { ExportActivityButton } from "app/components/activity/ExportActivityButton"
import { Banner } from "app/components/base/Banner"
import { ConfirmationSheet } from "app/components/base/ConfirmationSheet"
import { showToast } from "app/components/base/showToast"
import { translate } from "app/i18n/translate"
import { useAppStores } from "app/models/AppContext"
import type { LockModel } from "app/models/locks/LockModel"
import { useRootNavigation } from "app/navigators/routes"
import { useAsyncAction } from "app/utils/useAsyncAction"

interface RemoveLockSheetProps {
  lock: LockModel
  isOpen: boolean
  onClose: () => void
}

/** Confirms and removes `lock`, then navigates back to the tabs. */
export const RemoveLockSheet = observer(function RemoveLockSheet({
  lock,
  isOpen,
  onClose,
}: RemoveLockSheetProps): ReactElement {
  const { locks } = useAppStores()
  const navigation = useRootNavigation()
  const { run, isPending, errorMessage, clearError } = useAsyncAction()
  const { name, latestEventAt } = lock.record

  async function removeLock(): Promise<void> {
    await locks.remove(lock)
    onClose()
    navigation.popToTop()
    showToast(translate("lockDetail.remove.done", { name }))
  }

  return (
    <ConfirmationSheet
      isOpen={isOpen}
      onClose={() => {
        clearError()
        onClose()
      }}
      title={translate("lockDetail.remove.title", { name })}
      message={translate("lockDetail.remove.message")}
      confirmLabel={translate("lockDetail.remove.action")}
      isDestructive
      isLoading={isPending}
      onConfirm={() => run(removeLock)}
    >
      <ShareWarnings lock={lock} />
      {latestEventAt !== null && <ExportActivityButton lockId={lock.id} />}
      {errorMessage && <Banner message={errorMessage} />}
    </ConfirmationSheet>
  )
})

const ShareWarnings = observer(function ShareWarnings({ lock }: { lock: LockModel }): ReactElement {
  const { issuedShares } = useAppStores()
  const activeCount = issuedShares.findByStatus(lock, "active").length
  const pendingCount = issuedShares.findByStatus(lock, "revocation_pending").length
  return (
    <>
      {activeCount > 0 && (
        <Banner
          tone="unlocked"
          title={translate("lockDetail.remove.activeSharesTitle", { count: activeCount })}
          message={translate("lockDetail.remove.activeSharesMessage")}
        />
      )}
      {pendingCount > 0 && (
        <Banner
          tone="unlocked"
          title={translate("lockDetail.remove.pendingTitle", { count: pendingCount })}
          message={translate("lockDetail.remove.pendingMessage")}
        />
      )}
    </>
  )
})
