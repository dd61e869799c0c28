import { useScrollToTop } from "@react-navigation/native"
import { FlashList, type FlashListRef } from "@shopify/flash-list"
import { observer } from "mobx-react-lite"
import { type ReactElement, useRef } from "react"
import { StyleSheet } from "react-native"

import { Button } from "app/components/base/Button"
import { EmptyState } from "app/components/base/EmptyState"
import { Stack } from "app/components/base/Stack"
import { NoMatchIllustration } from "app/components/illustrations/NoMatchIllustration"
import { translate } from "app/i18n/translate"
import type { LockListStore } from "app/models/lockList/LockListStore"
import type { LockModel } from "app/models/locks/LockModel"
import { spacing } from "app/theme/spacing"
import type { LockTreeItem } from "core/locks/lockTree"

import { GroupHeader } from "./GroupHeader"
import { LockListHeader } from "./LockListHeader"
import { LockListItem } from "./row/LockListItem"

/** Anchoring to a row would scroll the search field out of view when a filter is cleared. */
const NO_SCROLL_ANCHOR = { disabled: true }

interface LockListProps {
  list: LockListStore
  onOpenGroupMenu: (groupId: string | null) => void
  onMove: (locks: LockModel[]) => void
}

function getItemKey(item: LockTreeItem): string {
  return item.type === "lock" ? item.lockId : (item.groupId ?? "ungrouped")
}

export const LockList = observer(function LockList({
  list,
  onOpenGroupMenu,
  onMove,
}: LockListProps): ReactElement {
  const listRef = useRef<FlashListRef<LockTreeItem>>(null)
  useScrollToTop(listRef)
  const { items, failedLockIds } = list.layout

  function renderItem({ item }: { item: LockTreeItem }): ReactElement {
    return item.type === "group" ? (
      <GroupHeader {...item} list={list} onOpenMenu={onOpenGroupMenu} />
    ) : (
      <LockListItem
        {...item}
        list={list}
        hasFailure={failedLockIds.includes(item.lockId)}
        onMove={onMove}
      />
    )
  }

  return (
    <Stack isFlexible onTouchStart={() => list.freezeLayout()}>
      <FlashList
        ref={listRef}
        data={items}
        renderItem={renderItem}
        keyExtractor={getItemKey}
        getItemType={(item) => item.type}
        maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
        ListHeaderComponent={<LockListHeader list={list} />}
        ListEmptyComponent={
          <EmptyState
            illustration={<NoMatchIllustration />}
            title={translate("locks.noMatch.title")}
            message={translate("locks.noMatch.message")}
          >
            <Button
              preset="secondary"
              label={translate("locks.noMatch.clear")}
              onPress={() => list.search.clearCriteria()}
            />
          </EmptyState>
        }
      />
    </Stack>
  )
})

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
})
