import { BottomSheetScrollView } from "@gorhom/bottom-sheet"
import type { ReactElement, ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { spacing } from "app/theme/spacing"

import { SheetHeading, type SheetHeadingProps } from "./SheetHeading"
import { SheetPortal } from "./SheetPortal"

export interface SheetProps extends SheetHeadingProps {
  isOpen: boolean
  /** Called when the user dismisses the sheet. It must set `isOpen` to false. */
  onClose: () => void
  isDismissible?: boolean
}

/**
 * A sheet that fits its content and scrolls when tall. The content renders in `UiProvider`, so it
 * cannot read contexts provided below that, such as navigation.
 */
export function Sheet({
  isOpen,
  onClose,
  isDismissible,
  children,
  ...heading
}: SheetProps & { children?: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets()
  return (
    <SheetPortal
      isOpen={isOpen}
      onClose={onClose}
      isDismissible={isDismissible}
      label={heading.title}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}>
          <SheetHeading {...heading} />
          {children}
        </View>
      </BottomSheetScrollView>
    </SheetPortal>
  )
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg + spacing.xs, paddingTop: spacing.xs },
})
