import { observer } from "mobx-react-lite"
import type { ReactElement } from "react"

import { ConfirmationSheet } from "app/components/base/ConfirmationSheet"
import { translate } from "app/i18n/translate"
import { useAppStores } from "app/models/AppContext"

export const UnlockConfirmationSheet = observer(function UnlockConfirmationSheet(): ReactElement {
  const { quickActions } = useAppStores()
  const unlock = quickActions.unconfirmedUnlock
  const count = unlock?.locks.length ?? 0
  return (
    <ConfirmationSheet
      isOpen={unlock !== null}
      onClose={() => quickActions.cancelUnlock()}
      overline={unlock?.groupName ?? undefined}
      title={translate("quickAction.confirm.title", { count })}
      message={translate("quickAction.confirm.message")}
      confirmLabel={translate("quickAction.confirm.button", { count })}
      onConfirm={() => quickActions.confirmUnlock()}
    />
  )
})
