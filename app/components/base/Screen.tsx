import { TabBarLayoutContext } from "@react-navigation/bottom-tabs"
import { type ReactElement, type ReactNode, useContext } from "react"
import { KeyboardAvoidingView, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { spacing } from "app/theme/spacing"
import { createThemedStyles } from "app/theme/theme"

import { DoubleTapGuard } from "./DoubleTapGuard"
import { ScreenScrollView } from "./ScreenScrollView"

interface ScreenProps {
  /** `scroll` pads and spaces its children. `fixed` does neither, and holds a virtualized list. */
  preset?: "scroll" | "fixed"
  header?: ReactNode
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode
  children?: ReactNode
}

export function Screen({ preset = "scroll", header, footer, children }: ScreenProps): ReactElement {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const hasTabBar = useContext(TabBarLayoutContext) !== undefined
  const bottomInset = hasTabBar ? 0 : insets.bottom
  return (
    <View
      style={[
        styles.screen,
        {
          paddingTop: insets.top,
          paddingBottom: bottomInset,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      {/* Edge-to-edge Android does not resize the window for the keyboard, so it pads too. */}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {header}
        {preset === "scroll" ? (
          <ScreenScrollView hasFooter={Boolean(footer)}>{children}</ScreenScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer ? (
          <View style={styles.footer}>
            {footer}
            <DoubleTapGuard />
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
}))
