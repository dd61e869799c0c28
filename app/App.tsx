import { observer } from "mobx-react-lite"
import { type ReactElement, useEffect, useState } from "react"

import { UiProvider } from "app/components/base/UiProvider"
import { AppContext } from "app/models/AppContext"
import { createAppStores } from "app/models/createAppStores"
import { Launcher } from "app/models/Launcher"
import { AppNavigation } from "app/navigators/AppNavigation"
import { AppLockScreen } from "app/screens/appLock/AppLockScreen"
import { BackgroundCover } from "app/screens/launch/BackgroundCover"
import { ErrorBoundary } from "app/screens/launch/ErrorBoundary"
import { FailureScreen } from "app/screens/launch/FailureScreen"
import type { AppServices } from "app/services/AppServices"

export const App = observer(function App({ services }: { services: AppServices }): ReactElement {
  const [context] = useState(() => ({ services, stores: createAppStores(services) }))
  const [launcher] = useState(() => new Launcher(context.stores, services.crashReporter))
  const { status } = launcher
  const { appLock, lifecycle } = context.stores

  useEffect(() => {
    void launcher.start()
    return () => launcher.stop()
  }, [launcher])

  useEffect(() => {
    if (status !== "loading") {
      services.splashScreen.hide()
    }
  }, [status, services])

  function renderCover(): ReactElement | null {
    if (appLock.isLocked) {
      return <AppLockScreen />
    }
    return appLock.isEnabled && !lifecycle.isForeground ? <BackgroundCover /> : null
  }

  return (
    <AppContext value={context}>
      <ErrorBoundary services={services}>
        <UiProvider cover={status === "ready" ? renderCover() : null}>
          {status === "ready" && <AppNavigation />}
          {status === "failed" && (
            <FailureScreen cause="launch" onRetry={() => void launcher.start()} />
          )}
        </UiProvider>
      </ErrorBoundary>
    </AppContext>
  )
})
