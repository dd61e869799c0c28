import type { ReactElement } from "react"

import { Stack } from "./Stack"
import { Text } from "./Text"

export interface SheetHeadingProps {
  title: string
  /** A small line above the title. */
  overline?: string
  message?: string
}

export function SheetHeading({ title, overline, message }: SheetHeadingProps): ReactElement {
  return (
    <Stack gap="xs">
      {overline ? (
        <Text preset="caption" color="textSecondary">
          {overline}
        </Text>
      ) : null}
      <Text role="heading" preset="title">
        {title}
      </Text>
      {message ? (
        <Text preset="callout" color="textSecondary">
          {message}
        </Text>
      ) : null}
    </Stack>
  )
}
