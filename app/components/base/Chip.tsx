import type { ReactElement } from "react"
import { View } from "react-native"

import { radii, spacing } from "app/theme/spacing"
import { createThemedStyles } from "app/theme/theme"

import { Icon } from "./Icon"
import type { IconName } from "./icons"
import { Text } from "./Text"
import { Touchable } from "./Touchable"

interface ChipProps {
  label: string
  onPress: () => void
  role?: "checkbox" | "radio" | "button"
  icon?: IconName
  isSelected?: boolean
  /** Marks a chip that opens a picker. */
  hasCaret?: boolean
  /** Fills the width of its parent, and centres the label. */
  isStretched?: boolean
  /** Truncates a longer label. */
  maxLabelWidth?: number
  accessibilityLabel?: string
}

export function Chip({
  label,
  onPress,
  hasCaret,
  isStretched,
  maxLabelWidth,
  role = hasCaret ? "button" : "checkbox",
  icon,
  isSelected = false,
  accessibilityLabel = label,
}: ChipProps): ReactElement {
  const styles = useStyles()
  const color = isSelected ? "primary" : "text"
  const isCheckable = role !== "button"
  const leadingIcon = isCheckable && isSelected ? "check-bold" : icon
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={isCheckable ? isSelected : undefined}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, isStretched && styles.stretched, isSelected && styles.selected]}>
        {leadingIcon && <Icon name={leadingIcon} size={16} color={color} />}
        <Text preset="label" color={color} numberOfLines={1} style={{ maxWidth: maxLabelWidth }}>
          {label}
        </Text>
        {hasCaret && <Icon name="caret-down" size={14} color={color} />}
      </View>
    </Touchable>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { justifyContent: "center", paddingVertical: spacing.xxs },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.full,
    backgroundColor: colors.card,
  },
  stretched: { justifyContent: "center", paddingHorizontal: spacing.sm },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
}))
