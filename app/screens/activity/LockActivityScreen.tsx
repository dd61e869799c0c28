import { observer } from "mobx-react-lite"
import type { ReactElement } from "react"

import { PushedScreen } from "app/components/layout/PushedScreen"
import { translate } from "app/i18n/translate"
import type { RootScreenProps } from "app/navigators/routes"
import { useRouteLock } from "app/navigators/useRouteLock"

import { ActivityList } from "./ActivityList"
import { DateFilterChip } from "./DateFilterChip"
import { ExportAction } from "./ExportAction"
import { FilterBar } from "./FilterBar"
import { useActivityFeed } from "./useActivityFeed"

export const LockActivityScreen = observer(function LockActivityScreen({
  route,
}: RootScreenProps<"LockActivity">): ReactElement {
  const lock = useRouteLock(route.params.lockId)
  const feed = useActivityFeed(lock.id)
  return (
    <PushedScreen
      preset="fixed"
      title={translate("activity.title")}
      subtitle={lock.record.name}
      headerAction={<ExportAction feed={feed} />}
    >
      <FilterBar>
        <DateFilterChip feed={feed} />
      </FilterBar>
      <ActivityList feed={feed} />
    </PushedScreen>
  )
})
