import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"

import type { ColorName } from "app/theme/colors"
import { radii, sizes, spacing } from "app/theme/spacing"
import { useTheme } from "app/theme/theme"
import { useIsLargeText } from "app/theme/useIsLargeText"

import { Icon } from "./Icon"
import type { IconName } from "./icons"
import { Spinner } from "./Spinner"
import { Text } from "./Text"
import { Touchable } from "./Touchable"

type ButtonPreset =
  "primary" | "tinted" | "secondary" | "plain" | "destructive" | "plainDestructive"

interface ButtonColors {
  content: ColorName
  fill?: ColorName
  border?: ColorName
}

const PRESET_COLORS: Record<ButtonPreset, ButtonColors> = {
  primary: { content: "onFill", fill: "primary" },
  tinted: { content: "primary", fill: "primaryTint" },
  secondary: { content: "text", fill: "card", border: "fieldBorder" },
  plain: { content: "primary" },
  destructive: { content: "onFill", fill: "error" },
  plainDestructive: { content: "error" },
}

interface ButtonProps {
  label: string
  onPress: () => void
  preset?: ButtonPreset
  icon?: IconName
  /** The size for rows and headers. */
  isCompact?: boolean
  /** Shares the width of a `Row` with its siblings. With large text, a `canWrap` row can wrap. */
  isFlexible?: boolean
  isLoading?: boolean
  isDisabled?: boolean
  accessibilityLabel?: string
}

function getButtonColors(
  preset: ButtonPreset,
  isCompact: boolean,
  isDisabled: boolean,
): ButtonColors {
  const presetColors = PRESET_COLORS[preset]
  if (isDisabled) return { content: "controlBorder", fill: presetColors.fill && "neutralTint" }
  if (isCompact && preset === "secondary")
    return { content: "text", fill: "background", border: "border" }
  return presetColors
}

export function Button({
  label,
  onPress,
  preset = "primary",
  icon,
  isCompact = false,
  isFlexible,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
}: ButtonProps): ReactElement {
  const { colors } = useTheme()
  const isLargeText = useIsLargeText()
  const { content, fill, border } = getButtonColors(preset, isCompact, isDisabled)
  const isLabelHidden = isLoading && isCompact
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        isCompact && styles.compact,
        isFlexible && (isLargeText ? styles.labelWidth : styles.equalWidth),
        fill ? { backgroundColor: colors[fill] } : styles.plain,
        border && [styles.bordered, { borderColor: colors[border] }],
      ]}
    >
      {isLoading && (
        <View aria-hidden style={isCompact && styles.overlay}>
          <Spinner color={content} />
        </View>
      )}
      {icon && !isLoading && !isLargeText && (
        <Icon name={icon} size={isCompact ? 18 : 22} color={content} />
      )}
      <Text
        preset={isCompact ? "labelStrong" : "headline"}
        color={content}
        align="center"
        style={isLabelHidden && styles.hidden}
      >
        {label}
      </Text>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.lg,
  },
  compact: {
    minHeight: sizes.touchTarget,
    minWidth: 76,
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
  },
  plain: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget },
  equalWidth: { flex: 1, alignSelf: "stretch" },
  labelWidth: { flexGrow: 1, flexShrink: 1, alignSelf: "stretch" },
  bordered: { borderWidth: 1 },
  overlay: { position: "absolute", inset: 0, alignItems: "center", justifyContent: "center" },
  hidden: { opacity: 0 },
})
