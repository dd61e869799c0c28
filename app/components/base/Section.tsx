import type { ReactElement, ReactNode } from "react"
import { StyleSheet } from "react-native"

import { spacing } from "app/theme/spacing"

import { Stack } from "./Stack"
import { Text } from "./Text"

interface SectionProps {
  title?: string
  footnote?: string
  children?: ReactNode
}

export function Section({ title, footnote, children }: SectionProps): ReactElement {
  return (
    <Stack gap="sm">
      {title ? (
        <Text role="heading" preset="captionStrong" color="textSecondary" style={styles.title}>
          {title}
        </Text>
      ) : null}
      {children}
      {footnote ? (
        <Text preset="caption" color="textSecondary" style={styles.footnote}>
          {footnote}
        </Text>
      ) : null}
    </Stack>
  )
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: spacing.xs, paddingTop: spacing.xs },
  footnote: { paddingHorizontal: spacing.xs },
})
