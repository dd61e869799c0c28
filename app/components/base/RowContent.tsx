import type { ReactElement, ReactNode } from "react"
import { StyleSheet, View } from "react-native"

import type { ColorName, Tone } from "app/theme/colors"
import { sizes, spacing } from "app/theme/spacing"
import { useIsLargeText } from "app/theme/useIsLargeText"

import { Icon } from "./Icon"
import type { IconName } from "./icons"
import { IconTile } from "./IconTile"
import { Text } from "./Text"

export interface RowContentProps {
  title: string
  subtitle?: string
  value?: string
  valueColor?: ColorName
  /** Omitted with large text, which needs the width. */
  icon?: IconName
  /** Draws `icon` on a tile of this tone and emphasizes the title. */
  tone?: Tone
  /** Replaces `icon`. */
  leading?: ReactNode
  /** Nesting depth in a tree, from 0. */
  indentLevel?: number
  isDestructive?: boolean
  isDisabled?: boolean
  accessibilityLabel?: string
}

/** Lists the texts in the order drawn, so that voice control can match the label. */
export function getRowLabel({
  accessibilityLabel,
  title,
  subtitle,
  value,
}: RowContentProps): string {
  return accessibilityLabel ?? [title, value, subtitle].filter(Boolean).join(", ")
}

/** The layout that all rows share. `children` trail the text. */
export function RowContent({
  title,
  subtitle,
  value,
  valueColor = "textSecondary",
  icon,
  tone,
  leading,
  indentLevel = 0,
  isDestructive,
  isDisabled,
  children,
}: RowContentProps & { children?: ReactNode }): ReactElement {
  const color = isDestructive ? "error" : "text"
  const isLargeText = useIsLargeText()

  function renderIcon(): ReactNode {
    if (!icon || isLargeText) return null
    return tone ? (
      <IconTile icon={icon} tone={tone} />
    ) : (
      <Icon name={icon} size={22} color={color} />
    )
  }

  return (
    <View
      style={[
        styles.row,
        tone && styles.tall,
        isDisabled && styles.disabled,
        { marginLeft: indentLevel * spacing.xl },
      ]}
    >
      {leading ?? renderIcon()}
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <Text preset={tone ? "bodyStrong" : "body"} color={color}>
            {title}
          </Text>
          {value ? (
            <Text preset="callout" color={valueColor}>
              {value}
            </Text>
          ) : null}
        </View>
        {subtitle ? (
          <Text preset="caption" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  tall: { minHeight: sizes.tallRow },
  disabled: { opacity: 0.45 },
  texts: { flex: 1, gap: spacing.xxs },
  titleLine: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.md,
  },
})
