import type { ReactElement, ReactNode } from "react"
import { StyleSheet, View } from "react-native"

import { translate } from "app/i18n/translate"
import { sizes, spacing } from "app/theme/spacing"

import { IconButton } from "./IconButton"
import { Text } from "./Text"

interface HeaderProps {
  title: string
  subtitle?: string
  onBack?: () => void
  backPreset?: "back" | "close"
  action?: ReactNode
}

export function Header({
  title,
  subtitle,
  onBack,
  backPreset = "back",
  action,
}: HeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        {onBack && (
          <IconButton
            icon={backPreset === "back" ? "caret-left" : "x"}
            label={translate(`common.${backPreset}`)}
            onPress={onBack}
          />
        )}
      </View>
      <View style={styles.title}>
        <Text role="heading" preset="headline" align="center" numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text preset="caption" color="textSecondary" align="center" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      <View style={[styles.side, styles.action]}>{action}</View>
    </View>
  )
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: sizes.control,
    paddingHorizontal: spacing.xs,
  },
  side: { flexGrow: 1, flexBasis: 0, flexDirection: "row", minWidth: sizes.touchTarget },
  title: { maxWidth: "50%" },
  action: { justifyContent: "flex-end" },
})
