import type { ReactElement, ReactNode } from "react"
import { View } from "react-native"

import { Icon } from "./Icon"
import { getRowLabel, RowContent, type RowContentProps } from "./RowContent"
import { Touchable } from "./Touchable"

interface ListRowProps extends RowContentProps {
  onPress?: () => void
  onLongPress?: () => void
  hasChevron?: boolean
  /** A non-interactive decoration before the chevron. */
  trailing?: ReactNode
}

export function ListRow({
  onPress,
  onLongPress,
  hasChevron,
  trailing,
  ...content
}: ListRowProps): ReactElement {
  const isChevronShown = hasChevron ?? (onPress !== undefined && !content.isDestructive)
  const body = (
    <RowContent {...content}>
      {trailing}
      {isChevronShown && <Icon name="caret-right" size={16} color="textSecondary" />}
    </RowContent>
  )
  return onPress ? (
    <Touchable
      feedback="highlight"
      aria-label={getRowLabel(content)}
      disabled={content.isDisabled}
      onPress={onPress}
      onLongPress={onLongPress}
    >
      {body}
    </Touchable>
  ) : (
    <View
      accessible
      role="group"
      aria-label={getRowLabel(content)}
      aria-disabled={content.isDisabled}
    >
      {body}
    </View>
  )
}
