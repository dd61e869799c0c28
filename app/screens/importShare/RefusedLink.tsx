import type { ReactElement } from "react"

import { useAnnouncement } from "app/components/base/announcements"
import { Button } from "app/components/base/Button"
import { EmptyState } from "app/components/base/EmptyState"
import { Header } from "app/components/base/Header"
import { Screen } from "app/components/base/Screen"
import { ErrorIllustration } from "app/components/illustrations/ErrorIllustration"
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
  const goBack = (): void => navigation.goBack()
  useAnnouncement(errorMessage)
  return (
    <Screen
      header={<Header title={translate("sharing.import.title", { count: 1 })} onBack={goBack} />}
    >
      <EmptyState
        illustration={<ErrorIllustration />}
        title={isExpired ? errorMessage : translate("sharing.import.refusedTitle")}
        message={isExpired ? translate("sharing.import.expiredMessage") : errorMessage}
      >
        <Button label={translate("common.close")} onPress={goBack} />
        <Button preset="plain" label={translate("sharing.import.pasteTitle")} onPress={onPaste} />
      </EmptyState>
    </Screen>
  )
}
