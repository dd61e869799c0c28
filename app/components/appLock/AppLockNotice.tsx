import { observer } from "mobx-react-lite"
import type { ReactElement } from "react"

import { Banner } from "app/components/base/Banner"
import { translate } from "app/i18n/translate"
import { useAppStores } from "app/models/AppContext"
import { useAsyncAction } from "app/utils/useAsyncAction"

/** Says that the app opened without authentication. Renders nothing otherwise. */
export const AppLockNotice = observer(function AppLockNotice(): ReactElement | null {
  const { appLock } = useAppStores()
  const { run, errorMessage, clearError } = useAsyncAction()

  if (errorMessage) {
    return <Banner message={errorMessage} onDismiss={clearError} />
  }
  return appLock.hasUnavailableNotice ? (
    <Banner
      tone="neutral"
      title={translate("appLock.notice.title")}
      message={translate("appLock.notice.message")}
      onDismiss={() => run(() => appLock.dismissNotice())}
    />
  ) : null
})
