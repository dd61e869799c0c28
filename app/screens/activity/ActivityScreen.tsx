import type { ReactElement } from "react"

import { Screen } from "app/components/base/Screen"
import { TabHeader } from "app/components/base/TabHeader"
import { translate } from "app/i18n/translate"
import { useRootNavigation } from "app/navigators/routes"

import { ActivityList } from "./ActivityList"
import { DateFilterChip } from "./DateFilterChip"
import { ExportAction } from "./ExportAction"
import { FilterBar } from "./FilterBar"
import { LockFilterChip } from "./LockFilterChip"
import { useActivityFeed } from "./useActivityFeed"

export function ActivityScreen(): ReactElement {
  const navigation = useRootNavigation()
  const feed = useActivityFeed(null)
  return (
    <Screen
      preset="fixed"
      header={
        <TabHeader title={translate("activity.title")} actions={<ExportAction feed={feed} />} />
      }
    >
      <FilterBar>
        <LockFilterChip feed={feed} />
        <DateFilterChip feed={feed} />
      </FilterBar>
      <ActivityList
        feed={feed}
        onOpenLock={(lockId) => navigation.navigate("LockDetail", { lockId })}
      />
    </Screen>
  )
}
