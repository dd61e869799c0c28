import {
  Children,
  Fragment,
  isValidElement,
  type ReactElement,
  type ReactNode,
  useContext,
} from "react"
import { View } from "react-native"

import { radii, spacing } from "app/theme/spacing"
import { createThemedStyles } from "app/theme/theme"

import { Divider } from "./Divider"
import { InSheetContext } from "./sheetContexts"

interface CardProps {
  /** Pads and spaces free-form children instead of dividing them as rows. */
  isPadded?: boolean
  children: ReactNode
}

export function Card({ isPadded, children }: CardProps): ReactElement {
  const styles = useStyles()
  const isInSheet = useContext(InSheetContext)
  if (isPadded) {
    return (
      <View style={[styles.card, styles.padded, isInSheet && styles.recessed]}>{children}</View>
    )
  }
  return (
    <View style={isInSheet ? styles.flush : styles.card}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && (
              <View style={isInSheet && styles.inset}>
                <Divider />
              </View>
            )}
            {child}
          </Fragment>
        ))}
    </View>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { backgroundColor: colors.card, borderRadius: radii.md, overflow: "hidden" },
  padded: { padding: spacing.lg, gap: spacing.md },
  recessed: { backgroundColor: colors.background },
  flush: { marginHorizontal: -spacing.lg },
  inset: { marginHorizontal: spacing.lg },
}))
