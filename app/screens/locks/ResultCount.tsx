import { observer } from "mobx-react-lite"
import type { ReactElement } from "react"

import { useAnnouncement } from "app/components/base/announcements"
import { Button } from "app/components/base/Button"
import { Row } from "app/components/base/Row"
import { Text } from "app/components/base/Text"
import { translate } from "app/i18n/translate"
import { useAppStores } from "app/models/AppContext"
import type { LockSearch } from "app/models/lockList/LockSearch"

/** Names the active filters too, since their chips can be scrolled out of view. */
export const ResultCount = observer(function ResultCount({
  search,
}: {
  search: LockSearch
}): ReactElement {
  const { locks } = useAppStores()
  const count = translate("locks.results.count", {
    matchCount: search.matchingLocks.size,
    total: translate("status.lockCount", { count: locks.all.length }),
  })
  const filterNames = search.filters.map((filter) => translate(`locks.filter.${filter}`))
  useAnnouncement(count)
  return (
    <Row justify="space-between" paddingX="xs">
      <Text preset="caption" color="textSecondary">
        {[count, ...filterNames].join(" · ")}
      </Text>
      <Button
        preset="plain"
        isCompact
        label={translate("locks.results.clear")}
        onPress={() => search.clearCriteria()}
      />
    </Row>
  )
})
