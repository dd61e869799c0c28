import type { ReactElement, Ref } from "react"
import { type FlexStyle, View, type ViewProps } from "react-native"

import { spacing, type SpacingName } from "app/theme/spacing"

export interface StackProps extends ViewProps {
  ref?: Ref<View>
  gap?: SpacingName
  padding?: SpacingName
  paddingX?: SpacingName
  paddingY?: SpacingName
  align?: FlexStyle["alignItems"]
  justify?: FlexStyle["justifyContent"]
  /** Fills the free space of the parent. */
  isFlexible?: boolean
}

export function Stack({
  gap = "none",
  padding = "none",
  paddingX = padding,
  paddingY = padding,
  align,
  justify,
  isFlexible,
  style,
  ...props
}: StackProps): ReactElement {
  const layout: FlexStyle = {
    gap: spacing[gap],
    paddingHorizontal: spacing[paddingX],
    paddingVertical: spacing[paddingY],
    alignItems: align,
    justifyContent: justify,
    flex: isFlexible ? 1 : undefined,
  }
  return <View {...props} style={[layout, style]} />
}
