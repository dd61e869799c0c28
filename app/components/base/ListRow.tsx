import type { ReactElement, ReactNode } from "react"
import { StyleSheet, View } from "react-native"

import { spacing } from "app/theme/spacing"

import { Icon } from "./Icon"
import { getRowLabel, RowContent, type RowContentProps } from "./RowContent"
import { Touchable } from "./Touchable"

interface ListRowProps extends RowContentProps {
  onPress?: () => void
  onLongPress?: () => void
  hasChevron?: boolean
  /** A non-interactive decoration before the chevron. */
  trailing?: ReactNode
  /** A control beside the row, outside the row's own touch target. */
  accessory?: ReactNode
}

export function ListRow({
  onPress,
  onLongPress,
  hasChevron,
  trailing,
  accessory,
  ...content
}: ListRowProps): ReactElement {
  const isChevronShown =
    hasChevron ?? (onPress !== undefined && !accessory && !content.isDestructive)
  const body = (
    <RowContent {...content}>
      {trailing}
      {isChevronShown && <Icon name="caret-right" size={16} color="textSecondary" />}
    </RowContent>
  )
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          feedback="highlight"
          aria-label={getRowLabel(content)}
          disabled={content.isDisabled}
          onPress={onPress}
          onLongPress={onLongPress}
          style={styles.body}
        >
          {body}
        </Touchable>
      ) : (
        <View
          accessible
          role="group"
          aria-label={getRowLabel(content)}
          aria-disabled={content.isDisabled}
          style={styles.body}
        >
          {body}
        </View>
      )}
      {accessory ? <View style={styles.accessory}>{accessory}</View> : null}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  body: { flex: 1 },
  accessory: { paddingRight: spacing.md, paddingVertical: spacing.xs },
})
