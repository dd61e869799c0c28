import { observer } from "mobx-react-lite"
import { type ReactElement, useCallback } from "react"
import { StyleSheet } from "react-native"
import ReorderableList from "react-native-reorderable-list"

import { showToast } from "app/components/base/showToast"
import { Text } from "app/components/base/Text"
import { getGroupName } from "app/components/groups/groupLabels"
import { translate } from "app/i18n/translate"
import { useAppStores } from "app/models/AppContext"
import type { GroupOutline } from "app/models/groups/GroupOutline"
import type { OutlineRow } from "app/models/groups/outlineRows"
import type { LockModel } from "app/models/locks/LockModel"
import { spacing } from "app/theme/spacing"
import type { Group } from "core/groups/group"

import { DraggableLockRow } from "./DraggableLockRow"
import { GroupHeadingRow } from "./GroupHeadingRow"

interface OutlineListProps {
  outline: GroupOutline
  onOpenGroup: (group: Group) => void
  onMoveLock: (lock: LockModel) => void
}

/** The list records each row's layout by index, so a row whose index changes must mount again. */
function getRowKey(row: OutlineRow, index: number): string {
  return `${index}:${row.key}`
}

export const OutlineList = observer(function OutlineList({
  outline,
  onOpenGroup,
  onMoveLock,
}: OutlineListProps): ReactElement {
  const { groups, locks } = useAppStores()

  const renderRow = useCallback(
    ({ item }: { item: OutlineRow }) =>
      item.kind === "heading" ? (
        <GroupHeadingRow row={item} onOpenMenu={onOpenGroup} />
      ) : (
        <DraggableLockRow row={item} onMove={onMoveLock} />
      ),
    [onOpenGroup, onMoveLock],
  )

  async function dropLock(fromIndex: number, toIndex: number): Promise<void> {
    const move = await outline.dropLock(fromIndex, toIndex)
    if (move) {
      const name = getGroupName(groups, move.groupId)
      showToast(translate("status.movedTo", { name }))
    }
  }

  return (
    <ReorderableList
      data={outline.rows}
      keyExtractor={getRowKey}
      renderItem={renderRow}
      onReorder={({ from, to }) => void dropLock(from, to)}
      initialNumToRender={14}
      windowSize={7}
      contentContainerStyle={styles.content}
      ListFooterComponent={
        locks.all.length > 0 ? (
          <Text preset="caption" color="textSecondary" align="center" style={styles.hint}>
            {translate("groups.hint")}
          </Text>
        ) : null
      }
    />
  )
})

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
  hint: { paddingTop: spacing.lg },
})
