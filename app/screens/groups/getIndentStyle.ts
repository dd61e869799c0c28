import type { ViewStyle } from "react-native"

import { spacing } from "app/theme/spacing"

/** `depth` is 1 for a top-level group, which is not indented. */
export function getIndentStyle(depth: number): ViewStyle {
  return { paddingLeft: (depth - 1) * spacing.lg }
}
