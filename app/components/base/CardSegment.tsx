import type { ReactElement, ReactNode } from "react"
import { View } from "react-native"

import { radii } from "app/theme/spacing"
import { createThemedStyles } from "app/theme/theme"

import { Divider } from "./Divider"

interface CardSegmentProps {
  isFirst: boolean
  isLast: boolean
  children: ReactNode
}

/** Wraps a row of a virtualized list, so that consecutive rows look like one `Card`. */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps): ReactElement {
  const styles = useStyles()
  return (
    <View style={[styles.segment, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider />}
      {children}
    </View>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  segment: { backgroundColor: colors.card, overflow: "hidden" },
  first: { borderTopLeftRadius: radii.md, borderTopRightRadius: radii.md },
  last: { borderBottomLeftRadius: radii.md, borderBottomRightRadius: radii.md },
}))
