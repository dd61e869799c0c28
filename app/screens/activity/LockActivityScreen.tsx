import { observer } from "mobx-react-lite"
import type { ReactElement } from "react"

import { Header } from "app/components/base/Header"
import { Screen } from "app/components/base/Screen"
import { translate } from "app/i18n/translate"
import type { RootScreenProps } from "app/navigators/routes"
import { useRouteLock } from "app/navigators/useRouteLock"

import { ActivityList } from "./ActivityList"
import { DateFilterChip } from "./DateFilterChip"
import { ExportAction } from "./ExportAction"
import { FilterBar } from "./FilterBar"
import { useActivityFeed } from "./useActivityFeed"

export const LockActivityScreen = observer(function LockActivityScreen({
  navigation,
  route,
}: RootScreenProps<"LockActivity">): ReactElement {
  const lock = useRouteLock(route.params.lockId)
  const feed = useActivityFeed(lock.id)
  return (
    <Screen
      preset="fixed"
      header={
        <Header
          title={translate("activity.title")}
          subtitle={lock.record.name}
          onBack={() => navigation.goBack()}
          action={<ExportAction feed={feed} />}
        />
      }
    >
      <FilterBar>
        <DateFilterChip feed={feed} />
      </FilterBar>
      <ActivityList feed={feed} />
    </Screen>
  )
})
