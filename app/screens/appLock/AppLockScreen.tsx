import { observer } from "mobx-react-lite"
import type { ReactElement } from "react"

import { Banner } from "app/components/base/Banner"
import { Button } from "app/components/base/Button"
import { EmptyState } from "app/components/base/EmptyState"
import { Screen } from "app/components/base/Screen"
import { ShieldIllustration } from "app/components/illustrations/ShieldIllustration"
import { translate } from "app/i18n/translate"
import { useAppStores } from "app/models/AppContext"

/** Covers the whole app until the phone's authentication succeeds. */
export const AppLockScreen = observer(function AppLockScreen(): ReactElement {
  const { appLock } = useAppStores()
  const { failure } = appLock
  return (
    <Screen
      footer={
        <Button
          icon="fingerprint"
          label={translate(failure ? "common.retry" : "appLock.open")}
          isLoading={appLock.isPrompting}
          onPress={() => void appLock.unlock()}
        />
      }
    >
      <EmptyState
        illustration={<ShieldIllustration />}
        title={translate("appLock.title")}
        message={failure ? undefined : translate("appLock.message")}
      />
      {appLock.isPromptStalled && <Banner tone="neutral" message={translate("appLock.stalled")} />}
      {failure && (
        <Banner
          tone={failure === "cancelled" ? "unlocked" : "error"}
          title={translate(`appLock.failure.${failure}.title`)}
          message={translate(`appLock.failure.${failure}.message`)}
        />
      )}
    </Screen>
  )
})
