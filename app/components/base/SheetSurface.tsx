import BottomSheet from "@gorhom/bottom-sheet"
import { type ReactElement, type ReactNode, useContext, useEffect, useId, useRef } from "react"
import { Pressable, StyleSheet, View } from "react-native"
import Animated, { Easing, useAnimatedStyle, useSharedValue } from "react-native-reanimated"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { translate } from "app/i18n/translate"
import { radii, sizes, spacing } from "app/theme/spacing"
import { createThemedStyles } from "app/theme/theme"
import { timing } from "app/theme/timing"

import { DoubleTapGuard } from "./DoubleTapGuard"
import { InSheetContext, OpenSheetIdsContext } from "./sheetContexts"
import { useAndroidBack } from "./useAndroidBack"

const ANIMATION = { duration: timing.standardMs, easing: Easing.out(Easing.cubic) }

export interface SheetSurfaceProps {
  isOpen: boolean
  onClose: () => void
  label: string
  isDismissible?: boolean
  /** Fixed heights. Without them, the sheet fits its content. */
  snapPoints?: string[]
  children: ReactNode
}

export function SheetSurface({
  isOpen,
  onClose,
  label,
  isDismissible = true,
  snapPoints,
  children,
}: SheetSurfaceProps): ReactElement {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const sheetRef = useRef<BottomSheet>(null)
  const isTopmost = useSheetRegistration(isOpen)
  const animatedIndex = useSharedValue(-1)
  const backdropStyle = useAnimatedStyle(() => ({ opacity: Math.min(animatedIndex.get() + 1, 1) }))
  const dismissSheet = isOpen && isDismissible ? onClose : undefined

  useAndroidBack(isOpen, dismissSheet)
  useEffect(() => {
    if (!isOpen) sheetRef.current?.forceClose()
  }, [isOpen])

  return (
    <View
      collapsable={false}
      role="dialog"
      aria-label={label}
      aria-modal={isTopmost}
      aria-hidden={!isTopmost}
      onAccessibilityEscape={dismissSheet}
      style={StyleSheet.absoluteFill}
    >
      <Animated.View style={[StyleSheet.absoluteFill, styles.backdrop, backdropStyle]} />
      {isDismissible && (
        <Pressable
          role="button"
          aria-label={translate("common.close")}
          onPress={dismissSheet}
          style={StyleSheet.absoluteFill}
        />
      )}
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animatedIndex={animatedIndex}
        animationConfigs={ANIMATION}
        snapPoints={snapPoints}
        enableDynamicSizing={!snapPoints}
        enablePanDownToClose={isDismissible}
        enableBlurKeyboardOnGesture
        keyboardBlurBehavior="restore"
        topInset={insets.top + sizes.touchTarget}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        onClose={isOpen ? onClose : undefined}
      >
        <InSheetContext value>{children}</InSheetContext>
      </BottomSheet>
      <DoubleTapGuard key={String(isOpen)} />
    </View>
  )
}

/** Lists the sheet as open, and returns whether it is the topmost one. */
function useSheetRegistration(isOpen: boolean): boolean {
  const id = useId()
  const [openSheetIds, setOpenSheetIds] = useContext(OpenSheetIdsContext)
  useEffect(() => {
    if (!isOpen) return
    setOpenSheetIds((ids) => [...ids, id])
    return () => setOpenSheetIds((ids) => ids.filter((openId) => openId !== id))
  }, [id, isOpen, setOpenSheetIds])
  return isOpen && openSheetIds.at(-1) === id
}

// The library's background and handle announce themselves as sliders.
function SheetBackground(): ReactElement {
  return <View style={[StyleSheet.absoluteFill, useStyles().background]} />
}

function SheetHandle(): ReactElement {
  return <View style={useStyles().handle} />
}

const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: { backgroundColor: colors.backdrop },
  background: {
    pointerEvents: "none",
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  handle: {
    alignSelf: "center",
    width: 40,
    height: 4,
    marginVertical: spacing.md,
    borderRadius: radii.full,
    backgroundColor: colors.fieldBorder,
  },
}))
