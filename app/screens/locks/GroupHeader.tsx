import noop from "lodash/noop"
import { observer } from "mobx-react-lite"
import type { ReactElement } from "react"
import { StyleSheet, useWindowDimensions, View } from "react-native"
import { Gesture, GestureDetector } from "react-native-gesture-handler"

import { Badge } from "app/components/base/Badge"
import { Icon } from "app/components/base/Icon"
import { IconButton } from "app/components/base/IconButton"
import { Row } from "app/components/base/Row"
import { Text } from "app/components/base/Text"
import { Touchable } from "app/components/base/Touchable"
import { getGroupName } from "app/components/groups/groupLabels"
import { translate } from "app/i18n/translate"
import { useAppServices, useAppStores } from "app/models/AppContext"
import type { LockListStore } from "app/models/lockList/LockListStore"
import { spacing } from "app/theme/spacing"
import { useIsLargeText } from "app/theme/useIsLargeText"
import { summarizeGroup, type SummaryPart } from "core/locks/groupSummary"
import type { GroupItem } from "core/locks/lockTree"

import { GroupCheckbox } from "./GroupCheckbox"

/** The width of the margins, caret, count, longest summary and menu button together. */
const RESERVED_WIDTH = 250
const CHARACTER_WIDTH = 10

interface GroupHeaderProps extends GroupItem {
  list: LockListStore
  onOpenMenu: (groupId: string | null) => void
}

function formatSummaryPart({ type, count }: SummaryPart): string {
  return translate(`locks.summary.${type}`, { count })
}

export const GroupHeader = observer(function GroupHeader({
  groupId,
  depth,
  lockCount,
  isCollapsed,
  list,
  onOpenMenu,
}: GroupHeaderProps): ReactElement {
  const { groups } = useAppStores()
  const { haptics } = useAppServices()
  const name = getGroupName(groups, groupId)
  const locks = groups.getLocksWithSubgroups(groupId)
  const indent = (depth - 1) * spacing.lg
  const maxNameWidth = useWindowDimensions().width - RESERVED_WIDTH - indent
  // Estimated from the name alone, so that a changing summary never moves the rows below.
  const isInline = !useIsLargeText() && name.length * CHARACTER_WIDTH <= maxNameWidth
  const summary = summarizeGroup(locks)
  const formatCount = (total: string): string =>
    lockCount === locks.length
      ? total
      : translate("locks.results.count", { matchCount: lockCount, total })
  const label = [
    name,
    formatCount(translate("status.lockCount", { count: locks.length })),
    ...summary.map(formatSummaryPart),
  ].join(", ")

  const longPress = Gesture.LongPress()
    .withTestId(`group-long-press-${groupId ?? "ungrouped"}`)
    .enabled(!list.selection.isActive)
    .runOnJS(true)
    .onStart(() => {
      haptics.trigger("selection")
      onOpenMenu(groupId)
    })

  return (
    <Row gap="none" style={{ paddingLeft: spacing.xs + indent }}>
      <GestureDetector gesture={longPress} touchAction="pan-y">
        <View collapsable={false} style={[styles.content, isInline && styles.inlineContent]}>
          <Touchable
            aria-label={label}
            aria-expanded={!isCollapsed}
            onPress={() => list.toggleGroup(groupId)}
            // With a handler, the release of a long press does not also count as a press.
            onLongPress={noop}
            style={styles.toggle}
          >
            <Icon name={isCollapsed ? "caret-right" : "caret-down"} size={16} />
            <Text preset="bodyStrong">{name}</Text>
            <Badge label={formatCount(String(locks.length))} />
          </Touchable>
          <View aria-hidden style={isInline ? styles.inlineSummary : styles.stackedSummary}>
            {summary.map((part) => (
              <Text
                key={part.type}
                preset="caption"
                align="right"
                color={part.type === "unlocked" ? "unlocked" : "textSecondary"}
              >
                {formatSummaryPart(part)}
              </Text>
            ))}
          </View>
        </View>
      </GestureDetector>
      {list.selection.isActive ? (
        <GroupCheckbox list={list} groupId={groupId} name={name} />
      ) : (
        <IconButton
          icon="dots-three-bold"
          label={translate("locks.group.menu", { name })}
          onPress={() => onOpenMenu(groupId)}
        />
      )}
    </Row>
  )
})

const styles = StyleSheet.create({
  content: { flex: 1 },
  inlineContent: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  toggle: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  inlineSummary: { maxWidth: "45%" },
  stackedSummary: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: spacing.sm,
    marginTop: -spacing.sm,
    marginBottom: spacing.sm,
    paddingLeft: spacing.xl,
  },
})
