import type { ReactElement, ReactNode } from "react"
import { StyleSheet, View } from "react-native"

import { sizes, spacing } from "app/theme/spacing"
import { maxFontScales } from "app/theme/typography"

import { Row } from "./Row"
import { Stack } from "./Stack"
import { Text } from "./Text"

interface TabHeaderProps {
  title: string
  subtitle?: string
  actions?: ReactNode
}

export function TabHeader({ title, subtitle, actions }: TabHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <Stack isFlexible style={styles.titles}>
        <Text role="heading" preset="largeTitle">
          {title}
        </Text>
        {subtitle ? (
          <Text preset="caption" color="textSecondary" maxFontSizeMultiplier={maxFontScales.bar}>
            {subtitle}
          </Text>
        ) : null}
      </Stack>
      <Row gap="xs">{actions}</Row>
    </View>
  )
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "flex-start",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  titles: { minHeight: sizes.touchTarget, justifyContent: "center", paddingLeft: spacing.xs },
})
