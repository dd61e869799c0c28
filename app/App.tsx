import { observer } from "mobx-react-lite"
import { type ReactElement, useEffect, useState } from "react"

import { UiProvider } from "app/components/base/UiProvider"
import { AppContext } from "app/models/AppContext"
import { createAppStores } from "app/models/createAppStores"
import { Launcher } from "app/models/Launcher"
import { AppNavigation } from "app/navigators/AppNavigation"
import { AppLockScreen } from "app/screens/appLock/AppLockScreen"
import { ErrorBoundary } from "app/screens/launch/ErrorBoundary"
import { FailureScreen } from "app/screens/launch/FailureScreen"
import type { AppServices } from "app/services/AppServices"

export const App = observer(function App({ services }: { services: AppServices }): ReactElement {
  const [context] = useState(() => ({ services, stores: createAppStores(services) }))
  const [launcher] = useState(() => new Launcher(context.stores, services.crashReporter))
  const { status } = launcher
  const isLocked = status === "ready" && context.stores.appLock.isLocked

  useEffect(() => {
    void launcher.start()
    return () => launcher.stop()
  }, [launcher])

  useEffect(() => {
    if (status !== "loading") {
      services.splashScreen.hide()
    }
  }, [status, services])

  return (
    <AppContext value={context}>
      <ErrorBoundary services={services}>
        <UiProvider cover={isLocked ? <AppLockScreen /> : null}>
          {status === "ready" && <AppNavigation />}
          {status === "failed" && (
            <FailureScreen cause="launch" onRetry={() => void launcher.start()} />
          )}
        </UiProvider>
      </ErrorBoundary>
    </AppContext>
  )
})
