import { observer } from "mobx-react-lite"
import type { ReactElement } from "react"

import { useAnnouncement } from "app/components/base/announcements"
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
  const textKey = failure ? (`appLock.failure.${failure}` as const) : "appLock"
  const title = translate(`${textKey}.title`)
  const message = translate(`${textKey}.message`)
  useAnnouncement(failure && `${title}. ${message}`)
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
      <EmptyState illustration={<ShieldIllustration />} title={title} message={message}>
        {appLock.isPromptStalled && (
          <Banner tone="neutral" message={translate("appLock.stalled")} />
        )}
      </EmptyState>
    </Screen>
  )
})
