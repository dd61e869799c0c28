import { observer } from "mobx-react-lite"
import type { ReactElement } from "react"

import { AppLockNotice } from "app/components/appLock/AppLockNotice"
import { Chip } from "app/components/base/Chip"
import { ChipRow } from "app/components/base/ChipRow"
import { SearchField } from "app/components/base/SearchField"
import { Stack } from "app/components/base/Stack"
import { BluetoothBanner } from "app/components/locks/BluetoothBanner"
import { StorageBanner } from "app/components/locks/StorageBanner"
import { translate } from "app/i18n/translate"
import type { LockListStore } from "app/models/lockList/LockListStore"
import { LOCK_FILTERS } from "core/locks/lockFilters"

import { LowBatteryBanner } from "./LowBatteryBanner"
import { ResultCount } from "./ResultCount"

/** Scrolls with the rows, which leaves them the whole screen on a small phone. */
export const LockListHeader = observer(function LockListHeader({
  list,
}: {
  list: LockListStore
}): ReactElement {
  const { search } = list
  return (
    <Stack gap="xs">
      <SearchField
        label={translate("locks.search")}
        value={search.query}
        onChangeText={(query) => search.setQuery(query)}
      />
      <ChipRow>
        {LOCK_FILTERS.map((filter) => (
          <Chip
            key={filter}
            label={translate(`locks.filter.${filter}`)}
            isSelected={search.filters.includes(filter)}
            onPress={() => search.toggleFilter(filter)}
          />
        ))}
      </ChipRow>
      <Stack gap="sm">
        <BluetoothBanner />
        <StorageBanner />
        <AppLockNotice />
        {search.isActive ? <ResultCount search={search} /> : <LowBatteryBanner list={list} />}
      </Stack>
    </Stack>
  )
})
