import { useBottomSheetInternal } from "@gorhom/bottom-sheet"
import type { ReactElement, Ref } from "react"
import { TextInput, type TextInputProps } from "react-native"

import { sizes } from "app/theme/spacing"
import { createThemedStyles, useTheme } from "app/theme/theme"
import { maxFontScales, typography } from "app/theme/typography"

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>
}

/** The unframed input inside every field. */
export function Input({ style, onFocus, ...props }: InputProps): ReactElement {
  const styles = useStyles()
  const { colors } = useTheme()
  const sheet = useBottomSheetInternal(true)
  return (
    <TextInput
      maxFontSizeMultiplier={maxFontScales.body}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      {...props}
      style={[styles.input, style]}
      onFocus={(event) => {
        // A sheet rises above the keyboard only once it knows the focused input. This is the
        // library's documented alternative to `BottomSheetTextInput`, which throws outside a sheet.
        const { target } = event.nativeEvent
        sheet?.animatedKeyboardState.set((state) => ({ ...state, target }))
        onFocus?.(event)
      }}
    />
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: "solid",
    color: colors.text,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
  },
}))
