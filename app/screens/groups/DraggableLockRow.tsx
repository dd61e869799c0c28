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

import { getIndentStyle } from "./getIndentStyle"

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
  const { name } = lock.record
  return (
    <View style={getIndentStyle(depth)}>
      <CardSegment isFirst={false} isLast={isLast}>
        <View style={styles.row}>
          {/* Screen readers and keyboards use the row's button instead of the handle. */}
          <Touchable
            aria-hidden
            tabIndex={-1}
            testID={`drag-handle:${name}`}
            style={styles.handle}
            onPressIn={() => {
              haptics.trigger("selection")
              startDrag()
            }}
          >
            <Icon name="dots-six-vertical" color="textSecondary" />
          </Touchable>
          <Touchable
            aria-label={translate("groups.moveLockLabel", { name })}
            style={styles.body}
            onPress={() => onMove(lock)}
          >
            <Text style={styles.name}>{name}</Text>
            <Text preset="labelStrong" color="primary">
              {translate("groups.moveLock")}
            </Text>
          </Touchable>
        </View>
      </CardSegment>
    </View>
  )
})

const styles = StyleSheet.create({
  row: { flexDirection: "row", minHeight: sizes.control },
  // The handle is centred under the heading's tile, and the name starts under its title.
  handle: {
    width: sizes.tallRow,
    paddingLeft: spacing.xs,
    alignItems: "center",
    justifyContent: "center",
  },
  body: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.sm,
    paddingRight: spacing.lg,
  },
  name: { flex: 1 },
})
