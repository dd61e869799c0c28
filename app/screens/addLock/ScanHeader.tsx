import { observer } from "mobx-react-lite"
import type { ReactElement } from "react"

import { useAnnouncement } from "app/components/base/announcements"
import { Banner } from "app/components/base/Banner"
import { Card } from "app/components/base/Card"
import { ListRow } from "app/components/base/ListRow"
import { SearchField } from "app/components/base/SearchField"
import { Stack } from "app/components/base/Stack"
import { Text } from "app/components/base/Text"
import { translate } from "app/i18n/translate"
import { useAppStores } from "app/models/AppContext"
import type { NearbyLockList } from "app/models/locks/NearbyLockList"
import { useIsLargeText } from "app/theme/useIsLargeText"
import { MAX_LOCK_COUNT } from "core/locks/lock"

import { ScanPulse } from "./ScanPulse"

const MIN_SEARCHABLE_COUNT = 8
const ADVICE = [
  { name: "distance", icon: "bluetooth" },
  { name: "battery", icon: "battery-warning" },
  { name: "model", icon: "lock-key" },
] as const

export const ScanHeader = observer(function ScanHeader({
  list,
}: {
  list: NearbyLockList
}): ReactElement {
  const { locks } = useAppStores()
  const isLargeText = useIsLargeText()
  const isEmpty = list.isEmptyAfterTimeout
  const isLong = list.totalCount >= MIN_SEARCHABLE_COUNT
  const title = translate(isEmpty ? "addLock.scan.noneTitle" : "addLock.scan.title")
  useAnnouncement(title)
  return (
    <Stack gap="lg">
      {locks.all.length >= MAX_LOCK_COUNT && (
        <Banner message={translate("errors.input.too_many_locks", { limit: MAX_LOCK_COUNT })} />
      )}
      {/* Hidden during a search and with large text, to leave room for the results. */}
      {list.query === "" && !isLargeText && <ScanPulse />}
      <Stack gap="xs">
        <Text role="heading" preset="title" align="center">
          {title}
        </Text>
        <Text preset="callout" color="textSecondary" align="center">
          {translate(isEmpty ? "addLock.scan.noneMessage" : "addLock.scan.message")}
        </Text>
      </Stack>
      {isEmpty && (
        <Card>
          {ADVICE.map(({ name, icon }) => (
            <ListRow
              key={name}
              icon={icon}
              title={translate(`addLock.scan.advice.${name}`)}
              subtitle={translate(`addLock.scan.advice.${name}Hint`)}
            />
          ))}
        </Card>
      )}
      {isLong && (
        <SearchField
          label={translate("addLock.scan.search")}
          value={list.query}
          onChangeText={(text) => list.setQuery(text)}
        />
      )}
    </Stack>
  )
})
