import { memo, type ReactElement } from "react"
import { View } from "react-native"

import { CardSegment } from "app/components/base/CardSegment"
import { Icon } from "app/components/base/Icon"
import { ListRow } from "app/components/base/ListRow"
import { translate } from "app/i18n/translate"
import type { HeadingRow } from "app/models/groups/outlineRows"
import { spacing } from "app/theme/spacing"
import type { Group } from "core/groups/group"

import { getIndentStyle } from "./getIndentStyle"

interface GroupHeadingRowProps {
  row: HeadingRow
  onOpenMenu: (group: Group) => void
}

function formatCounts({ lockCount, subgroupCount }: HeadingRow): string {
  const locks =
    lockCount === 0
      ? translate("groups.noLocks")
      : translate("status.lockCount", { count: lockCount })
  return subgroupCount === 0
    ? locks
    : `${locks} · ${translate("groups.subgroupCount", { count: subgroupCount })}`
}

export const GroupHeadingRow = memo(function GroupHeadingRow({
  row,
  onOpenMenu,
}: GroupHeadingRowProps): ReactElement {
  const { group, depth } = row
  return (
    <View style={[getIndentStyle(depth), { paddingTop: depth === 1 ? spacing.lg : spacing.sm }]}>
      <CardSegment isFirst isLast={row.isLast}>
        <ListRow
          icon={group ? "folder-fill" : "folder-open"}
          tone={group ? "primary" : "neutral"}
          title={group?.name ?? translate("status.ungrouped")}
          subtitle={formatCounts(row)}
          hasChevron={false}
          trailing={group && <Icon name="dots-three-bold" />}
          onPress={group ? () => onOpenMenu(group) : undefined}
        />
      </CardSegment>
    </View>
  )
})
