import type { ReactElement, ReactNode } from "react"
import { StyleSheet, View } from "react-native"

import { translate } from "app/i18n/translate"
import { sizes, spacing } from "app/theme/spacing"
import { maxFontScales } from "app/theme/typography"

import { IconButton } from "./IconButton"
import { Text } from "./Text"

interface HeaderProps {
  title: string
  subtitle?: string
  onBack?: () => void
  action?: ReactNode
}

export function Header({ title, subtitle, onBack, action }: HeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        {onBack && (
          <IconButton icon="caret-left" label={translate("common.back")} onPress={onBack} />
        )}
      </View>
      <View style={styles.title}>
        <Text
          role="heading"
          preset="headline"
          align="center"
          numberOfLines={2}
          maxFontSizeMultiplier={maxFontScales.bar}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text
            preset="caption"
            color="textSecondary"
            align="center"
            numberOfLines={2}
            maxFontSizeMultiplier={maxFontScales.bar}
          >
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
  title: { flexShrink: 1, padding: spacing.xs },
  action: { justifyContent: "flex-end" },
})
