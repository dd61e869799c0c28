import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from "@react-navigation/native"
import { observer } from "mobx-react-lite"
import { type ReactElement, useEffect, useMemo, useState } from "react"

import { useAppServices, useAppStores } from "app/models/AppContext"
import { useTheme } from "app/theme/theme"

import { RootNavigator } from "./RootNavigator"
import type { RootParams } from "./routes"

export const AppNavigation = observer(function AppNavigation(): ReactElement {
  const { crashReporter } = useAppServices()
  const { appLock, firmware, shareImport } = useAppStores()
  const navigationRef = useNavigationContainerRef<RootParams>()
  const [isReady, setIsReady] = useState(false)
  const { isDark, colors } = useTheme()
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.background, card: colors.card },
    }),
    [isDark, colors],
  )

  const canOpenImport = isReady && !appLock.isLocked && !firmware.current?.isRunning
  const { incomingUrl } = shareImport
  useEffect(() => {
    if (canOpenImport && incomingUrl !== null) {
      navigationRef.navigate("ImportShare")
    }
  }, [canOpenImport, incomingUrl, navigationRef])

  function addScreenBreadcrumb(): void {
    const name = navigationRef.getCurrentRoute()?.name
    if (name !== undefined) {
      crashReporter.addBreadcrumb({ category: "screen", name })
    }
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
      onStateChange={addScreenBreadcrumb}
    >
      <RootNavigator />
    </NavigationContainer>
  )
})
