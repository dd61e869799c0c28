import type { ReactElement } from "react"

import { Button } from "app/components/base/Button"
import { OutcomeView } from "app/components/layout/OutcomeView"
import { PushedScreen } from "app/components/layout/PushedScreen"
import { getErrorMessage } from "app/i18n/getErrorMessage"
import { translate } from "app/i18n/translate"
import { useRootNavigation } from "app/navigators/routes"
import { isLockError } from "core/transport/LockError"

interface RefusedLinkProps {
  error: unknown
  onPaste: () => void
}

export function RefusedLink({ error, onPaste }: RefusedLinkProps): ReactElement {
  const navigation = useRootNavigation()
  const errorMessage = getErrorMessage(error)
  const isExpired = isLockError(error, "share_expired")
  return (
    <PushedScreen title={translate("sharing.import.title", { count: 1 })}>
      <OutcomeView
        icon={isExpired ? "timer-fill" : "warning-fill"}
        tone="error"
        title={isExpired ? errorMessage : translate("sharing.import.refusedTitle")}
        message={isExpired ? translate("sharing.import.expiredMessage") : errorMessage}
      >
        <Button label={translate("common.close")} onPress={() => navigation.goBack()} />
        <Button preset="plain" label={translate("sharing.import.pasteTitle")} onPress={onPaste} />
      </OutcomeView>
    </PushedScreen>
  )
}
