import { observer } from "mobx-react-lite"
import { type ReactElement, useState } from "react"

import { ListSheet } from "app/components/base/ListSheet"
import { OptionRow } from "app/components/base/OptionRow"
import { SearchField } from "app/components/base/SearchField"
import { Stack } from "app/components/base/Stack"
import { Text } from "app/components/base/Text"
import { formatGroupPath } from "app/components/groups/groupLabels"
import { translate } from "app/i18n/translate"
import { useAppStores } from "app/models/AppContext"
import type { AppStores } from "app/models/AppStores"
import { createSearchPredicate } from "core/locks/lockSearch"

interface LockOption {
  lockId: string | null
  title: string
  subtitle?: string
}

interface LockFilterSheetProps {
  isOpen: boolean
  onClose: () => void
  selectedLockId: string | null
  onSelect: (lockId: string | null) => void
}

export const LockFilterSheet = observer(function LockFilterSheet({
  isOpen,
  onClose,
  selectedLockId,
  onSelect,
}: LockFilterSheetProps): ReactElement {
  const stores = useAppStores()
  const [query, setQuery] = useState("")
  if (!isOpen && query !== "") setQuery("")

  return (
    <ListSheet
      isOpen={isOpen}
      onClose={onClose}
      title={translate("activity.lockFilter.title")}
      header={<LockSearchField onChangeText={setQuery} />}
      items={isOpen ? findOptions(stores, query) : []}
      getKey={({ lockId }) => lockId ?? ""}
      renderItem={({ lockId, title, subtitle }) => (
        <OptionRow
          title={title}
          subtitle={subtitle}
          isSelected={lockId === selectedLockId}
          onPress={() => onSelect(lockId)}
        />
      )}
      emptyContent={
        <Stack padding="xl">
          <Text preset="callout" color="textSecondary" align="center">
            {translate("activity.lockFilter.noMatch")}
          </Text>
        </Stack>
      }
    />
  )
})

/** Holds its own text: a value passed through the portal arrives a render late and moves the caret. */
function LockSearchField({ onChangeText }: { onChangeText: (text: string) => void }): ReactElement {
  const [text, setText] = useState("")
  return (
    <SearchField
      label={translate("activity.lockFilter.search")}
      value={text}
      onChangeText={(nextText) => {
        setText(nextText)
        onChangeText(nextText)
      }}
    />
  )
}

function findOptions({ locks, groups }: AppStores, query: string): LockOption[] {
  const matchesQuery = createSearchPredicate(query)
  const lockOptions = locks.sortedByName.flatMap(({ id, record: { name, groupId, serial } }) => {
    const groupNames = groups.getPath(groupId).map((group) => group.name)
    const subtitle = formatGroupPath(groups, groupId)
    return matchesQuery({ name, serial, groupNames }) ? [{ lockId: id, title: name, subtitle }] : []
  })
  const allLocksOption = { lockId: null, title: translate("activity.lockFilter.all") }
  return query.trim() === "" ? [allLocksOption, ...lockOptions] : lockOptions
}
