import type { ReactElement, ReactNode } from "react"
import { StyleSheet } from "react-native"

import { useIsLargeText } from "app/theme/useIsLargeText"

import { Stack } from "./Stack"
import { Text } from "./Text"

interface EmptyStateProps {
  illustration: ReactNode
  title: string
  message?: string
  /** The action buttons. */
  children?: ReactNode
}

/** Centres itself in a scrolling container. */
export function EmptyState({
  illustration,
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  const isLargeText = useIsLargeText()
  return (
    <Stack gap="xl" paddingY="xl" justify="center" style={styles.container}>
      {!isLargeText && <Stack align="center">{illustration}</Stack>}
      <Stack gap="sm" paddingX={isLargeText ? "none" : "lg"}>
        <Text role="heading" preset="title" align="center">
          {title}
        </Text>
        {message ? (
          <Text preset="callout" color="textSecondary" align="center">
            {message}
          </Text>
        ) : null}
      </Stack>
      {children ? <Stack gap="sm">{children}</Stack> : null}
    </Stack>
  )
}

const styles = StyleSheet.create({ container: { flexGrow: 1 } })
