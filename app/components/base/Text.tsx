import type { ReactElement } from "react"
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from "react-native"

import type { ColorName } from "app/theme/colors"
import { useTheme } from "app/theme/theme"
import { maxFontScales, type TextPreset, typography } from "app/theme/typography"

const PRESET_MAX_FONT_SCALES: Partial<Record<TextPreset, number>> = {
  largeTitle: maxFontScales.bar,
  title: maxFontScales.title,
  tab: maxFontScales.bar,
}

interface TextProps extends NativeTextProps {
  preset?: TextPreset
  color?: ColorName
  align?: "left" | "center" | "right"
  /** Gives all digits one width, so that a changing number does not shift. */
  isTabular?: boolean
}

export function Text({
  preset = "body",
  color = "text",
  align,
  isTabular,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme()
  return (
    <NativeText
      maxFontSizeMultiplier={PRESET_MAX_FONT_SCALES[preset] ?? maxFontScales.body}
      {...props}
      style={[
        styles.text,
        typography[preset],
        { color: colors[color], textAlign: align },
        isTabular && styles.tabular,
        style,
      ]}
    />
  )
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, minWidth: 0 },
  tabular: { fontVariant: ["tabular-nums"] },
})
