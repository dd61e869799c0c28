import { FlashList } from "@shopify/flash-list"
import { observer } from "mobx-react-lite"
import type { ReactElement } from "react"
import { ScrollView, StyleSheet } from "react-native"

import { CardSegment } from "app/components/base/CardSegment"
import { StorageBanner } from "app/components/locks/StorageBanner"
import type { ActivityFeed } from "app/models/activity/ActivityFeed"
import { sizes, spacing } from "app/theme/spacing"
import { createFeedItems, type FeedItem } from "core/activity/createFeedItems"

import { DayHeading } from "./DayHeading"
import { EmptyFeed } from "./EmptyFeed"
import { EventRow } from "./EventRow"
import { FeedFooter } from "./FeedFooter"

/** New events scroll into view only for a user who is at the top of the list. */
const SCROLL_ANCHORING = { autoscrollToTopThreshold: sizes.tallRow }

interface ActivityListProps {
  feed: ActivityFeed
  onOpenLock?: (lockId: string) => void
}

export const ActivityList = observer(function ActivityList({
  feed,
  onOpenLock,
}: ActivityListProps): ReactElement {
  const { events, filter, todayAt } = feed

  function renderItem({ item }: { item: FeedItem }): ReactElement {
    if (item.type === "day") {
      return <DayHeading day={item.day} todayAt={todayAt} />
    }
    return (
      <CardSegment isFirst={item.isFirstOfDay} isLast={item.isLastOfDay}>
        <EventRow event={item.event} isLockShown={filter.lockId === null} onOpenLock={onOpenLock} />
      </CardSegment>
    )
  }

  if (events.length === 0) {
    return (
      <ScrollView tabIndex={0} contentContainerStyle={[styles.content, styles.empty]}>
        <StorageBanner />
        <EmptyFeed feed={feed} />
      </ScrollView>
    )
  }
  return (
    <FlashList
      tabIndex={0}
      data={createFeedItems(events)}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      renderItem={renderItem}
      onEndReached={() => feed.loadNextPage()}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      contentContainerStyle={styles.content}
      ListHeaderComponent={<StorageBanner />}
      ListFooterComponent={<FeedFooter feed={feed} />}
    />
  )
})

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.lg },
  empty: { flexGrow: 1 },
})
