import { observer } from "mobx-react-lite"
import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { useReorderableDrag } from "react-native-reorderable-list"

import { CardSegment } from "app/components/base/CardSegment"
import { Icon } from "app/components/base/Icon"
import { Text } from "app/components/base/Text"
import { Touchable } from "app/components/base/Touchable"
import { translate } from "app/i18n/translate"
import { useAppServices } from "app/models/AppContext"
import type { LockRow } from "app/models/groups/outlineRows"
import type { LockModel } from "app/models/locks/LockModel"
import { sizes, spacing } from "app/theme/spacing"
import { useIsLargeText } from "app/theme/useIsLargeText"

import { getIndentStyle } from "./getIndentStyle"

/**
 * A drag must start while the finger is down. After `onPressIn` a tap may already have ended, and
 * the list would then drag the row with the next scroll gesture.
 */
const DRAG_DELAY_MS = 200

interface DraggableLockRowProps {
  row: LockRow
  onMove: (lock: LockModel) => void
}

export const DraggableLockRow = observer(function DraggableLockRow({
  row: { lock, depth, isLast },
  onMove,
}: DraggableLockRowProps): ReactElement {
  const { haptics } = useAppServices()
  const startDrag = useReorderableDrag()
  const isLargeText = useIsLargeText()
  const { name } = lock.record
  return (
    <View style={getIndentStyle(depth)}>
      <CardSegment isFirst={false} isLast={isLast}>
        <Touchable
          feedback="highlight"
          aria-label={translate("groups.moveLockLabel", { name })}
          style={styles.row}
          onPress={() => onMove(lock)}
          delayLongPress={DRAG_DELAY_MS}
          onLongPress={() => {
            haptics.trigger("selection")
            startDrag()
          }}
        >
          <View testID={`drag-handle:${name}`} style={styles.handle}>
            <Icon name="dots-six-vertical" color="textSecondary" />
          </View>
          <Text style={styles.name}>{name}</Text>
          {!isLargeText && (
            <Text preset="labelStrong" color="primary">
              {translate("groups.moveLock")}
            </Text>
          )}
        </Touchable>
      </CardSegment>
    </View>
  )
})

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  // As wide as the heading's tile, so that the name starts under the heading's title.
  handle: { width: 42, alignItems: "center" },
  name: { flex: 1 },
})
