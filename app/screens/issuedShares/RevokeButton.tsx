import { type ReactElement, useState } from "react"

import { Banner } from "app/components/base/Banner"
import { Button } from "app/components/base/Button"
import { ConfirmationSheet } from "app/components/base/ConfirmationSheet"
import { translate } from "app/i18n/translate"
import { useAppStores } from "app/models/AppContext"
import { useAsyncAction } from "app/utils/useAsyncAction"
import type { IssuedShare } from "core/sharing/issuedShare"

/** The caller unmounts it, and its sheet, once the revocation is stored. */
export function RevokeButton({ share }: { share: IssuedShare }): ReactElement {
  const { issuedShares } = useAppStores()
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const revocation = useAsyncAction()
  return (
    <>
      <Button
        preset="destructive"
        icon="prohibit"
        label={translate("sharing.issued.revoke")}
        onPress={() => {
          revocation.clearError()
          setIsSheetOpen(true)
        }}
      />
      <ConfirmationSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        overline={share.recipient ?? undefined}
        title={translate("sharing.issued.revokeTitle")}
        message={translate("sharing.issued.revokeMessage", { count: share.locks.length })}
        confirmLabel={translate("sharing.issued.confirmRevoke")}
        isDestructive
        isLoading={revocation.isPending}
        onConfirm={() => revocation.run(() => issuedShares.revoke(share))}
      >
        {revocation.errorMessage ? <Banner message={revocation.errorMessage} /> : null}
      </ConfirmationSheet>
    </>
  )
}
