import { PortalHost, PortalProvider } from "@gorhom/portal"
import { type ReactElement, type ReactNode, useEffect, useState } from "react"
import { BackHandler, Keyboard, StatusBar, StyleSheet, View } from "react-native"
import { GestureHandlerRootView } from "react-native-gesture-handler"
import { SafeAreaProvider } from "react-native-safe-area-context"

import { createThemedStyles, useTheme } from "app/theme/theme"

import { CoveredContext } from "./announcements"
import { OpenSheetIdsContext, SHEET_HOST_NAME } from "./sheetContexts"
import { ToastHost } from "./ToastHost"
import { useAndroidBack } from "./useAndroidBack"

interface UiProviderProps {
  /** Drawn above everything. All else stays mounted but hidden from touch and screen readers. */
  cover?: ReactNode
  children: ReactNode
}

export function UiProvider({ cover, children }: UiProviderProps): ReactElement {
  const styles = useStyles()
  const { isDark } = useTheme()
  const [openSheetIds, setOpenSheetIds] = useState<string[]>([])
  const isCovered = Boolean(cover)

  // Back leaves the app instead of navigating the hidden screens.
  useAndroidBack(isCovered, () => BackHandler.exitApp())
  useEffect(() => {
    if (isCovered) Keyboard.dismiss()
  }, [isCovered])

  // `collapsable={false}` keeps native views from being re-parented when `aria-hidden` changes.
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <StatusBar barStyle={isDark ? "light-content" : "dark-content"} />
        <View
          collapsable={false}
          aria-hidden={isCovered}
          style={[styles.layer, isCovered && styles.covered]}
        >
          <CoveredContext value={isCovered}>
            <OpenSheetIdsContext value={[openSheetIds, setOpenSheetIds]}>
              <PortalProvider shouldAddRootHost={false}>
                <View
                  collapsable={false}
                  aria-hidden={openSheetIds.length > 0}
                  style={styles.layer}
                >
                  {children}
                </View>
                <PortalHost name={SHEET_HOST_NAME} />
              </PortalProvider>
            </OpenSheetIdsContext>
            <ToastHost />
          </CoveredContext>
        </View>
        {isCovered && <View style={[StyleSheet.absoluteFill, styles.root]}>{cover}</View>}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  root: { flex: 1, overflow: "hidden", backgroundColor: colors.background },
  layer: { flex: 1 },
  covered: { opacity: 0, pointerEvents: "none" },
}))
