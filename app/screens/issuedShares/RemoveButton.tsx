import { type ReactElement, useState } from "react"

import { Banner } from "app/components/base/Banner"
import { Button } from "app/components/base/Button"
import { ConfirmationSheet } from "app/components/base/ConfirmationSheet"
import { showToast } from "app/components/base/showToast"
import { translate } from "app/i18n/translate"
import { useAppStores } from "app/models/AppContext"
import { useAsyncAction } from "app/utils/useAsyncAction"
import type { IssuedShare } from "core/sharing/issuedShare"

interface RemoveButtonProps {
  share: IssuedShare
  /** False if the share may still open a lock on which this phone cannot revoke it. */
  hasEnded: boolean
  onRemoved: () => void
}

export function RemoveButton({ share, hasEnded, onRemoved }: RemoveButtonProps): ReactElement {
  const { issuedShares } = useAppStores()
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const removal = useAsyncAction()

  async function removeShare(): Promise<void> {
    await issuedShares.remove(share)
    showToast(translate("sharing.issued.removed"))
    onRemoved()
  }

  return (
    <>
      <Button
        preset="secondary"
        icon="trash"
        label={translate("sharing.issued.remove")}
        onPress={() => {
          removal.clearError()
          setIsSheetOpen(true)
        }}
      />
      <ConfirmationSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={translate("sharing.issued.removeTitle")}
        message={translate(
          hasEnded ? "sharing.issued.removeEndedMessage" : "sharing.issued.removeLiveMessage",
        )}
        confirmLabel={translate("sharing.issued.confirmRemove")}
        isDestructive
        isLoading={removal.isPending}
        onConfirm={() => removal.run(removeShare)}
      >
        {removal.errorMessage ? <Banner message={removal.errorMessage} /> : null}
      </ConfirmationSheet>
    </>
  )
}
