import { observer } from "mobx-react-lite"
import type { ReactElement } from "react"

import { getAdminErrorMessage } from "app/components/admin/getAdminErrorMessage"
import { Banner } from "app/components/base/Banner"
import { ConfirmationSheet } from "app/components/base/ConfirmationSheet"
import { showToast } from "app/components/base/showToast"
import { translate } from "app/i18n/translate"
import type { GrantListStore } from "app/models/admin/GrantListStore"
import { useAsyncAction } from "app/utils/useAsyncAction"
import type { Grant } from "core/transport/lockTypes"

import { getGrantLabel } from "./grantText"

interface RevokeGrantSheetProps {
  list: GrantListStore
  /** Null while the sheet is closed. */
  grant: Grant | null
  onClose: () => void
}

export const RevokeGrantSheet = observer(function RevokeGrantSheet({
  list,
  grant,
  onClose,
}: RevokeGrantSheetProps): ReactElement {
  const { run, isPending, error, clearError } = useAsyncAction()

  function revokeGrant(): void {
    if (!grant) return
    run(async () => {
      const outcome = await list.revoke(grant)
      onClose()
      if (outcome === "confirmed") showToast(translate("admin.grants.revoked"))
    })
  }

  return (
    <ConfirmationSheet
      isOpen={grant !== null}
      onClose={() => {
        clearError()
        onClose()
      }}
      title={translate("admin.grants.revokeTitle", { label: grant ? getGrantLabel(grant) : "" })}
      message={grant ? getConsequences(list, grant) : undefined}
      confirmLabel={translate("admin.grants.revokeConfirm")}
      isDestructive
      isLoading={isPending}
      onConfirm={revokeGrant}
    >
      {grant?.accessType !== "share" && (
        <Banner tone="unlocked" message={translate("admin.grants.pinWarning")} />
      )}
      {error !== null && <Banner message={getAdminErrorMessage(error)} />}
    </ConfirmationSheet>
  )
})

function getConsequences(list: GrantListStore, grant: Grant): string {
  if (grant.accessType === "share") {
    return translate("admin.grants.shareMessage")
  }
  const count = list.getIssuedShareCount(grant)
  const message = translate("admin.grants.phoneMessage")
  return count > 0 ? `${message} ${translate("admin.grants.issuedShares", { count })}` : message
}
